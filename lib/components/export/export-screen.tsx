import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { methodOf } from "@/lib/methods/table";
import { hasBlankChoices } from "@/lib/overview/answers";
import {
  exportResponses,
  exportResponsesWithSamples,
  exportSummary,
} from "@/lib/state/export-thunks";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Section, Surface } from "../basics/layout";
import { Page } from "../basics/page";
import { Toggle } from "../basics/toggle";
import type { StudyScreenProps } from "../shell/study-route";

export function ExportScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [withExcluded, setWithExcluded] = useState(false);
  return (
    <Page title={t("export.title")}>
      <Section title={t("export.csvTitle")}>
        <Surface>
          <AppText>{t("export.csvBody")}</AppText>
          {hasBlankChoices(record.study) && <AppText>{t("csv.blankChoice")}</AppText>}
          <Toggle label={t("export.withExcluded")} on={withExcluded} onChange={setWithExcluded} />
          <Button
            icon="export-variant"
            label={t("export.csv")}
            onPress={() => dispatch(exportResponses(record, withExcluded))}
          />
          {methodOf(record.study.method).csvWithSamples && (
            <>
              <AppText>{t("export.withSamplesBody")}</AppText>
              <Button
                look="outlined"
                icon="export-variant"
                label={t("export.withSamples")}
                onPress={() => dispatch(exportResponsesWithSamples(record, withExcluded))}
              />
            </>
          )}
        </Surface>
      </Section>
      <Section title={t("export.textTitle")}>
        <Surface>
          <AppText>{t("export.textBody")}</AppText>
          <Button
            icon="export-variant"
            label={t("export.text")}
            onPress={() => dispatch(exportSummary(record))}
          />
        </Surface>
      </Section>
    </Page>
  );
}
