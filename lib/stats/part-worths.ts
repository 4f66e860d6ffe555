import { NEGLIGIBLE, panelAnova } from "./anova";
import { range, sum, type Matrix } from "./arrays";

/** One person's mean rating of the profiles that have each level. */
function levelMeans(having: Matrix, ratings: readonly number[]): number[] {
  const means: number[] = [];
  for (let level = 0; level < having.length; level++) {
    const rated = having[level];
    let total = 0;
    for (let index = 0; index < rated.length; index++) total += ratings[rated[index]];
    means.push(total / rated.length);
  }
  return means;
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
  const starts = levelCounts.map((_, factor) => sum(levelCounts.slice(0, factor)));
  // The profiles that have each level, the factors' levels side by side.
  const having = range(sum(levelCounts)).map((): number[] => []);
  profiles.forEach((levels, profile) =>
    levels.forEach((level, factor) => having[starts[factor] + level].push(profile)),
  );
  const people = ratings.map((own) => levelMeans(having, own));
  // One person leaves nothing to test.
  const analyses =
    people.length < 2
      ? []
      : levelCounts.map((levels, factor) => panelAnova(people, starts[factor], levels));
  const partWorths = levelCounts.map((levels, factor) => {
    const worths =
      analyses.at(factor)?.means ?? people[0].slice(starts[factor], starts[factor] + levels);
    const centre = sum(worths) / worths.length;
    return worths.map((worth) => (Math.abs(worth - centre) < NEGLIGIBLE ? 0 : worth - centre));
  });
  const ranges = partWorths.map((worths) => Math.max(...worths) - Math.min(...worths));
  const allRanges = sum(ranges);
  return {
    partWorths,
    importance: allRanges === 0 ? null : ranges.map((width) => (100 * width) / allRanges),
    /** Of each factor's part-worths, level × person. */
    analyses,
  };
}
