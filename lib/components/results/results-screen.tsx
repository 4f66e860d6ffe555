import { router } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { selectReport } from "@/lib/state/selectors";
import { noteResultsSeen } from "@/lib/state/study-thunks";
import { isPart } from "@/lib/study/shares";
import { IconAction } from "../basics/button";
import { Page } from "../basics/page";
import type { StudyScreenProps } from "../shell/study-route";
import { WhenShown } from "../shell/when-shown";
import { ReportBar } from "./report-bar";
import { ReportView } from "./report-view";

export function ResultsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study } = record;
  const noteSeen = useCallback(
    () => void dispatch(noteResultsSeen(study.id)),
    [dispatch, study.id],
  );

  return (
    <Page
      wide
      title={t("results.title")}
      actions={
        <>
          <IconAction
            icon="format-list-checks"
            label={t("responses.title")}
            onPress={() =>
              router.navigate({ pathname: "/study/[id]/responses", params: { id: study.id } })
            }
          />
          <IconAction
            icon="export-variant"
            label={t("export.title")}
            onPress={() =>
              router.navigate({ pathname: "/study/[id]/export", params: { id: study.id } })
            }
          />
        </>
      }
      footer={isPart(study) ? undefined : <ReportBar record={record} />}
    >
      <WhenShown run={noteSeen} />
      <ReportView name={study.name} method={study.method} report={selectReport(record)} />
    </Page>
  );
}
