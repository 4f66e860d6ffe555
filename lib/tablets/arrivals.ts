import type { PanelResponse, StudyRecord } from "@/lib/methods/table";
import { takenIn, type StudyAndRoster } from "@/lib/records/identity";
import { idsOf, peopleById, type Roster } from "@/lib/records/roster";
import { namesakeLabel } from "@/lib/study/panelist-labels";
import { nameKey } from "@/lib/study/people";
import type { Person } from "@/lib/study/shapes";

// Who the people in a file are here. A known id or a known name is that person, and nobody here is renamed.

export const byId = (responses: readonly PanelResponse[]) =>
  new Map(responses.map((response) => [response.id, response]));

/** The roster with each of a file's people in it, as a new entry or as more ids of a known one. */
export function withArrivals(roster: Roster, arriving: readonly Person[]): Roster {
  const people = new Map(roster.map((person) => [person.id, person]));
  const owners = new Map(roster.flatMap((person) => idsOf(person).map((id) => [id, person.id])));
  const named = new Map(roster.map(({ id, name }) => [nameKey(name), id]));
  // Somebody whom the file knows by id under another name is not also its person of the name that they have here.
  const namesInFile = new Map(arriving.map(({ id, name }) => [owners.get(id), nameKey(name)]));
  namesInFile.delete(undefined);

  for (const person of arriving) {
    const key = nameKey(person.name);
    const namesake = named.get(key);
    const knownId =
      owners.get(person.id) ??
      ((namesInFile.get(namesake) ?? key) === key ? namesake : undefined) ??
      person.formerIds.map((id) => owners.get(id)).find(Boolean);
    const known = people.get(knownId ?? "");
    const newIds = [...new Set(idsOf(person))].filter((id) => !owners.has(id));
    if (newIds.length === 0) continue;

    const name = namesake
      ? namesakeLabel((label) => named.has(nameKey(label)), person.name)
      : person.name;
    const entry = known
      ? { ...known, formerIds: [...known.formerIds, ...newIds] }
      : { ...person, name, formerIds: newIds.slice(1) };
    people.set(entry.id, entry);
    named.set(nameKey(entry.name), entry.id);
    for (const id of newIds) owners.set(id, entry.id);
  }
  return [...people.values()];
}

/** Those of the roster whom the record names. With no answers here, they are of no more use than a typed name. */
export function rosterOf({ study, responses }: StudyRecord, roster: Roster): Person[] {
  const ids = [...responses, ...study.handouts].map(({ personId }) => personId ?? "");
  return [...new Set(ids.flatMap((id) => peopleById(roster).get(id) ?? []))].map((person) =>
    person.standing === "erased" ? person : { ...person, standing: "typed" },
  );
}

/**
 * Copies that were upgraded apart may hold one person under two ids. A stranger in the file who
 * gave one of the responses here is that response's person, unless it was since given to another.
 */
export function linkedTo(ours: StudyAndRoster, theirs: StudyAndRoster): StudyAndRoster {
  const held = byId(ours.record.responses);
  const idsHere = new Set(ours.record.responses.map(({ personId }) => personId));
  const links = new Map<string, string>();
  for (const { id, personId, edits } of theirs.record.responses) {
    const own = held.get(id);
    const isStranger = !idsHere.has(personId) && !peopleById(ours.roster).has(personId);
    if (own && isStranger && !edits.person && !own.edits.person) links.set(personId, own.personId);
  }
  if (links.size === 0) return theirs;
  const responses = theirs.record.responses.map((response) => ({
    ...response,
    personId: links.get(response.personId) ?? response.personId,
  }));
  const roster = theirs.roster.map((person) => {
    const id = links.get(person.id);
    return id === undefined ? person : { ...person, id, formerIds: idsOf(person) };
  });
  return { record: { ...theirs.record, responses }, roster };
}

/** Gives a file's response the label that its person has here, or else one that is nobody else's. */
export function labeller(ours: StudyAndRoster) {
  const { study, responses } = ours.record;
  const labels = new Map([
    ...study.handouts.map(({ personId, mark }) => [personId, mark] as const),
    ...responses.map(({ personId, panelistLabel }) => [personId, panelistLabel] as const),
  ]);
  const [isTakenHere, given] = [takenIn(ours), new Set<string>()];
  const isTaken = (label: string) => isTakenHere(label) || given.has(nameKey(label));

  return (response: PanelResponse): PanelResponse => {
    const { personId, panelistLabel: label } = response;
    if (peopleById(ours.roster).has(personId)) return response;
    const panelistLabel =
      labels.get(personId) ??
      (label !== "" && isTaken(label) ? namesakeLabel(isTaken, label) : label);
    labels.set(personId, panelistLabel);
    given.add(nameKey(panelistLabel));
    return { ...response, panelistLabel };
  };
}
