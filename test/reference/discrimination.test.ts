import { analyseCorrect } from "@/lib/methods/discrimination/analysis";
import { eachCase, expectClose, LOOSE } from "./cases";
import { FOR_DIFFERENCE, forSimilarity, TASKS } from "./discrimination-cases";

eachCase("discrimination", ({ method, n, correct, p, pc, pd, dPrime, intervals, similarity }) => {
  const analyse = (config, alpha) =>
    analyseCorrect(TASKS[method], config, alpha, correct, Array(n).fill(1));
  for (const interval of intervals) {
    const result = analyse(FOR_DIFFERENCE, interval.alpha);
    expectClose(result, {
      p,
      level: interval.level,
      rate: { value: pc, interval: interval.pc },
      pd: { value: pd, interval: interval.pd },
    });
    expectClose(result.dPrime, { value: dPrime, interval: interval.dPrime }, LOOSE);
  }
  for (const { pd0, p: expected } of similarity ?? []) {
    expectClose(analyse(forSimilarity(pd0), 0.05).p, expected);
  }
});
