import { oneSidedTest } from "@/lib/methods/discrimination/analysis";
import { range } from "@/lib/stats/arrays";
import { twoSidedTest } from "@/lib/stats/binomial-test";
import { eachCase, expectClose } from "./cases";
import { FOR_DIFFERENCE, forSimilarity, TASKS } from "./discrimination-cases";

function testOf({ method, test: purpose, pd0 }, people) {
  if (method === undefined) return twoSidedTest(people);
  const task = TASKS[method];
  const config = purpose === "similarity" ? forSimilarity(pd0) : FOR_DIFFERENCE;
  return oneSidedTest(task, config, {
    chance: task.protocol.chance,
    groups: [{ people, trials: 1 }],
  });
}

eachCase("power", (entry) => {
  const powerOf = (n) =>
    testOf(entry, n).power(entry.alpha, entry.pdA ?? 2 * entry.trueProportion - 1);
  if ("firstN" in entry) {
    expect(range(entry.firstN + 1).find((n) => powerOf(n) >= 1 - entry.beta)).toBe(entry.firstN);
  } else {
    expect(testOf(entry, entry.n).criticalCount(entry.alpha)).toBe(entry.criticalCount);
    expectClose(powerOf(entry.n), entry.power);
  }
});
