import { constantFrom, integer } from "fast-check";
import { range } from "@/lib/stats/arrays";
import { forAll } from "@/test/support/properties";
import { analyseCorrect, judgeCount, panelNeeded, panelPower } from "./analysis";
import { defaultConfig, PD_CHOICES } from "./config";
import { LIKE_REFERENCE, ODD, PREFERRED } from "./tasks";

const anyPanel = integer({ min: 1, max: 250 });
const anyAlpha = constantFrom(0.05, 0.01);
const criticalAt = (alpha, { criticalCounts }) =>
  criticalCounts.find((critical) => critical.alpha === alpha).count;

test("neither the interval nor the critical count ever contradicts the verdict", () => {
  forAll(
    anyPanel,
    anyAlpha,
    constantFrom(ODD, LIKE_REFERENCE),
    constantFrom(...PD_CHOICES),
    (n, alpha, task, similarityLimit) => {
      for (const count of range(n + 1)) {
        const difference = analyseCorrect(task, defaultConfig, alpha, count, n);
        const similarity = analyseCorrect(
          task,
          { ...defaultConfig, purpose: "similarity", similarityLimit },
          alpha,
          count,
          n,
        );
        const preference = judgeCount(PREFERRED, defaultConfig, alpha, count, n);
        const [low, high] = preference.share.interval;
        expect([
          [
            difference.pd.interval[0] > 0,
            difference.dPrime.interval[0] > 0,
            count >= (criticalAt(alpha, difference) ?? Infinity),
          ],
          [
            similarity.pd.interval[1] < similarityLimit / 100,
            count <= (criticalAt(alpha, similarity) ?? -1),
          ],
          [
            low > 0.5 || high < 0.5,
            Math.max(count, n - count) >= (criticalAt(alpha, preference) ?? Infinity),
          ],
        ]).toEqual([
          Array(3).fill(difference.significant),
          Array(2).fill(similarity.significant),
          Array(2).fill(preference.significant),
        ]);
      }
    },
  );
});

test("the panel needed is the first whose power reaches 80%", () => {
  forAll(
    anyAlpha,
    constantFrom(ODD, LIKE_REFERENCE, PREFERRED),
    constantFrom(...PD_CHOICES),
    constantFrom("difference", "similarity"),
    (alpha, task, pd, purpose) => {
      const config = { ...defaultConfig, purpose, plannedEffect: pd, similarityLimit: pd };
      expect(range(400).find((n) => panelPower(task, config, alpha, n) >= 0.8)).toBe(
        panelNeeded(task, config, alpha),
      );
    },
  );
});
