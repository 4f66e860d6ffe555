import { phrase } from "@/lib/i18n";
import { historyLines } from "@/lib/records/history-words";
import type { Overview } from "@/lib/overview";
import { designFacts, reportOf, type StudyReport } from "@/lib/records/results";
import type { StudyRecord } from "@/lib/methods/table";
import { localTime } from "@/lib/study/figures";
import { say, type Wording } from "@/lib/study/message";
import { shownLabel } from "@/lib/study/panelist-labels";
import type { Chart, ReportBody, Table } from "@/lib/study/report";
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

function conclusionLines(report: ReportBody | StudyReport): Wording[] {
  const lines = [...report.conclusion, ...report.cautions, ...(report.notes ?? [])];
  if (!("verdict" in report)) return lines;
  const name = say(report.interim ? "summary.interimVerdict" : "summary.verdict");
  return [entry(name, report.verdict.label), ...lines];
}

function findingsSections({ figures, charts, tables }: ReportBody): string[] {
  return [
    ...section(
      say("result.figures"),
      figures.map(({ label, value }) => entry(label, value)),
    ),
    ...charts.flatMap(chartSection),
    ...tables.flatMap(tableSection),
  ];
}

function textFile(name: Wording, now: string, sections: string[]): string {
  const heading = [say("summary.title", { name }), entry(say("summary.written"), localTime(now))];
  return `\uFEFF${[...heading.map(oneLine), ...sections].join("\r\n")}\r\n`;
}

export function overviewText({ title, parts }: Overview, now: string): string {
  return textFile(
    title,
    now,
    parts.flatMap((part) => [
      ...section(part.title, conclusionLines(part.report)),
      ...findingsSections(part.report),
    ]),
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

  return textFile(study.name, now, [
    ...section(say("summary.conclusion"), conclusionLines(report)),
    ...section(say("detail.design"), [
      ...[...designFacts(study), ...conductOf(study, responses)].map(({ label, value }) =>
        entry(label, value),
      ),
      ...(paperTrays.length > 0 ? [entry(say("summary.paperTrays"), paperTrays.join(", "))] : []),
    ]),
    ...section(say("field.remarks"), study.remarks === "" ? [] : [study.remarks]),
    ...tableSection({ ...pourTable(study), title: say("summary.codeKey") }),
    ...findingsSections(report),
    ...section(
      say("summary.exclusions"),
      exclusions.length > 0 ? exclusions : [say("summary.none")],
    ),
    ...section(say("history.title"), historyLines(study)),
  ]);
}
