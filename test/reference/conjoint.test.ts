import { conjointAnalysis } from "@/lib/stats/part-worths";
import { eachCase, expectClose } from "./cases";

// R leaves rounding dust, such as 4e-16, where the true value is 0.
const dusted = (values) => values && values.map((value) => (Math.abs(value) < 1e-12 ? 0 : value));

eachCase(
  "conjoint",
  ({ levelCounts, profiles, ratings, meanPartWorthsCentered, importanceOfMeanPartWorths }) => {
    expectClose(conjointAnalysis(levelCounts, profiles, ratings), {
      partWorths: meanPartWorthsCentered.map(dusted),
      importance: dusted(importanceOfMeanPartWorths),
    });
  },
);
