import type { Effect, PanelAnova, Variation } from "@/lib/stats/anova";
import { studentizedRangeQuantile } from "@/lib/stats/studentized-range";
import { decimal, percent, pFigure, pStatement } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { Figure, Report, Table } from "@/lib/study/report";
import type { CommonStudy } from "@/lib/study/shapes";
import { gapsBeyond, pairsTable, samplesConclusion, significanceVerdict } from "./verdicts";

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
  if (analyses.length === 0) return [];
  const { sample, panelist, error } = analyses[0].twoWay;
  const q = studentizedRangeQuantile(alpha, sample.df + 1, error.df);
  return analyses.map(({ noise }) => q * Math.sqrt(noise / (panelist.df + 1)));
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
): Pick<Report, "verdict" | "conclusion" | "figures" | "tables"> & { hsd: number } {
  const { means, twoWay, unanimous, agreement } = analysis;
  const verdict = significanceVerdict(analysis.p, alpha);
  const [hsd] = honestDifferences([analysis], alpha);
  const gaps = verdict.found ? gapsBeyond(means, hsd) : [];
  const f = `F(${twoWay.sample.df}, ${twoWay.error.df}) = ${decimal(twoWay.sample.ms / analysis.noise)}`;
  const stated = { f, p: pStatement(analysis.p), alpha: percent(alpha) };
  const withoutF = twoWay.sample.ss > 0 ? "anova.unanimous" : "anova.noDifferenceGiven";
  const figure = (name: "f" | "p" | "hsd", value: string, hint: Figure["hint"]): Figure => ({
    label: say(`${section}.${name}`),
    value,
    hint,
  });
  return {
    ...samplesConclusion(samples, {
      criterion,
      verdict,
      evidence: [say(unanimous ? withoutF : `${section}.evidence`, stated), ...remarks],
      values: means,
      threshold: hsd,
      agreement,
    }),
    figures: [
      ...(unanimous ? [] : [figure("f", f, "result-anova")]),
      figure("p", stated.p, "result-p"),
      ...(verdict.found ? [figure("hsd", decimal(hsd), "result-pairs")] : []),
    ],
    tables: gaps.length > 0 ? [pairsTable(samples, gaps, 2)] : [],
    hsd,
  };
}
