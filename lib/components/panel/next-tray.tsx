import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { withTrays } from "@/lib/records/tray-plan";
import type { StudyRecord } from "@/lib/methods/table";
import { selectTrayStatuses } from "@/lib/state/selectors";
import { needsPouringAgain, plannedTrays, trayOf } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { layout, Surface } from "../basics/layout";
import { TrayCups } from "../serving/tray-cups";
import { TrayPicker } from "./tray-picker";

interface Props {
  record: StudyRecord;
  number: number;
  lastOpened: number;
  onPick: (tray: number) => unknown;
}

/** The tray about to be served. What is in its cups stays hidden until asked for, since a panelist may be looking. */
export function NextTray({ record, number, lastOpened, onPick }: Props) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const [picking, setPicking] = useState(false);
  const study = withTrays(record.study, number);
  const statuses = selectTrayStatuses(record);
  const status = statuses.at(number - 1);
  const lastWasLeft = statuses[lastOpened - 1] === "opened";

  return (
    <Surface>
      <AppText bold size="display" level={2}>
        {t("panel.tray", { n: number })}
      </AppText>
      {needsPouringAgain(status) && <Callout text={t(`panel.repour.${status}`)} />}
      {number > plannedTrays(study) && <Callout tone="accent" text={t("panel.pastTarget")} />}
      {lastWasLeft && lastOpened !== number && (
        <Callout text={t("panel.leftUnanswered", { n: lastOpened })}>
          <Button
            look="outlined"
            label={t("panel.redoTray", { n: lastOpened })}
            onPress={() => onPick(lastOpened)}
          />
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
