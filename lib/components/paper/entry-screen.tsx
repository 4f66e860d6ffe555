import { Redirect } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { focusOn } from "@/lib/device/focus";
import { useLatest } from "@/lib/hooks/use-latest";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { takesBallots, unnamedLabel } from "@/lib/paper/ballots";
import { paperRow } from "@/lib/paper/rows";
import type { StudyRecord } from "@/lib/methods/table";
import { clearBallot, enterBallot } from "@/lib/state/paper-thunks";
import { ownTrays } from "@/lib/study/trays";
import { Prompt } from "../basics/prompt";
import type { StudyScreenProps } from "../shell/study-route";
import { BallotPrompt } from "./ballot-prompt";
import { EntryPage } from "./entry-page";
import { choiceId, type RowActions } from "./entry-row";

type Dialog = { kind: "edit" | "clear"; tray: number } | null;

function hasTypedText(record: StudyRecord, tray: number): boolean {
  const { mark, name, comment } = paperRow(record, tray, phrase(unnamedLabel(record.study, tray)));
  return mark !== null && (name !== "" || comment !== "");
}

/** The same functions for every record, so that a tap redraws its own row alone. */
function useRowActions(record: StudyRecord, open: (dialog: Dialog) => void): RowActions {
  const dispatch = useAppDispatch();
  const latest = useLatest(record);
  const { id } = record.study;
  return useMemo(
    () => ({
      mark: (tray, mark) => void dispatch(enterBallot(id, { tray, mark })),
      edit: (tray) => open({ kind: "edit", tray }),
      clear(tray) {
        if (hasTypedText(latest.current, tray)) open({ kind: "clear", tray });
        else void dispatch(clearBallot(id, tray));
      },
      move(tray, step) {
        const ahead = ownTrays(latest.current.study).filter(
          ({ number }) => (number - tray) * step > 0,
        );
        // Row by row: past many of the tablet's trays, the next free row may not be drawn yet.
        for (const { number } of step > 0 ? ahead : ahead.reverse()) {
          const { mark, besides } = paperRow(latest.current, number);
          focusOn(choiceId(number, mark ?? 0));
          if (besides !== "tablet") return;
        }
      },
    }),
    [dispatch, id, latest, open],
  );
}

export function EntryScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<Dialog>(null);
  const actions = useRowActions(record, setDialog);
  const { study } = record;
  if (!takesBallots(study)) return <Redirect href={`/study/${study.id}`} />;

  const close = () => setDialog(null);
  async function clear(tray: number) {
    if (await dispatch(clearBallot(study.id, tray))) close();
  }

  return (
    <>
      <EntryPage record={record} actions={actions} />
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
    </>
  );
}
