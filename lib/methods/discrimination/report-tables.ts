import { say, type Message, type Wording } from "@/lib/study/message";
import { shownLabel } from "@/lib/study/panelist-labels";
import type { Table } from "@/lib/study/report";
import type { DiscriminationStudy } from "./config";
import { orderName, trayOrderName } from "./deal";
import { countChosen, countCorrect, type Outcome, type Tally } from "./tally";
import { takesNoPreference, type Task } from "./tasks";
import { neverChose, personalVote } from "./votes";

/** A heading, and what to show under it for a row's answers. */
type Column = [heading: Wording, cell: (outcomes: Outcome[]) => Wording];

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

function voteCell({ samples }: DiscriminationStudy, own: Outcome[]): Wording {
  const vote = personalVote(own);
  if (vote !== null) return samples[vote].label;
  return say(neverChose(own) ? "sheet.noPreference" : "discrimination.tie");
}

/** What is counted in every row, and what that comes to for a person. */
function columnsOf(
  task: Task,
  study: DiscriminationStudy,
): Record<"counts" | "personal", Column[]> {
  const { config, samples } = study;
  if (task.tail(config) !== "both")
    return { counts: [[say("discrimination.correctTotal"), countCorrect]], personal: [] };
  return {
    counts: [0, 1, ...(takesNoPreference(task, config) ? [null] : [])].map((choice) => [
      choice === null ? say("sheet.noPreference") : samples[choice].label,
      (own) => countChosen(own, choice),
    ]),
    personal: [[say("discrimination.personalVote"), (own) => voteCell(study, own)]],
  };
}

/** The counts by person and by order, then any comments. */
export function detailTables(
  task: Task,
  study: DiscriminationStudy,
  { outcomes, people, panel }: Tally,
): Table[] {
  const { counts, personal } = columnsOf(task, study);
  return [
    peopleTable(panel === "repeats" ? people : [], [...counts, ...personal]),
    orderTable(task, study, outcomes, counts),
    commentTable(study, outcomes),
  ].filter(({ rows }) => rows.length > 0);
}
