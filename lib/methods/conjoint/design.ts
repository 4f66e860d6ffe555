import { indexPairs, range } from "@/lib/stats/arrays";

/** A level of each factor. */
export type Profile = number[];

/** One entry for each run. */
type Column = number[];

const LARGEST_FULL_FACTORIAL = 16;

const levelsIn = (column: Column) => Math.max(...column) + 1;
const parity = (bits: number): number => (bits === 0 ? 0 : (bits & 1) ^ parity(bits >> 1));

/** Merges two-level columns of L8 or L16, each named by its bit mask, into one with more levels. */
function merged(runs: number, masks: number[]): Column {
  return range(runs).map((run) => masks.reduce((level, mask) => 2 * level + parity(run & mask), 0));
}

/** L9 or L25: p + 1 columns of p levels, for a prime p. */
function primeArray(p: number): Column[] {
  const runs = range(p * p).map((run) => [Math.floor(run / p), run % p]);
  return [
    runs.map(([a]) => a),
    ...range(p).map((slope) => runs.map(([a, b]) => (slope * a + b) % p)),
  ];
}

/** One column of six levels and six of three, developed from a difference matrix. */
function l18(): Column[] {
  const differences = ["000000", "001122", "010212", "022110", "012021", "021201"];
  const runs = range(18).map((run) => [Math.floor(run / 3), run % 3]);
  return [
    runs.map(([row]) => row),
    ...range(6).map((column) =>
      runs.map(([row, shift]) => (Number(differences[row][column]) + shift) % 3),
    ),
  ];
}

/** L16's 15 columns fall into five sets of three, each of which can merge into four levels. */
function l16(fourLevelColumns: number): Column[] {
  const sets = [
    [1, 2],
    [4, 8],
    [5, 10],
    [6, 11],
    [7, 9],
  ];
  return sets.flatMap(([a, b], index) =>
    index < fourLevelColumns
      ? [merged(16, [a, b])]
      : [a, b, a ^ b].map((mask) => merged(16, [mask])),
  );
}

/** Smallest first; within an array, the columns with the most levels come first. */
function orthogonalArrays(): Column[][] {
  return [
    [1, 2, 4, 7, 6, 5, 3].map((mask) => merged(8, [mask])),
    [[1, 2], [4], [7], [6], [5]].map((masks) => merged(8, masks)),
    primeArray(3),
    ...[1, 2, 3, 4, 5].map(l16),
    [[1, 2, 4], [8], [15], [11], [13], [14]].map((masks) => merged(16, masks)),
    l18(),
    primeArray(5),
  ];
}

function fullFactorial(levelCounts: readonly number[]): Profile[] {
  return levelCounts.reduce<Profile[]>(
    (profiles, count) =>
      profiles.flatMap((profile) => range(count).map((level) => [...profile, level])),
    [[]],
  );
}

/** The full factorial where it is small, otherwise the smallest orthogonal array that fits. */
export function conjointDesign(levelCounts: readonly number[]): Profile[] {
  const combinations = levelCounts.reduce((product, count) => product * count, 1);
  if (combinations <= LARGEST_FULL_FACTORIAL) return fullFactorial(levelCounts);

  const byLevels = range(levelCounts.length).sort(
    (a, b) => levelCounts[b] - levelCounts[a] || a - b,
  );
  const columnOf = (array: Column[], factor: number) => array.at(byLevels.indexOf(factor)) ?? [];
  const array = orthogonalArrays().find((candidate) =>
    levelCounts.every((count, factor) => levelsIn(columnOf(candidate, factor)) >= count),
  );
  if (!array || array[0].length >= combinations) return fullFactorial(levelCounts);
  // Folding a column's spare levels onto the first ones keeps the frequencies proportional.
  return array[0].map((_, run) =>
    levelCounts.map((count, factor) => columnOf(array, factor)[run] % count),
  );
}

/** Whether every level appears and every two factors vary independently, so that each part-worth can be estimated. */
export function isOrthogonal(
  levelCounts: readonly number[],
  profiles: readonly Profile[],
): boolean {
  const having = (among: readonly Profile[], factor: number, level: number) =>
    among.filter((profile) => profile[factor] === level);
  const inRange = (profile: Profile) =>
    profile.length === levelCounts.length &&
    profile.every((level, factor) => level < levelCounts[factor]);
  return (
    levelCounts.length >= 2 &&
    profiles.every(inRange) &&
    indexPairs(levelCounts.length).every(([f, g]) =>
      fullFactorial([levelCounts[f], levelCounts[g]]).every(([a, b]) => {
        const withA = having(profiles, f, a);
        const together = having(withA, g, b).length;
        return (
          together > 0 &&
          together * profiles.length === withA.length * having(profiles, g, b).length
        );
      }),
    )
  );
}
