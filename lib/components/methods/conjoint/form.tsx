import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  blankFactor,
  blankLevel,
  FACTORS,
  levelCountsOf,
  LEVELS,
  type ConjointConfig,
} from "@/lib/methods/conjoint/config";
import { conjointDesign } from "@/lib/methods/conjoint/design";
import { unusedId } from "@/lib/study/samples";
import { usePalette } from "@/lib/theme";
import { Callout } from "../../basics/callout";
import { layout } from "../../basics/layout";
import { Entry } from "../../form/entry";
import { Field } from "../../form/field";
import { ListEditor } from "../../form/list-editor";
import type { FormProps } from "../parts";

const MOST_COMFORTABLE_PROFILES = 16;

type Factor = ConjointConfig["factors"][number];

function FactorEditor({
  factor,
  index,
  onChange,
}: {
  factor: Factor;
  index: number;
  onChange: (changes: Partial<Factor>) => void;
}) {
  const { t } = useTranslation();
  const field = `factors.${index}`;
  const nameOf = (level: number) => t("setup.level", { factor: index + 1, n: level + 1 });
  return (
    <View style={[layout.fill, layout.stack]}>
      <Entry
        field={field}
        label={t("setup.factor", { n: index + 1 })}
        placeholder={t("setup.factorPlaceholder")}
        initial={factor.name}
        onChange={(name) => onChange({ name })}
      />
      <View style={[styles.levels, { borderColor: usePalette().hairline }]}>
        <ListEditor
          field={`${field}.levels`}
          items={factor.levels}
          bounds={LEVELS}
          onChange={(levels) => onChange({ levels })}
          blank={() => blankLevel(unusedId("l", factor.levels))}
          addLabel={t("setup.addLevel")}
          nameOf={nameOf}
        >
          {({ text }, level, change) => (
            <Entry
              field={`${field}.levels.${level}`}
              label={nameOf(level)}
              placeholder={t("setup.levelPlaceholder", { n: level + 1 })}
              initial={text}
              onChange={(typed) => change({ text: typed })}
              style={layout.fill}
            />
          )}
        </ListEditor>
      </View>
    </View>
  );
}

export function ConjointFields({ study: { config }, onChange }: FormProps<ConjointConfig>) {
  const { t } = useTranslation();
  const n = conjointDesign(levelCountsOf(config)).length;
  const long = n > MOST_COMFORTABLE_PROFILES;
  return (
    <Field label={t("field.factors")} hint="setup-factors">
      <ListEditor
        field="factors"
        items={config.factors}
        bounds={FACTORS}
        onChange={(factors) => onChange({ factors })}
        blank={() => blankFactor(unusedId("f", config.factors))}
        addLabel={t("setup.addFactor")}
        nameOf={(index) => t("setup.factor", { n: index + 1 })}
      >
        {(factor, index, change) => (
          <FactorEditor factor={factor} index={index} onChange={change} />
        )}
      </ListEditor>
      <Callout
        tone={long ? "caution" : "accent"}
        text={t(long ? "setup.manyProfiles" : "setup.profileCount", { n })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  levels: { marginLeft: 12, paddingLeft: 12, borderLeftWidth: 2 },
});
