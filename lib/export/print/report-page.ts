import type { Printout } from "@/lib/device/printout";
import { reportOf, type StudyReport } from "@/lib/records/results";
import type { StudyRecord } from "@/lib/methods/table";
import { say } from "@/lib/study/message";
import { version } from "@/package.json";
import { toTheMinute } from "@/lib/study/times";
import { framed } from "./frame";
import { markup, type Markup } from "./markup";
import {
  designSection,
  exclusionsSection,
  historySection,
  remarksSection,
  samplesSection,
} from "./report-facts";
import { findingsSections } from "./report-findings";
import { reportStyle } from "./report-style";
import { handoutTables, tableSection } from "./report-tables";

/**
 * The record is signed and filed. A handout goes to the panelists, so it gains their answers and
 * loses what the leader wrote for the record: the remarks and the reasons for exclusions.
 */
export type Edition = "record" | "handout" | "namedHandout";

const SEALS = ["prepared", "checked", "approved"] as const;

const USUAL_POINTS = 9;
/** So many characters of text fit one page in type of so many points, with room for any typeface. */
const PAGE_CAPACITY = [
  { characters: 1150, points: USUAL_POINTS },
  { characters: 1650, points: 8 },
];
const SMALLEST_POINTS = 7;

/** Long names, notes and remarks take smaller type, and not a second page. */
function pointsForOnePage({ html }: Markup): number {
  const { length } = html.replace(/<[^>]*>|\s/g, "");
  return PAGE_CAPACITY.find(({ characters }) => length <= characters)?.points ?? SMALLEST_POINTS;
}

function heading(name: string, isRecord: boolean, interim: boolean, now: string): Markup {
  const made = { time: toTheMinute(now), app: say("app.name"), version };
  const seals = markup`<table class="seals">
<tr>${SEALS.map((seal) => markup`<th>${say(`report.${seal}`)}</th>`)}</tr>
<tr>${SEALS.map(() => markup`<td></td>`)}</tr></table>`;
  return markup`<header><div>
<p class="kind">${say(isRecord ? "report.record" : "report.handout")}${interim && markup`<span class="interim">${say("report.interim")}</span>`}</p>
<h1>${name}</h1><small>${say("report.madeWith", made)}</small></div>${isRecord && seals}</header>`;
}

function conclusionBox({ lead, verdict, conclusion, cautions, notes }: StudyReport): Markup {
  const [headline, ...explanation] = conclusion;
  return markup`<section class="conclusion"><p class="lead">
${lead && markup`<span>${lead.label}<b>${lead.count}</b>${lead.outOf}</span>`}
<span>${say("summary.verdict")}<b>${verdict.label}</b></span></p>
<p class="headline">${headline}</p>
<p>${explanation}${notes}</p>
${cautions.map((caution) => markup`<p class="caution">${caution}</p>`)}</section>`;
}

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
  const body = markup`${parts}`;
  const mustBeOnePage = isRecord && report.lead !== undefined;
  return framed({
    title: say("report.documentTitle", { name: study.name }),
    style: reportStyle(mustBeOnePage ? pointsForOnePage(body) : USUAL_POINTS),
    body,
  });
}
