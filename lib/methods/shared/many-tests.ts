import type { PanelAnova } from "@/lib/stats/anova";
import { holmAdjusted } from "@/lib/stats/holm";
import { pFigure } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import { significanceVerdict } from "./verdicts";

// SD, QDA and conjoint test many scales or factors at once, and give one verdict.

export interface JointTest {
  analysis: PanelAnova;
  pHolm: number;
  found: boolean;
}

export function judgeTogether(analyses: readonly PanelAnova[], alpha: number): JointTest[] {
  return holmAdjusted(analyses.map(({ p }) => p)).map((pHolm, index) => ({
    analysis: analyses[index],
    pHolm,
    found: pHolm <= alpha,
  }));
}

/** The last two columns of a table with a row for each test. */
export const VERDICT_COLUMNS = [say("manyTests.holm"), say("manyTests.verdict")];

export function verdictCells({ pHolm, found }: JointTest): Wording[] {
  return [pFigure(pHolm), significanceVerdict(found).label];
}

/** Explains the rows that have a p and no F, if there are any. */
export function zeroErrorCautions(tests: readonly JointTest[]): Message[] {
  const n = tests.filter(({ analysis }) => analysis.unanimous).length;
  return n > 0 ? [say("manyTests.zeroError", { n })] : [];
}
