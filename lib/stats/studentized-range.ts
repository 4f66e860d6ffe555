import { range } from "./arrays";
import { normalLower } from "./distributions";
import { solveIncreasing } from "./solve";

// Both integrands are smooth and vanish at their ends, where the plain trapezoid
// rule converges exponentially. These steps give about nine digits.
const Z_STEP = 1 / 3;
const Z_NODES = range(40).map((index) => -6 + index * Z_STEP);
const MAX_LOG_STEP = 0.12;
const LOG_NEGLIGIBLE = -27;
const WIDEST_RANGE = 12;
const NARROWEST_RANGE = 1e-5;

/** P(the range of k standard normal values ≤ w). */
function normalRangeDistribution(k: number): (w: number) => number {
  const densities = Z_NODES.map(
    (z) => (k * Z_STEP * Math.exp((-z * z) / 2)) / Math.sqrt(2 * Math.PI),
  );
  const below = Z_NODES.map(normalLower);
  return (w) => {
    if (w > WIDEST_RANGE) return 1;
    if (w < NARROWEST_RANGE) return 0;
    let total = 0;
    for (let i = 0; i < Z_NODES.length; i++) {
      total += densities[i] * (below[i] - normalLower(Z_NODES[i] - w)) ** (k - 1);
    }
    return total;
  };
}

/** Tukey's q for a known variance: the range of k standard normal values that is exceeded with probability `upperP` (1% to 5%). */
export function normalRangeQuantile(upperP: number, k: number): number {
  return solveIncreasing(normalRangeDistribution(k), 1 - upperP, 2, 7);
}

/** Tukey's q: the same for k means whose variance is estimated on `df` degrees of freedom. */
export function studentizedRangeQuantile(upperP: number, k: number, df: number): number {
  const rangeBelow = normalRangeDistribution(k);
  const step = Math.min(MAX_LOG_STEP, 0.6 / Math.sqrt(df));
  // The nodes are fixed in log w, so every trial q reuses the costly inner integrals.
  const atNode = new Map<number, number>();

  function lowerP(logQ: number): number {
    let total = 0;
    let weights = 0;
    const centre = Math.round(logQ / step);
    for (const direction of [-1, 1]) {
      for (let node = direction < 0 ? centre : centre + 1; ; node += direction) {
        const logS = node * step - logQ;
        const logWeight = df * (logS - Math.expm1(2 * logS) / 2);
        if (logWeight < LOG_NEGLIGIBLE) break;
        const value = atNode.get(node) ?? rangeBelow(Math.exp(node * step));
        atNode.set(node, value);
        const weight = Math.exp(logWeight);
        total += weight * value;
        weights += weight;
      }
    }
    return total / weights;
  }

  // q falls towards the known-variance value as df grows, which makes a tight bracket.
  const floor = Math.log(normalRangeQuantile(upperP, k));
  return Math.exp(solveIncreasing(lowerP, 1 - upperP, floor, floor + 5 / df));
}
