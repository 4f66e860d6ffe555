import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { withTrays } from "@/lib/records/tray-plan";
import type { StudyRecord } from "@/lib/methods/table";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { DeskView } from "@/lib/records/desk";
import { recallBallots } from "@/lib/state/paper-thunks";
import { needsPouringAgain, plannedTrays, trayOf } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { layout, Surface } from "../basics/layout";
import { TrayCups } from "../serving/tray-cups";
import { trayRuns } from "../tablets/tray-runs";
import { TrayPicker } from "./tray-picker";

interface Props {
  record: StudyRecord;
  number: number;
  desk: DeskView;
  onPick: (tray: number) => unknown;
}

/** The tray about to be served. What is in its cups stays hidden until asked for, since a panelist may be looking. */
export function NextTray({ record, number, desk, onPick }: Props) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const [picking, setPicking] = useState(false);
  const study = withTrays(record.study, number);
  const dispatch = useAppDispatch();
  const { statuses, onPaper } = desk;
  const status = statuses.at(number - 1);
  const othersToPour = desk.toPourAgain.filter((tray) => tray !== number);

  return (
    <Surface>
      <AppText bold size="display" level={2}>
        {t("panel.tray", { n: number })}
      </AppText>
      {needsPouringAgain(status) && <Callout text={t(`panel.repour.${status}`)} />}
      {status === "paper" && <Callout text={t("panel.hasBallot")} />}
      {number > plannedTrays(study) && (
        <Callout
          tone="accent"
          text={
            (onPaper.length > 0 ? t("panel.onPaper", { trays: trayRuns(onPaper) }) : "") +
            t("panel.pastTarget")
          }
        >
          {onPaper.length > 0 && (
            <Button
              look="outlined"
              label={t("ballots.recall")}
              onPress={() => dispatch(recallBallots(study.id))}
            />
          )}
        </Callout>
      )}
      <TrayCups large tray={trayOf(study, number)} samples={revealed ? study.samples : undefined} />
      <View style={layout.wrap}>
        <Button
          look="outlined"
          icon={revealed ? "eye-off-outline" : "eye-outline"}
          label={t(revealed ? "panel.conceal" : "panel.reveal")}
          onPress={() => setRevealed(!revealed)}
          style={layout.column}
        />
        <Button
          look="outlined"
          icon="swap-horizontal"
          label={t("panel.pickTray")}
          onPress={() => setPicking(true)}
          style={layout.column}
        />
      </View>
      {othersToPour.length > 0 && (
        <AppText size="small" colour="caution">
          {t("panel.toPourAgain", { trays: trayRuns(othersToPour) })}
        </AppText>
      )}
      {picking && (
        <TrayPicker
          statuses={statuses}
          current={number}
          onClose={() => setPicking(false)}
          onPick={(tray) => {
            setPicking(false);
            return onPick(tray);
          }}
        />
      )}
    </Surface>
  );
}
