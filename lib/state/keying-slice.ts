import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Cursor } from "@/lib/paper/keys";

interface KeyingState {
  cursor: Cursor | null;
  /** By tray, the marks of ballots with several questions, until all are there to be stored. */
  drafts: Partial<Record<number, (number | null)[]>>;
}

const initialState: KeyingState = { cursor: null, drafts: {} };

export const keyingSlice = createSlice({
  name: "keying",
  initialState,
  reducers: {
    cursorMoved(state, { payload }: PayloadAction<Cursor>) {
      state.cursor = payload;
    },
    draftMarked(state, { payload }: PayloadAction<{ tray: number; marks: (number | null)[] }>) {
      state.drafts[payload.tray] = payload.marks;
    },
    draftDropped(state, { payload: tray }: PayloadAction<number>) {
      delete state.drafts[tray];
    },
    keyingLeft: () => initialState,
  },
});

export const { cursorMoved, draftMarked, draftDropped, keyingLeft } = keyingSlice.actions;
