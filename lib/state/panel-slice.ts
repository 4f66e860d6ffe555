import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { MethodId, ViewOf } from "@/lib/methods/table";
import type { PanelLock } from "@/lib/storage/repositories";
import { pageGaps, type BlindSheet } from "@/lib/study/sheet";

/** All that the panelist's screen is given. */
export interface OpenSheet {
  /** Fixed when the sheet opens, so that sending it twice stores it once. */
  responseId: string;
  method: MethodId;
  tray: number;
  panelistLabel: string;
  note: string;
  blind: BlindSheet<ViewOf>;
  page: number;
  marks: (number | null)[][];
  comment: string;
  sending: boolean;
}

/**
 * handBack —PIN→ leader —next→ sheet —submit→ handBack.
 * A PIN also takes sheet to leader, and idling takes leader to handBack. Where the lock has a
 * mode, the booth or paper entry shows in place of the hand-back screen, and the booth opens sheets.
 */
type Phase =
  { name: "handBack"; thanks: boolean } | { name: "leader" } | { name: "sheet"; sheet: OpenSheet };

interface PanelState {
  lock: PanelLock | null;
  phase: Phase;
  /** The study whose session has just ended, to which the leader returns. */
  lastStudyId: string | null;
}

type SheetStart = Omit<OpenSheet, "page" | "marks" | "comment" | "sending">;

const initialState: PanelState = {
  lock: null,
  phase: { name: "handBack", thanks: false },
  lastStudyId: null,
};

/** What is being sent must stay what is on screen. */
const editableSheet = ({ phase }: PanelState) =>
  phase.name === "sheet" && !phase.sheet.sending ? phase.sheet : null;

export const panelSlice = createSlice({
  name: "panel",
  initialState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<PanelLock>): PanelState => ({
      ...initialState,
      lock: payload,
      // Whoever is handed the keying must not see the desk.
      phase: payload.mode ? initialState.phase : { name: "leader" },
    }),
    sessionEnded: ({ lock }) => ({ ...initialState, lastStudyId: lock?.studyId ?? null }),
    leaderReturned(state) {
      state.lastStudyId = null;
    },
    lockModeChanged(state, { payload: mode }: PayloadAction<PanelLock["mode"]>) {
      if (state.lock && state.lock.mode !== mode) state.lock.mode = mode;
      if (mode) state.phase = initialState.phase;
    },
    boothSheetLeft(state) {
      if (state.lock?.mode === "booth" && editableSheet(state)) state.phase = initialState.phase;
    },
    leaderAdmitted(state) {
      state.phase = { name: "leader" };
    },
    leaderLeft(state) {
      if (state.phase.name === "leader") state.phase = initialState.phase;
    },
    sheetOpened(state, { payload }: PayloadAction<SheetStart>) {
      const marks = payload.blind.pageSizes.map((size) => new Array<null>(size).fill(null));
      state.phase = {
        name: "sheet",
        sheet: { ...payload, page: 0, marks, comment: "", sending: false },
      };
    },
    itemMarked(state, { payload }: PayloadAction<{ item: number; mark: number }>) {
      const sheet = editableSheet(state);
      if (sheet) sheet.marks[sheet.page][payload.item] = payload.mark;
    },
    commentTyped(state, { payload }: PayloadAction<string>) {
      const sheet = editableSheet(state);
      if (sheet) sheet.comment = payload;
    },
    pageTurned(state, { payload: page }: PayloadAction<number>) {
      const sheet = editableSheet(state);
      if (!sheet || page < 0 || page >= sheet.marks.length) return;
      if (sheet.marks.slice(0, page).every((marks) => pageGaps(sheet.blind, marks).finished))
        sheet.page = page;
    },
    sendingChanged({ phase }, { payload }: PayloadAction<boolean>) {
      if (phase.name === "sheet") phase.sheet.sending = payload;
    },
    sheetStored(state) {
      state.phase = { name: "handBack", thanks: true };
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  leaderReturned,
  lockModeChanged,
  boothSheetLeft,
  leaderAdmitted,
  leaderLeft,
  sheetOpened,
  itemMarked,
  commentTyped,
  pageTurned,
  sendingChanged,
  sheetStored,
} = panelSlice.actions;
