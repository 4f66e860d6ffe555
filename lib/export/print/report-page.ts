import type { Printout } from "@/lib/device/printout";
import type { Overview, Part } from "@/lib/overview";
import { reportOf, type StudyReport } from "@/lib/records/results";
import type { StudyRecord } from "@/lib/methods/table";
import { say, type Wording } from "@/lib/study/message";
import { version } from "@/package.json";
import { toTheMinute } from "@/lib/study/times";
import { framed } from "./frame";
import { markup, type Markup } from "./markup";
import { chartSection, inPages } from "./report-chart";
import {
  designSection,
  exclusionsSection,
  historySection,
  remarksSection,
  samplesSection,
} from "./report-facts";
import { findingsSections } from "./report-findings";
import { BODY_WIDTH, REPORT_STYLE } from "./report-style";
import { handoutTables, tableSection } from "./report-tables";

/**
 * The record is signed and filed. A handout goes to the panelists, so it gains their answers and
 * loses what the leader wrote for the record: the remarks and the reasons for exclusions.
 */
export type Edition = "record" | "handout" | "namedHandout";

const SEALS = ["prepared", "checked", "approved"] as const;

function heading(name: Wording, isRecord: boolean, interim: boolean, now: string): Markup {
  const made = { time: toTheMinute(now), app: say("app.name"), version };
  const seals = markup`<table class="seals">
<tr>${SEALS.map((seal) => markup`<th>${say(`report.${seal}`)}</th>`)}</tr>
<tr>${SEALS.map(() => markup`<td></td>`)}</tr></table>`;
  return markup`<header><div>
<p class="kind">${say(isRecord ? "report.record" : "report.handout")}${interim && markup`<span class="interim">${say("report.interim")}</span>`}</p>
<h1>${name}</h1><small>${say("report.madeWith", made)}</small></div>${isRecord && seals}</header>`;
}

const sentences = (lines: Wording[], cautions: Wording[]) =>
  markup`${lines.map((line) => markup`<p>${line}</p>`)}${cautions.map((caution) => markup`<p class="caution">${caution}</p>`)}`;

function conclusionBox({ lead, verdict, conclusion, cautions, notes }: StudyReport): Markup {
  const [headline, ...explanation] = conclusion;
  return markup`<section class="conclusion"><p class="lead">
${lead && markup`<span>${lead.label}<b>${lead.count}</b>${lead.outOf}</span>`}
<span>${say("summary.verdict")}<b>${verdict.label}</b></span></p>
<p class="headline">${headline}</p>
${sentences([...explanation, ...notes], cautions)}</section>`;
}

const reportDocument = (name: Wording, body: Markup) =>
  framed({ title: say("report.documentTitle", { name }), style: REPORT_STYLE, body });

/** The report that the results screen shows, on A4. */
export function reportPage(record: StudyRecord, edition: Edition, now: string): Printout {
  const { study, responses } = record;
  const report = reportOf(record);
  const isRecord = edition === "record";
  // The short parts come before the long ones, so that none is left alone on a last page.
  const parts = [
    heading(study.name, isRecord, report.interim, now),
    conclusionBox(report),
    designSection(record),
    samplesSection(study),
    isRecord && [exclusionsSection(responses), historySection(study), remarksSection(study)],
    findingsSections(report),
    !isRecord && handoutTables(record, report.tables, edition === "namedHandout").map(tableSection),
  ];
  return reportDocument(study.name, markup`${parts}`);
}

function partSection({ title, report }: Part): Markup {
  const name = markup`<h2 class="part">${title}</h2>`;
  if ("verdict" in report)
    return markup`<div class="whole">${name}${conclusionBox(report)}</div>${findingsSections(report)}`;
  const { conclusion, notes = [], cautions, tables, charts } = report;
  return markup`<div class="whole opening">${name}${sentences([...conclusion, ...notes], cautions)}</div>
${tables.map(tableSection)}${charts.flatMap(inPages).map((chart) => chartSection(chart, BODY_WIDTH))}`;
}

/** Several studies on A4, to be signed as one study's record is. */
export function overviewPage({ title, parts }: Overview, now: string): Printout {
  const interim = parts.some(({ report }) => "interim" in report && report.interim);
  return reportDocument(
    title,
    markup`${heading(title, true, interim, now)}${parts.map(partSection)}`,
  );
}
