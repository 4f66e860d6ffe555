import { columnSums, sum, zeros } from "./arrays";
import { leastSquares } from "./least-squares";

// Far below the least step that 250 whole-number ratings can make, and far above rounding error.
const NEGLIGIBLE = 1e-9;

/**
 * Mean part-worths of ratings[respondent][profile], centred within each factor, and
 * each factor's importance in percent (null where no factor moves the ratings).
 */
export function conjointAnalysis(
  levelCounts: readonly number[],
  profiles: readonly (readonly number[])[],
  ratings: readonly (readonly number[])[],
) {
  const offsets = levelCounts.map((_, factor) => sum(levelCounts.slice(0, factor)) - factor);
  const design = profiles.map((levels) => {
    const row = [1, ...zeros(sum(levelCounts) - levelCounts.length)];
    levels.forEach((level, factor) => {
      if (level > 0) row[offsets[factor] + level] = 1;
    });
    return row;
  });
  // Least squares is linear in y: one fit to the mean ratings is the mean of everyone's fits.
  const coefficients = leastSquares(
    design,
    columnSums(ratings).map((total) => total / ratings.length),
  );

  const partWorths = levelCounts.map((count, factor) => {
    const worths = [0, ...coefficients.slice(offsets[factor] + 1, offsets[factor] + count)];
    const mean = sum(worths) / count;
    return worths.map((worth) => (Math.abs(worth - mean) < NEGLIGIBLE ? 0 : worth - mean));
  });
  const ranges = partWorths.map((worths) => Math.max(...worths) - Math.min(...worths));
  const allRanges = sum(ranges);
  return {
    partWorths,
    importance: allRanges === 0 ? null : ranges.map((width) => (100 * width) / allRanges),
  };
}
