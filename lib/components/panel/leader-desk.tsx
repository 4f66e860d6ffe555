import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAbsence } from "@/lib/hooks/use-absence";
import { useOpenStudy } from "@/lib/hooks/use-open-study";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { leaderLeft } from "@/lib/state/panel-slice";
import type { PanelLock } from "@/lib/storage/repositories";
import { ActivityArea, ActivityContext } from "../basics/activity";
import { Page } from "../basics/page";
import { CrashGuard } from "../shell/crash-guard";
import { OpenFailure } from "../shell/open-failure";
import { EndButton } from "./end-button";
import { NextPanelist } from "./next-panelist";

/** What the leader sees between panelists. It locks again when left alone. */
export function LeaderDesk({ lock }: { lock: PanelLock }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { record, fault, retry } = useOpenStudy(lock.studyId);
  const noteActivity = useAbsence(useCallback(() => dispatch(leaderLeft()), [dispatch]));
  const [timesCleared, setTimesCleared] = useState(0);

  return (
    <ActivityContext value={noteActivity}>
      <ActivityArea onTouch={noteActivity}>
        {/* Whatever is wrong with the study, the PIN must still lead out of panel mode. */}
        <CrashGuard footer={<EndButton main />}>
          {record && (
            <NextPanelist
              key={timesCleared}
              record={record}
              lock={lock}
              onActivity={noteActivity}
              onCleared={() => setTimesCleared(timesCleared + 1)}
            />
          )}
        </CrashGuard>
        {!record && fault && (
          <Page title={t("panel.leaderTitle")} onBack={null} footer={<EndButton main />}>
            <OpenFailure fault={fault} onRetry={retry} />
          </Page>
        )}
      </ActivityArea>
    </ActivityContext>
  );
}
