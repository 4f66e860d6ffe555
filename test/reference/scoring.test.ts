import { honestDifferences } from "@/lib/methods/shared/anova-report";
import { panelAnova } from "@/lib/stats/anova";
import { eachCase, expectClose, LOOSE } from "./cases";

eachCase("scoring", ({ scores, means, standardDeviations, anova: { total, ...twoWay }, tukey }) => {
  const result = panelAnova(scores);
  expectClose(result, { means, standardDeviations, total, twoWay });
  for (const { alpha, hsd } of tukey?.hsd ?? [])
    expectClose(honestDifferences([result], alpha), [hsd], LOOSE);
});
