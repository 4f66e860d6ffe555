import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { PD_CHOICES, type DiscriminationConfig } from "@/lib/methods/discrimination/config";
import { codingOf } from "@/lib/methods/discrimination/deal";
import type { Task } from "@/lib/methods/discrimination/tasks";
import { sampleLetter } from "@/lib/study/samples";
import { trimmed } from "@/lib/study/typed-text";
import { TextField } from "../../form/entry";
import { ReadOnlyContext } from "../../form/form-context";
import { namedOptions } from "../../form/named-options";
import { OptionField } from "../../form/option-field";
import type { FormProps } from "../parts";
import { splitOf } from "./planner";

type Props = FormProps<DiscriminationConfig>;

function useSampleOptions({ samples }: Props["study"]) {
  const { t } = useTranslation();
  return ([0, 1] as const).map((value) => ({
    value,
    label: trimmed(samples[value].label) || t("setup.sample", { letter: sampleLetter(value) }),
  }));
}

export function DirectionFields(props: Props) {
  const { study, onChange } = props;
  const { t } = useTranslation();
  const sampleOptions = useSampleOptions(study);
  const { directionAttribute, purpose, sidedness, expectedSample } = study.config;
  const forSimilarity = purpose === "similarity";
  return (
    <>
      <TextField
        field="directionAttribute"
        label={t("field.attribute")}
        hint="setup-attribute"
        placeholder={t("setup.attributePlaceholder")}
        initial={directionAttribute}
        onChange={(text) => onChange({ directionAttribute: text })}
      />
      <PurposeFields {...props} />
      {!forSimilarity && (
        <OptionField
          label={t("field.sidedness")}
          hint="setup-sidedness"
          options={(["two", "one"] as const).map((value) => ({
            value,
            label: t(`option.${value}Sided`),
          }))}
          value={sidedness}
          onChange={(value) => onChange({ sidedness: value })}
        />
      )}
      {(forSimilarity || sidedness === "one") && (
        <OptionField
          field="expectedSample"
          label={t(forSimilarity ? "field.possiblyStronger" : "field.expectedSample")}
          hint={forSimilarity ? "setup-purpose" : "setup-sidedness"}
          options={sampleOptions}
          value={expectedSample}
          onChange={(value) => onChange({ expectedSample: value })}
        />
      )}
    </>
  );
}

export function NoPreferenceField({ study, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <OptionField
      label={t("field.noPreference")}
      hint="setup-no-preference"
      options={[false, true].map((value) => ({
        value,
        label: t(value ? "option.allow" : "option.forbid"),
      }))}
      value={study.config.allowNoPreference}
      onChange={(allowNoPreference) => onChange({ allowNoPreference })}
    />
  );
}

export function ReferenceField({ study, onChange }: Props) {
  const { t } = useTranslation();
  const constant = useSampleOptions(study).map(({ value, label }) => ({
    value,
    label: t("option.constantReference", { sample: label }),
  }));
  return (
    <OptionField<DiscriminationConfig["constantReference"]>
      field="constantReference"
      label={t("field.reference")}
      hint="setup-reference"
      options={[{ value: null, label: t("option.balancedReference") }, ...constant]}
      value={study.config.constantReference}
      onChange={(constantReference) => onChange({ constantReference })}
    />
  );
}

export function PurposeFields({ study: { config }, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <OptionField
        label={t("field.purpose")}
        hint="setup-purpose"
        options={namedOptions("difference", "similarity")}
        value={config.purpose}
        onChange={(purpose) => onChange({ purpose })}
      />
      {config.purpose === "similarity" && (
        <OptionField
          label={t("field.similarityLimit")}
          hint="setup-similarity-limit"
          options={PD_CHOICES.map((value) => ({ value, label: `${value}%` }))}
          value={config.similarityLimit}
          onChange={(similarityLimit) => onChange({ similarityLimit })}
        />
      )}
    </>
  );
}

/** The size of difference that the test is planned around, and how cups are coded. */
export function CommonFields({ task, study, onChange }: Props & { task: Task }) {
  const { t } = useTranslation();
  const tail = task.tail(study.config);
  const inRounds = study.rounds > 1;
  const readOnly = useContext(ReadOnlyContext);
  return (
    <>
      {tail !== "lower" && (
        <OptionField
          label={t(tail === "both" ? "field.plannedSplit" : "field.plannedEffect")}
          hint="setup-effect"
          options={PD_CHOICES.map((value) => ({
            value,
            label: tail === "both" ? splitOf(value) : `${value}%`,
          }))}
          value={study.config.plannedEffect}
          onChange={(plannedEffect) => onChange({ plannedEffect })}
        />
      )}
      <ReadOnlyContext value={readOnly || inRounds}>
        <OptionField
          label={t("field.codes")}
          hint="setup-codes"
          help={inRounds ? t("planner.codesInRounds") : undefined}
          options={namedOptions("shared", "perCup")}
          value={codingOf(study)}
          onChange={(codes) => onChange({ codes })}
        />
      </ReadOnlyContext>
    </>
  );
}
