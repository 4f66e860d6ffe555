import { useTranslation } from "react-i18next";
import { PD_CHOICES, type DiscriminationConfig } from "@/lib/methods/discrimination/config";
import type { Task } from "@/lib/methods/discrimination/tasks";
import { sampleLetter } from "@/lib/study/samples";
import { TextField } from "../../form/entry";
import { OptionField } from "../../form/option-field";
import type { FormProps } from "../parts";
import { splitOf } from "./planner";

type Props = FormProps<DiscriminationConfig>;

function useSampleOptions({ samples }: Props["study"]) {
  const { t } = useTranslation();
  return ([0, 1] as const).map((value) => ({
    value,
    label: samples[value].label.trim() || t("setup.sample", { letter: sampleLetter(value) }),
  }));
}

export function DirectionFields({ study, onChange }: Props) {
  const { t } = useTranslation();
  const sampleOptions = useSampleOptions(study);
  const { directionAttribute, sidedness, expectedSample } = study.config;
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
      {sidedness === "one" && (
        <OptionField
          field="expectedSample"
          label={t("field.expectedSample")}
          hint="setup-sidedness"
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
    <OptionField
      label={t("field.reference")}
      hint="setup-reference"
      options={[{ value: null, label: t("option.balancedReference") }, ...constant]}
      value={study.config.constantReference}
      onChange={(constantReference) => onChange({ constantReference })}
    />
  );
}

export function PurposeField({ study, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <OptionField
      label={t("field.purpose")}
      hint="setup-purpose"
      options={(["difference", "similarity"] as const).map((value) => ({
        value,
        label: t(`option.${value}`),
      }))}
      value={study.config.purpose}
      onChange={(purpose) => onChange({ purpose })}
    />
  );
}

/** The size of difference that the test is planned around, and how cups are coded. */
export function CommonFields({ task, study: { config }, onChange }: Props & { task: Task }) {
  const { t } = useTranslation();
  const tail = task.tail(config);
  const size = tail === "lower" ? "similarityLimit" : "plannedEffect";
  return (
    <>
      <OptionField
        label={t(tail === "both" ? "field.plannedSplit" : `field.${size}`)}
        hint={tail === "lower" ? "setup-similarity-limit" : "setup-effect"}
        options={PD_CHOICES.map((value) => ({
          value,
          label: tail === "both" ? splitOf(value) : `${value}%`,
        }))}
        value={config[size]}
        onChange={(value) => onChange({ [size]: value })}
      />
      <OptionField
        label={t("field.codes")}
        hint="setup-codes"
        options={(["shared", "perCup"] as const).map((value) => ({
          value,
          label: t(`option.${value}`),
        }))}
        value={config.codes}
        onChange={(codes) => onChange({ codes })}
      />
    </>
  );
}
