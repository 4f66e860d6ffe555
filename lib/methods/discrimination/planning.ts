import { twoSidedTest } from "@/lib/stats/binomial-test";
import { MAX_TRAYS, PANELISTS, ROUNDS } from "@/lib/study/limits";
import { say, type Message } from "@/lib/study/message";
import { oneSidedTest, passesOnlyByLuck } from "./analysis";
import type { DiscriminationStudy } from "./config";
import { amount } from "./tally";
import type { Task } from "./tasks";

export const WANTED_POWER = 0.8;
/** One person's result speaks of that person alone. */
export const SMALLEST_PANEL = 2;

export type Plan = Pick<DiscriminationStudy, "config" | "alpha" | "rounds">;

export function largestPanel(rounds: number): number {
  return Math.min(PANELISTS.max, Math.floor(MAX_TRAYS / rounds));
}

export function panelSize(n: number, rounds: number): Message {
  return say(rounds > 1 ? "planner.sizeInRounds" : "planner.size", { n, rounds });
}

const plannedPanel = ({ protocol }: Task, people: number, rounds: number) => ({
  chance: protocol.chance,
  groups: [{ people, trials: rounds }],
});

function plannedTest(task: Task, { config, rounds }: Plan, people: number) {
  // A two-sided test has one vote a person, whatever the rounds, unless one person is all there is.
  return task.tail(config) === "both"
    ? twoSidedTest(people === 1 ? rounds : people)
    : oneSidedTest(task, config, plannedPanel(task, people, rounds));
}

export function panelPower(task: Task, plan: Plan, people: number): number {
  // A similarity test is planned for samples that nobody can tell apart.
  const effect = task.tail(plan.config) === "lower" ? 0 : plan.config.plannedEffect / 100;
  return plannedTest(task, plan, people).power(plan.alpha, effect);
}

/** The count that would give this panel its verdict, or null where none would. */
export function neededCount(task: Task, plan: Plan, people: number): number | null {
  const count = plannedTest(task, plan, people).criticalCount(plan.alpha);
  const tooSmall =
    task.tail(plan.config) === "lower" &&
    (people < SMALLEST_PANEL || passesOnlyByLuck(plannedPanel(task, people, plan.rounds), count));
  return tooSmall ? null : count;
}

export function neededAtPlan(task: Task, study: DiscriminationStudy): Message {
  const { config, rounds, targetPanelists: n } = study;
  const tail = task.tail(config);
  const count = neededCount(task, study, n);
  const size = panelSize(n, rounds);
  if (count === null)
    return say(tail === "lower" ? "needed.neverSimilar" : "needed.neverSignificant", { size });
  const countsPeople = rounds === 1 || (tail === "both" && n > 1);
  return say(`needed.${tail}`, { size, count: amount(countsPeople ? "people" : "times", count) });
}

/** The fewest people whose trays fill whole blocks with the wanted power, which saw-tooths with size. */
export function recommendedPanel(task: Task, plan: Plan): number | null {
  const block = task.orders(plan.config).length;
  for (let people = SMALLEST_PANEL; people <= largestPanel(plan.rounds); people++) {
    const fillsBlocks = (people * plan.rounds) % block === 0;
    if (fillsBlocks && panelPower(task, plan, people) >= WANTED_POWER) return people;
  }
  return null;
}

/** For a panel that cannot grow: the fewest rounds that give it the wanted power. */
export function recommendedRounds(task: Task, plan: Plan, people: number): number | null {
  if (task.tail(plan.config) === "both") return null;
  for (let rounds = ROUNDS.min; rounds <= ROUNDS.max && people <= largestPanel(rounds); rounds++) {
    if (panelPower(task, { ...plan, rounds }, people) >= WANTED_POWER) return rounds;
  }
  return null;
}
