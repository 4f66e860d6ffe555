import { columnSums, sumOfSquares } from "./arrays";
import { chiSquareUpper, normalQuantile } from "./distributions";

/** Friedman's test of ranks[panelist][sample], with the least significant difference of rank sums. */
export function friedmanTest(ranks: readonly (readonly number[])[], alpha: number) {
  const n = ranks.length;
  const k = ranks[0].length;
  const rankSums = columnSums(ranks);
  const spread = n * k * (k + 1);
  const chiSquare = (12 * sumOfSquares(rankSums) - 3 * n * (k + 1) * spread) / spread;
  return {
    rankSums,
    chiSquare,
    df: k - 1,
    p: chiSquareUpper(chiSquare, k - 1),
    lsd: normalQuantile(1 - alpha / 2) * Math.sqrt(spread / 6),
  };
}
