import { noteError } from "@/lib/error-log";
import { phrase } from "@/lib/i18n";
import { duplicateOf, type Origin } from "@/lib/records/drafts";
import {
  newRecord,
  withClosed,
  withoutResponse,
  withResponseChanged,
  withSetup,
} from "@/lib/records/lifecycle";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";
import { serialQueue } from "@/lib/storage/serial-queue";
import { UnreadableData } from "@/lib/storage/stored-json";
import { NAME_LENGTH } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import { trimmed, withSuffix } from "@/lib/study/typed-text";
import { attempt, eraseExports, reportFailure, type Failure } from "./attempt";
import { readBackupStatus } from "./backup-thunks";
import type { Thunk } from "./store";
import { listRead, studyChanged, studyOpened, studyRemoved, type OpenFault } from "./studies-slice";

const FIRST_SCREENFUL = 20;

/** Each change must build on the one before it, however quickly it follows. */
const inTurn = serialQueue();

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
    if (newest) dispatch(listRead(newest));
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

/** Gives the id of the study in memory, after reading the newest if there is none. Nobody has asked, so it fails quietly. */
export const holdLikelyStudy =
  (): Thunk<string | null> =>
  (dispatch, getState, { studies }) =>
    inTurn(async () => {
      const { current, list } = getState().studies;
      if (current || !list?.length) return current?.study.id ?? null;
      const record = await studies.load(list[0].id).catch(() => null);
      if (record) dispatch(studyOpened(record));
      return record?.study.id ?? null;
    });

interface ChangeOptions {
  failure?: Failure;
  /** Runs before any screen is redrawn, so that what it dispatches shows together with the change. */
  onStored?: (record: StudyRecord) => void;
}

/** The one way in which a stored study changes. `change` is made of the steps in lifecycle.ts. */
export const changeStudy = (
  id: string,
  change: (record: StudyRecord, now: string) => StudyRecord,
  { failure = "save", onStored }: ChangeOptions = {},
) =>
  attempt(failure, (dispatch, getState, services) =>
    inTurn(async () => {
      const { current } = getState().studies;
      const before = current?.study.id === id ? current : await services.studies.load(id);
      if (!before) throw new Error("The study is gone");
      const after = change(before, services.device.now());
      await services.studies.save(after, before);
      if (after.study.deletedResponses.length > before.study.deletedResponses.length)
        eraseExports(services);
      dispatch(studyChanged(after));
      onStored?.(after);
    }),
  );

export const createStudy = (form: Study) =>
  attempt("save", (_, __, { studies, device }) => studies.save(newRecord(form, device.now())));

export const saveSetup = (form: Study) =>
  changeStudy(form.id, (record, now) => withSetup(record, form, now));

export const setStudyClosed = (id: string, closed: boolean) =>
  changeStudy(id, (record, now) => withClosed(record, closed, now));

export function namedCopy(study: Study, origin: Origin): Study {
  return duplicateOf(
    study,
    withSuffix(study.name, phrase(say("list.copySuffix")), NAME_LENGTH),
    origin,
  );
}

/** Gives the copy's id, or null. */
export const duplicateStudy =
  (id: string): Thunk<string | null> =>
  async (dispatch, _, services) => {
    const { studies, device } = services;
    try {
      const original = (await studies.load(id))?.study;
      if (!original) return null;
      const copy = namedCopy(original, {
        id: device.newId(),
        seed: device.newSeed(),
        now: device.now(),
      });
      return (await dispatch(createStudy(copy))) ? copy.id : null;
    } catch (error) {
      reportFailure(services, "read", error);
      return null;
    }
  };

export const deleteStudy = (id: string) =>
  attempt("delete", (dispatch, _, services) =>
    inTurn(async () => {
      await services.studies.remove(id);
      eraseExports(services);
      dispatch(studyRemoved(id));
      await dispatch(readBackupStatus());
    }),
  );

export const excludeResponse = ({ studyId, id }: PanelResponse, reason: string) =>
  changeStudy(studyId, (record) =>
    withResponseChanged(record, id, { excluded: true, excludeReason: trimmed(reason) }),
  );

/** The reason is kept, so that excluding it again takes no retyping. */
export const includeResponse = ({ studyId, id }: PanelResponse) =>
  changeStudy(studyId, (record) => withResponseChanged(record, id, { excluded: false }));

export const deleteResponse = ({ studyId, id }: PanelResponse) =>
  changeStudy(studyId, (record) => withoutResponse(record, id), { failure: "delete" });

export const relabelResponse = ({ studyId, id }: PanelResponse, label: string) =>
  changeStudy(studyId, (record) =>
    withResponseChanged(record, id, { panelistLabel: trimmed(label) }),
  );
