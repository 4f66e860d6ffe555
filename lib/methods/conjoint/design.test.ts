import { range, sum } from "@/lib/stats/arrays";
import { conjointAnalysis } from "@/lib/stats/part-worths";
import { conjointDesign, isOrthogonal } from "./design";

const ascending = (length, least = 2) =>
  length === 0
    ? [[]]
    : range(6 - least).flatMap((step) =>
        ascending(length - 1, least + step).map((rest) => [least + step, ...rest]),
      );
const COMBINATIONS = [2, 3, 4, 5, 6].flatMap((factors) => ascending(factors));

test("all 205 level combinations get an orthogonal design from which every part-worth comes back", () => {
  expect(COMBINATIONS).toHaveLength(205);
  for (const levelCounts of COMBINATIONS.flatMap((counts) => [counts, [...counts].reverse()])) {
    const profiles = conjointDesign(levelCounts);
    const worth = (factor, level) => Math.sin(7 * factor + level * level);
    const { partWorths } = conjointAnalysis(levelCounts, profiles, [
      profiles.map((levels) => sum(levels.map((level, factor) => worth(factor, level)))),
    ]);

    expect([levelCounts, isOrthogonal(levelCounts, profiles), profiles.length <= 25]).toEqual([
      levelCounts,
      true,
      true,
    ]);
    partWorths.forEach((worths, factor) =>
      worths.forEach((value, level) =>
        expect(value - worths[0]).toBeCloseTo(worth(factor, level) - worth(factor, 0), 9),
      ),
    );
  }
});

test.each([
  [[2, 2], 4],
  [[4, 4], 16],
  [[2, 2, 2, 2], 16],
  [[5, 4], 20],
  [[2, 2, 2, 2, 2], 8],
  [[2, 4, 2, 2], 8],
  [[3, 3, 2], 9],
  [[4, 4, 4], 16],
  [[5, 2, 2], 16],
  [[3, 3, 3, 3, 3, 2], 18],
  [[5, 3, 3], 18],
  [[5, 5, 5, 5, 5, 5], 25],
])("%j takes %d profiles", (levelCounts, size) =>
  expect(conjointDesign(levelCounts)).toHaveLength(size),
);

test("confounded or missing levels are not orthogonal", () => {
  expect(
    isOrthogonal(
      [2, 2],
      [
        [0, 0],
        [1, 1],
        [0, 0],
        [1, 1],
      ],
    ),
  ).toBe(false);
  expect(isOrthogonal([2, 3], conjointDesign([2, 2]))).toBe(false);
});
