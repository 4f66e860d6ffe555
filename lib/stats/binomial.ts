import { solveIncreasing } from "./solve";
import { betaLower } from "./special-functions";

export type Interval = [low: number, high: number];

const LOG_OF_NEGLIGIBLE = -650;

/**
 * `base ** power` and `steps` more terms, each `ratio(k)` times term k. With pooled studies' thousands
 * of trials the first ones underflow, so they are zero here and followed on the log scale.
 */
export function termsFrom(
  base: number,
  power: number,
  steps: number,
  ratio: (k: number) => number,
) {
  const terms: number[] = [];
  let log = power * Math.log(base);
  while (log < LOG_OF_NEGLIGIBLE && terms.length < steps) {
    log += Math.log(ratio(terms.length));
    terms.push(0);
  }
  terms.push(terms.length === 0 ? base ** power : Math.exp(log));
  for (let k = terms.length - 1; k < steps; k++) terms.push(terms[k] * ratio(k));
  return terms;
}

/** P(X = k) for every k, worked from the likelier end. */
export function binomialChances(n: number, p: number): number[] {
  if (p > 0.5) return binomialChances(n, 1 - p).reverse();
  return termsFrom(1 - p, n, n, (k) => (p * (n - k)) / ((1 - p) * (k + 1)));
}

/** P(X ≥ x). */
export function binomialUpper(x: number, n: number, p: number): number {
  if (x <= 0) return 1;
  return x > n ? 0 : betaLower(p, x, n - x + 1);
}

/** P(X ≤ x). */
export function binomialLower(x: number, n: number, p: number): number {
  return binomialUpper(n - x, n, 1 - p);
}

/** The first of 0 to n at which `holds`, which stays true from there on; n + 1 where it never does. */
export function firstCount(n: number, holds: (count: number) => boolean): number {
  let tooFew = -1;
  let enough = n + 1;
  while (enough - tooFew > 1) {
    const middle = (tooFew + enough) >> 1;
    if (holds(middle)) enough = middle;
    else tooFew = middle;
  }
  return enough;
}

/** The smallest x with P(X ≥ x) ≤ alpha, or null where even n is too likely. */
export function minimumCount(n: number, p: number, alpha: number): number | null {
  const count = firstCount(n, (x) => binomialUpper(x, n, p) <= alpha);
  return count > n ? null : count;
}

/** Clopper–Pearson limits that leave `tail` outside each end. */
export function exactInterval(x: number, n: number, tail: number): Interval {
  const lowerLimit = (count: number) =>
    count === 0 ? 0 : solveIncreasing((p) => binomialUpper(count, n, p), tail, 0, count / n);
  return [lowerLimit(x), 1 - lowerLimit(n - x)];
}
