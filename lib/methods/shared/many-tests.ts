import type { PanelAnova } from "@/lib/stats/anova";
import { holmAdjusted } from "@/lib/stats/holm";
import { pFigure } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import { significanceVerdict } from "./verdicts";

// Many scales, factors or added questions are tested at once, with allowance for their number.

export interface JointTest<Analysis = PanelAnova> {
  analysis: Analysis;
  pHolm: number;
  found: boolean;
}

export function judgeTogether<Analysis extends { p: number }>(
  analyses: readonly Analysis[],
  alpha: number,
): JointTest<Analysis>[] {
  return holmAdjusted(analyses.map(({ p }) => p)).map((pHolm, index) => ({
    analysis: analyses[index],
    pHolm,
    found: pHolm <= alpha,
  }));
}

export const jointVerdict = (tests: readonly JointTest[], alpha: number) =>
  significanceVerdict(Math.min(...tests.map(({ pHolm }) => pHolm)), alpha);

/** The last two columns of a table with a row for each test. */
export const VERDICT_COLUMNS = [say("manyTests.holm"), say("manyTests.verdict")];

export function verdictCells({ pHolm, found }: JointTest<unknown>): Wording[] {
  return [pFigure(pHolm), say(found ? "verdict.significant" : "verdict.notSignificant")];
}

/** Explains the rows that show a difference with no F, if there are any. */
export function whyNoF(tests: readonly JointTest[]): Message[] {
  const n = tests.filter(({ analysis }) => analysis.unanimous && analysis.p < 1).length;
  return n > 0 ? [say("manyTests.zeroError", { n })] : [];
}
