import { withoutDust } from "./anova";
import { columnSums, sum, sumOfSquares, type Matrix } from "./arrays";
import { chiSquareUpper, normalQuantile } from "./distributions";
import { exactRankSumsP } from "./rank-sums";
import { normalRangeQuantile } from "./studentized-range";

/** Friedman's test of ranks[person][sample], which may be `averaged` over several sheets. */
export function friedmanTest(ranks: Matrix, averaged: boolean, alpha: number) {
  const n = ranks.length;
  const k = ranks[0].length;
  const middle = (k + 1) / 2;
  const spreadOf = (values: readonly number[], centre: number) =>
    withoutDust(sumOfSquares(values.map((value) => value - centre)), 0);
  const rankSums = columnSums(ranks);
  // For whole rankings this is n·k·(k+1)/12. It is 0 where everyone's own sheets cancel out.
  const variance = sum(ranks.map((own) => spreadOf(own, middle))) / (k - 1);
  const chiSquare = variance === 0 ? 0 : spreadOf(rankSums, n * middle) / variance;
  return {
    rankSums,
    chiSquare,
    df: k - 1,
    pChiSquare: chiSquareUpper(chiSquare, k - 1),
    pExact: averaged ? null : exactRankSumsP(rankSums, n),
    /** The least significant difference of two rank sums, for a single comparison. */
    lsd: normalQuantile(1 - alpha / 2) * Math.sqrt(2 * variance),
    /** The same, allowing for every pair being compared. */
    firmGap: normalRangeQuantile(alpha, k) * Math.sqrt(variance),
  };
}
