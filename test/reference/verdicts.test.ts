import { analyseFactors } from "@/lib/methods/conjoint/report";
import { analyseComparisons } from "@/lib/methods/paired-comparison/analysis";
import { analyseRanks } from "@/lib/methods/ranking/report";
import { judgeScales } from "@/lib/methods/shared/ratings";
import { range } from "@/lib/stats/arrays";
import { factorsWith } from "../support/studies";
import { eachCase, expectClose, LOOSE } from "./cases";

const codeOf = (sample) => String(900 - sample);
const byCode = (marks) => Object.fromEntries(marks.map((mark, sample) => [codeOf(sample), mark]));
const fOf = ({ unanimous, twoWay }) => (unanimous ? null : twoWay.sample.f);
// R leaves rounding dust, such as 3e-17, where the true value is 0.
const dusted = (values) => values.map((value) => (Math.abs(value) < 1e-12 ? 0 : value));

const expectFound = (findings, ps) =>
  expect(findings.map(({ found }) => found)).toEqual(ps.map((p) => p <= 0.05));

/** A counted response for each sheet, with its person. */
function sheets(people, samples, answersOf, pairs = []) {
  const cups = range(samples).map((sample) => ({ code: codeOf(sample), sample }));
  return people.map((person, sheet) => ({
    tray: { cups, pairs },
    response: { personId: `P${person}`, answers: answersOf(sheet) },
  }));
}

const CHECKS = {
  ranking({ ranks, people, chiSquare, exact, p, lsdAt5, firmGapAt5 }) {
    const result = analyseRanks(
      sheets(people, ranks[0].length, (sheet) => ({ rankByCode: byCode(ranks[sheet]) })),
      0.05,
    );
    expectClose(result, { chiSquare, p, lsd: lsdAt5 });
    expectClose(result.firmGap, firmGapAt5, LOOSE);
    expect(result.pExact !== null).toBe(exact);
  },

  ratings({ scales, people, f, p, pHolm }) {
    const results = judgeScales(
      scales.map((_, id) => ({ id })),
      sheets(people, scales[0][0].length, (sheet) => ({
        values: scales.map((scale) => byCode(scale[sheet])),
      })),
      0.05,
    );
    expectClose(
      results.map(({ analysis, pHolm }) => [fOf(analysis), analysis.p, pHolm]),
      scales.map((_, scale) => [f[scale], p[scale], pHolm[scale]]),
    );
    expectFound(results, pHolm);
  },

  pairedComparison({ variant, pairsFirstSecond, scores, people, scaleValues, f, p }) {
    const config = { variant: variant === "ura" ? "order_effect" : "no_order" };
    const answersOf = (sheet) => ({ pairs: scores[sheet].map((score) => ({ score })) });
    const { textbook, people: own } = analyseComparisons(
      { samples: scaleValues, config, alpha: 0.05 },
      sheets(people, scaleValues.length, answersOf, pairsFirstSecond),
    );
    expectClose([textbook.preferences, fOf(own), own.p], [dusted(scaleValues), f, p]);
  },

  conjoint({ profiles, ratings, people, p, pHolm }) {
    const levelCounts = profiles[0].map(
      (_, factor) => 1 + Math.max(...profiles.map((profile) => profile[factor])),
    );
    const { tests } = analyseFactors(
      { config: { factors: factorsWith(levelCounts), profiles }, alpha: 0.05 },
      sheets(people, profiles.length, (sheet) => ({ ratings: byCode(ratings[sheet]) })),
    );
    expectClose(
      tests.map(({ analysis, pHolm }) => [analysis.p, pHolm]),
      levelCounts.map((_, factor) => [p[factor], pHolm[factor]]),
    );
    expectFound(tests, pHolm);
  },
};

eachCase("verdicts", (entry) => CHECKS[entry.kind](entry));
