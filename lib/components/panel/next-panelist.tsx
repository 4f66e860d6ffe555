import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLandscape } from "@/lib/hooks/use-landscape";
import { useNameEntry } from "@/lib/hooks/use-name-entry";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { useStudyAndRoster } from "@/lib/hooks/use-study-and-roster";
import { phrase } from "@/lib/i18n";
import type { StudyRecord } from "@/lib/methods/table";
import { deskOf, NEXT_OF_BOTH, questionBeforeSheet, whoIsToCome } from "@/lib/records/desk";
import { progressOf } from "@/lib/records/history";
import { labelFault } from "@/lib/records/identity";
import { changeDesk, openSheet, startOf } from "@/lib/state/panel-thunks";
import type { PanelLock } from "@/lib/storage/repositories";
import { MAX_TRAYS } from "@/lib/study/limits";
import { nameKey } from "@/lib/study/people";
import { sharesInForce } from "@/lib/study/shares";
import { expectedAnswers } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { layout, Surface } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Page } from "../basics/page";
import { Prompt } from "../basics/prompt";
import { BoothButtons } from "../booth/booth-buttons";
import { TextField } from "../form/entry";
import { HintButton } from "../hints/hint-button";
import { NameChoices } from "../people/name-choices";
import { SamePersonPrompt } from "../people/same-person-prompt";
import { EndButton } from "./end-button";
import { NextTray } from "./next-tray";

interface Props {
  record: StudyRecord;
  lock: PanelLock;
  onActivity: () => void;
  /** The desk has been cleared, and its fields are to start afresh. */
  onCleared: () => void;
}

export function NextPanelist({ record, lock, onActivity, onCleared }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const landscape = useLandscape();
  const held = useStudyAndRoster(record);
  const { study } = record;
  const desk = useMemo(() => deskOf(held, startOf(lock)), [held, lock]);
  const { tray, needsLabel } = desk;
  // Held here as well as stored, so that a sheet opens with the last letter typed.
  const name = useNameEntry(desk.label, (label) => {
    onActivity();
    if (!labelFault(held, label)) void dispatch(changeDesk({ label }));
  });
  const { label } = name;
  const [question, setQuestion] = useState<ReturnType<typeof questionBeforeSheet>>(null);
  const fault = labelFault(held, label);
  const [{ counted }, planned] = [progressOf(record), expectedAnswers(study)];
  const reached = counted >= planned;
  const done = reached || tray === null;
  const unfinished = t(label === "" ? "panel.unfinished.blank" : "panel.unfinished.body", {
    label,
    tray,
  });

  const toCome = whoIsToCome(held, desk, name.query);

  // In landscape it stands beside the tray, which leaves the names room for a panel of thirty.
  const handOver = (
    <View style={[layout.wrap, styles.toCome]}>
      {toCome.candidates.length > 0 && !landscape && (
        <AppText bold level={2} colour="accentInk">
          {t(name.query === "" ? "booth.toCome" : "panel.pickName")}
        </AppText>
      )}
      <BoothButtons ticked={desk.ticked} />
    </View>
  );

  const open = (who: string) => tray !== null && dispatch(openSheet(tray, who));
  const goOnToNext = async () => (await dispatch(changeDesk(NEXT_OF_BOTH))) && onCleared();
  function begin() {
    const asked = questionBeforeSheet(held, desk, label);
    return asked ? setQuestion(asked) : open(label);
  }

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
            disabled={tray === null || fault !== undefined || (needsLabel && nameKey(label) === "")}
            onPress={begin}
            style={landscape && styles.main}
          />
          <EndButton main={done} style={landscape && layout.fill} />
        </View>
      }
    >
      <Surface style={styles.progress}>
        <View style={layout.wrap}>
          <AppText bold numberOfLines={1} style={layout.column}>
            {study.name}
          </AppText>
          <AppText>
            {t(reached ? "panel.reached" : "panel.progress", { n: counted, planned })}
          </AppText>
        </View>
        <Meter label={t("result.responses")} done={counted} total={planned} />
      </Surface>
      {desk.unfinished && (
        <Callout text={unfinished}>
          <Button look="outlined" label={t("panel.unfinished.next")} onPress={goOnToNext} />
        </Callout>
      )}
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
              desk={desk}
              onPick={(picked) => dispatch(changeDesk({ tray: picked }))}
            />
          )}
        </View>
        <Surface style={landscape && layout.fill}>
          <TextField
            key={name.key}
            label={t(needsLabel ? "panel.labelRequired" : "panel.label")}
            placeholder={needsLabel ? t("panel.labelPlaceholder") : undefined}
            help={needsLabel && study.shares.length > 0 ? t("panel.sameNameEverywhere") : undefined}
            error={fault && phrase(fault)}
            {...name.field}
          />
          {landscape && handOver}
        </Surface>
      </View>
      {!landscape && handOver}
      <NameChoices title={t("panel.whoIsNext")} label={label} {...toCome} onPick={name.pick} />
      {question === "unfinished" && (
        <Prompt
          title={t("panel.unfinished.title")}
          body={unfinished}
          onClose={() => setQuestion(null)}
          alternative={{ label: t("panel.unfinished.next"), onPress: goOnToNext }}
          action={{ label: t("panel.unfinished.same"), onPress: () => open(label) }}
        />
      )}
      {question === "samePerson" && (
        <SamePersonPrompt
          label={label}
          held={held}
          onClose={() => setQuestion(null)}
          onChosen={open}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4, paddingVertical: 10 },
  toCome: { marginVertical: -6, paddingLeft: 4 },
  columns: { flexDirection: "row" },
  buttons: { gap: 8 },
  buttonRow: { flexDirection: "row-reverse", gap: 12 },
  main: { flex: 2 },
});
