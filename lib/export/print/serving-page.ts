import type { Printout } from "@/lib/device/printout";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { recipientsOf } from "@/lib/paper/handouts";
import type { Roster } from "@/lib/records/roster";
import { say, type Wording } from "@/lib/study/message";
import { letteredLabel } from "@/lib/study/samples";
import type { Cup, Tray } from "@/lib/study/shapes";
import { cupsInOrder, needsPouringAgain, trayStatuses, type TrayStatus } from "@/lib/study/trays";
import { textLength } from "@/lib/study/typed-text";
import { holderMark, pourTable, traysToPour } from "../pour-table";
import { framed } from "./frame";
import { markup } from "./markup";
import { studyMark } from "./study-mark";

/** With more cups or longer names than this, a row has room only for each sample's letter. */
const MOST_LABELLED_CUPS = 4;
const LONGEST_SHOWN_NAME = 20;
const CUPS_PER_LINE = 13;

const STYLE = `
  table { table-layout: fixed; }
  tr > :last-child { width: 20mm; padding: 0 1mm; text-align: center; }
  .pour th:first-child { width: 38%; }
  .pour tr { break-inside: auto; }
  .number { width: 13mm; text-align: center; }
  .number small { display: block; font-size: 7pt; white-space: nowrap; }
  .served { color: #666; background: #eee; }
  .cups { display: grid; gap: 1mm 2mm; }
  .cups b { margin-right: 1.5mm; font-size: 12pt; }
  .many { column-gap: 1mm; }
  .many span { text-align: center; }
  .many b { display: block; margin: 0; font-size: 10pt; white-space: nowrap; }`;

function trayRow(study: Study, tray: Tray, status: TrayStatus, person?: string) {
  const { samples } = study;
  const cups = cupsInOrder(tray);
  const labelled =
    cups.length <= MOST_LABELLED_CUPS &&
    samples.every(({ label }) => textLength(label) <= LONGEST_SHOWN_NAME);
  const cell = ({ code, sample }: Cup) =>
    markup`<span><b>${code}</b>${letteredLabel(sample, labelled ? samples[sample].label : "")}</span>`;
  const columns = cups.length > CUPS_PER_LINE ? Math.ceil(cups.length / 2) : cups.length;
  return markup`<tr class="${status}">
    <th class="number">${tray.number}<small>${holderMark(study, tray.number)}</small></th>
    <td><div class="cups ${cups.length > MOST_LABELLED_CUPS && "many"}" style="grid-template-columns: repeat(${columns}, 1fr)">${cups.map(cell)}</div>${person && markup`<small>${person}</small>`}</td>
    <td>${status === "served" && say("serving.served")}${needsPouringAgain(status) && markup`<b>${say("serving.repour")}</b>`}</td></tr>`;
}

const cells = (tag: "th" | "td", row: Wording[]) =>
  row.map((cell) => markup`<${tag}>${cell}</${tag}>`);

/** The sheet for whoever pours. A reprint marks the trays that are answered, and those to pour again. */
export function servingPage(record: StudyRecord, roster: Roster = []): Printout {
  const recipients = recipientsOf({ record, roster });
  const { study } = record;
  const pour = pourTable(study);
  const statuses = trayStatuses(record);
  const title = say("serving.pageTitle", { name: study.name });
  const body = markup`<h1>${title}</h1>
<p>${studyMark(study)}&#x3000;${say(`method.${study.method}.name`)}&#x3000;${say("serving.leaderOnly")}</p>
<h2>${pour.title}</h2>
<table class="pour"><thead><tr>${cells("th", pour.columns)}</tr></thead>
<tbody>${pour.rows.map((row) => markup`<tr>${cells("td", row)}</tr>`)}</tbody></table>
<h2>${say("serving.trays")}</h2>
<table><thead><tr><th class="number">${say("serving.tray")}</th>${cells("th", [say("serving.leftToRight"), say("serving.tick")])}</tr></thead>
<tbody>${traysToPour(study).map((tray) => trayRow(study, tray, statuses[tray.number - 1], recipients.get(tray.number)))}</tbody></table>`;
  return framed({ title, style: STYLE, body });
}
