import { analyseCorrect } from "@/lib/methods/discrimination/analysis";
import { defaultConfig } from "@/lib/methods/discrimination/config";
import { LIKE_REFERENCE, ODD, STRONGER } from "@/lib/methods/discrimination/tasks";
import { eachCase, expectClose, LOOSE } from "./cases";

const TASKS = { triangle: ODD, duotrio: LIKE_REFERENCE, twoAFC: STRONGER };
const config = { ...defaultConfig, sidedness: "one", expectedSample: 0 };

eachCase("discrimination", ({ method, n, correct, p, pc, pd, dPrime, intervals, similarity }) => {
  for (const interval of intervals) {
    const result = analyseCorrect(TASKS[method], config, interval.alpha, correct, n);
    expectClose(result, {
      p,
      level: interval.level,
      share: { value: pc, interval: interval.pc },
      pd: { value: pd, interval: interval.pd },
    });
    expectClose(result.dPrime, { value: dPrime, interval: interval.dPrime }, LOOSE);
  }
  for (const { pd0, p: expected } of similarity ?? []) {
    const similar = { ...config, purpose: "similarity", similarityLimit: 100 * pd0 };
    expectClose(analyseCorrect(TASKS[method], similar, 0.05, correct, n).p, expected);
  }
});
