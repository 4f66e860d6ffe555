import { Fragment, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLandscape } from "@/lib/hooks/use-landscape";
import { renamedSamples, withMethod, withoutChoicesOf, withSeed } from "@/lib/records/drafts";
import { asStudy, methodOf, type ConfigOf, type MethodId, type Study } from "@/lib/methods/table";
import { percent } from "@/lib/study/figures";
import { ALPHAS, NO_TARGET } from "@/lib/study/limits";
import type { CommonStudy, Sample } from "@/lib/study/shapes";
import { Button } from "../basics/button";
import { layout, Surface } from "../basics/layout";
import { NumberField, TextField } from "../form/entry";
import { ProblemsContext, ReadOnlyContext } from "../form/form-context";
import { namedOptions } from "../form/named-options";
import { OptionField } from "../form/option-field";
import { componentsOf } from "../methods/table";
import { MethodCard } from "./method-card";
import { SamplesField } from "./samples-field";

const FOLDED_FIELDS = ["constantReference", "seed", "note", "remarks"];

interface Props {
  study: Study;
  locked: boolean;
  /** A new study that has a note is a copy, whose note must not reach the panel unread. */
  isStored?: boolean;
  onChange: (study: Study) => void;
}

/** In landscape, a planner below the samples would be out of sight. */
export function usePlanBeside({ method }: Study): boolean {
  return useLandscape() && componentsOf(method).Planner !== undefined;
}

export function StudyFields({ study, locked, isStored, onChange }: Props) {
  const { t } = useTranslation();
  const mustShow = useContext(ProblemsContext).some(({ field }) => FOLDED_FIELDS.includes(field));
  const [showsMore, setShowsMore] = useState(mustShow || (!isStored && study.note !== ""));
  if (mustShow && !showsMore) setShowsMore(true);
  const { Fields, MoreFields, Planner } = componentsOf(study.method);
  const beside = usePlanBeside(study);
  const half = [layout.stack, beside && layout.fill];
  const change = (changes: Partial<CommonStudy>) => onChange({ ...study, ...changes });
  // The fields read their text once, so a plan taken from the planner has to start them afresh.
  const [timesPlanned, setTimesPlanned] = useState(0);
  const takePlan = (plan: Partial<CommonStudy>) => {
    change(plan);
    setTimesPlanned(timesPlanned + 1);
  };
  const [earlier, setEarlier] = useState<Study[]>([]);
  const changeMethod = (method: MethodId) => {
    setEarlier([...earlier, study]);
    onChange(withMethod(study, method, earlier));
  };
  // Typing a sample's first name is not renaming it, or a choice made before the name would be lost.
  const [naming, setNaming] = useState(-1);
  const changeSamples = (samples: Sample[]) => {
    const renamed = renamedSamples(study.samples, samples).filter((place) => place !== naming);
    const edited = samples.findIndex(
      ({ label }, place) => label !== study.samples.at(place)?.label,
    );
    setNaming(renamed.length > 0 ? -1 : edited);
    onChange(withoutChoicesOf({ ...study, samples }, renamed));
  };
  const methodProps = {
    study,
    onChange: (changes: Partial<ConfigOf>) => {
      setNaming(-1);
      onChange(asStudy({ ...study, config: Object.assign({}, study.config, changes) }));
    },
  };

  return (
    <>
      <ReadOnlyContext value={locked}>
        <MethodCard method={study.method} onChange={changeMethod} />
      </ReadOnlyContext>
      <Surface style={beside && styles.beside}>
        <View style={half}>
          <TextField
            field="name"
            label={t("field.name")}
            hint="setup-name"
            placeholder={t("setup.namePlaceholder")}
            initial={study.name}
            onChange={(name) => change({ name })}
          />
          <ReadOnlyContext value={locked}>
            <Fragment key={study.method}>
              {!("deriveSamples" in methodOf(study.method)) && (
                <SamplesField study={study} onChange={changeSamples} />
              )}
              {Fields && <Fields {...methodProps} />}
            </Fragment>
          </ReadOnlyContext>
        </View>
        <View style={half}>
          <View key={timesPlanned} style={[layout.wrap, styles.plan]}>
            <View style={layout.column}>
              <NumberField
                field="targetPanelists"
                label={t("field.target")}
                hint="setup-target"
                blank={NO_TARGET}
                initial={study.targetPanelists}
                onChange={(targetPanelists) => change({ targetPanelists })}
              />
            </View>
            {methodOf(study.method).takesRounds && (
              <View style={layout.column}>
                <ReadOnlyContext value={locked}>
                  <NumberField
                    field="rounds"
                    label={t("field.rounds")}
                    hint="setup-rounds"
                    blank={1}
                    initial={study.rounds}
                    onChange={(rounds) => change({ rounds })}
                  />
                </ReadOnlyContext>
              </View>
            )}
          </View>
          {Planner && <Planner study={study} locked={locked} onPlan={takePlan} />}
        </View>
      </Surface>
      <Button
        look="plain"
        expanded={showsMore}
        icon={showsMore ? "chevron-up" : "chevron-down"}
        label={t(showsMore ? "setup.fewerSettings" : "setup.moreSettings")}
        onPress={() => setShowsMore(!showsMore)}
      />
      {showsMore && (
        <Surface>
          <ReadOnlyContext value={locked}>
            {MoreFields && <MoreFields {...methodProps} />}
            <OptionField
              label={t("field.alpha")}
              hint="setup-alpha"
              options={ALPHAS.map((value) => ({ value, label: percent(value) }))}
              value={study.alpha}
              onChange={(alpha) => change({ alpha })}
            />
            <OptionField
              label={t("field.order")}
              hint="setup-order"
              options={namedOptions("balanced", "random")}
              value={study.orderMode}
              onChange={(orderMode) => change({ orderMode })}
            />
            <NumberField
              field="seed"
              label={t("field.seed")}
              hint="setup-seed"
              initial={study.seed}
              onChange={(seed) => onChange(withSeed(study, seed))}
            />
          </ReadOnlyContext>
          <TextField
            multiline
            field="note"
            label={t("field.note")}
            hint="setup-note"
            help={t("setup.noteHelp")}
            placeholder={t("setup.notePlaceholder")}
            initial={study.note}
            onChange={(note) => change({ note })}
          />
          <TextField
            multiline
            field="remarks"
            label={t("field.remarks")}
            hint="setup-remarks"
            help={t("setup.remarksHelp")}
            placeholder={t("setup.remarksPlaceholder")}
            initial={study.remarks}
            onChange={(remarks) => change({ remarks })}
          />
        </Surface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", columnGap: 32 },
  plan: { alignItems: "flex-start", columnGap: 16 },
});
