import { criticalCount, fewestTrials } from "@/lib/stats/binomial-test";
import { eachCase } from "./cases";

const TESTS = {
  triangle: { tail: "upper", nullP: 1 / 3 },
  oneSidedHalf: { tail: "upper", nullP: 1 / 2 },
  twoSidedHalf: { tail: "both", nullP: 1 / 2 },
};

eachCase("critical-counts", ({ n, alpha, ...expected }) => {
  for (const [name, design] of Object.entries(TESTS)) {
    expect(criticalCount({ ...design, alpha }, n)).toBe(expected[name]);
    expect(n < fewestTrials({ ...design, alpha })).toBe(expected[name] === null);
  }
});
