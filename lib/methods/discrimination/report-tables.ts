import { say, type Message, type Wording } from "@/lib/study/message";
import { shownLabel } from "@/lib/study/panelist-labels";
import type { Table } from "@/lib/study/report";
import type { DiscriminationStudy } from "./config";
import { orderName, trayOrderName } from "./deal";
import type { Outcome, Tally } from "./tally";
import type { Task } from "./tasks";

/** A heading, and what to show under it for a row's answers. */
export type Column = [heading: Wording, cell: (outcomes: Outcome[]) => Wording];

function tabulate(first: Wording, rows: [Wording, Outcome[]][], columns: Column[]) {
  return {
    columns: [first, say("result.responses"), ...columns.map(([heading]) => heading)],
    rows: rows.map(([name, own]) => [name, own.length, ...columns.map(([, cell]) => cell(own))]),
  };
}

function orderTable(
  task: Task,
  { config, samples }: DiscriminationStudy,
  outcomes: Outcome[],
  columns: Column[],
): Table {
  const servedIn = outcomes.map(({ tray }) => trayOrderName(tray));
  const rows = task
    .orders(config)
    .map(orderName)
    .map((name): [string, Outcome[]] => [name, outcomes.filter((_, at) => servedIn[at] === name)]);
  return {
    title: say("discrimination.byOrder", { a: samples[0].label, b: samples[1].label }),
    hint: "result-orders",
    detail: "breakdown",
    ...tabulate(say("field.order"), rows, columns),
  };
}

function peopleTable(people: Outcome[][], columns: Column[]): Table {
  const rows = people.map((own): [string, Outcome[]] => [shownLabel(own[0].response), own]);
  return {
    title: say("discrimination.byPerson"),
    hint: "result-people",
    detail: "people",
    ...tabulate(say("result.panelist"), rows, columns),
  };
}

export function describeChoice(
  { samples }: DiscriminationStudy,
  { response, chosen, correct }: Outcome,
): Message {
  if (chosen === null) return say("sheet.noPreference");
  const values = { code: response.answers.chosenCode ?? "", sample: samples[chosen].label };
  if (correct === null) return say("discrimination.chose", values);
  return say(correct ? "discrimination.choseRight" : "discrimination.choseWrong", values);
}

function commentTable(study: DiscriminationStudy, outcomes: Outcome[]): Table {
  return {
    title: say("result.comment"),
    detail: "comments",
    columns: [say("result.panelist"), say("result.answer"), say("result.comment")],
    rows: outcomes
      .filter(({ response }) => response.comment !== "")
      .map((one) => [shownLabel(one.response), describeChoice(study, one), one.response.comment]),
    textColumns: 3,
  };
}

/** The `counts` by person, with what they come to for each, and by order; then any comments. */
export function detailTables(
  task: Task,
  study: DiscriminationStudy,
  { outcomes, people, panel }: Tally,
  counts: Column[],
  personal: Column[] = [],
): Table[] {
  return [
    peopleTable(panel === "repeats" ? people : [], [...counts, ...personal]),
    orderTable(task, study, outcomes, counts),
    commentTable(study, outcomes),
  ].filter(({ rows }) => rows.length > 0);
}
