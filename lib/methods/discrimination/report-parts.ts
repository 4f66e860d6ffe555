import { percent, pStatement } from "@/lib/study/figures";
import type { HintId } from "@/assets/hints";
import { say, type Message, type MessageKey, type Wording } from "@/lib/study/message";
import type { Served } from "@/lib/study/method";
import { shownLabel } from "@/lib/study/panelist-labels";
import type { Figure, Table } from "@/lib/study/report";
import { outcome, type CountJudgement, type Estimate } from "./analysis";
import type { DiscriminationAnswers, DiscriminationStudy } from "./config";
import { orderName, trayOrderName } from "./deal";
import type { Task } from "./tasks";

export type Counted = Served<DiscriminationAnswers>[];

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

export function testFigures(
  judged: CountJudgement,
  pLabel: MessageKey,
  criticalLabel: MessageKey,
): Figure[] {
  return [
    { label: say(pLabel), value: pStatement(judged.p), hint: "result-p" },
    ...judged.criticalCounts.map(({ alpha, count }): Figure => ({
      label: say(criticalLabel, { alpha: percent(alpha) }),
      value: count === null ? say("result.unreachable") : say("unit.people", { n: count }),
      hint: "result-critical",
    })),
  ];
}

export function criticalMarker(judged: CountJudgement, alpha: number, label: MessageKey) {
  const count = judged.criticalCounts.find((critical) => critical.alpha === alpha)?.count ?? null;
  return count === null
    ? undefined
    : { value: count, label: say(label, { n: count, alpha: percent(alpha) }) };
}

export function tooFewCautions(
  { fewestPanelists }: CountJudgement,
  n: number,
  key: MessageKey,
): Message[] {
  return n < fewestPanelists ? [say(key, { n, fewest: fewestPanelists })] : [];
}

/** One row for each presentation order, and one column for each way of counting its responses. */
export function orderTable(
  task: Task,
  { config, samples }: DiscriminationStudy,
  counted: Counted,
  tallies: [heading: Wording, counts: (result: ReturnType<typeof outcome>) => boolean][],
): Table {
  const servedIn = counted.map(({ tray }) => trayOrderName(tray));
  return {
    title: say("discrimination.byOrder", { a: samples[0].label, b: samples[1].label }),
    hint: "result-orders",
    columns: [say("field.order"), say("result.responses"), ...tallies.map(([heading]) => heading)],
    rows: task.orders(config).map((order) => {
      const name = orderName(order);
      const results = counted
        .filter((_, index) => servedIn[index] === name)
        .map((served) => outcome(task, config, served));
      return [name, results.length, ...tallies.map(([, counts]) => results.filter(counts).length)];
    }),
  };
}

export function describeChoice(
  task: Task,
  study: DiscriminationStudy,
  served: Counted[number],
): Message {
  const { chosen, correct } = outcome(task, study.config, served);
  if (chosen === null) return say("sheet.noPreference");
  const values = {
    code: served.response.answers.chosenCode ?? "",
    sample: study.samples[chosen].label,
  };
  if (correct === null) return say("discrimination.chose", values);
  return say(correct ? "discrimination.choseRight" : "discrimination.choseWrong", values);
}

export function commentTables(task: Task, study: DiscriminationStudy, counted: Counted): Table[] {
  const rows = counted
    .filter(({ response }) => response.comment !== "")
    .map((served) => [
      shownLabel(served.response),
      describeChoice(task, study, served),
      served.response.comment,
    ]);
  const columns = [say("result.panelist"), say("result.answer"), say("result.comment")];
  return rows.length === 0 ? [] : [{ title: say("result.comment"), columns, rows, textColumns: 3 }];
}
