import { sum } from "./arrays";
import { binomialChances } from "./binomial";
import { totalChances, type Outcome } from "./distributions";

// In a choice between two with repeats, people can steadily disagree on which is the stronger.
// The binomial test then counts each camp's choices again and again, and finds a direction too often.

/** Strict, since the test that takes over has much less power than the planner promised. */
const WRONG_WAY_LEVEL = 0.05;

type People = readonly { right: number; wrong: number }[];

/** Of the chances of every total from 0 up, that of `count` or more. */
export const chanceOfAtLeast = (chances: readonly number[], count: number) =>
  Math.min(1, sum(chances.slice(count)));

/** Whether those who were ever wrong lean further the wrong way than guessers would. */
export function isDivided(people: People): boolean {
  const lead = (ahead: number, behind: number) => Math.max(0, ahead - behind);
  const erring = people.filter(({ wrong }) => wrong > 0);
  const asGuessers = erring.map(({ right, wrong }) => {
    const trials = right + wrong;
    const [never, ...chances] = binomialChances(trials, 1 / 2);
    return chances.map((chance, index): Outcome => {
      const misses = index + 1;
      return { score: lead(misses, trials - misses), chance: chance / (1 - never) };
    });
  });
  const wrongWay = sum(erring.map(({ right, wrong }) => lead(wrong, right)));
  return chanceOfAtLeast(totalChances(asGuessers), wrongWay) <= WRONG_WAY_LEVEL;
}

/** The chance of every total correct, had each person's margin fallen to either side by chance. */
export function marginChances(people: People): number[] {
  return totalChances(
    people.map(({ right, wrong }) => [right, wrong].map((score) => ({ score, chance: 1 / 2 }))),
  );
}
