import { factorial, range, sum, zeros } from "./arrays";
import { normalUpper } from "./distributions";

const derangements = (n: number): number => (n === 0 ? 1 : n * derangements(n - 1) + (-1) ** n);

/** The chance that one panelist guesses 0, 1, … m of m pairs right. */
export function matchProbabilities(m: number): number[] {
  return range(m + 1).map(
    (right) => derangements(m - right) / (factorial(right) * factorial(m - right)),
  );
}

/** One-sided tests of a panel's total of right matches against guessing. */
export function matchTest(total: number, panelists: number, m: number) {
  const single = matchProbabilities(m);
  // Totals at or past the observed one share the last cell, which ends as the upper tail.
  let totals = [1, ...zeros(total)];
  for (let panelist = 0; panelist < panelists; panelist++) {
    const next = zeros(total + 1);
    for (let sofar = 0; sofar <= total; sofar++) {
      for (let right = 0; right <= m; right++) {
        next[Math.min(total, sofar + right)] += totals[sofar] * single[right];
      }
    }
    totals = next;
  }
  // One guesser's matches have mean 1 and variance 1, whatever m is.
  const z = (total - panelists) / Math.sqrt(panelists);
  return { pExact: totals[total] / sum(totals), z, pNormal: normalUpper(z) };
}
