import { withBoothOpened, withBoothPeople, withBoothSheetOpened } from "@/lib/records/booth";
import type { Person } from "@/lib/study/shapes";
import { changeStudy } from "./changes";
import { boothSheetLeft } from "./panel-slice";
import {
  fromDesk,
  leadersLock,
  openSheetAfter,
  setLockMode,
  startOf,
  stepByStep,
} from "./panel-thunks";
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

export const openBooth = () =>
  fromDesk(
    (lock) => async (dispatch) =>
      (await dispatch(
        changeStudy(lock.studyId, (record) => withBoothOpened(record, startOf(lock))),
      )) && dispatch(setLockMode(lock, "booth")),
  );

export const openBoothSheet =
  ({ id, name }: Person, tray: number): Thunk =>
  (dispatch, getState) =>
    stepByStep(async () => {
      const { lock, phase } = getState().panel;
      if (lock?.mode !== "booth" || phase.name !== "handBack") return false;
      return dispatch(
        openSheetAfter(lock, { tray, panelistLabel: name }, (held) =>
          withBoothSheetOpened(held, startOf(lock), id, tray),
        ),
      );
    });

/** Also leaves a sheet that is still being opened. */
export const leaveBoothSheet = (): Thunk<void> => (dispatch) =>
  stepByStep(() => void dispatch(boothSheetLeft()));
