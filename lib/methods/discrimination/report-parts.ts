import type { HintId } from "@/assets/hints";
import { percent, pStatement } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { Figure } from "@/lib/study/report";
import { criticalAt, type Decision, type Estimate, type Judgement } from "./analysis";
import { amount, type Unit } from "./tally";

/** Which set of words goes with a test's p-value and critical count. */
export type Aim = "difference" | "similarity" | "margins" | "twoSided" | "adjusted";

export function evidence({ p }: Decision, alpha: number): Message {
  return say("discrimination.evidence", { p: pStatement(p), alpha: percent(alpha) });
}

export function estimateFigure(
  label: Message,
  hint: HintId,
  { value, interval }: Estimate,
  level: number,
  format: (value: number) => Wording,
): Figure {
  const values = {
    value: format(value),
    low: format(interval[0]),
    high: format(interval[1]),
    level: percent(level),
  };
  return { label, hint, value: say("result.estimate", values) };
}

export function testFigures(judged: Decision, aim: Aim, unit: Unit): Figure[] {
  return [
    { label: say(`discrimination.${aim}.p`), value: pStatement(judged.p), hint: "result-p" },
    ...judged.criticalCounts.map(({ alpha, count }): Figure => ({
      label: say(`discrimination.${aim}.critical`, {
        alpha: percent(alpha),
        counted: say(`tally.${unit}.noun`),
      }),
      value: count === null ? say("result.unreachable") : amount(unit, count),
      hint: "result-critical",
    })),
  ];
}

export function criticalMarker(judged: Decision, alpha: number, aim: Aim, unit: Unit) {
  const count = criticalAt(judged, alpha);
  if (count === null) return undefined;
  const values = { count: amount(unit, count), alpha: percent(alpha) };
  return { value: count, label: say(`discrimination.${aim}.marker`, values) };
}

export function tooFewCautions(
  judged: Judgement,
  n: number,
  aim: Exclude<Aim, "similarity" | "margins">,
  unit: Unit,
): Message[] {
  const more = judged.fewestTrials - n;
  const values = {
    n: amount(unit, n),
    fewest: amount(unit, judged.fewestTrials),
    more: amount(unit, more),
  };
  return more > 0 ? [say(`discrimination.${aim}.tooFew`, values)] : [];
}
