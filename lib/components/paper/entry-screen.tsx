import { Redirect, router } from "expo-router";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "react-redux";
import { useLatest } from "@/lib/hooks/use-latest";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import type { StudyRecord } from "@/lib/methods/table";
import { takesBallots } from "@/lib/paper/ballots";
import { placedAt } from "@/lib/paper/keys";
import { takesAnswers } from "@/lib/records/lifecycle";
import { cursorMoved, draftDropped, keyingLeft } from "@/lib/state/keying-slice";
import { markBallot, pressKey, selectPaperRow } from "@/lib/state/keying-thunks";
import { clearBallot } from "@/lib/state/paper-thunks";
import type { State } from "@/lib/state/store";
import { Button } from "../basics/button";
import { Prompt } from "../basics/prompt";
import { LeaveGuard } from "../form/leave-guard";
import type { StudyScreenProps } from "../shell/study-route";
import { BallotPrompt } from "./ballot-prompt";
import { EntryPage } from "./entry-page";
import type { RowActions } from "./entry-row";

type Dialog = { kind: "edit" | "clear"; tray: number } | null;

/** The same functions for every record, so that a tap redraws its own row alone. */
function useRowActions({ study }: StudyRecord, open: (dialog: Dialog) => void): RowActions {
  const dispatch = useAppDispatch();
  const store = useStore<State>();
  const latest = useLatest(study);
  return useMemo(() => {
    function clear(tray: number) {
      const row = selectPaperRow(store.getState(), latest.current.id, tray);
      dispatch(draftDropped(tray));
      if (row?.marks && (row.isNamed || row.comment !== "")) open({ kind: "clear", tray });
      else void dispatch(clearBallot(latest.current.id, tray));
    }
    return {
      clear,
      edit: (tray) => open({ kind: "edit", tray }),
      mark(place, mark) {
        if (store.getState().keying.cursor?.isTyping) dispatch(cursorMoved(placedAt(place)));
        void dispatch(markBallot(latest.current, place, mark));
      },
      press(event, focused) {
        const { key, repeat, shiftKey, ctrlKey, metaKey, altKey } = event;
        if (ctrlKey || metaKey || altKey || (shiftKey && key === "Tab")) return;
        // A key that is held down must not answer, or pass over, ballot after ballot.
        const isHeld = repeat && key !== "ArrowUp" && key !== "ArrowDown";
        const effect = isHeld ? null : dispatch(pressKey(latest.current, key, focused));
        if (!effect && !isHeld) return;
        event.preventDefault();
        event.stopPropagation();
        if (effect?.clears) clear(effect.cursor.tray);
      },
    };
  }, [dispatch, store, latest, open]);
}

function DraftsGuard() {
  return (
    <LeaveGuard unsaved={useAppSelector(({ keying }) => Object.keys(keying.drafts).length > 0)} />
  );
}

export function Keying({
  record,
  locked = false,
  lockAction,
}: StudyScreenProps & { locked?: boolean; lockAction: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<Dialog>(null);
  const actions = useRowActions(record, setDialog);
  useEffect(() => () => void dispatch(keyingLeft()), [dispatch]);

  const close = () => setDialog(null);
  async function clear(tray: number) {
    if (await dispatch(clearBallot(record.study.id, tray))) close();
  }

  return (
    <>
      <EntryPage record={record} actions={actions} locked={locked} lockAction={lockAction} />
      {dialog?.kind === "edit" && (
        <BallotPrompt record={record} tray={dialog.tray} onClose={close} />
      )}
      {dialog?.kind === "clear" && (
        <Prompt
          title={t("entry.clearTitle", { n: dialog.tray })}
          body={t("entry.clearBody")}
          onClose={close}
          action={{
            label: t("entry.confirmClear"),
            danger: true,
            onPress: () => clear(dialog.tray),
          }}
        />
      )}
      <DraftsGuard />
    </>
  );
}

export function EntryScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const { study } = record;
  if (!takesBallots(study)) return <Redirect href={`/study/${study.id}`} />;
  const handOver = () =>
    router.navigate({ pathname: "/study/[id]/start", params: { id: study.id, mode: "keying" } });
  return (
    <Keying
      record={record}
      lockAction={
        takesAnswers(study) && (
          <Button
            look="plain"
            label={t("entry.handOver")}
            onPress={handOver}
            style={styles.handOver}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ handOver: { paddingHorizontal: 4 } });
