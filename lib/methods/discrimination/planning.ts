import { twoSidedTest } from "@/lib/stats/binomial-test";
import { MAX_TRAYS, PANELISTS } from "@/lib/study/limits";
import { oneSidedTest } from "./analysis";
import type { DiscriminationStudy } from "./config";
import type { Task } from "./tasks";

export const WANTED_POWER = 0.8;
/** One person's result speaks of that person alone. */
export const SMALLEST_PANEL = 2;

export type Plan = Pick<DiscriminationStudy, "config" | "alpha" | "rounds">;

export function largestPanel(rounds: number): number {
  return Math.min(PANELISTS.max, Math.floor(MAX_TRAYS / rounds));
}

export function panelPower(task: Task, { config, alpha, rounds }: Plan, people: number): number {
  const tail = task.tail(config);
  const panel = { chance: task.protocol.chance, groups: [{ people, trials: rounds }] };
  // A two-sided test has one vote a person, whatever the rounds.
  const test = tail === "both" ? twoSidedTest(people) : oneSidedTest(task, config, panel);
  // A similarity test is planned for samples that nobody can tell apart.
  return test.power(alpha, tail === "lower" ? 0 : config.plannedEffect / 100);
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
