import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAbsence } from "@/lib/hooks/use-absence";
import { useOpenStudy } from "@/lib/hooks/use-open-study";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import type { StudyRecord } from "@/lib/methods/table";
import { leaderLeft } from "@/lib/state/panel-slice";
import { endSession, openSheet } from "@/lib/state/panel-thunks";
import { countedIn, selectTrayStatuses } from "@/lib/state/selectors";
import type { PanelLock } from "@/lib/storage/repositories";
import { LABEL_LENGTH, MAX_TRAYS } from "@/lib/study/limits";
import { isLabelUsed, unusedLabel } from "@/lib/study/panelist-labels";
import { lengthFault } from "@/lib/study/problems";
import { lastOpenedTray, offeredTray, plannedTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { layout, Surface } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Page } from "../basics/page";
import { TextField } from "../form/entry";
import { HintButton } from "../hints/hint-button";
import { CrashGuard } from "../shell/crash-guard";
import { OpenFailure } from "../shell/open-failure";
import { NextTray } from "./next-tray";

function EndButton({ main }: { main?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      look={main ? "main" : "outlined"}
      label={t("panel.end")}
      onPress={() => dispatch(endSession())}
    />
  );
}

function NextPanelist({ record, onActivity }: { record: StudyRecord; onActivity: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study, sessions, responses } = record;
  // Fixed on arrival: opening a sheet moves the last tray on, and the offer must not move with it.
  const [lastShown] = useState(lastOpenedTray(sessions));
  const [tray, setTray] = useState(() =>
    offeredTray(selectTrayStatuses(record), plannedTrays(study), lastShown),
  );
  const [label, setLabel] = useState(() => unusedLabel(responses));
  const tooLong = lengthFault(label, LABEL_LENGTH);
  const counted = countedIn(record);
  const reached = counted >= study.targetPanelists;

  return (
    <Page
      title={t("panel.leaderTitle")}
      onBack={null}
      actions={<HintButton id="panel-session" topic={t("start.hintTopic")} />}
      footer={
        <>
          <Button
            large={!reached}
            look={reached ? "outlined" : "main"}
            label={t("panel.next")}
            disabled={tray === null || tooLong !== undefined}
            onPress={() => tray !== null && dispatch(openSheet(tray, label))}
          />
          <EndButton main={reached} />
        </>
      }
    >
      <Surface>
        <AppText>
          {t(reached ? "panel.reached" : "panel.progress", {
            n: counted,
            target: study.targetPanelists,
          })}
        </AppText>
        <Meter label={t("result.responses")} done={counted} total={study.targetPanelists} />
      </Surface>
      {tray === null ? (
        <Callout text={t("panel.noTrayLeft", { max: MAX_TRAYS })} />
      ) : (
        <NextTray record={record} number={tray} lastShown={lastShown} onPick={setTray} />
      )}
      <Surface>
        <TextField
          label={t("panel.label")}
          initial={label}
          error={tooLong && phrase(tooLong)}
          onChange={(text) => {
            onActivity();
            setLabel(text);
          }}
        />
        {isLabelUsed(label, responses) && <Callout text={t("panel.labelUsed")} />}
      </Surface>
    </Page>
  );
}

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
        {record && <NextPanelist record={record} onActivity={noteActivity} />}
      </CrashGuard>
      {!record && fault && (
        <Page title={t("panel.leaderTitle")} onBack={null} footer={<EndButton main />}>
          <OpenFailure fault={fault} onRetry={retry} />
        </Page>
      )}
    </View>
  );
}
