import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScoringConfig } from "@/lib/methods/scoring";
import type { RatingView } from "@/lib/methods/shared/ratings";
import { layout } from "../../basics/layout";
import { NumberField } from "../../form/entry";
import type { FormProps, MethodComponents, SheetProps } from "../parts";
import { ChoiceItem, numberedSteps } from "../shared/choice-item";
import { CriterionField } from "../shared/criterion-field";
import { Instruction } from "../shared/instruction";
import { LongScaleItem } from "./long-scale-item";

const MOST_BUTTONS = 41;

function ScoringFields({ study, onChange }: FormProps<ScoringConfig>) {
  const { t } = useTranslation();
  return (
    <>
      <CriterionField study={study} onChange={onChange} />
      <View style={[layout.wrap, styles.ends]}>
        {(["min", "max"] as const).map((end) => (
          <View key={end} style={layout.column}>
            <NumberField
              signed
              field={end}
              label={t(`field.${end}`)}
              hint="setup-score-range"
              initial={study.config[end]}
              onChange={(value) => onChange({ [end]: value })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

function ScoringSheet({
  view: { codes, scales, bounds },
  page,
  marks,
  onMark,
}: SheetProps<RatingView>) {
  const { t } = useTranslation();
  const criterion = scales[0].name;
  const isLong = bounds.max - bounds.min + 1 > MOST_BUTTONS;
  return (
    <>
      <Instruction
        text={t("sheet.scoring.instruction", { criterion })}
        help={isLong ? t("sheet.scoring.longHelp") : undefined}
        code={codes[page]}
      />
      {isLong ? (
        <LongScaleItem
          label={criterion}
          bounds={bounds}
          mark={marks[0]}
          onMark={(mark) => onMark(0, mark)}
        />
      ) : (
        <ChoiceItem
          label={criterion}
          low={t("sheet.scoring.low")}
          high={t("sheet.scoring.high")}
          steps={numberedSteps(bounds)}
          item={0}
          mark={marks[0]}
          onMark={onMark}
        />
      )}
    </>
  );
}

export const scoring: MethodComponents<ScoringConfig, RatingView> = {
  icon: "numeric",
  family: "severalSamples",
  Fields: ScoringFields,
  Sheet: ScoringSheet,
};

const styles = StyleSheet.create({
  ends: { alignItems: "flex-start" },
});
