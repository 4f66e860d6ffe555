import { phrase, phraseOf } from "@/lib/i18n";
import { servedOf } from "@/lib/records/results";
import { methodOf, type StudyRecord } from "@/lib/methods/table";
import { say, type Wording } from "@/lib/study/message";
import { shownLabel } from "@/lib/study/panelist-labels";
import { isCounted } from "@/lib/study/people";
import type { Table } from "@/lib/study/report";
import { onPaper } from "../conduct";
import { markup, type Markup } from "./markup";

/** A table of no more rows than this moves to the next page whole. */
const MOST_UNSPLIT_ROWS = 8;
const MOST_ROOMY_COLUMNS = 7;
/** A column of no more characters than this is never squeezed onto two lines by a wordy neighbour. */
const LONGEST_UNBROKEN = 12;

export function tableSection({ title, columns, rows, textColumns = 1 }: Table): Markup {
  const isDense = columns.length > MOST_ROOMY_COLUMNS;
  const kinds = columns.map((_, column) => {
    if (column >= textColumns) return "figure";
    return rows.every((row) => phrase(row[column]).length <= LONGEST_UNBROKEN) ? "brief" : "wordy";
  });
  const line = (tag: "th" | "td", cells: Wording[]) =>
    markup`<tr>${cells.map((cell, column) => markup`<${tag} class="${kinds[column]}">${cell}</${tag}>`)}</tr>`;
  return markup`<section class="${rows.length <= MOST_UNSPLIT_ROWS ? "whole" : ""}"><h2>${title}</h2>
<table class="data ${isDense ? "dense" : ""}"><thead>${line("th", columns)}</thead><tbody>${rows.map((row) => line("td", row))}</tbody></table></section>`;
}

/** A table with a row for each person, with running numbers in place of their names. */
function withoutNames(table: Table): Table {
  return {
    ...table,
    columns: [say("report.row"), ...table.columns.slice(1)],
    rows: table.rows.map((row, index) => [index + 1, ...row.slice(1)]),
  };
}

function answersTable({ study, responses }: StudyRecord, withNames: boolean): Table {
  const counted = responses.filter(isCounted).sort((a, b) => a.tray - b.tray);
  const paper = counted.filter(onPaper).length;
  const method = methodOf(study.method);
  const between = phraseOf("report.between");
  const offered: [Wording, boolean, (response: (typeof counted)[number]) => Wording][] = [
    [say("report.tray"), true, ({ tray }) => tray],
    [say("result.panelist"), withNames, shownLabel],
    [
      say("summary.source"),
      paper > 0 && paper < counted.length,
      (response) => say(onPaper(response) ? "summary.paper" : "summary.tablet"),
    ],
  ];
  const leading = offered.filter(([, shown]) => shown);
  const anyComment = counted.some(({ comment }) => comment !== "");
  const grids = counted.map((response) => {
    const served = servedOf(study, response);
    return (
      method.recapGrid?.(study, served) ?? {
        columns: [say("result.answer")],
        rows: [[method.recap(study, served).map(phrase).join(between)]],
      }
    );
  });
  const columns = [
    ...leading.map(([heading]) => heading),
    ...(grids.at(0)?.columns ?? []),
    ...(anyComment ? [say("result.comment")] : []),
  ];
  return {
    title: say("report.answers"),
    columns,
    // What is said of a whole response stands in its first row.
    rows: counted.flatMap((response, index) =>
      grids[index].rows.map((cells, row) => [
        ...leading.map(([, , cell]) => (row === 0 ? cell(response) : "")),
        ...cells,
        ...(anyComment ? [row === 0 ? response.comment : ""] : []),
      ]),
    ),
    // Figures never wrap, which a comment must.
    textColumns: "recapGrid" in method && !anyComment ? leading.length + 1 : columns.length,
  };
}

/** What a handout adds: the report's finer tables, and every counted answer with its comment. */
export function handoutTables(record: StudyRecord, tables: Table[], withNames: boolean): Table[] {
  const details = tables.flatMap((table) => {
    if (table.detail === "people") return withNames ? table : withoutNames(table);
    return table.detail === "breakdown" ? table : [];
  });
  return [...details, answersTable(record, withNames)].filter(({ rows }) => rows.length > 0);
}
