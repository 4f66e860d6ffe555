import { defaultConfig } from "@/lib/methods/discrimination/config";
import { binomialTestOf, LIKE_REFERENCE, ODD, PREFERRED } from "@/lib/methods/discrimination/tasks";
import { criticalCount, power, smallestPanel } from "@/lib/stats/binomial-test";
import { expectedCorrectShare } from "@/lib/stats/thurstone";
import { eachCase, expectClose } from "./cases";

eachCase("power", (entry) => {
  const task = { triangle: ODD, duotrio: LIKE_REFERENCE }[entry.method] ?? PREFERRED;
  const design = binomialTestOf(
    task,
    { ...defaultConfig, purpose: entry.test, similarityLimit: 100 * entry.pd0 },
    entry.alpha,
  );
  const trueP = entry.trueProportion ?? expectedCorrectShare(task.protocol, entry.pdA);
  if ("firstN" in entry) {
    expect(smallestPanel(design, trueP, 1 - entry.beta)).toBe(entry.firstN);
  } else {
    expect(criticalCount(design, entry.n)).toBe(entry.criticalCount);
    expectClose(power(design, trueP, entry.n), entry.power);
  }
});
