import type { Effect, PanelAnova, Variation } from "@/lib/stats/anova";
import { studentizedRangeQuantile } from "@/lib/stats/studentized-range";
import { decimal, percent, pFigure, pStatement } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { Figure, Report, Table } from "@/lib/study/report";
import type { CommonStudy } from "@/lib/study/shapes";
import {
  findingOf,
  gapsBeyond,
  pairsTable,
  samplesConclusion,
  significanceVerdict,
  whyOverturned,
} from "./verdicts";

const NO_FIGURE = "—";

/** Whether a textbook would call the effect significant, as it would any effect beside a zero error term. */
export const exceedsError = ({ p }: Effect, alpha: number) => p !== null && p <= alpha;

/** The F and p cells of a table row, in words where the error term is zero. */
export function testCells({ f, p }: Effect): Wording[] {
  return f !== null && p !== null && Number.isFinite(f)
    ? [decimal(f), pFigure(p)]
    : [NO_FIGURE, say("anova.zeroErrorCell")];
}

/** The same for the test that judges the samples, which has a p even where it has no F. */
export function judgedCells({ twoWay, unanimous, p }: PanelAnova): Wording[] {
  return unanimous ? [say("anova.zeroErrorCell"), pFigure(p)] : testCells(twoWay.sample);
}

export function anovaTable(
  effects: [source: Message, effect: Effect][],
  error: Variation,
  total: Variation,
): Table {
  const spread = ({ ss, df, ms }: Variation) => [decimal(ss), df, decimal(ms)];
  return {
    title: say("anova.table"),
    hint: "result-anova",
    columns: [
      say("anova.source"),
      say("anova.ss"),
      say("anova.df"),
      say("anova.ms"),
      say("anova.f"),
      say("anova.p"),
    ],
    rows: [
      ...effects.map(([source, effect]) => [source, ...spread(effect), ...testCells(effect)]),
      [say("anova.error"), ...spread(error), "", ""],
      [say("anova.total"), decimal(total.ss), total.df, "", "", ""],
    ],
  };
}

/** Tukey's HSD for each scale. They share one design, so the costly q is found once. */
export function honestDifferences(analyses: readonly PanelAnova[], alpha: number): number[] {
  const { sample, panelist, error } = analyses[0].twoWay;
  const q = studentizedRangeQuantile(alpha, sample.df + 1, error.df);
  return analyses.map(({ twoWay }) => q * Math.sqrt(twoWay.error.ms / (panelist.df + 1)));
}

interface SampleEffect {
  criterion: string;
  analysis: PanelAnova;
  /** The section of the strings that names this test and its figures. */
  section: "scoring" | "pairedComparison";
  /** Sentences that follow the test's figures. */
  remarks?: Message[];
}

/** The verdict on people's values for the samples, and on the pairs where it is significant. */
export function sampleEffectReport(
  { alpha, samples }: CommonStudy,
  { criterion, analysis, section, remarks = [] }: SampleEffect,
): Pick<Report, "verdict" | "conclusion" | "figures" | "tables"> & { hsd: number | null } {
  const { means, twoWay, unanimous } = analysis;
  const finding = findingOf(analysis.p, analysis.pDivided, alpha);
  const significant = finding.found;
  const hsd = unanimous ? null : honestDifferences([analysis], alpha)[0];
  const stated = { p: pStatement(analysis.p), alpha: percent(alpha) };
  const figures: Figure[] = [{ label: say(`${section}.p`), value: stated.p, hint: "result-p" }];
  const gaps = significant && hsd !== null ? gapsBeyond(means, hsd) : [];

  let evidence = say(twoWay.sample.ss > 0 ? "anova.unanimous" : "anova.noDifferenceGiven", stated);
  if (hsd !== null) {
    const f = `F(${twoWay.sample.df}, ${twoWay.error.df}) = ${decimal(twoWay.sample.f ?? 0)}`;
    evidence = say(`${section}.evidence`, { f, ...stated });
    figures.unshift({ label: say(`${section}.f`), value: f, hint: "result-anova" });
    if (significant)
      figures.push({ label: say(`${section}.hsd`), value: decimal(hsd), hint: "result-pairs" });
  }
  return {
    ...samplesConclusion(samples, {
      criterion,
      verdict: significanceVerdict(finding.overturnedBy ?? analysis.p, alpha),
      evidence: [evidence, ...whyOverturned(finding), ...remarks],
      values: means,
      threshold: hsd,
    }),
    figures,
    tables: gaps.length > 0 ? [pairsTable(samples, gaps, 2)] : [],
    hsd,
  };
}
