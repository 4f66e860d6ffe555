import { A4_MM, type Printout } from "@/lib/device/printout";
import type { Study } from "@/lib/methods/table";
import { range } from "@/lib/stats/arrays";
import { say } from "@/lib/study/message";
import { letteredLabel } from "@/lib/study/samples";
import type { Tray } from "@/lib/study/shapes";
import { cupsInOrder } from "@/lib/study/trays";
import { framed } from "./frame";
import { markup } from "./markup";
import { studyMark } from "./study-mark";

/** The common A4 stock, in millimetres. Its grid is centred on the page. */
const STOCK = { columns: 5, rows: 13, width: 38.1, height: 21.2, gutter: 2.5 };
const PER_SHEET = STOCK.columns * STOCK.rows;
const PITCH = STOCK.width + STOCK.gutter;
const LEFT = (A4_MM.width - (STOCK.columns * PITCH - STOCK.gutter)) / 2;
const TOP = (A4_MM.height - STOCK.rows * STOCK.height) / 2;
/** Short of the paper's foot, so that no rounding spills into an empty page. */
const SHEET_HEIGHT = A4_MM.height - TOP / 2;

// Each label is placed by itself: rows that are stacked would add up their rounding.
const styleWith = (mark: string) => `
  section { position: relative; height: ${SHEET_HEIGHT}mm; overflow: hidden; break-inside: avoid; }
  section + section { break-before: page; }
  section > * { position: absolute; }
  svg { width: 100%; height: 100%; fill: none; stroke: #000; stroke-width: 0.15; }
  header { top: 5mm; left: 7mm; right: 7mm; overflow: hidden; font-size: 9pt; white-space: nowrap; text-overflow: ellipsis; }
  p { width: ${STOCK.width}mm; height: ${STOCK.height}mm; padding-top: 3mm; font-size: 8pt; text-align: center; }
  p b { display: block; font-size: 28pt; line-height: 1.1; }
  p::after { content: "${mark}"; margin-left: 2mm; }`;

interface Label {
  code: string;
  tray: number;
}

/** One sheet holds one sample's labels, so that its margin can say what to pour into all of them. */
export interface LabelSheet {
  sample: number;
  labels: Label[];
}

export function labelSheets({ samples }: Study, trays: readonly Tray[]): LabelSheet[] {
  const cups = trays.flatMap((tray) =>
    cupsInOrder(tray).map((cup) => ({ ...cup, tray: tray.number })),
  );
  return range(samples.length).flatMap((sample) => {
    const labels = cups.filter((cup) => cup.sample === sample);
    return range(Math.ceil(labels.length / PER_SHEET)).map((sheet) => ({
      sample,
      labels: labels.slice(sheet * PER_SHEET, (sheet + 1) * PER_SHEET),
    }));
  });
}

const across = (column: number) => (LEFT + column * PITCH).toFixed(2);
const down = (row: number) => (TOP + row * STOCK.height).toFixed(2);

/** Crosses for cutting plain paper. They lie in the gutters, so none falls on a label of the stock. */
function cutMarks(labelCount: number): string {
  const corners = range(Math.ceil(labelCount / STOCK.columns) + 1).flatMap((row) =>
    range(STOCK.columns + 1).map((column) => `M${across(column)} ${down(row)}`),
  );
  return corners.map((corner) => `${corner}m${-STOCK.gutter / 2} -1v2m-1 -1h2`).join("");
}

function label({ code, tray }: Label, place: number) {
  const [left, top] = [across(place % STOCK.columns), down(Math.floor(place / STOCK.columns))];
  return markup`<p style="left:${left}mm;top:${top}mm"><b>${code}</b>${say("panel.tray", { n: tray })}</p>`;
}

export function labelPage(study: Study, trays: readonly Tray[]): Printout {
  const mark = studyMark(study);
  const sheet = ({ sample, labels }: LabelSheet) => markup`<section>
<svg viewBox="0 0 ${A4_MM.width} ${SHEET_HEIGHT}"><path d="${cutMarks(labels.length)}"/></svg>
<header><b>${say("labels.pour", { sample: letteredLabel(sample, study.samples[sample].label), n: labels.length })}</b>&#x3000;${mark} ${study.name}</header>
${labels.map(label)}</section>`;
  return framed({
    title: say("labels.title"),
    style: styleWith(mark),
    body: markup`${labelSheets(study, trays).map(sheet)}`,
    margins: { vertical: 0, horizontal: 0 },
  });
}
