const TOLERANCE = 1e-13;
const MAX_STEPS = 200;

/**
 * The x in [low, high] at which an increasing function reaches `target`, by the
 * Illinois method: as safe as bisection, and in a third of the steps.
 */
export function solveIncreasing(
  f: (x: number) => number,
  target: number,
  low: number,
  high: number,
): number {
  let below = f(low) - target;
  let above = f(high) - target;
  if (below >= 0) return low;
  if (above <= 0) return high;

  let x = low;
  let lastSign = 0;
  for (let step = 0; step < MAX_STEPS && high - low > TOLERANCE * Math.abs(x); step++) {
    x = low - (below * (high - low)) / (above - below);
    const gap = f(x) - target;
    if (Math.abs(gap) <= TOLERANCE * Math.abs(target)) break;
    if (gap < 0) {
      low = x;
      below = gap;
      if (lastSign < 0) above /= 2;
    } else {
      high = x;
      above = gap;
      if (lastSign > 0) below /= 2;
    }
    lastSign = Math.sign(gap);
  }
  return x;
}
