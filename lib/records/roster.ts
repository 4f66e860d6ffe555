import { LABEL_LENGTH, MAX_NAMES } from "@/lib/study/limits";
import { say, type Message } from "@/lib/study/message";
import { nameKey } from "@/lib/study/people";
import { lengthFault } from "@/lib/study/problems";
import type { Person } from "@/lib/study/shapes";
import { trimmed } from "@/lib/study/typed-text";
import { insist } from "./insist";

// The named people, across all studies. Each step leaves the entries that it did not touch as they were.

export type Roster = readonly Person[];

export const idsOf = ({ id, formerIds }: Person) => [id, ...formerIds];

/** A roster never changes in place, so each is indexed once. */
function indexBy(keysOf: (person: Person) => string[]) {
  const indexes = new WeakMap<Roster, ReadonlyMap<string, Person>>();
  return (roster: Roster) => {
    const index =
      indexes.get(roster) ??
      new Map(roster.flatMap((person) => keysOf(person).map((key) => [key, person] as const)));
    indexes.set(roster, index);
    return index;
  };
}

export const peopleById = indexBy(idsOf);
export const peopleByName = indexBy(({ name }) => [nameKey(name)]);

export const personNamed = (roster: Roster, text: string) =>
  peopleByName(roster).get(nameKey(text));

export const isActive = ({ standing }: Person) => standing === "typed" || standing === "listed";

/** Why the roster has no room for so many more names. */
export function roomFault(roster: Roster, more: number): Message | undefined {
  const names = roster.filter(({ standing }) => standing !== "erased").length;
  return more > 0 && names + more > MAX_NAMES ? say("roster.full", { max: MAX_NAMES }) : undefined;
}

export function withPerson(roster: Roster, id: string, changes: Partial<Person>): Roster {
  insist(
    roster.some((person) => person.id === id),
    "no such person",
  );
  return roster.map((person) => (person.id === id ? { ...person, ...changes } : person));
}

/** The names in a pasted list, each once. A spreadsheet's row may hold the two halves of a name in two cells. */
export function namesIn(pasted: string): string[] {
  const names = new Map<string, string>();
  for (const line of pasted.split(/[\r\n\u2028\u2029]/)) {
    const name = trimmed(line.replace(/^\s*"|"\s*$/g, "").replace(/\s+/g, " "));
    if (name !== "" && !names.has(nameKey(name))) names.set(nameKey(name), name);
  }
  return [...names.values()];
}

export function listFault(roster: Roster, names: readonly string[]): Message | undefined {
  if (names.length === 0) return say("problem.required");
  const long = names.find((name) => lengthFault(name, LABEL_LENGTH));
  if (long !== undefined)
    return say("roster.tooLong", { start: [...long].slice(0, 10).join(""), max: LABEL_LENGTH });
  return roomFault(roster, names.filter((name) => !personNamed(roster, name)).length);
}

/** A name that is there already stays that person's, and from then on is kept with or without answers. */
export function withListed(roster: Roster, names: readonly string[], newId: () => string): Roster {
  insist(!listFault(roster, names), "a list past a limit");
  const known = new Set(names.map((name) => personNamed(roster, name)));
  const standing = "listed";
  return [
    ...roster.map((person): Person =>
      known.has(person) && person.standing !== "erased" ? { ...person, standing } : person,
    ),
    ...names
      .filter((name) => !personNamed(roster, name))
      .map((name): Person => ({ id: newId(), name, standing, formerIds: [] })),
  ];
}

export function renameFault(roster: Roster, id: string, name: string): Message | undefined {
  if (trimmed(name) === "") return say("problem.required");
  const isAnothers = (personNamed(roster, name)?.id ?? id) !== id;
  return isAnothers ? say("roster.nameTaken") : lengthFault(name, LABEL_LENGTH);
}

export function withRenamed(roster: Roster, id: string, name: string): Roster {
  insist(!renameFault(roster, id, name), "a name that cannot be given");
  return withPerson(roster, id, { name: trimmed(name) });
}

/** The entry stays, so that their answers are still one person's and no file brings the name back. */
export function withErased(roster: Roster, id: string, standIn: string): Roster {
  return withPerson(roster, id, { name: standIn, standing: "erased" });
}

/** `absorbed` becomes `kept`, in every study. */
export function withJoined(roster: Roster, kept: Person, absorbed: Person): Roster {
  insist(kept.id !== absorbed.id, "joining a person with themselves");
  return withPerson(roster, kept.id, {
    formerIds: [...kept.formerIds, ...idsOf(absorbed)],
    standing:
      kept.standing === "typed" && absorbed.standing === "listed" ? "listed" : kept.standing,
  }).filter(({ id }) => id !== absorbed.id);
}

export function changedPeople(before: Roster, after: Roster): Person[] {
  if (before === after) return [];
  const untouched = new Set(before);
  return after.filter((person) => !untouched.has(person));
}

export function peopleMatching(people: Roster, typed: string): Roster {
  const key = nameKey(typed);
  return key === "" ? people : people.filter(({ name }) => nameKey(name).includes(key));
}
