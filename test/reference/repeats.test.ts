import { analyseCorrect } from "@/lib/methods/discrimination/analysis";
import { sum } from "@/lib/stats/arrays";
import { eachCase, expectClose } from "./cases";
import { FOR_DIFFERENCE, forSimilarity, TASKS } from "./discrimination-cases";

eachCase("repeats", ({ method, alpha, correct, trials, pd, similarity, ...expected }) => {
  const task = TASKS[method];
  const analyse = (config) => analyseCorrect(task, config, alpha, sum(correct), trials);
  const critical = ({ criticalCounts }) => criticalCounts.find((one) => one.alpha === alpha).count;

  const difference = analyse(FOR_DIFFERENCE);
  expectClose(difference, {
    p: expected.p,
    pd: { value: pd.estimate, interval: [pd.lower, pd.upper] },
  });
  expect(critical(difference)).toBe(expected.minimumCorrect);
  if (similarity === null) return;
  const similar = analyse(forSimilarity(similarity.limit));
  expectClose(similar.p, similarity.p);
  expect(critical(similar)).toBe(similarity.maximumCorrect);
});
