import type { PanelAnova } from "@/lib/stats/anova";
import { holmAdjusted } from "@/lib/stats/holm";
import { pFigure } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import { findingOf, significanceVerdict, type Finding } from "./verdicts";

// SD, QDA and conjoint test many scales or factors at once, and give one verdict.

export interface JointTest extends Finding {
  analysis: PanelAnova;
  pHolm: number;
}

export function judgeTogether(analyses: readonly PanelAnova[], alpha: number): JointTest[] {
  const divided = holmAdjusted(analyses.map(({ p, pDivided }) => Math.max(p, pDivided ?? 0)));
  return holmAdjusted(analyses.map(({ p }) => p)).map((pHolm, index) => ({
    ...findingOf(pHolm, divided[index], alpha),
    analysis: analyses[index],
    pHolm,
  }));
}

export const jointVerdict = (tests: readonly JointTest[], alpha: number) =>
  significanceVerdict(Math.min(...tests.map((test) => test.overturnedBy ?? test.pHolm)), alpha);

/** The last two columns of a table with a row for each test. */
export const VERDICT_COLUMNS = [say("manyTests.holm"), say("manyTests.verdict")];

export function verdictCells({ pHolm, found, overturnedBy }: JointTest): Wording[] {
  return [
    pFigure(pHolm),
    overturnedBy === null
      ? say(found ? "verdict.significant" : "verdict.notSignificant")
      : say("divided.cell", { p: pFigure(overturnedBy) }),
  ];
}

export function whyAnyOverturned(tests: readonly JointTest[]): Message[] {
  const n = tests.filter(({ overturnedBy }) => overturnedBy !== null).length;
  return n > 0 ? [say("divided.someOverturned", { n })] : [];
}

/** Explains the rows that have a p and no F, if there are any. */
export function zeroErrorCautions(tests: readonly JointTest[]): Message[] {
  const n = tests.filter(({ analysis }) => analysis.unanimous).length;
  return n > 0 ? [say("manyTests.zeroError", { n })] : [];
}
