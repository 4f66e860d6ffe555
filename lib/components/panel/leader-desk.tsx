import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAbsence } from "@/lib/hooks/use-absence";
import { useOpenStudy } from "@/lib/hooks/use-open-study";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { leaderLeft } from "@/lib/state/panel-slice";
import type { PanelLock } from "@/lib/storage/repositories";
import { layout } from "../basics/layout";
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

  function noteTouch() {
    noteActivity();
    return false;
  }

  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={noteTouch}>
      {/* Whatever is wrong with the study, the PIN must still lead out of panel mode. */}
      <CrashGuard footer={<EndButton main />}>
        {record && (
          <NextPanelist record={record} sessionId={lock.sessionId} onActivity={noteActivity} />
        )}
      </CrashGuard>
      {!record && fault && (
        <Page title={t("panel.leaderTitle")} onBack={null} footer={<EndButton main />}>
          <OpenFailure fault={fault} onRetry={retry} />
        </Page>
      )}
    </View>
  );
}
