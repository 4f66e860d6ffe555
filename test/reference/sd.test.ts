import { panelAnova } from "@/lib/stats/anova";
import { eachCase, expectClose } from "./cases";

eachCase("sd", ({ scores, means, oneWay, twoWayWithPanelist }) => {
  const result = panelAnova(scores);
  expectClose(result.means, means);
  expectClose({ ...result.oneWay, total: result.total }, oneWay);
  expectClose({ ...result.twoWay, total: result.total }, twoWayWithPanelist);
});
