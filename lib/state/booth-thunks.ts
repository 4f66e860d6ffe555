import { withBoothOpened, withBoothPeople, withBoothSheetOpened } from "@/lib/records/booth";
import type { Person } from "@/lib/study/shapes";
import { changeStudy } from "./changes";
import { leaderLeft } from "./panel-slice";
import { leadersLock, openSheetAfter, setLockMode, startOf } from "./panel-thunks";
import type { Thunk } from "./store";

export const chooseBoothPeople =
  (people: string[] | null): Thunk =>
  async (dispatch, getState) => {
    const lock = leadersLock(getState());
    if (!lock) return false;
    return dispatch(
      changeStudy(lock.studyId, (record) => withBoothPeople(record, startOf(lock), people)),
    );
  };

export const openBooth = (): Thunk => async (dispatch, getState) => {
  const lock = leadersLock(getState());
  const isOpen =
    lock !== null &&
    (await dispatch(
      changeStudy(lock.studyId, (record) => withBoothOpened(record, startOf(lock))),
    )) &&
    (await dispatch(setLockMode(lock, "booth")));
  if (isOpen) dispatch(leaderLeft());
  return isOpen;
};

export const openBoothSheet =
  ({ id, name }: Person, tray: number): Thunk =>
  async (dispatch, getState) => {
    const { lock, phase } = getState().panel;
    if (lock?.mode !== "booth" || phase.name !== "handBack") return false;
    return dispatch(
      openSheetAfter(lock, { tray, panelistLabel: name }, (held) =>
        withBoothSheetOpened(held, startOf(lock), id, tray),
      ),
    );
  };
