import type { StudyRecord } from "@/lib/methods/table";
import { lastOpenedTray, offeredTray, plannedTrays, trayStatuses } from "@/lib/study/trays";
import type { StudyAndRoster } from "./identity";
import { insist } from "./insist";
import { isActive, peopleById, type Roster } from "./roster";
import { roundsOf } from "./rounds";
import { EMPTY_DESK, sessionOf, withSession, withTrayOpened, type SessionStart } from "./sessions";

// A standing panel serves itself: each person taps their name, and is told which tray to take.

export function boothPeople({ record, roster }: StudyAndRoster, start: SessionStart): Roster {
  const { people } = sessionOf(record, start).booth;
  const ticked = people && new Set(people);
  return roster.filter((person) => isActive(person) && (ticked?.has(person.id) ?? true));
}

/** Null once the planned trays are gone. One that was opened and left may have been tasted, and waits for the leader. */
export function boothTray(record: StudyRecord, start: SessionStart): number | null {
  const { openedTrays } = sessionOf(record, start).booth;
  const planned = plannedTrays(record.study);
  const statuses = trayStatuses(record).map((status, index) =>
    openedTrays.includes(index + 1) ? "served" : status,
  );
  const tray = offeredTray(statuses, planned, lastOpenedTray(record));
  return tray !== null && tray <= planned ? tray : null;
}

export function withBoothPeople(record: StudyRecord, start: SessionStart, people: string[] | null) {
  return withSession(record, start, ({ booth }) => ({ booth: { ...booth, people } }));
}

/** The leader has been at the desk, which names the trays to pour again. */
export function withBoothOpened(record: StudyRecord, start: SessionStart) {
  return withSession(record, start, ({ booth }) => ({
    desk: EMPTY_DESK,
    booth: { ...booth, openedTrays: [] },
  }));
}

export function withBoothSheetOpened(
  held: StudyAndRoster,
  start: SessionStart,
  personId: string,
  tray: number,
) {
  const { record, roster } = held;
  const person = peopleById(roster).get(personId);
  insist(
    person !== undefined && boothPeople(held, start).includes(person),
    "somebody who is not listed",
  );
  insist(roundsOf(record)(personId).left > 0, "somebody who has had their rounds");
  insist(tray === boothTray(record, start), "a tray out of turn");
  return withSession(withTrayOpened(record, start, tray), start, ({ booth }) => ({
    booth: { ...booth, openedTrays: [...booth.openedTrays, tray] },
  }));
}
