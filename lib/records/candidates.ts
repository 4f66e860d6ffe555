import { nameKey, peopleIn } from "@/lib/study/people";
import type { StudyAndRoster } from "./identity";
import { isActive, peopleById, peopleByName } from "./roster";
import { expectedRounds, roundsOf } from "./rounds";

/** More names than this are found sooner by typing than by reading. */
const MOST_OFFERED = 30;

export interface Candidate {
  id: string;
  label: string;
  counted: number;
  left: number;
}

/**
 * Whom a label may be meant for, those with rounds left first: the study's people, and the active
 * roster or the `ticked` part of it. A long roster waits for something to be typed.
 */
export function candidatesFor(
  held: StudyAndRoster,
  typed: string,
  ticked: readonly string[] | null = null,
) {
  const { record, roster } = held;
  const key = nameKey(typed);
  const mayReturn = expectedRounds(record) > 1;
  const begun = peopleIn(record.responses).filter(
    ({ id, label }) =>
      label !== "" && nameKey(label).includes(key) && (mayReturn || peopleById(roster).has(id)),
  );
  const hasBegun = new Set(begun.map(({ id }) => id));
  const active = (
    key === ""
      ? roster
      : [...peopleByName(roster)].flatMap(([name, person]) => (name.includes(key) ? person : []))
  )
    .filter((person) => isActive(person) && !hasBegun.has(person.id))
    .filter(({ id }) => key !== "" || (ticked?.includes(id) ?? true));
  const offered =
    key === "" && active.length > MOST_OFFERED
      ? active.filter(({ standing }) => standing === "listed")
      : active;

  const roundsOfPerson = roundsOf(record);
  return [...begun, ...offered.slice(0, MOST_OFFERED).map(({ id, name }) => ({ id, label: name }))]
    .map(({ id, label }): Candidate => ({ id, label, ...roundsOfPerson(id) }))
    .sort((a, b) => Number(b.left > 0) - Number(a.left > 0));
}
