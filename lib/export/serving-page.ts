import { phrase } from "@/lib/i18n";
import type { Study } from "@/lib/methods/table";
import { say, type Wording } from "@/lib/study/message";
import { letteredLabel } from "@/lib/study/samples";
import type { Cup, Tray } from "@/lib/study/shapes";
import { cupsInOrder } from "@/lib/study/trays";
import { pourTable } from "./pour-table";

/** Past this many cups a row has room only for each sample's letter. */
const MOST_LABELLED_CUPS = 4;
const CUPS_PER_LINE = 13;

const STYLE = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: #000; font: 10pt/1.35 "BIZ UDPGothic", "Hiragino Sans", "Noto Sans CJK JP", sans-serif; }
  h1 { margin: 0 0 1mm; font-size: 15pt; overflow-wrap: anywhere; }
  h2 { margin: 5mm 0 1.5mm; font-size: 11pt; break-after: avoid; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 1.1mm 2mm; border: 0.2mm solid #555; text-align: left; overflow-wrap: anywhere; }
  tr { break-inside: avoid; }
  .narrow { width: 13mm; text-align: center; }
  .cups { display: grid; gap: 1mm 2mm; }
  .cups b { margin-right: 1.5mm; font-size: 12pt; }
  .many span { text-align: center; }
  .many b { display: block; margin: 0; font-size: 10.5pt; }`;

function text(wording: Wording): string {
  return phrase(wording).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function trayRow({ samples }: Study, tray: Tray): string {
  const cups = cupsInOrder(tray);
  const labelled = cups.length <= MOST_LABELLED_CUPS;
  const cell = ({ code, sample }: Cup) =>
    `<span><b>${text(code)}</b>${text(letteredLabel(sample, labelled ? samples[sample].label : ""))}</span>`;
  const columns = cups.length > CUPS_PER_LINE ? Math.ceil(cups.length / 2) : cups.length;
  return `<tr>
    <th class="narrow">${tray.number}</th>
    <td><div class="cups ${labelled ? "" : "many"}" style="grid-template-columns: repeat(${columns}, 1fr)">${cups.map(cell).join("")}</div></td>
    <td></td></tr>`;
}

/** The serving sheet as a self-contained A4 page. */
export function servingPage(study: Study): string {
  const pour = pourTable(study);
  const cells = (tag: string, row: Wording[]) =>
    row
      .map(
        (cell, column) =>
          `<${tag}${column === row.length - 1 ? ' class="narrow"' : ""}>${text(cell)}</${tag}>`,
      )
      .join("");
  const title = text(say("serving.pageTitle", { name: study.name }));
  return `<!DOCTYPE html>
<html lang="ja"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>
<h1>${title}</h1>
<p>${text(say(`method.${study.method}.name`))}　${text(say("serving.leaderOnly"))}</p>
<h2>${text(pour.title)}</h2>
<table><thead><tr>${cells("th", pour.columns)}</tr></thead>
<tbody>${pour.rows.map((row) => `<tr>${cells("td", row)}</tr>`).join("")}</tbody></table>
<h2>${text(say("serving.trays"))}</h2>
<table><thead><tr><th class="narrow">${text(say("serving.tray"))}</th>${cells("th", [say("serving.leftToRight"), say("serving.tick")])}</tr></thead>
<tbody>${study.trays.map((tray) => trayRow(study, tray)).join("")}</tbody></table>
</body></html>`;
}
