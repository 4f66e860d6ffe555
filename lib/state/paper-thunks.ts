import { ballotPage } from "@/lib/export/print/ballot-page";
import {
  withBallotsCurrent,
  withBallotsDealtTo,
  withBallotsPrinted,
  withBallotsRecalled,
} from "@/lib/paper/handouts";
import { withBallot, withoutBallot, type Ballot } from "@/lib/paper/keying";
import type { Tray } from "@/lib/study/shapes";
import { changeStudy, changeStudyAndRoster, readStudy } from "./changes";
import { print } from "./print-thunks";
import type { Thunk } from "./store";

export const enterBallot =
  (studyId: string, ballot: Ballot): Thunk =>
  (dispatch, getState) => {
    const { sessionId } = getState().panel.lock ?? {};
    return dispatch(
      changeStudyAndRoster(studyId, (held, now, newId) =>
        withBallot(held, ballot, { newId, now, sessionId }),
      ),
    );
  };

export const clearBallot =
  (studyId: string, tray: number): Thunk =>
  (dispatch, getState) => {
    const { sessionId } = getState().panel.lock ?? {};
    return dispatch(
      changeStudy(studyId, (record, now) => withoutBallot(record, tray, { now, sessionId }), {
        failure: "delete",
      }),
    );
  };

/** Whose each ballot is must be stored before any is printed. */
export const printBallots =
  (studyId: string, trays: readonly Tray[]): Thunk =>
  async (dispatch) => {
    const isStored = await dispatch(
      changeStudyAndRoster(studyId, (held) => ({ ...held, record: withBallotsPrinted(held) })),
    );
    if (!isStored) return false;
    const held = await dispatch(readStudy(studyId));
    return dispatch(print(() => ballotPage(held, trays)));
  };

export const recallBallots = (studyId: string) => changeStudy(studyId, withBallotsRecalled);

export const keepOutdatedBallots = (studyId: string) => changeStudy(studyId, withBallotsCurrent);

export const dealBallots = (studyId: string, people: readonly string[]) =>
  changeStudyAndRoster(studyId, (held) => ({ ...held, record: withBallotsDealtTo(held, people) }));
