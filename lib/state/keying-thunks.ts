import { lruMemoize } from "@reduxjs/toolkit";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { ballotView } from "@/lib/paper/ballots";
import { keyEffect, type KeyEffect, type Place } from "@/lib/paper/keys";
import { paperRows } from "@/lib/paper/rows";
import type { Roster } from "@/lib/records/roster";
import { cursorMoved, draftDropped, draftMarked } from "./keying-slice";
import { enterBallot } from "./paper-thunks";
import type { ImmediateThunk, State, Thunk } from "./store";

const rowsOf = lruMemoize((record: StudyRecord | null, roster: Roster, sessionId?: string) =>
  record ? paperRows({ record, roster }, sessionId) : [],
);

/** Empty unless that study is the one in memory. */
export const selectPaperRows = ({ studies: { current }, roster, panel }: State, studyId: string) =>
  current?.study.id === studyId ? rowsOf(current, roster, panel.lock?.sessionId) : [];

export const selectPaperRow = (state: State, studyId: string, tray: number) =>
  selectPaperRows(state, studyId).find((row) => row.tray === tray);

/** A ballot is stored once each of its questions has a mark, and from then on with each correction. */
export const markBallot =
  (study: Study, { tray, question }: Place, mark: number): Thunk<void> =>
  async (dispatch, getState) => {
    const { questions } = ballotView(study, study.trays[0]);
    const draft = getState().keying.drafts[tray];
    const marks = questions.map((_, index) =>
      index === question ? mark : (draft?.[index] ?? null),
    );
    const isDraft = questions.length > 1 && !selectPaperRow(getState(), study.id, tray)?.marks;
    if (isDraft) dispatch(draftMarked({ tray, marks }));
    if (isDraft && marks.includes(null)) return;
    await dispatch(enterBallot(study.id, { tray, marks }));
    if (isDraft) dispatch(draftDropped(tray));
  };

/** Moves the cursor and marks as the key says. Clearing a ballot is left to the caller, who may have to ask. */
export const pressKey =
  (study: Study, key: string, focused: number): ImmediateThunk<KeyEffect | null> =>
  (dispatch, getState) => {
    const { cursor } = getState().keying;
    const { questions, offersNoPreference } = ballotView(study, study.trays[0]);
    const rows = selectPaperRows(getState(), study.id);
    const effect =
      cursor &&
      keyEffect({ rows, questions: questions.length, offersNoPreference }, cursor, key, focused);
    if (!effect) return null;
    dispatch(cursorMoved(effect.cursor));
    if (effect.mark !== undefined) void dispatch(markBallot(study, cursor, effect.mark));
    return effect;
  };
