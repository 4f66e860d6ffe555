import { useTranslation } from "react-i18next";
import { TextField } from "../../form/entry";
import type { FormProps } from "../parts";

export function CriterionField({ study, onChange }: FormProps<{ criterion: string }>) {
  const { t } = useTranslation();
  return (
    <TextField
      field="criterion"
      label={t("field.criterion")}
      hint="setup-criterion"
      placeholder={t("setup.criterionPlaceholder")}
      initial={study.config.criterion}
      onChange={(criterion) => onChange({ criterion })}
    />
  );
}
