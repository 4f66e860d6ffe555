import type { StudyRecord } from "@/lib/methods/table";
import { LABEL_LENGTH } from "@/lib/study/limits";
import type { Message } from "@/lib/study/message";
import { hasUnnamedForm, nameKey } from "@/lib/study/people";
import { lengthFault } from "@/lib/study/problems";
import type { CommonResponse, Handout } from "@/lib/study/shapes";
import { trimmed } from "@/lib/study/typed-text";
import { withResponseChanged } from "./answers";
import { insist } from "./insist";
import { peopleById, personNamed, roomFault, withPerson, type Roster } from "./roster";

// Who a response belongs to: from typed text to a person, and from one person to another.

export interface StudyAndRoster {
  record: StudyRecord;
  roster: Roster;
}

export type Who = Pick<CommonResponse, "personId" | "panelistLabel">;

/** The record with each named person's responses under the id and name that the roster has now. */
export function withNames(record: StudyRecord, roster: Roster): StudyRecord {
  const responses = record.responses.map((response) => {
    const person = peopleById(roster).get(response.personId);
    return !person || (person.id === response.personId && person.name === response.panelistLabel)
      ? response
      : { ...response, personId: person.id, panelistLabel: person.name };
  });
  const isSame = responses.every((response, index) => response === record.responses[index]);
  return isSame ? record : { ...record, responses };
}

/** Whom a ballot was dealt to, as they are called now. */
export function recipientOf(
  { record, roster }: StudyAndRoster,
  { personId, mark }: Handout,
): Who | undefined {
  if (personId === null) return undefined;
  const named = peopleById(roster).get(personId);
  if (named) return { personId: named.id, panelistLabel: named.name };
  const answered = record.responses.find((response) => response.personId === personId);
  return { personId, panelistLabel: answered?.panelistLabel ?? mark };
}

/** Finds who a label means: the study's own person first, then the roster's. Each blank is somebody else. */
export function finderOf(held: StudyAndRoster): (label: string) => Who | undefined {
  const { study, responses } = held.record;
  const inStudy = new Map<string, Who>();
  const recipients = study.handouts.flatMap((handout) => recipientOf(held, handout) ?? []);
  for (const { personId, panelistLabel } of [...recipients, ...responses])
    if (panelistLabel !== "") inStudy.set(nameKey(panelistLabel), { personId, panelistLabel });
  return (label) => {
    const named = personNamed(held.roster, label);
    return (
      inStudy.get(nameKey(label)) ?? (named && { personId: named.id, panelistLabel: named.name })
    );
  };
}

/** Tells the labels that already mean somebody, in the study or on the roster. */
export function takenIn(held: StudyAndRoster) {
  const find = finderOf(held);
  return (label: string) => find(label) !== undefined;
}

export function labelFault(held: StudyAndRoster, label: string): Message | undefined {
  const isNewName = !hasUnnamedForm(label) && !takenIn(held)(label);
  return lengthFault(label, LABEL_LENGTH) ?? roomFault(held.roster, Number(isNewName));
}

/** The person that typed text stands for. A new one gets `newId`, and joins the roster if the text is a name. */
export function identified(held: StudyAndRoster, text: string, newId: string) {
  const { roster } = held;
  const name = trimmed(text);
  const known = finderOf(held)(name);
  if (known) return { who: known, roster };
  const who: Who = { personId: newId, panelistLabel: name };
  if (hasUnnamedForm(name)) return { who, roster };
  return {
    who,
    roster: [...roster, { id: newId, name, standing: "typed", formerIds: [] }] satisfies Roster,
  };
}

/** Gives one answer to whoever the text stands for. */
export function withAnswerReassigned(
  held: StudyAndRoster,
  responseId: string,
  text: string,
  newId: string,
): StudyAndRoster {
  insist(!labelFault(held, text), "a label past a limit");
  const { who, roster } = identified(held, text, newId);
  return { record: withResponseChanged(held.record, responseId, who), roster };
}

/** Gives all of a person's answers and ballots in this study to whoever the text stands for. */
export function withPersonReassigned(
  held: StudyAndRoster,
  personId: string,
  text: string,
  newId: string,
): StudyAndRoster {
  insist(!labelFault(held, text), "a label past a limit");
  const { study, responses } = held.record;
  // An unnamed person keeps their id where they can, so that their later answers on another tablet follow.
  const wasUnnamed = !peopleById(held.roster).has(personId);
  const { who, roster } = identified(held, text, wasUnnamed ? personId : newId);
  const named = peopleById(roster).get(who.personId);
  const handouts = study.handouts.map((handout) =>
    recipientOf(held, handout)?.personId === personId
      ? { ...handout, personId: who.personId }
      : handout,
  );
  return {
    record: responses
      .filter((response) => response.personId === personId)
      .reduce((record, { id }) => withResponseChanged(record, id, who), {
        ...held.record,
        study: { ...study, handouts },
      }),
    roster:
      wasUnnamed && named && named.id !== personId
        ? withPerson(roster, named.id, { formerIds: [...named.formerIds, personId] })
        : roster,
  };
}
