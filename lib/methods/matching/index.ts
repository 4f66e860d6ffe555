import * as z from "zod/mini";
import { sum, zeros } from "@/lib/stats/arrays";
import { matchProbabilities, matchTest } from "@/lib/stats/matches";
import { joinNames } from "@/lib/study/bidi";
import { decimal, percent, pStatement } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { dealOneCupEach } from "@/lib/study/orders";
import type { Report, Table } from "@/lib/study/report";
import { letteredLabel, sampleLetter } from "@/lib/study/samples";
import type { CommonStudy, Sample } from "@/lib/study/shapes";
import { significanceVerdict } from "../shared/verdicts";

const configShape = z.object({});
/** From each reference's letter to the code that it was paired with. */
const answersShape = z.object({ pairs: z.record(z.string(), z.string()) });

type MatchingAnswers = z.infer<typeof answersShape>;

/** One page, with an item for each reference whose mark is a position in `codes`. */
export interface MatchingView {
  references: string[];
  codes: string[];
}

function pairingsOf({ response, tray }: Served<MatchingAnswers>) {
  return tray.references.flatMap((reference) =>
    tray.cups
      .filter((cup) => cup.code === response.answers.pairs[reference.code])
      .map((cup) => ({ reference, cup, correct: cup.sample === reference.sample })),
  );
}

const matchesOf = (served: Served<MatchingAnswers>) =>
  pairingsOf(served).filter(({ correct }) => correct).length;

/** A row for each reference, and in it how often each sample was taken for it. */
function confusionTable(samples: readonly Sample[], counted: Served<MatchingAnswers>[]): Table {
  const times = samples.map(() => zeros(samples.length));
  for (const { reference, cup } of counted.flatMap(pairingsOf))
    times[reference.sample][cup.sample]++;
  const names = samples.map(({ label }, sample) => letteredLabel(sample, label));
  return {
    title: say("matching.confusions"),
    hint: "result-matches",
    columns: [say("field.reference"), ...names],
    rows: times.map((row, reference) => [
      names[reference],
      ...row.map((n, sample) => (sample === reference ? say("matching.rightCell", { n }) : n)),
    ]),
  };
}

/** Sheets are pooled, whoever gave them: one person's guesses are as independent as two people's. */
function report({ alpha, samples }: CommonStudy, counted: Served<MatchingAnswers>[]): Report {
  const n = counted.length;
  const matches = counted.map(matchesOf);
  const total = sum(matches);
  const { pExact, z: zScore, pNormal } = matchTest(total, n, samples.length);
  const significant = pExact <= alpha;
  const mean = decimal(total / n);
  // All but one right is impossible, since the last pair would be right too.
  const outcomes = matchProbabilities(samples.length)
    .map((chance, right) => ({
      right,
      chance,
      seen: matches.filter((count) => count === right).length,
    }))
    .filter(({ chance }) => chance > 0);
  return {
    verdict: significanceVerdict(pExact, alpha),
    conclusion: [
      say(significant ? "matching.aboveChance" : "matching.notShown"),
      say("matching.evidence", {
        mean,
        m: samples.length,
        p: pStatement(pExact),
        alpha: percent(alpha),
      }),
      ...(pNormal <= alpha !== significant ? [say("matching.whyExact")] : []),
      ...(significant ? [] : [say("result.notProofOfSameness")]),
    ],
    cautions: [],
    charts: [
      {
        kind: "bars",
        title: say("matching.chart"),
        axis: { title: say("matching.axis"), min: 0, max: n },
        series: [say("matching.observed"), say("matching.expected")],
        rows: outcomes.map(({ right, chance, seen }) => ({
          label: say("matching.right", { n: right }),
          values: [seen, n * chance],
        })),
        digits: [0, 1],
      },
    ],
    figures: [
      { label: say("matching.mean"), value: mean, hint: "result-matches" },
      { label: say("matching.total"), value: total, hint: "result-matches" },
      { label: say("matching.exactP"), value: pStatement(pExact), hint: "result-p" },
      {
        label: say("matching.normalP"),
        value: `z = ${decimal(zScore)}, ${pStatement(pNormal)}`,
        hint: "result-matches",
      },
    ],
    tables: [
      confusionTable(samples, counted),
      {
        title: say("matching.distribution"),
        hint: "result-matches",
        columns: [say("matching.matches"), say("matching.chance"), say("matching.observed")],
        rows: outcomes.map(({ right, chance, seen }) => [
          say("matching.right", { n: right }),
          percent(chance, 3),
          seen,
        ]),
      },
    ],
  };
}

export const matching: Method<z.infer<typeof configShape>, MatchingAnswers, MatchingView> = {
  hint: "method-matching",
  configShape,
  answersShape,
  defaultConfig: {},
  sampleCount: { min: 3, max: 8 },
  codesPerSample: 1,
  minimumResponses: 2,
  poolsSheets: true,

  check: () => [],
  describe: () => [],
  // The references stand still while the coded cups rotate, so a position says nothing of a
  // partner. Keeping partners apart on purpose would itself be a clue, and would break the test.
  deal(study, count) {
    const references = study.samples.map((_, sample) => ({ code: sampleLetter(sample), sample }));
    return dealOneCupEach(study, count).map((tray) => ({ ...tray, references }));
  },

  sheet: (_, { references, cups }) => ({
    view: { references: references.map((cup) => cup.code), codes: cups.map((cup) => cup.code) },
    pageSizes: [references.length],
    exclusive: true,
  }),
  collect: (_, { references, cups }, [places]) => ({
    pairs: Object.fromEntries(references.map(({ code }, item) => [code, cups[places[item]].code])),
  }),
  fits: (_, { references, cups }, { pairs }) =>
    Object.keys(pairs).length === references.length &&
    cups.every((cup) => references.some(({ code }) => pairs[code] === cup.code)),

  report,
  recap: ({ samples }, served) => [
    say("recap.matches", { n: matchesOf(served), m: samples.length }),
    ...pairingsOf(served).map(({ reference, cup }) =>
      joinNames([samples[reference.sample].label, samples[cup.sample].label], " → "),
    ),
  ],
  columns: ["tray", "reference", "reference_sample", "chosen_code", "chosen_sample", "correct"],
  rows: ({ samples }, served) =>
    pairingsOf(served).map(({ reference, cup, correct }) => [
      served.tray.number,
      reference.code,
      samples[reference.sample].label,
      cup.code,
      samples[cup.sample].label,
      Number(correct),
    ]),
};
