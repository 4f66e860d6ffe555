import { panelOf } from "@/lib/stats/binomial-repeats";
import { differenceTest, twoSidedTest } from "@/lib/stats/binomial-test";
import { eachCase } from "./cases";

const TESTS = {
  triangle: (n) => differenceTest(panelOf(1 / 3, Array(n).fill(1))),
  oneSidedHalf: (n) => differenceTest(panelOf(1 / 2, Array(n).fill(1))),
  twoSidedHalf: twoSidedTest,
};

eachCase("critical-counts", ({ n, alpha, ...expected }) => {
  for (const [name, testOf] of Object.entries(TESTS)) {
    expect(testOf(n).criticalCount(alpha)).toBe(expected[name]);
    expect(n < testOf(n).fewestTrials(alpha)).toBe(expected[name] === null);
  }
});
