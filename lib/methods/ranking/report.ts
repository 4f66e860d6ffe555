import { agreementOf } from "@/lib/stats/anova";
import { friedmanTest } from "@/lib/stats/friedman";
import { decimal, percent, pStatement } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Served } from "@/lib/study/method";
import type { Figure, Report, Table } from "@/lib/study/report";
import type { Sample, StudyWith } from "@/lib/study/shapes";
import { personMeans } from "../shared/person-means";
import {
  gapsBeyond,
  pairsTable,
  samplesConclusion,
  significanceVerdict,
  sortedBars,
  type Gap,
} from "../shared/verdicts";
import { ranksOf, type RankingAnswers, type RankingConfig } from "./config";

export function analyseRanks(counted: readonly Served<RankingAnswers>[], alpha: number) {
  const ranks = personMeans(counted, ranksOf);
  const averaged = ranks.length < counted.length;
  const test = friedmanTest(ranks, averaged, alpha);
  const p = test.pExact ?? test.pChiSquare;
  // Rank 1 is the most, so the highest is the least negative.
  const negated = (values: readonly number[]) => values.map((value) => -value);
  const agreement = agreementOf(ranks.map(negated), negated(test.rankSums));
  return { ...test, p, agreement, averaged };
}

/** The pairs beyond the LSD, each marked firm or not. */
function markedPairs(samples: Sample[], gaps: Gap[], firmGap: number, digits: number): Table {
  const table = pairsTable(samples, gaps, digits);
  return {
    ...table,
    title: say("ranking.pairs"),
    columns: [...table.columns, say("manyTests.verdict")],
    rows: table.rows.map((row, index) => [
      ...row,
      say(gaps[index].size > firmGap ? "ranking.firm" : "ranking.tentative"),
    ]),
  };
}

export function report(
  { alpha, samples, config }: StudyWith<RankingConfig>,
  counted: Served<RankingAnswers>[],
): Report {
  const { agreement, averaged, ...test } = analyseRanks(counted, alpha);
  const { rankSums, chiSquare, df, p, pExact, pChiSquare, lsd, firmGap } = test;
  const k = samples.length;
  const digits = averaged ? 2 : 0;
  const verdict = significanceVerdict(p, alpha);
  const significant = verdict.found;
  const { people } = agreement;
  // Counted from the other end, the most has the highest sum and the longest bar.
  const points = rankSums.map((total) => people * (k + 1) - total);
  const gaps = significant ? gapsBeyond(points, lsd) : [];
  const tentative = gaps.filter(({ size }) => size <= firmGap).length;

  const statistic = `χ²(${df}) = ${decimal(chiSquare)}`;
  const { conclusion } = samplesConclusion(samples, {
    criterion: config.criterion,
    verdict,
    evidence: [
      say("ranking.evidence", { statistic, p: pStatement(p), alpha: percent(alpha) }),
      ...(pChiSquare <= alpha !== p <= alpha ? [say("ranking.whyExact")] : []),
    ],
    values: points,
    threshold: firmGap,
    agreement,
  });
  const exactFigures: Figure[] =
    pExact === null
      ? []
      : [{ label: say("ranking.exactP"), value: pStatement(p), hint: "result-p" }];
  const gapFigures: Figure[] = [
    { label: say("ranking.lsd"), value: decimal(lsd), hint: "result-pairs" },
    { label: say("ranking.firmGap"), value: decimal(firmGap), hint: "result-pairs" },
  ];

  return {
    verdict,
    conclusion: [
      ...conclusion,
      ...(tentative > 0 ? [say("ranking.whyFirm", { n: tentative })] : []),
    ],
    cautions: [],
    charts: [
      {
        kind: "bars",
        title: say("ranking.chart"),
        hint: "result-friedman",
        axis: { title: say("ranking.axis", { k }), min: 0, max: people * k },
        rows: sortedBars(points, (sample) =>
          say("ranking.bar", {
            name: samples[sample].label,
            total: decimal(rankSums[sample], digits),
          }),
        ),
        digits: [digits],
      },
    ],
    figures: [
      { label: say("ranking.statistic"), value: statistic, hint: "result-friedman" },
      ...exactFigures,
      { label: say("ranking.chiSquareP"), value: pStatement(pChiSquare), hint: "result-friedman" },
      ...(significant ? gapFigures : []),
    ],
    tables: gaps.length > 0 ? [markedPairs(samples, gaps, firmGap, digits)] : [],
  };
}
