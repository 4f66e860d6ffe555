import { binomialLower, binomialUpper, minimumCount } from "./binomial";
import { atMostCorrect, maximumCorrect, totalTrials, type Panel } from "./binomial-repeats";

/** An exact test of a count of answers. */
export interface CountTest {
  p(count: number): number;
  /** The least count that rejects (the greatest, for similarity), or null where none does. */
  criticalCount(alpha: number): number | null;
  /** The trials that it takes, at the least, for any count to reject. */
  fewestTrials(alpha: number): number;
  /** The chance of rejecting, where a proportion `pd` of people tell the samples apart or have a favourite. */
  power(alpha: number, pd: number): number;
}

/** How many times a chance must be multiplied by `factor` to shrink to `fraction` of itself. */
const timesToShrink = (fraction: number, factor: number) =>
  Math.ceil(Math.log(fraction) / Math.log(factor));

/** Against pd = 0, where all answers are guesses and so the total is binomial however they are shared out. */
export function differenceTest(panel: Panel): CountTest {
  const n = totalTrials(panel);
  const criticalCount = (alpha: number) => minimumCount(n, panel.chance, alpha);
  return {
    p: (correct) => binomialUpper(correct, n, panel.chance),
    criticalCount,
    fewestTrials: (alpha) => timesToShrink(alpha, panel.chance),
    power: (alpha, pd) => 1 - atMostCorrect(panel, pd, (criticalCount(alpha) ?? n + 1) - 1),
  };
}

/** Against pd = `limit`. */
export function similarityTest(panel: Panel, limit: number): CountTest {
  const p = (correct: number) => atMostCorrect(panel, limit, correct);
  const criticalCount = (alpha: number) => maximumCorrect(panel, limit, alpha);
  return {
    p,
    criticalCount,
    // A new person's wrong answer lowers p further than another from someone who has already been wrong.
    fewestTrials: (alpha) =>
      totalTrials(panel) + timesToShrink(alpha / p(0), (1 - limit) * (1 - panel.chance)),
    power: (alpha, pd) => atMostCorrect(panel, pd, criticalCount(alpha) ?? -1),
  };
}

/** Of `n` votes against an even split, in either direction. */
export function twoSidedTest(n: number): CountTest {
  const criticalCount = (alpha: number) => minimumCount(n, 1 / 2, alpha / 2);
  return {
    p: (votes) => Math.min(1, 2 * binomialUpper(Math.max(votes, n - votes), n, 1 / 2)),
    criticalCount,
    fewestTrials: (alpha) => timesToShrink(alpha / 2, 1 / 2),
    power(alpha, pd) {
      const votes = criticalCount(alpha) ?? n + 1;
      const rate = (1 + pd) / 2;
      return binomialUpper(votes, n, rate) + binomialLower(n - votes, n, rate);
    },
  };
}
