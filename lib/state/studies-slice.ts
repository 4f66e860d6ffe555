import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import equal from "fast-deep-equal";
import type { StudyRecord } from "@/lib/methods/table";
import { withNames } from "@/lib/records/identity";
import type { BackupStatus, StudySummary } from "@/lib/storage/repositories";
import { rosterStored } from "./roster-slice";
import { allErased } from "./settings-slice";

export type OpenFault = "missing" | "unreadable" | "failed";

interface StudiesState {
  /** Null until it has been read. */
  list: StudySummary[] | null;
  /** False while the list holds only the first screenful. */
  isWhole: boolean;
  /** How often the whole list has grown. */
  additions: number;
  /** The one study held in memory. */
  current: StudyRecord | null;
  backup: BackupStatus;
}

const initialState: StudiesState = {
  list: null,
  isWhole: false,
  additions: 0,
  current: null,
  backup: { answersLeftOut: 0, writtenAt: null },
};

function hold(state: StudiesState, record: StudyRecord) {
  // Freezing each response here spares Immer a walk through up to 40,000 answers.
  record.responses.forEach(Object.freeze);
  state.current = record;
}

export const studiesSlice = createSlice({
  name: "studies",
  initialState,
  reducers: {
    newestRead(state, { payload }: PayloadAction<StudySummary[]>) {
      state.list = payload;
    },
    listRead(state, { payload }: PayloadAction<StudySummary[]>) {
      const { list, isWhole } = original(state);
      if (isWhole && payload.length > (list?.length ?? 0)) state.additions++;
      state.isWhole = true;
      // Unchanged rows keep their identity, so coming back to the list redraws only what changed.
      if (equal(list, payload)) return;
      const known = new Map(list?.map((summary) => [summary.id, summary]));
      state.list = payload.map((summary) => {
        const before = known.get(summary.id);
        return before && equal(before, summary) ? before : summary;
      });
    },
    verdictRead(state, { payload }: PayloadAction<Pick<StudySummary, "id" | "verdict">>) {
      const index = original(state).list?.findIndex(({ id }) => id === payload.id) ?? -1;
      if (state.list && index >= 0) state.list[index].verdict = payload.verdict;
    },
    backupStatusRead(state, { payload }: PayloadAction<BackupStatus>) {
      if (!equal(state.backup, payload)) state.backup = payload;
    },
    studyOpened: (state, { payload }: PayloadAction<StudyRecord>) => hold(state, payload),
    studyChanged(state, { payload }: PayloadAction<StudyRecord>) {
      if (state.current?.study.id === payload.study.id) hold(state, payload);
    },
    studyRemoved(state, { payload: id }: PayloadAction<string>) {
      state.list = state.list?.filter((summary) => summary.id !== id) ?? null;
      // Whichever it is: screens out of view let go of what they hold only when there is none.
      state.current = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(allErased, () => ({ ...initialState, list: [] }))
      .addCase(rosterStored, (state, { payload }) => {
        const { current } = original(state);
        if (current) hold(state, withNames(current, payload));
      }),
});

export const {
  newestRead,
  listRead,
  verdictRead,
  backupStatusRead,
  studyOpened,
  studyChanged,
  studyRemoved,
} = studiesSlice.actions;
