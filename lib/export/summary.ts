import { phrase } from "@/lib/i18n";
import { historyLines } from "@/lib/records/history-words";
import { designFacts, reportOf } from "@/lib/records/results";
import type { StudyRecord } from "@/lib/methods/table";
import { localTime } from "@/lib/study/figures";
import { say, type Wording } from "@/lib/study/message";
import { shownLabel } from "@/lib/study/panelist-labels";
import type { Chart, Table } from "@/lib/study/report";
import { chartFigures } from "./chart-figures";
import { conductOf, onPaper } from "./conduct";
import { pourTable } from "./pour-table";

/** A line break in a comment must not pass for a new line of the record. */
const oneLine = (wording: Wording) => phrase(wording).replace(/\s*[\r\n]+\s*/g, " ");
const entry = (name: Wording, value: Wording) => say("recap.entry", { name, value });

function section(title: Wording, lines: Wording[]): string[] {
  return lines.length === 0 ? [] : ["", `■ ${oneLine(title)}`, ...lines.map(oneLine)];
}

function tableSection({ title, columns, rows }: Table): string[] {
  return section(
    title,
    [columns, ...rows].map((row) => row.map(phrase).join(" | ")),
  );
}

function chartSection(chart: Chart): string[] {
  return section(
    chart.title,
    chartFigures(chart).map(({ label, figures }) => entry(label, figures)),
  );
}

/** A record fit for filing, from the same report that the results screen shows. */
export function summaryText(record: StudyRecord, now: string): string {
  const { study, responses } = record;
  const report = reportOf(record);
  const paperTrays = responses
    .filter(onPaper)
    .map(({ tray }) => tray)
    .sort((a, b) => a - b);
  const exclusions = responses
    .filter((response) => response.excluded)
    .map((response) =>
      say("summary.exclusion", {
        label: shownLabel(response),
        tray: response.tray,
        reason: response.excludeReason,
      }),
    );

  const lines = [
    oneLine(say("summary.title", { name: study.name })),
    oneLine(entry(say("summary.written"), localTime(now))),
    ...section(say("summary.conclusion"), [
      entry(
        say(report.interim ? "summary.interimVerdict" : "summary.verdict"),
        report.verdict.label,
      ),
      ...report.conclusion,
      ...report.cautions,
      ...report.notes,
    ]),
    ...section(say("detail.design"), [
      ...[...designFacts(study), ...conductOf(study, responses)].map(({ label, value }) =>
        entry(label, value),
      ),
      ...(paperTrays.length > 0 ? [entry(say("summary.paperTrays"), paperTrays.join(", "))] : []),
    ]),
    ...section(say("field.remarks"), study.remarks === "" ? [] : [study.remarks]),
    ...tableSection({ ...pourTable(study), title: say("summary.codeKey") }),
    ...section(
      say("result.figures"),
      report.figures.map(({ label, value }) => entry(label, value)),
    ),
    ...report.charts.flatMap(chartSection),
    ...report.tables.flatMap(tableSection),
    ...section(
      say("summary.exclusions"),
      exclusions.length > 0 ? exclusions : [say("summary.none")],
    ),
    ...section(say("history.title"), historyLines(study)),
  ];
  return `\uFEFF${lines.join("\r\n")}\r\n`;
}
