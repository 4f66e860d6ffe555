import { scheffeAnalysis } from "@/lib/stats/scheffe";
import { eachCase, expectClose, LOOSE } from "./cases";

eachCase(
  "scheffe",
  ({ variant, samples, pairsFirstSecond, scores, averagePreferences, anova, yardsticks }) => {
    const judgements = scores.map((row) =>
      pairsFirstSecond.map(([first, second], pair) => ({ first, second, score: row[pair] })),
    );
    for (const { alpha, yardstick } of yardsticks) {
      const { effects, error, total, ...result } = scheffeAnalysis(
        judgements,
        samples,
        variant === "ura",
        alpha,
      );
      expectClose(result.preferences, averagePreferences);
      expectClose({ ...effects, error, total }, anova);
      expectClose(result.yardstick, yardstick, LOOSE);
    }
  },
);
