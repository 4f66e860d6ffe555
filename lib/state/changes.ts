import { noteError } from "@/lib/error-log";
import type { StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { changedPeople, type Roster } from "@/lib/records/roster";
import { serialQueue } from "@/lib/storage/serial-queue";
import { attempt, eraseExports, type Failure } from "./attempt";
import { rosterStored } from "./roster-slice";
import type { Thunk } from "./store";
import { studyChanged } from "./studies-slice";

// The only ways in which a stored study or the roster changes. A `change` is made of pure steps.

/** Each change must build on the one before it, however quickly it follows. */
export const inTurn = serialQueue();

type Change<Subject> = (subject: Subject, now: string, newId: () => string) => Subject;

interface Options {
  failure?: Failure;
  /** Runs before any screen is redrawn, so that what it dispatches shows together with the change. */
  onStored?: (record: StudyRecord) => void;
}

/** The study in memory if it is that one, or else the stored one. */
export const readStudy =
  (id: string): Thunk<StudyAndRoster> =>
  async (_, getState, { studies }) => {
    const { current } = getState().studies;
    const record = current?.study.id === id ? current : await studies.load(id);
    if (!record) throw new Error("The study is gone");
    return { record, roster: getState().roster };
  };

const storeChange =
  (id: string, change: Change<StudyAndRoster>, onStored?: Options["onStored"]): Thunk<void> =>
  (dispatch, _, services) =>
    inTurn(async () => {
      const { studies, device } = services;
      const before = await dispatch(readStudy(id));
      const { record, roster } = change(before, device.now(), () => device.newId());
      const people = changedPeople(before.roster, roster);
      if (record !== before.record || people.length > 0) {
        const stored = await studies.save(record, before.record, people);
        if (record.study.deletedResponses.length > before.record.study.deletedResponses.length)
          eraseExports(services);
        dispatch(studyChanged(record));
        if (stored) dispatch(rosterStored(stored));
      }
      onStored?.(record);
    });

const ofRecord =
  (change: Change<StudyRecord>): Change<StudyAndRoster> =>
  ({ record, roster }, ...rest) => ({ record: change(record, ...rest), roster });

export const changeStudyAndRoster = (
  id: string,
  change: Change<StudyAndRoster>,
  { failure = "save", onStored }: Options = {},
) => attempt(failure, storeChange(id, change, onStored));

export const changeStudy = (id: string, change: Change<StudyRecord>, options?: Options) =>
  changeStudyAndRoster(id, ofRecord(change), options);

/** For a change that the user did not ask for, whose failure must not get in their way. */
export const changeStudyQuietly =
  (id: string, change: Change<StudyRecord>): Thunk<void> =>
  (dispatch) =>
    dispatch(storeChange(id, ofRecord(change))).catch((error: unknown) => noteError("save", error));

export const changeRoster = (change: Change<Roster>) =>
  attempt("save", (dispatch, getState, { roster, device }) =>
    inTurn(async () => {
      const before = getState().roster;
      const after = change(before, device.now(), () => device.newId());
      dispatch(rosterStored(await roster.save(changedPeople(before, after))));
    }),
  );
