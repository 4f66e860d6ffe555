import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PairedComparisonView } from "@/lib/methods/paired-comparison";
import { PAIR_SCALES, type PairedComparisonConfig } from "@/lib/methods/paired-comparison/config";
import { AppText } from "../../basics/app-text";
import { namedOptions } from "../../form/named-options";
import { OptionField } from "../../form/option-field";
import type { FormProps, MethodComponents, SheetProps } from "../parts";
import { bipolarSteps } from "../shared/bipolar-steps";
import { ChoiceItem } from "../shared/choice-item";
import { CriterionField } from "../shared/criterion-field";
import { Instruction } from "../shared/instruction";

function PairedComparisonFields({ study, onChange }: FormProps<PairedComparisonConfig>) {
  const { t } = useTranslation();
  const { samples, config } = study;
  const pairs = (samples.length * (samples.length - 1)) / (config.variant === "no_order" ? 2 : 1);
  return (
    <>
      <CriterionField study={study} onChange={onChange} />
      <OptionField
        label={t("field.variant")}
        hint="setup-variant"
        help={t("setup.pairCount", { n: pairs })}
        options={namedOptions("no_order", "order_effect")}
        value={config.variant}
        onChange={(variant) => onChange({ variant })}
      />
      <OptionField
        label={t("field.pairScale")}
        hint="setup-pair-scale"
        options={PAIR_SCALES.map((value) => ({ value, label: t("option.points", { n: value }) }))}
        value={config.scale}
        onChange={(scale) => onChange({ scale })}
      />
    </>
  );
}

function PairedComparisonSheet({
  view: { criterion, reach, pairs },
  page,
  marks,
  onMark,
}: SheetProps<PairedComparisonView>) {
  const { t } = useTranslation();
  const { first, second } = pairs[page];
  // The first sample stands on the left, and a positive score favours it.
  const steps = bipolarSteps(reach, first, second, t("degree.equal")).map((step) => ({
    ...step,
    mark: 0 - step.mark,
  }));
  return (
    <>
      <Instruction
        text={t("sheet.comparison.instruction", { criterion })}
        help={t("sheet.comparison.help", { first, second })}
      />
      <View style={styles.codes}>
        {[first, second].map((code) => (
          <AppText key={code} bold size="display">
            {code}
          </AppText>
        ))}
      </View>
      <ChoiceItem
        worded
        label={criterion}
        low={t("sheet.comparison.left", { code: first })}
        high={t("sheet.comparison.right", { code: second })}
        steps={steps}
        item={0}
        mark={marks[0]}
        onMark={onMark}
      />
    </>
  );
}

export const pairedComparison: MethodComponents<PairedComparisonConfig, PairedComparisonView> = {
  icon: "compare-horizontal",
  family: "severalSamples",
  Fields: PairedComparisonFields,
  Sheet: PairedComparisonSheet,
};

const styles = StyleSheet.create({
  codes: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 12 },
});
