import { range } from "@/lib/stats/arrays";
import { answeredRecord, labelledRecord, markedRecord, readyStudy } from "./studies";

/** Round by round, each person in turn: whether the answer is one of that person's first `hits[person]`. */
const inTurn = (hits, rounds) => range(rounds).flatMap((round) => hits.map((own) => round < own));
const planned = (method, people, rounds, options) =>
  readyStudy(method, { targetPanelists: people, rounds, ...options });
const byPerson = (record, people) => labelledRecord(record, (at) => `P${(at % people) + 1}`);

/** A triangle or duo-trio study in which each person gets `correct[person]` of the rounds right. */
export const correctInRounds = (method, correct, rounds, options = {}) =>
  byPerson(
    markedRecord(planned(method, correct.length, rounds, options), inTurn(correct, rounds)),
    correct.length,
  );

/** A paired study in which each person chooses the first sample in `first[person]` of the rounds. */
export function votedInRounds(method, first, rounds, options = {}) {
  const choosesFirst = inTurn(first, rounds);
  const record = answeredRecord(
    planned(method, first.length, rounds, options),
    choosesFirst.length,
    ({ cups }, _, at) => [[cups.findIndex(({ sample }) => sample === (choosesFirst[at] ? 0 : 1))]],
  );
  return byPerson(record, first.length);
}
