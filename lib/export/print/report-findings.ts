import { widest } from "@/lib/charts/text";
import { phrase } from "@/lib/i18n";
import { sum } from "@/lib/stats/arrays";
import { say } from "@/lib/study/message";
import type { Chart, Figure, Report, Table } from "@/lib/study/report";
import { markup, type Markup } from "./markup";
import { chartSection } from "./report-chart";
import { BODY_WIDTH, CHART_COLUMN } from "./report-style";
import { tableSection } from "./report-tables";

// What fits in the column beside a chart, in characters and in rows.
const COLUMN_WIDTH = 33;
const COLUMN_ROWS = 15;
const MOST_SPOKES_IN_COLUMN = 6;
/** Tables of no more rows than this, headings included, can share one page. */
const PAGE_ROWS = 44;
const HEADING_ROWS = 3;

function fitsColumn({ columns, rows }: Table): boolean {
  const widths = columns.map((heading, at) =>
    widest([heading, ...rows.map((row) => row[at])].map(phrase), 1),
  );
  return sum(widths) + columns.length <= COLUMN_WIDTH;
}

function figuresSection(figures: Figure[]): Markup {
  const entries = figures.map(
    ({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return markup`<section class="whole"><h2>${say("result.figures")}</h2><dl class="figures">${entries}</dl></section>`;
}

/** Tables that overrun a page move to the next one together, so that it holds more than a scrap. */
function tablesTogether(tables: Table[]): Markup {
  const rows = sum(tables.map((table) => table.rows.length + HEADING_ROWS));
  return markup`<div class="${rows <= PAGE_ROWS ? "whole" : ""}">${tables.map(tableSection)}</div>`;
}

const beside = (left: Markup, right: Markup) =>
  markup`<div class="beside"><div>${left}</div><div>${right}</div></div>`;

/** The chart, the figures and the main tables, side by side as far as they fit. */
export function findingsSections({ charts, figures, tables }: Report): Markup {
  const main = tables.filter(({ detail }) => detail === undefined);
  const first = main.at(0);
  const small = first && fitsColumn(first) && figures.length + first.rows.length <= COLUMN_ROWS;
  const drawn = (width: number, some = charts) =>
    markup`${some.map((chart) => chartSection(chart, width))}`;
  const listed = figuresSection(figures);

  const isNarrow = (chart: Chart) =>
    chart.kind === "bars" ||
    chart.kind === "chance" ||
    (chart.kind === "radar" && small === true && chart.scales.length <= MOST_SPOKES_IN_COLUMN);
  if (charts.length > 0 && charts.every(isNarrow)) {
    const column = markup`${listed}${drawn(CHART_COLUMN, charts.slice(1))}${small && tableSection(first)}`;
    return markup`${beside(drawn(CHART_COLUMN, charts.slice(0, 1)), column)}${tablesTogether(main.slice(small ? 1 : 0))}`;
  }
  // A lone figure is too little to stand beside a table.
  return small && figures.length > 1
    ? markup`${drawn(BODY_WIDTH)}${beside(listed, tableSection(first))}${tablesTogether(main.slice(1))}`
    : markup`${listed}${drawn(BODY_WIDTH)}${tablesTogether(main)}`;
}
