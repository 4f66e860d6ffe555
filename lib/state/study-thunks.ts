import { phrase } from "@/lib/i18n";
import { noteError } from "@/lib/error-log";
import { duplicateOf, type Origin } from "@/lib/methods/setup";
import type { PanelResponse, Study } from "@/lib/methods/table";
import { UnreadableData } from "@/lib/storage/stored-json";
import { NAME_LENGTH } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Session } from "@/lib/study/shapes";
import { withSuffix } from "@/lib/study/typed-text";
import { attempt, eraseExports, reportFailure } from "./attempt";
import type { Thunk } from "./store";
import {
  listRead,
  responseRemoved,
  responseSaved,
  studyOpened,
  studyRemoved,
  studySaved,
  type OpenFault,
} from "./studies-slice";

export const readList = () =>
  attempt("read", async (dispatch, _, { studies }) => {
    dispatch(listRead(await studies.list()));
  });

/** Makes a study the current one, and gives the reason where it cannot. */
export const openStudy =
  (id: string): Thunk<OpenFault | null> =>
  async (dispatch, getState, services) => {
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
  };

export const saveStudy = (study: Study, session?: Session) =>
  attempt("save", async (dispatch, _, { studies }) => {
    await studies.save(study, session);
    dispatch(studySaved({ study, session }));
  });

export const setStudyClosed =
  (study: Study, closed: boolean): Thunk =>
  (dispatch, _, { device }) =>
    dispatch(
      saveStudy({ ...study, state: closed ? "closed" : "running", updatedAt: device.now() }),
    );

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
      return (await dispatch(saveStudy(copy))) ? copy.id : null;
    } catch (error) {
      reportFailure(services, "read", error);
      return null;
    }
  };

export const deleteStudy = (id: string) =>
  attempt("delete", async (dispatch, _, services) => {
    await services.studies.remove(id);
    eraseExports(services);
    dispatch(studyRemoved(id));
  });

export const saveResponse = (response: PanelResponse) =>
  attempt("save", async (dispatch, _, { responses }) => {
    await responses.save(response);
    dispatch(responseSaved(response));
  });

export const excludeResponse = (response: PanelResponse, reason: string) =>
  saveResponse({ ...response, excluded: true, excludeReason: reason.trim() });

export const includeResponse = (response: PanelResponse) =>
  saveResponse({ ...response, excluded: false, excludeReason: "" });

export const deleteResponse = (response: PanelResponse) =>
  attempt("delete", async (dispatch, _, services) => {
    await services.responses.remove(response.studyId, response.id);
    eraseExports(services);
    dispatch(responseRemoved(response));
  });
