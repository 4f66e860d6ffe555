import type { Printout } from "@/lib/device/printout";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { say, type Wording } from "@/lib/study/message";
import { letteredLabel } from "@/lib/study/samples";
import type { Cup, Tray } from "@/lib/study/shapes";
import { cupsInOrder, needsPouringAgain, trayStatuses, type TrayStatus } from "@/lib/study/trays";
import { pourTable } from "../pour-table";
import { framed } from "./frame";
import { markup } from "./markup";

/** Past this many cups a row has room only for each sample's letter. */
const MOST_LABELLED_CUPS = 4;
const CUPS_PER_LINE = 13;

const STYLE = `
  table { table-layout: fixed; }
  tr > :last-child { width: 20mm; padding: 0 1mm; text-align: center; }
  .number { width: 13mm; text-align: center; }
  .served { color: #666; background: #eee; }
  .cups { display: grid; gap: 1mm 2mm; }
  .cups b { margin-right: 1.5mm; font-size: 12pt; }
  .many { column-gap: 1mm; }
  .many span { text-align: center; }
  .many b { display: block; margin: 0; font-size: 10pt; white-space: nowrap; }`;

function trayRow({ samples }: Study, tray: Tray, status: TrayStatus) {
  const cups = cupsInOrder(tray);
  const labelled = cups.length <= MOST_LABELLED_CUPS;
  const cell = ({ code, sample }: Cup) =>
    markup`<span><b>${code}</b>${letteredLabel(sample, labelled ? samples[sample].label : "")}</span>`;
  const columns = cups.length > CUPS_PER_LINE ? Math.ceil(cups.length / 2) : cups.length;
  return markup`<tr class="${status}">
    <th class="number">${tray.number}</th>
    <td><div class="cups ${!labelled && "many"}" style="grid-template-columns: repeat(${columns}, 1fr)">${cups.map(cell)}</div></td>
    <td>${status === "served" && say("serving.served")}${needsPouringAgain(status) && markup`<b>${say("serving.repour")}</b>`}</td></tr>`;
}

const cells = (tag: "th" | "td", row: Wording[]) =>
  row.map((cell) => markup`<${tag}>${cell}</${tag}>`);

/** The sheet for whoever pours. A reprint marks the trays that are answered, and those to pour again. */
export function servingPage(record: StudyRecord): Printout {
  const { study } = record;
  const pour = pourTable(study);
  const statuses = trayStatuses(record);
  const title = say("serving.pageTitle", { name: study.name });
  const body = markup`<h1>${title}</h1>
<p>${say(`method.${study.method}.name`)}　${say("serving.leaderOnly")}</p>
<h2>${pour.title}</h2>
<table><thead><tr>${cells("th", pour.columns)}</tr></thead>
<tbody>${pour.rows.map((row) => markup`<tr>${cells("td", row)}</tr>`)}</tbody></table>
<h2>${say("serving.trays")}</h2>
<table><thead><tr><th class="number">${say("serving.tray")}</th>${cells("th", [say("serving.leftToRight"), say("serving.tick")])}</tr></thead>
<tbody>${study.trays.map((tray, index) => trayRow(study, tray, statuses[index]))}</tbody></table>`;
  return framed({ title, style: STYLE, body });
}
