import { phraseOf } from "@/lib/i18n";
import { withPersonReassigned } from "@/lib/records/identity";
import { withErased, withJoined, withListed, withPerson, withRenamed } from "@/lib/records/roster";
import type { Attendance, StudyAttended } from "@/lib/storage/repositories";
import { derivedId, headcount } from "@/lib/study/people";
import type { Person } from "@/lib/study/shapes";
import { eraseExports, reportFailure } from "./attempt";
import { changeRoster, readStudy } from "./changes";
import type { Thunk } from "./store";

const STAND_IN_LENGTH = 5;

/** Gives `fallback` after a toast where the read fails. */
const reading =
  <Result>(fallback: Result, read: Thunk<Result>): Thunk<Result> =>
  (dispatch, _, services) =>
    dispatch(read).catch((error: unknown) => (reportFailure(services, "read", error), fallback));

export const readAttendance = () =>
  reading<Attendance[]>([], (_, __, { roster }) => roster.attendance());

export const readStudiesOf = (personId: string) =>
  reading<StudyAttended[] | null>(null, (_, __, { roster }) => roster.studiesOf(personId));

/** A study's count of people now, and once that person's answers are given to the name. */
export const readCountsAroundSplit = (studyId: string, personId: string, name: string) =>
  reading<number[] | null>(null, async (dispatch, _, { device }) => {
    const held = await dispatch(readStudy(studyId));
    const split = withPersonReassigned(held, personId, name, device.newId());
    return [held, split].map(({ record }) => headcount(record.responses));
  });

export const addNames = (names: readonly string[]) =>
  changeRoster((roster, _, newId) => withListed(roster, names, newId));

export const renamePerson = (id: string, name: string) =>
  changeRoster((roster) => withRenamed(roster, id, name));

export const setRetired = (id: string, retired: boolean) =>
  changeRoster((roster) => withPerson(roster, id, { standing: retired ? "retired" : "listed" }));

export const joinPeople = (kept: Person, absorbed: Person) =>
  changeRoster((roster) => withJoined(roster, kept, absorbed));

/** The stand-in comes from the id, so that no two tablets give the same one to different people. */
export const eraseName =
  (id: string): Thunk =>
  async (dispatch, _, services) => {
    const standIn = phraseOf("people.standIn", { tag: derivedId(id).slice(-STAND_IN_LENGTH) });
    const erased = await dispatch(changeRoster((roster) => withErased(roster, id, standIn)));
    if (erased) eraseExports(services);
    return erased;
  };
