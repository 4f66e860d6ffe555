import type { StudyRecord } from "@/lib/methods/table";
import { range } from "@/lib/stats/arrays";
import { unusedLabel } from "@/lib/study/panelist-labels";
import { headcount, peopleIn } from "@/lib/study/people";
import type { Desk } from "@/lib/study/shapes";
import {
  lastOpenedTray,
  needsPouringAgain,
  offeredTray,
  plannedTrays,
  trayStatuses,
  type TrayStatus,
} from "@/lib/study/trays";
import { candidatesFor } from "./candidates";
import { takenIn, type StudyAndRoster } from "./identity";
import { expectedRounds, roundsOf, roundsUnder } from "./rounds";
import { EMPTY_DESK, sessionOf, withSession, withTrayOpened, type SessionStart } from "./sessions";

// The leader's screen between panelists: which tray comes next, and for whom.

/** The label for somebody new, and the one to fill in beforehand, which may be none. */
function labelsOffered(held: StudyAndRoster) {
  const { study, responses } = held.record;
  const rounds = expectedRounds(held.record);
  const people = peopleIn(responses);
  const roundsOfPerson = roundsOf(held.record);
  const newcomer = unusedLabel(takenIn(held), people.length + 1, study.tablet);
  const someoneIsDue =
    rounds > 1 && people.some(({ id, label }) => label !== "" && roundsOfPerson(id).left > 0);
  // A new label taken in a hurry would turn somebody's later round into another person. With
  // several tablets that can be so from the first sheet, since none knows who has been at the others.
  const mayBeReturning =
    (someoneIsDue && headcount(responses) >= plannedTrays(study) / rounds) ||
    (study.rounds > 1 && study.shares.length > 0);
  return { newcomer, suggested: mayBeReturning ? "" : newcomer };
}

export const canBePicked = (status: TrayStatus) => status !== "served" && status !== "elsewhere";

export function deskOf(held: StudyAndRoster, start: SessionStart) {
  const { record } = held;
  const { desk, booth } = sessionOf(record, start);
  const stored = trayStatuses(record);
  const tray = desk.tray ?? offeredTray(stored, plannedTrays(record.study), lastOpenedTray(record));
  // The tray after the last is stored only with its answer.
  const isAdded = tray !== null && tray > stored.length;
  const statuses = isAdded
    ? ([...stored, desk.unfinished ? "opened" : "free"] satisfies TrayStatus[])
    : stored;
  const numbersWhere = (test: (status: TrayStatus) => boolean) =>
    range(statuses.length).flatMap((index) => (test(statuses[index]) ? [index + 1] : []));
  const labels = labelsOffered(held);
  return {
    ...labels,
    tray,
    label: desk.label ?? labels.suggested,
    unfinished: desk.unfinished,
    needsLabel: expectedRounds(record) > 1,
    ticked: booth.people,
    statuses,
    toPourAgain: numbersWhere(needsPouringAgain),
    onPaper: numbersWhere((status) => status === "paper"),
  };
}

export type DeskView = ReturnType<typeof deskOf>;

/** The people to offer for the next sheet. Those who have had their rounds are found only by typing. */
export function whoIsToCome(held: StudyAndRoster, desk: DeskView, typed: string) {
  const candidates = candidatesFor(held, typed, desk.ticked).filter(
    ({ left }) => left > 0 || typed !== "",
  );
  const offersNewcomer = desk.needsLabel && (candidates.length > 0 || desk.suggested === "");
  return { candidates, newcomer: offersNewcomer ? desk.newcomer : undefined };
}

/** What to ask the leader before that person's sheet opens. */
export function questionBeforeSheet(held: StudyAndRoster, desk: DeskView, label: string) {
  if (desk.unfinished) return "unfinished";
  return roundsUnder(held, label).left === 0 ? "samePerson" : null;
}

/** Whatever the leader picks or types also answers the question of an unfinished sheet. */
export function withDesk(record: StudyRecord, start: SessionStart, changes: Partial<Desk>) {
  return withSession(record, start, ({ desk }) => ({
    desk: { ...desk, ...changes, unfinished: false },
  }));
}

export const NEXT_OF_BOTH: Partial<Desk> = EMPTY_DESK;

/** The desk keeps the tray and the person together until their answer is stored. */
export function withSheetOpened(
  record: StudyRecord,
  start: SessionStart,
  tray: number,
  label: string,
) {
  return withSession(withTrayOpened(record, start, tray), start, () => ({
    desk: { tray, label, unfinished: true },
  }));
}
