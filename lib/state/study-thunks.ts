import { noteError } from "@/lib/error-log";
import { withVerdictSeen } from "@/lib/records/history";
import { newRecord, withClosed, withSetup } from "@/lib/records/lifecycle";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { serialQueue } from "@/lib/storage/serial-queue";
import { UnreadableData } from "@/lib/storage/stored-json";
import { attempt, eraseExports, reportFailure } from "./attempt";
import { readBackupStatus } from "./backup-thunks";
import { changeStudy, changeStudyQuietly, inTurn, readStudy } from "./changes";
import { rosterStored } from "./roster-slice";
import { selectReport } from "./selectors";
import type { Thunk } from "./store";
import {
  listRead,
  newestRead,
  studyOpened,
  studyRemoved,
  verdictRead,
  type OpenFault,
} from "./studies-slice";

const FIRST_SCREENFUL = 20;

export const readList = () =>
  attempt("read", async (dispatch, _, { studies }) => {
    dispatch(listRead(await studies.list()));
  });

/** Enough to fill the first screen, however many there are. The list reads the rest, and tells of a failure. */
export const readNewestStudies =
  (): Thunk<void> =>
  async (dispatch, getState, { studies }) => {
    if (getState().panel.lock) return;
    const newest = await studies.list(FIRST_SCREENFUL).catch(() => null);
    if (newest) dispatch(newestRead(newest));
  };

/** Makes a study the current one, and gives the reason where it cannot. */
export const openStudy =
  (id: string): Thunk<OpenFault | null> =>
  (dispatch, getState, services) =>
    inTurn(async () => {
      if (getState().studies.current?.study.id === id) return null;
      try {
        const record = await services.studies.load(id);
        if (record) dispatch(studyOpened(record));
        return record ? null : "missing";
      } catch (error) {
        if (error instanceof UnreadableData) {
          noteError("read", error);
          return "unreadable";
        }
        reportFailure(services, "read", error);
        return "failed";
      }
    });

export const createStudy = (form: Study) =>
  attempt("save", async (_, __, { studies, device }) => {
    await studies.save(newRecord(form, device.now()));
  });

export const saveSetup = (form: Study) =>
  changeStudy(form.id, (record, now) => withSetup(record, form, now));

const withResultsSeen = (record: StudyRecord, now: string) =>
  withVerdictSeen(record, selectReport(record).verdict, now);

/** For wherever a verdict is shown or exported. A disk that is full or failing does not hide the results. */
export const noteResultsSeen = (id: string) => changeStudyQuietly(id, withResultsSeen);

/** One study at a time, so that a tap never waits for more than one. */
const oneVerdictAtATime = serialQueue();

/** Works out the verdict for a closed study's row. Nobody has asked, so it fails quietly. */
export const readVerdict =
  (id: string): Thunk<void> =>
  (dispatch, _, { studies }) =>
    oneVerdictAtATime(async () => {
      await dispatch(noteResultsSeen(id));
      await inTurn(async () => {
        const { record } = await dispatch(readStudy(id));
        if (record.study.state !== "closed") return;
        const verdict = selectReport(record).verdict.label.key;
        dispatch(verdictRead({ id, verdict }));
        await studies.keepVerdict(id, verdict);
      }).catch((error: unknown) => noteError("verdict", error));
    });

/** From then on the list shows the verdict. */
export const closeStudy = (id: string) =>
  changeStudy(id, (record, now) => withResultsSeen(withClosed(record, true, now), now));

export const reopenStudy = (id: string) =>
  changeStudy(id, (record, now) => withClosed(record, false, now));

export const deleteStudy = (id: string) =>
  attempt("delete", (dispatch, _, services) =>
    inTurn(async () => {
      const roster = await services.studies.remove(id);
      eraseExports(services);
      dispatch(studyRemoved(id));
      dispatch(rosterStored(roster));
      await dispatch(readBackupStatus());
    }),
  );
