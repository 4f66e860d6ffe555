import { say, type Message } from "@/lib/study/message";
import type { Served } from "@/lib/study/method";
import { byPerson } from "@/lib/study/people";
import type { DiscriminationAnswers, DiscriminationConfig } from "./config";
import type { Task } from "./tasks";

export type Answer = Served<DiscriminationAnswers>;

/**
 * An answer, the sample picked (null for no preference), whether that was right (null where nothing
 * is), and the sample picked for each added question.
 */
export function outcome(task: Task, config: DiscriminationConfig, { response, tray }: Answer) {
  const sampleOf = (code: string | null) =>
    tray.cups.find((cup) => cup.code === code)?.sample ?? null;
  const { chosenCode, addedCodes = [] } = response.answers;
  const chosen = sampleOf(chosenCode);
  const added = addedCodes.map(sampleOf);
  const right = task.rightSample(config, tray);
  return { response, tray, chosen, added, correct: right === null ? null : chosen === right };
}

export type Outcome = ReturnType<typeof outcome>;

export interface Tally {
  outcomes: Outcome[];
  people: Outcome[][];
  /** Several people once each, several with repeats, or one person alone. */
  panel: "once" | "repeats" | "alone";
}

export function tallyOf(task: Task, config: DiscriminationConfig, counted: Answer[]): Tally {
  const outcomes = counted.map((answer) => outcome(task, config, answer));
  const people = byPerson(outcomes);
  if (people.length === 1) return { outcomes, people, panel: "alone" };
  return { outcomes, people, panel: people.length < outcomes.length ? "repeats" : "once" };
}

export function countCorrect(outcomes: readonly Outcome[]): number {
  return outcomes.filter(({ correct }) => correct).length;
}

export function countChosen(outcomes: readonly Outcome[], choice: number | null): number {
  return outcomes.filter(({ chosen }) => chosen === choice).length;
}

/** What a test's count is a count of. */
export type Unit = "people" | "times";

export function amount(unit: Unit, n: number): Message {
  return say(`tally.${unit}.amount`, { n });
}
