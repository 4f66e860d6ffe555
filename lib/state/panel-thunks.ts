import {
  takesAnswers,
  withAnswer,
  withDesk,
  withSessionEnded,
  withSheetOpened,
} from "@/lib/records/lifecycle";
import { methodOf, type StudyRecord } from "@/lib/methods/table";
import type { PanelLock } from "@/lib/storage/repositories";
import { LABEL_LENGTH, REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import type { Desk } from "@/lib/study/shapes";
import { pageGaps } from "@/lib/study/sheet";
import { trayOf } from "@/lib/study/trays";
import { attempt } from "./attempt";
import {
  leaderAdmitted,
  sendingChanged,
  sessionEnded,
  sessionStarted,
  sheetOpened,
  sheetStored,
  type OpenSheet,
} from "./panel-slice";
import { amendPin, amendPinIfRoom, tryPin, type PinOutcome } from "./pin-thunks";
import type { State, Thunk } from "./store";
import { changeStudy } from "./study-thunks";

const sessionOf = ({ sessionId, startedAt }: PanelLock) => ({ id: sessionId, startedAt });

/** The lock, while the leader is at the desk. */
const leadersLock = ({ panel }: State) => (panel.phase.name === "leader" ? panel.lock : null);

export const startSession = (studyId: string) =>
  attempt("save", async (dispatch, getState, services) => {
    const { device } = services;
    const study = getState().studies.current?.study;
    if (study?.id !== studyId || !takesAnswers(study))
      throw new Error("The study takes no answers");
    const lock = { studyId, sessionId: device.newId(), startedAt: device.now() };
    await amendPin(services, () => ({ lock }));
    device.discardPrintedPage();
    dispatch(sessionStarted(lock));
  });

/** The only way from a locked screen to the desk. */
export const admitLeader =
  (digits: string): Thunk<PinOutcome> =>
  async (dispatch) => {
    const outcome = await dispatch(tryPin(digits));
    if (outcome === "right") dispatch(leaderAdmitted());
    return outcome;
  };

export const changeDesk =
  (changes: Partial<Desk>): Thunk =>
  async (dispatch, getState) => {
    const lock = leadersLock(getState());
    if (!lock) return false;
    return dispatch(
      changeStudy(lock.studyId, (record) => withDesk(record, sessionOf(lock), changes)),
    );
  };

export const openSheet =
  (tray: number, panelistLabel: string): Thunk =>
  async (dispatch, getState, { device }) => {
    const lock = leadersLock(getState());
    if (!lock || lengthFault(panelistLabel, LABEL_LENGTH)) return false;
    const onStored = ({ study }: StudyRecord) =>
      dispatch(
        sheetOpened({
          responseId: device.newId(),
          method: study.method,
          tray,
          panelistLabel,
          note: study.note,
          blind: methodOf(study.method).sheet(study.config, trayOf(study, tray)),
        }),
      );
    return dispatch(
      changeStudy(lock.studyId, (record) => withSheetOpened(record, sessionOf(lock), tray), {
        onStored,
      }),
    );
  };

export function isSendable({ blind, marks, comment }: OpenSheet): boolean {
  return (
    marks.every((page) => pageGaps(blind, page).finished) && !lengthFault(comment, REMARK_LENGTH)
  );
}

export const submitSheet = (): Thunk => async (dispatch, getState) => {
  const { lock, phase } = getState().panel;
  if (!lock || phase.name !== "sheet" || phase.sheet.sending || !isSendable(phase.sheet))
    return false;
  const { responseId: id, tray, panelistLabel, comment, marks } = phase.sheet;

  dispatch(sendingChanged(true));
  const stored = await dispatch(
    changeStudy(lock.studyId, (record, submittedAt) =>
      withAnswer(record, sessionOf(lock), {
        id,
        source: "tablet",
        tray,
        panelistLabel,
        marks: marks.map((page) => page.filter((mark) => mark !== null)),
        comment,
        submittedAt,
      }),
    ),
  );
  dispatch(stored ? sheetStored() : sendingChanged(false));
  return stored;
};

export const endSession = (): Thunk => async (dispatch, getState, services) => {
  const lock = leadersLock(getState());
  if (!lock) return false;
  // A failing database must not trap the leader in panel mode, so the lock opens even if the end time is lost.
  if (getState().studies.current?.study.id === lock.studyId) {
    await dispatch(
      changeStudy(lock.studyId, (record, now) => withSessionEnded(record, lock.sessionId, now)),
    );
  }
  return dispatch(
    attempt("save", async () => {
      await amendPinIfRoom(services, { lock: null });
      dispatch(sessionEnded());
    }),
  );
};
