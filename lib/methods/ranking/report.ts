import { panelAnova } from "@/lib/stats/anova";
import { friedmanTest } from "@/lib/stats/friedman";
import { decimal, percent, pStatement } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Served } from "@/lib/study/method";
import type { Figure, Report, Table } from "@/lib/study/report";
import type { Sample, StudyWith } from "@/lib/study/shapes";
import { personMeans } from "../shared/person-means";
import {
  findingOf,
  gapsBeyond,
  pairsTable,
  samplesConclusion,
  significanceVerdict,
  sortedBars,
  whyOverturned,
  type Gap,
} from "../shared/verdicts";
import { ranksOf, type RankingAnswers, type RankingConfig } from "./config";

export function analyseRanks(counted: readonly Served<RankingAnswers>[], alpha: number) {
  const ranks = personMeans(counted, ranksOf);
  const averaged = ranks.length < counted.length;
  const test = friedmanTest(ranks, averaged, alpha);
  const p = test.pExact ?? test.pChiSquare;
  const finding = findingOf(p, panelAnova(ranks).pDivided, alpha);
  return { ...test, p, finding, people: ranks.length, averaged };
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
  const { finding, people, averaged, ...test } = analyseRanks(counted, alpha);
  const { rankSums, chiSquare, df, p, pExact, pChiSquare, lsd, firmGap } = test;
  const k = samples.length;
  const digits = averaged ? 2 : 0;
  const significant = finding.found;
  // Rank 1 is the most. Counted from the other end, the most has the highest sum and the longest bar.
  const points = rankSums.map((total) => people * (k + 1) - total);
  const gaps = significant ? gapsBeyond(points, lsd) : [];
  const tentative = gaps.filter(({ size }) => size <= firmGap).length;

  const statistic = `χ²(${df}) = ${decimal(chiSquare)}`;
  const { verdict, conclusion } = samplesConclusion(samples, {
    criterion: config.criterion,
    verdict: significanceVerdict(finding.overturnedBy ?? p, alpha),
    evidence: [
      say("ranking.evidence", { statistic, p: pStatement(p), alpha: percent(alpha) }),
      ...(pChiSquare <= alpha !== p <= alpha ? [say("ranking.whyExact")] : []),
      ...whyOverturned(finding),
    ],
    values: points,
    threshold: firmGap,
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
