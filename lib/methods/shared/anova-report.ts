import type { Effect, Variation } from "@/lib/stats/anova";
import { decimal, percent, pFigure, pStatement } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { Figure, Report, Table } from "@/lib/study/report";
import type { CommonStudy } from "@/lib/study/shapes";
import { fTest, gapsBeyond, samplesConclusion, zeroErrorConclusion } from "./verdicts";

const NO_FIGURE = "—";

/** The F and p cells of a table row, in words where the error term is zero. */
export function testCells(effect: Effect): Wording[] {
  const test = fTest(effect);
  return test ? [decimal(test.f), pFigure(test.p)] : [NO_FIGURE, say("anova.zeroErrorCell")];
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

interface SampleEffect {
  criterion: string;
  effect: Effect;
  errorDf: number;
  /** Each sample's mean or scale value. */
  values: number[];
  /** The least difference between two values that counts, and what the field calls it. */
  threshold: number;
  thresholdLabel: Message;
}

/** The verdict on one F test of the samples, and on their pairs where it is significant. */
export function sampleEffectReport(
  { alpha, samples }: CommonStudy,
  { criterion, effect, errorDf, values, threshold, thresholdLabel }: SampleEffect,
): Pick<Report, "verdict" | "conclusion" | "figures" | "tables"> {
  const test = fTest(effect);
  if (!test) return { ...zeroErrorConclusion([effect]), figures: [], tables: [] };
  const significant = test.p <= alpha;
  const f = `F(${effect.df}, ${errorDf}) = ${decimal(test.f)}`;
  const p = pStatement(test.p);
  const evidence = say("anova.evidence", { f, p, alpha: percent(alpha) });
  const thresholdFigure: Figure = {
    label: thresholdLabel,
    value: decimal(threshold),
    hint: "result-pairs",
  };
  return {
    ...samplesConclusion(
      { criterion, evidence, significant },
      samples,
      gapsBeyond(values, threshold),
      2,
    ),
    figures: [
      { label: say("anova.f"), value: f, hint: "result-anova" },
      { label: say("anova.p"), value: p, hint: "result-p" },
      ...(significant ? [thresholdFigure] : []),
    ],
  };
}
