import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { exportStudy } from "@/lib/state/tablet-thunks";
import { isPart, sharesInForce } from "@/lib/study/shares";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Section, Surface } from "../basics/layout";
import { Page } from "../basics/page";
import type { StudyScreenProps } from "../shell/study-route";
import { MergeButton, PartCallout } from "./exchange-buttons";
import { ShareList } from "./share-list";
import { SplitForm } from "./split-form";
import { TakeOver } from "./take-over";

export function TabletsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (isPart(record.study)) {
    return (
      <Page title={t("tablets.title")}>
        <PartCallout record={record} />
        <TakeOver studyId={record.study.id} />
      </Page>
    );
  }
  return (
    <Page title={t("tablets.title")}>
      <Section title={t("tablets.splitTitle")}>
        {sharesInForce(record.study).length === 0 ? (
          <SplitForm record={record} />
        ) : (
          <>
            <ShareList record={record} />
            <AppText colour="softInk">{t("tablets.howToOpen")}</AppText>
          </>
        )}
      </Section>
      <Section title={t("tablets.mergeTitle")}>
        <Surface>
          <AppText>{t("tablets.mergeBody")}</AppText>
          <MergeButton record={record} />
        </Surface>
      </Section>
      <Section title={t("tablets.passTitle")}>
        <Surface>
          <AppText>{t("tablets.passBody")}</AppText>
          <Button
            look="outlined"
            icon="export-variant"
            label={t("tablets.writeStudy")}
            onPress={() => dispatch(exportStudy(record))}
          />
        </Surface>
      </Section>
    </Page>
  );
}
