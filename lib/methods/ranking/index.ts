import * as z from "zod/mini";
import { friedmanTest } from "@/lib/stats/friedman";
import { decimal, percent, pStatement } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { dealOneCupEach } from "@/lib/study/orders";
import { checkText } from "@/lib/study/problems";
import type { Figure, Report } from "@/lib/study/report";
import { numbersByCodeShape, type StudyWith } from "@/lib/study/shapes";
import { marksByCode, marksFit, unblinder } from "../shared/marks-by-code";
import { gapsBeyond, samplesConclusion } from "../shared/verdicts";

const configShape = z.object({ criterion: z.string() });
const answersShape = z.object({ rankByCode: numbersByCodeShape });

export type RankingConfig = z.infer<typeof configShape>;
type RankingAnswers = z.infer<typeof answersShape>;

/** One page, whose items are the ranks of `codes`. */
export interface RankingView {
  criterion: string;
  codes: string[];
}

const ranksOf = ({ response, tray }: Served<RankingAnswers>) =>
  unblinder(tray)(response.answers.rankByCode);

function report(
  { alpha, samples, config }: StudyWith<RankingConfig>,
  counted: Served<RankingAnswers>[],
): Report {
  const { rankSums, chiSquare, df, p, lsd } = friedmanTest(counted.map(ranksOf), alpha);
  const significant = p <= alpha;
  const statistic = `χ²(${df}) = ${decimal(chiSquare)}`;
  const evidence = say("ranking.evidence", { statistic, p: pStatement(p), alpha: percent(alpha) });
  // Rank 1 is the most, so the higher sample of a pair has the smaller sum.
  const gaps = gapsBeyond(
    rankSums.map((total) => -total),
    lsd,
  );
  const lsdFigure: Figure = {
    label: say("ranking.lsd"),
    value: decimal(lsd),
    hint: "result-pairs",
  };
  return {
    ...samplesConclusion({ criterion: config.criterion, evidence, significant }, samples, gaps, 0),
    cautions: [],
    charts: [
      {
        kind: "bars",
        title: say("ranking.chart"),
        axis: { title: say("ranking.axis"), min: 0, max: counted.length * samples.length },
        rows: samples.map(({ label }, sample) => ({ label, values: [rankSums[sample]] })),
        digits: [0],
      },
    ],
    figures: [
      { label: say("ranking.statistic"), value: statistic, hint: "result-friedman" },
      { label: say("anova.p"), value: pStatement(p), hint: "result-p" },
      ...(significant ? [lsdFigure] : []),
    ],
  };
}

export const ranking: Method<RankingConfig, RankingAnswers, RankingView> = {
  hint: "method-ranking",
  configShape,
  answersShape,
  defaultConfig: { criterion: "" },
  sampleCount: { min: 3, max: 10 },
  codesPerSample: 1,
  minimumResponses: 2,

  check: ({ criterion }) => checkText("criterion", criterion),
  describe: ({ config }) => [{ label: say("field.criterion"), value: config.criterion }],
  deal: dealOneCupEach,

  sheet: ({ criterion }, { cups }) => ({
    view: { criterion, codes: cups.map((cup) => cup.code) },
    pageSizes: [cups.length],
    exclusive: true,
  }),
  collect: (_, tray, [ranks]) => ({ rankByCode: marksByCode(tray, ranks) }),
  fits: (_, tray, { rankByCode }) =>
    marksFit(tray, rankByCode, { min: 1, max: tray.cups.length }) &&
    new Set(Object.values(rankByCode)).size === tray.cups.length,

  report,
  recap: ({ samples }, served) =>
    ranksOf(served).map((rank, sample) =>
      say("recap.entry", { name: samples[sample].label, value: say("sheet.rank", { rank }) }),
    ),
  columns: ["tray", "code", "sample", "rank"],
  rows: ({ samples }, { response, tray }) =>
    tray.cups.map(({ code, sample }) => [
      tray.number,
      code,
      samples[sample].label,
      response.answers.rankByCode[code],
    ]),
};
