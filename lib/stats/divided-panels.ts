import { sum } from "./arrays";
import { binomialChances } from "./binomial";
import { totalChances, type Outcome } from "./distributions";

/** Strict, since the test that takes over has much less power than the planner promised. */
const WRONG_WAY_LEVEL = 0.05;

/** The chance that people's scores, each drawn from that person's outcomes, total `observed` or more. */
const totalReaches = (observed: number, people: readonly Outcome[][]) =>
  Math.min(1, sum(totalChances(people).slice(observed)));

/**
 * For a choice between two with repeats: the p of each person's margin having fallen to either side
 * by chance, where those who were ever wrong lean further the wrong way than guessers would.
 */
export function dividedChoiceP(people: readonly { right: number; wrong: number }[]): number | null {
  const lead = (ahead: number, behind: number) => Math.max(0, ahead - behind);
  const erring = people.filter(({ wrong }) => wrong > 0);
  const asGuessers = erring.map(({ right, wrong }) => {
    const trials = right + wrong;
    const [never, ...chances] = binomialChances(trials, 1 / 2);
    return chances.map((chance, index): Outcome => {
      const misses = index + 1;
      return [lead(misses, trials - misses), chance / (1 - never)];
    });
  });
  const wrongWay = sum(erring.map(({ right, wrong }) => lead(wrong, right)));
  if (totalReaches(wrongWay, asGuessers) > WRONG_WAY_LEVEL) return null;

  const eitherSide = people.map(({ right, wrong }): Outcome[] => [
    [0, 1 / 2],
    [Math.abs(right - wrong), 1 / 2],
  ]);
  return totalReaches(sum(people.map(({ right, wrong }) => lead(right, wrong))), eitherSide);
}
