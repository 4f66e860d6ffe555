import { withTrays } from "@/lib/methods/setup";
import { methodOf } from "@/lib/methods/table";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import { pageGaps } from "@/lib/study/sheet";
import { codesInOrder } from "@/lib/study/trays";
import { attempt } from "./attempt";
import {
  sendingChanged,
  sessionEnded,
  sessionStarted,
  sheetOpened,
  sheetStored,
  type OpenSheet,
} from "./panel-slice";
import { amendPin } from "./pin-thunks";
import type { State, Thunk } from "./store";
import { saveResponse, saveStudy } from "./study-thunks";

function lockedRecord({ panel: { lock }, studies: { current } }: State) {
  return lock && current?.study.id === lock.studyId ? { lock, ...current } : null;
}

export const startSession = (studyId: string) =>
  attempt("save", async (dispatch, _, services) => {
    const { device } = services;
    const lock = { studyId, sessionId: device.newId(), startedAt: device.now() };
    await amendPin(services, () => ({ lock }));
    device.discardPrintedPage();
    dispatch(sessionStarted(lock));
  });

export const openSheet =
  (trayNumber: number, panelistLabel: string): Thunk =>
  async (dispatch, getState, { device }) => {
    const record = lockedRecord(getState());
    if (!record || getState().panel.phase.name !== "leader") return false;
    const { studyId, sessionId, startedAt } = record.lock;
    const study = withTrays({ ...record.study, state: "running" }, trayNumber);
    const session = { id: sessionId, studyId, startedAt, endedAt: null, lastTray: trayNumber };
    if (!(await dispatch(saveStudy(study, session)))) return false;
    dispatch(
      sheetOpened({
        responseId: device.newId(),
        method: study.method,
        tray: trayNumber,
        panelistLabel: panelistLabel.trim(),
        note: study.note,
        blind: methodOf(study.method).sheet(study.config, study.trays[trayNumber - 1]),
      }),
    );
    return true;
  };

export function isSendable({ blind, marks, comment }: OpenSheet): boolean {
  return (
    marks.every((page) => pageGaps(blind, page).finished) && !lengthFault(comment, REMARK_LENGTH)
  );
}

export const submitSheet =
  (): Thunk =>
  async (dispatch, getState, { device }) => {
    const record = lockedRecord(getState());
    const { phase } = getState().panel;
    if (!record || phase.name !== "sheet" || phase.sheet.sending || !isSendable(phase.sheet))
      return false;
    const { sheet } = phase;
    const { study, lock } = record;
    const tray = study.trays[sheet.tray - 1];
    const marks = sheet.marks.map((page) => page.filter((mark) => mark !== null));

    dispatch(sendingChanged(true));
    const stored = await dispatch(
      saveResponse({
        id: sheet.responseId,
        studyId: study.id,
        sessionId: lock.sessionId,
        tray: tray.number,
        panelistLabel: sheet.panelistLabel,
        presentation: codesInOrder(tray),
        answers: methodOf(study.method).collect(study.config, tray, marks),
        comment: sheet.comment.trim(),
        excluded: false,
        excludeReason: "",
        submittedAt: device.now(),
      }),
    );
    dispatch(stored ? sheetStored() : sendingChanged(false));
    return stored;
  };

export const endSession = (): Thunk => async (dispatch, getState, services) => {
  if (getState().panel.phase.name !== "leader") return false;
  const record = lockedRecord(getState());
  const session = record?.sessions.find(({ id }) => id === record.lock.sessionId);
  // A failing database must not trap the leader in panel mode, so the lock opens even if the end time is lost.
  if (record && session)
    await dispatch(saveStudy(record.study, { ...session, endedAt: services.device.now() }));
  return dispatch(
    attempt("save", async () => {
      await amendPin(services, () => ({ lock: null }));
      dispatch(sessionEnded());
    }),
  );
};
