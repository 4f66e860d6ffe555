import { sum, sumOfSquares, type Matrix } from "./arrays";
import { binomialChances } from "./binomial";
import { chiSquareUpper, fUpper, totalChances, type Outcome } from "./distributions";

// The usual tests assume a panel that is not split into camps, and find too much in one that is.
// Each function here looks for such a split, and gives the p that allows for it, or null without one.

/** Lenient, since small panels hide a split, and correcting for one that is not there costs little. */
const SPHERICITY_LEVEL = 0.1;
/** Stricter, since the test that takes over has much less power than the planner promised. */
const WRONG_WAY_LEVEL = 0.05;

/**
 * For a two-way F: Greenhouse–Geisser's p, where John's test finds that people disagree along a few
 * lines only. `products[i][j]` sums the products of the residuals on samples i and j, in any unit.
 */
export function dividedAnovaP(f: number, products: Matrix, people: number): number | null {
  const df = products.length - 1;
  if (df === 1) return null;
  const trace = sum(products.map((row, sample) => row[sample]));
  const correctedDf = trace ** 2 / sum(products.map(sumOfSquares));
  const john = (((people - 1) * df) / 2) * (df / correctedDf - 1);
  if (chiSquareUpper(john, (df * (df + 1)) / 2 - 1) > SPHERICITY_LEVEL) return null;
  return fUpper(f, correctedDf, correctedDf * (people - 1));
}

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
