import { methodOf, type PanelResponse, type StudyRecord } from "@/lib/methods/table";
import { isCounted, peopleIn } from "@/lib/study/people";
import { rivalsOf } from "./answers";
import { finderOf, recipientOf, type StudyAndRoster } from "./identity";

// How many sheets a person may give. Past that, two people may be sharing a name.

/** A method that plans no rounds goes by whoever has given the most. */
export function expectedRounds({ study, responses }: StudyRecord): number {
  if (methodOf(study.method).takesRounds) return study.rounds;
  return Math.max(1, ...peopleIn(responses).map(({ counted }) => counted));
}

/** Gives each person's counted answers, and the rounds that they have left. */
export function roundsOf(record: StudyRecord) {
  const rounds = expectedRounds(record);
  const counts = new Map(peopleIn(record.responses).map(({ id, counted }) => [id, counted]));
  return (personId: string | undefined) => {
    const counted = counts.get(personId ?? "") ?? 0;
    return { counted, left: Math.max(0, rounds - counted) };
  };
}

export const roundsUnder = (held: StudyAndRoster, label: string) =>
  roundsOf(held.record)(finderOf(held)(label)?.personId);

/** The ballots that were handed out and have not been keyed in. */
export function pendingHandouts({ study, responses }: StudyRecord) {
  const served = new Set(responses.filter(isCounted).map(({ tray }) => tray));
  return study.handouts.filter(({ tray }) => !served.has(tray));
}

/** A person's counted answers and the ballots that they still hold. */
export function sheetsOf(held: StudyAndRoster, personId: string): number {
  const ballots = pendingHandouts(held.record).filter(
    (handout) => recipientOf(held, handout)?.personId === personId,
  );
  return roundsOf(held.record)(personId).counted + ballots.length;
}

/** Whether `moved` sheets of one person's would give the person that a label means more than their rounds. */
export function wouldExceedRounds(
  held: StudyAndRoster,
  label: string,
  { from, moved }: { from: string | undefined; moved: number },
): boolean {
  const to = finderOf(held)(label)?.personId;
  if (to === undefined || to === from) return false;
  const own = sheetsOf(held, to);
  return own > 0 && own + moved > expectedRounds(held.record);
}

/** Whether including an excluded answer would count its tray twice, or its person more than their rounds. */
export function wouldCountTwice(record: StudyRecord, response: PanelResponse): boolean {
  return rivalsOf(record, response).length > 0 || roundsOf(record)(response.personId).left === 0;
}
