import { withAnswer } from "@/lib/records/answers";
import { withDesk, withSheetOpened } from "@/lib/records/desk";
import { identified, labelFault, type StudyAndRoster } from "@/lib/records/identity";
import { insist } from "@/lib/records/insist";
import { takesAnswers } from "@/lib/records/lifecycle";
import { withSessionEnded } from "@/lib/records/sessions";
import { withTrays } from "@/lib/records/tray-plan";
import { methodOf, type StudyRecord } from "@/lib/methods/table";
import type { PanelLock } from "@/lib/storage/repositories";
import { serialQueue } from "@/lib/storage/serial-queue";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import type { Desk } from "@/lib/study/shapes";
import { pageGaps } from "@/lib/study/sheet";
import { trayOf } from "@/lib/study/trays";
import { attempt } from "./attempt";
import {
  leaderAdmitted,
  lockModeChanged,
  sendingChanged,
  sessionEnded,
  sessionStarted,
  sheetOpened,
  sheetStored,
  type OpenSheet,
} from "./panel-slice";
import { amendPin, amendPinIfRoom, tryPin, type PinOutcome } from "./pin-thunks";
import type { State, Thunk } from "./store";
import { changeStudy, changeStudyAndRoster } from "./changes";

export const startOf = ({ sessionId, startedAt }: PanelLock) => ({ id: sessionId, startedAt });

/** The lock, while the leader is at the desk. */
export const leadersLock = ({ panel }: State) =>
  panel.phase.name === "leader" ? panel.lock : null;

/** A step waits for its write, and a second tap meanwhile must meet the screen that the first leads to. */
export const stepByStep = serialQueue();

/** A step that leaves the desk, and so does nothing if an earlier one has. */
export const fromDesk =
  (step: (lock: PanelLock) => Thunk): Thunk =>
  (dispatch, getState) =>
    stepByStep(async () => {
      const lock = leadersLock(getState());
      return lock !== null && dispatch(step(lock));
    });

export const startSession = (studyId: string, mode?: "keying") =>
  attempt("save", async (dispatch, getState, services) => {
    const { device } = services;
    const study = getState().studies.current?.study;
    if (study?.id !== studyId || !takesAnswers(study))
      throw new Error("The study takes no answers");
    const lock = {
      studyId,
      sessionId: device.newId(),
      startedAt: device.now(),
      ...(mode && { mode }),
    };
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
      changeStudy(lock.studyId, (record) => withDesk(record, startOf(lock), changes)),
    );
  };

/** What the tablet shows whenever it is locked from now on. */
export const setLockMode = (lock: PanelLock, mode: PanelLock["mode"]) =>
  attempt("save", async (dispatch, _, services) => {
    if (lock.mode !== mode) await amendPin(services, () => ({ lock: { ...lock, mode } }));
    dispatch(lockModeChanged(mode));
  });

/** Shows a tray's sheet once the change that marks it as opened is stored. */
export const openSheetAfter =
  (
    { studyId }: PanelLock,
    { tray, panelistLabel }: Pick<OpenSheet, "tray" | "panelistLabel">,
    change: (held: StudyAndRoster) => StudyRecord,
  ): Thunk =>
  (dispatch, _, { device }) => {
    const onStored = ({ study }: StudyRecord) =>
      dispatch(
        sheetOpened({
          responseId: device.newId(),
          method: study.method,
          tray,
          panelistLabel,
          note: study.note,
          blind: methodOf(study.method).sheet(study.config, trayOf(withTrays(study, tray), tray)),
        }),
      );
    return dispatch(
      changeStudyAndRoster(studyId, (held) => ({ ...held, record: change(held) }), { onStored }),
    );
  };

export const openSheet = (tray: number, panelistLabel: string) =>
  fromDesk((lock) => async (dispatch) => {
    if (!(await dispatch(setLockMode(lock, undefined)))) return false;
    return dispatch(
      openSheetAfter(lock, { tray, panelistLabel }, (held) => {
        insist(!labelFault(held, panelistLabel), "a label past a limit");
        return withSheetOpened(held.record, startOf(lock), tray, panelistLabel);
      }),
    );
  });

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
    changeStudyAndRoster(lock.studyId, (held, submittedAt, newId) => {
      const { who, roster } = identified(held, panelistLabel, newId());
      const record = withAnswer(held.record, startOf(lock), {
        id,
        source: "tablet",
        tray,
        ...who,
        marks: marks.map((page) => page.filter((mark) => mark !== null)),
        comment,
        submittedAt,
      });
      return { record, roster };
    }),
  );
  dispatch(stored ? sheetStored() : sendingChanged(false));
  return stored;
};

const unlock =
  (lock: PanelLock): Thunk =>
  async (dispatch, getState, services) => {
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

export const endSession = () => fromDesk(unlock);

/** An assistant's keying has no desk to return to, so the PIN ends it. */
export const endKeying =
  (digits: string): Thunk<PinOutcome> =>
  async (dispatch, getState) => {
    const outcome = await dispatch(tryPin(digits));
    const { lock } = getState().panel;
    if (outcome === "right" && lock) await dispatch(unlock(lock));
    return outcome;
  };
