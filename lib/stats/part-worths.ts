import { NEGLIGIBLE } from "./anova";
import { columnMeans, sum, zeros, type Matrix } from "./arrays";

/** Each person's mean rating of the profiles that have each level. */
function levelMeans(levelOf: readonly number[], levels: number, ratings: Matrix): number[][] {
  const counts = zeros(levels);
  for (const level of levelOf) counts[level]++;
  const blank = zeros(levels);
  return ratings.map((own) => {
    const means = blank.slice();
    for (let profile = 0; profile < own.length; profile++) means[levelOf[profile]] += own[profile];
    for (let level = 0; level < levels; level++) means[level] /= counts[level];
    return means;
  });
}

/**
 * Mean part-worths of ratings[person][profile], centred within each factor, and
 * each factor's importance in percent (null where no factor moves the ratings).
 *
 * The profiles must be orthogonal. A person's least-squares fit with dummy coding
 * then differs from their level means only by a constant for each factor.
 */
export function conjointAnalysis(
  levelCounts: readonly number[],
  profiles: Matrix,
  ratings: Matrix,
) {
  const ownWorths = levelCounts.map((levels, factor) =>
    levelMeans(
      profiles.map((profile) => profile[factor]),
      levels,
      ratings,
    ),
  );
  const partWorths = ownWorths.map((people) => {
    const worths = columnMeans(people);
    const centre = sum(worths) / worths.length;
    return worths.map((worth) => (Math.abs(worth - centre) < NEGLIGIBLE ? 0 : worth - centre));
  });
  const ranges = partWorths.map((worths) => Math.max(...worths) - Math.min(...worths));
  const allRanges = sum(ranges);
  return {
    /** [factor][person][level], not centred. */
    ownWorths,
    partWorths,
    importance: allRanges === 0 ? null : ranges.map((width) => (100 * width) / allRanges),
  };
}
