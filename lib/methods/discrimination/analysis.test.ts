import { array, constantFrom, integer, nat, oneof } from "fast-check";
import { range, sum } from "@/lib/stats/arrays";
import { forAll } from "@/test/support/properties";
import { analyseCorrect, analyseVotes } from "./analysis";
import { defaultConfig, PD_CHOICES } from "./config";
import { LIKE_REFERENCE, ODD } from "./tasks";

const anySize = integer({ min: 1, max: 250 });
const anyAlpha = constantFrom(0.05, 0.01);
const criticalAt = (alpha, { criticalCounts }) =>
  criticalCounts.find((critical) => critical.alpha === alpha).count;
const countsNear = (edges, n) =>
  range(n + 1).filter((count) => edges.some((edge) => Math.abs(count - edge) <= 1));

test.each([
  ["once each", anySize.map((n) => Array(n).fill(1))],
  [
    "with repeats",
    oneof(
      array(integer({ min: 1, max: 10 }), { minLength: 2, maxLength: 25, size: "max" }),
      integer({ min: 2, max: 10 }).map((rounds) => Array(12).fill(rounds)),
    ),
  ],
])("%s, no interval or critical count contradicts a one-sided verdict", (_, anyTrials) => {
  forAll(
    anyTrials,
    anyAlpha,
    constantFrom(ODD, LIKE_REFERENCE),
    constantFrom(...PD_CHOICES),
    nat(),
    (trials, alpha, task, similarityLimit, anyCount) => {
      const n = sum(trials);
      const forSimilarity = { ...defaultConfig, purpose: "similarity", similarityLimit };
      const contradicts = (count) => {
        const difference = analyseCorrect(task, defaultConfig, alpha, count, trials);
        const similarity = analyseCorrect(task, forSimilarity, alpha, count, trials);
        const maximum = criticalAt(alpha, similarity);
        const [low, high] = difference.pd.interval;
        return [
          low > 0 === difference.significant,
          difference.dPrime.interval[0] > 0 === difference.significant,
          count >= (criticalAt(alpha, difference) ?? Infinity) === difference.significant,
          similarity.pd.interval[1] < similarityLimit / 100 === similarity.significant,
          count <= (maximum ?? -1) === similarity.significant,
          n < similarity.fewestTrials === (maximum === null),
          low <= difference.pd.value && difference.pd.value <= high,
          (difference.belowChance?.pdLimit ?? high) > low,
        ].includes(false);
      };
      const edges = [defaultConfig, forSimilarity].map((config) =>
        criticalAt(alpha, analyseCorrect(task, config, alpha, 0, trials)),
      );
      const atChance = Math.floor(n * task.protocol.chance);
      expect(countsNear([...edges, atChance, 0, n, anyCount % n], n).filter(contradicts)).toEqual(
        [],
      );
    },
  );
});

test("no interval or critical count contradicts a two-sided verdict", () => {
  forAll(anySize, integer({ min: 0, max: 9 }), anyAlpha, (decided, undecided, alpha) => {
    const contradicts = (first) => {
      const result = analyseVotes(alpha, first, decided - first, undecided);
      const reaches = result.votes[result.leader] >= (criticalAt(alpha, result) ?? Infinity);
      return [result.rate.interval[0] > 0.5, reaches].includes(!result.significant);
    };
    const { half, ...judged } = analyseVotes(alpha, decided, 0, undecided);
    const edge = (criticalAt(alpha, judged) ?? 0) - half;
    const edges = [edge, decided - edge, decided >> 1, 0, decided];
    expect(countsNear(edges, decided).filter(contradicts)).toEqual([]);
  });
});
