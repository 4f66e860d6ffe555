import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLandscape } from "@/lib/hooks/use-landscape";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { nextPeople } from "@/lib/records/desk";
import { deskOf } from "@/lib/records/lifecycle";
import type { StudyRecord } from "@/lib/methods/table";
import { changeDesk, openSheet } from "@/lib/state/panel-thunks";
import { countedIn, selectTrayStatuses } from "@/lib/state/selectors";
import { LABEL_LENGTH, MAX_TRAYS } from "@/lib/study/limits";
import { countedFor } from "@/lib/study/panelist-labels";
import { personKey } from "@/lib/study/people";
import { lengthFault } from "@/lib/study/problems";
import { sharesInForce } from "@/lib/study/shares";
import { expectedAnswers, lastOpenedTray, offeredTray, plannedTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { layout, Surface } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Page } from "../basics/page";
import { TextField } from "../form/entry";
import { HintButton } from "../hints/hint-button";
import { EndButton } from "./end-button";
import { NextTray } from "./next-tray";
import { SamePersonPrompt } from "./same-person-prompt";
import { WhoIsNext } from "./who-is-next";

interface Props {
  record: StudyRecord;
  sessionId: string;
  onActivity: () => void;
}

export function NextPanelist({ record, sessionId, onActivity }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const landscape = useLandscape();
  const { study, responses } = record;
  const desk = deskOf(record, sessionId);
  const planned = expectedAnswers(study);
  const people = useMemo(() => nextPeople(record), [record]);
  // Fixed on arrival: opening a sheet moves the last tray on, and the offer must not move with it.
  const [lastOpened] = useState(() => lastOpenedTray(record));
  const tray =
    desk.tray ?? offeredTray(selectTrayStatuses(record), plannedTrays(study), lastOpened);
  // Held here as well as stored, so that a sheet opens with the last letter typed.
  const [label, setLabel] = useState(desk.label ?? people.suggested);
  // The field reads its text once, so a tapped name has to start it afresh.
  const [namesPicked, setNamesPicked] = useState(0);
  const [asking, setAsking] = useState(false);
  const tooLong = lengthFault(label, LABEL_LENGTH);
  const hasRounds = people.rounds > 1;
  const unnamed = hasRounds && personKey(label) === "";
  const counted = countedIn(record);
  const reached = counted >= planned;
  const done = reached || tray === null;

  function changeLabel(text: string) {
    onActivity();
    setLabel(text);
    if (!lengthFault(text, LABEL_LENGTH)) void dispatch(changeDesk({ label: text }));
  }

  const open = (who: string) => tray !== null && dispatch(openSheet(tray, who));
  const begin = () =>
    countedFor(label, responses) >= people.rounds ? setAsking(true) : open(label);

  return (
    <Page
      wide={landscape}
      title={t("panel.leaderTitle")}
      onBack={null}
      actions={<HintButton id="panel-session" topic={t("start.hintTopic")} />}
      footer={
        <View style={landscape ? styles.buttonRow : styles.buttons}>
          <Button
            large={!done}
            look={done ? "outlined" : "main"}
            label={t("panel.next")}
            disabled={tray === null || tooLong !== undefined || unnamed}
            onPress={begin}
            style={landscape && styles.main}
          />
          <EndButton main={done} style={landscape && layout.fill} />
        </View>
      }
    >
      <Surface style={styles.progress}>
        <AppText>
          {t(reached ? "panel.reached" : "panel.progress", { n: counted, planned })}
        </AppText>
        <Meter label={t("result.responses")} done={counted} total={planned} />
      </Surface>
      <View style={[layout.stack, landscape && styles.columns]}>
        <View style={landscape && layout.fill}>
          {tray === null ? (
            <Callout
              tone="accent"
              text={
                sharesInForce(study).length > 0
                  ? t("tablets.shareDone")
                  : t("panel.noTrayLeft", { max: MAX_TRAYS })
              }
            />
          ) : (
            <NextTray
              record={record}
              number={tray}
              lastOpened={lastOpened}
              onPick={(picked) => dispatch(changeDesk({ tray: picked }))}
            />
          )}
        </View>
        <Surface style={landscape && layout.fill}>
          <TextField
            key={namesPicked}
            label={t(hasRounds ? "panel.labelRequired" : "panel.label")}
            placeholder={hasRounds ? t("panel.labelPlaceholder") : undefined}
            help={hasRounds && study.shares.length > 0 ? t("panel.sameNameEverywhere") : undefined}
            initial={label}
            error={tooLong && phrase(tooLong)}
            onChange={changeLabel}
          />
        </Surface>
      </View>
      <WhoIsNext
        label={label}
        people={people}
        onPick={(name) => {
          changeLabel(name);
          setNamesPicked(namesPicked + 1);
        }}
      />
      {asking && (
        <SamePersonPrompt
          label={label}
          responses={responses}
          onClose={() => setAsking(false)}
          onChosen={(who) => {
            void dispatch(changeDesk({ label: who }));
            return open(who);
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4, paddingVertical: 10 },
  columns: { flexDirection: "row" },
  buttons: { gap: 8 },
  buttonRow: { flexDirection: "row-reverse", gap: 12 },
  main: { flex: 2 },
});
