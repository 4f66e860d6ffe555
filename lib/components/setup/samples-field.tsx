import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { newSeed } from "@/lib/device/crypto";
import { methodOf, type Study } from "@/lib/methods/table";
import { unusedCodes } from "@/lib/study/codes";
import { blankSample, sampleLetter } from "@/lib/study/samples";
import type { Sample } from "@/lib/study/shapes";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { layout } from "../basics/layout";
import { Entry } from "../form/entry";
import { Field } from "../form/field";
import { ReadOnlyContext } from "../form/form-context";
import { ListEditor } from "../form/list-editor";
import { componentsOf } from "../methods/table";

export function SamplesField({
  study,
  onChange,
}: {
  study: Study;
  onChange: (samples: Sample[]) => void;
}) {
  const { t } = useTranslation();
  const readOnly = useContext(ReadOnlyContext);
  const { sampleCount, codesPerSample } = methodOf(study.method);
  const showsCodes = componentsOf(study.method).usesSampleCodes?.(study) ?? true;
  const nameOf = (index: number) => t("setup.sample", { letter: sampleLetter(index) });

  return (
    <Field label={t("field.samples")} hint="setup-samples" help={t("setup.samplesHelp")}>
      <ListEditor
        field="samples"
        items={study.samples}
        bounds={sampleCount}
        onChange={onChange}
        blank={() => blankSample(study.samples, codesPerSample, study.seed)}
        addLabel={t("setup.addSample")}
        nameOf={nameOf}
      >
        {(sample, index, change) => (
          <>
            <View style={[layout.column, styles.named]}>
              <AppText aria-hidden bold colour="softInk" style={styles.letter}>
                {sampleLetter(index)}
              </AppText>
              <Entry
                field={`samples.${index}`}
                label={nameOf(index)}
                placeholder={t("setup.samplePlaceholder")}
                initial={sample.label}
                onChange={(label) => change({ label })}
                style={layout.fill}
              />
            </View>
            {showsCodes && (
              <View style={styles.codes}>
                <AppText colour="softInk">
                  {t("setup.codes", { codes: sample.codes.join(" / ") })}
                </AppText>
                {!readOnly && (
                  <IconAction
                    icon="refresh"
                    size={24}
                    label={t("setup.regenerate", { name: nameOf(index) })}
                    onPress={() =>
                      change({ codes: unusedCodes(study.samples, codesPerSample, newSeed()) })
                    }
                  />
                )}
              </View>
            )}
          </>
        )}
      </ListEditor>
    </Field>
  );
}

const styles = StyleSheet.create({
  named: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  letter: { minWidth: 18, paddingTop: 11 },
  codes: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 50,
    marginLeft: "auto",
    paddingLeft: 8,
  },
});
