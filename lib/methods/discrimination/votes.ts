import { analyseVotes, voteOf, type VoteAnalysis } from "./analysis";
import type { Outcome, Tally, Unit } from "./tally";

export interface Votes {
  /** Before the undecided are split. */
  counts: [first: number, second: number, undecided: number];
  unit: Unit;
  analysis: VoteAnalysis;
}

export const personalVote = (own: Outcome[]) => voteOf(own.map(({ chosen }) => chosen));
export const neverChose = (own: Outcome[]) => own.every(({ chosen }) => chosen === null);

/** Each person has one vote; where there is only one person, each trial has. */
export function votesOf(
  { outcomes, people, panel }: Tally,
  alpha: number,
  choiceOf: (outcome: Outcome) => number | null,
): Votes {
  const cast =
    panel === "alone" ? outcomes.map(choiceOf) : people.map((own) => voteOf(own.map(choiceOf)));
  const countOf = (choice: number | null) => cast.filter((vote) => vote === choice).length;
  const counts: Votes["counts"] = [countOf(0), countOf(1), countOf(null)];
  return {
    counts,
    unit: panel === "alone" ? "times" : "people",
    analysis: analyseVotes(alpha, ...counts),
  };
}
