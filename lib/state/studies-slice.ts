import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import equal from "fast-deep-equal";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";
import type { StudySummary } from "@/lib/storage/repositories";
import type { Session } from "@/lib/study/shapes";
import { allErased } from "./settings-slice";

export type OpenFault = "missing" | "unreadable" | "failed";

interface StudiesState {
  /** Null until it has been read. */
  list: StudySummary[] | null;
  /** The one study held in memory. */
  current: StudyRecord | null;
}

const initialState: StudiesState = { list: null, current: null };

function upsert<Item extends { id: string }>(items: Item[], item: Item) {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index < 0 ? items.length : index] = item;
}

export const studiesSlice = createSlice({
  name: "studies",
  initialState,
  reducers: {
    listRead(state, { payload }: PayloadAction<StudySummary[]>) {
      // Unchanged rows keep their identity, so coming back to the list redraws only what changed.
      const { list } = original(state);
      if (equal(list, payload)) return;
      const known = new Map(list?.map((summary) => [summary.id, summary]));
      state.list = payload.map((summary) => {
        const before = known.get(summary.id);
        return before && equal(before, summary) ? before : summary;
      });
    },
    studyOpened(state, { payload }: PayloadAction<StudyRecord>) {
      // Freezing each response here spares Immer a walk through up to 40,000 answers.
      payload.responses.forEach(Object.freeze);
      state.current = payload;
    },
    studySaved(
      { current },
      { payload: { study, session } }: PayloadAction<{ study: Study; session?: Session }>,
    ) {
      if (current?.study.id !== study.id) return;
      current.study = study;
      if (session) upsert(current.sessions, session);
    },
    studyRemoved(state, { payload: id }: PayloadAction<string>) {
      state.list = state.list?.filter((summary) => summary.id !== id) ?? null;
      if (state.current?.study.id === id) state.current = null;
    },
    responseSaved({ current }, { payload }: PayloadAction<PanelResponse>) {
      if (current?.study.id === payload.studyId) upsert(current.responses, payload);
    },
    responseRemoved({ current }, { payload }: PayloadAction<PanelResponse>) {
      if (current?.study.id === payload.studyId)
        current.responses = current.responses.filter(({ id }) => id !== payload.id);
    },
  },
  extraReducers: (builder) => builder.addCase(allErased, () => ({ list: [], current: null })),
});

export const { listRead, studyOpened, studySaved, studyRemoved, responseSaved, responseRemoved } =
  studiesSlice.actions;
