import { phrase } from "@/lib/i18n";
import { unnamedLabel } from "@/lib/paper/ballots";
import { withBallot, withoutBallot, type Ballot } from "@/lib/paper/keying";
import type { Thunk } from "./store";
import { changeStudy } from "./study-thunks";

export const enterBallot =
  (studyId: string, ballot: Ballot): Thunk =>
  (dispatch, _, { device }) =>
    dispatch(
      changeStudy(studyId, (record, now) =>
        withBallot(record, ballot, {
          id: device.newId(),
          unnamed: phrase(unnamedLabel(record.study, ballot.tray)),
          now,
        }),
      ),
    );

export const clearBallot = (studyId: string, tray: number) =>
  changeStudy(studyId, (record) => withoutBallot(record, tray), { failure: "delete" });
