import { drawChart } from "@/lib/charts";
import { swatchOf } from "@/lib/charts/series";
import type { Drawing, Shape } from "@/lib/charts/shapes";
import { labelAttributes, pathAttributes } from "@/lib/charts/svg";
import { LIGHT } from "@/lib/colours";
import { phrase } from "@/lib/i18n";
import { chunksOf } from "@/lib/stats/arrays";
import type { Chart } from "@/lib/study/report";
import { chartAlternative } from "../chart-figures";
import { markup, type Markup } from "./markup";

/** Bars are pale enough for a black threshold to show on them from a black-and-white printer. */
const COLOURS = { ...LIGHT, accent: "#cf94ff", onAccent: LIGHT.ink };
const PIXELS_PER_MM = 96 / 25.4;
const TEXT_SIZE = 12;
const ROWS_PER_PAGE = 30;
/** In pixels. Bars stay slim, so that they leave the page to the figures. */
const HEIGHTS = { bars: 130, chance: 150, intervals: 0, numberLine: 130, profile: 150, radar: 340 };

function element(shape: Shape): Markup {
  const attributes =
    shape.kind === "path"
      ? pathAttributes(shape, COLOURS)
      : { ...labelAttributes(shape, COLOURS), fontWeight: shape.bold ? "bold" : undefined };
  const list = Object.entries(attributes).map(
    ([name, value]) =>
      value !== undefined && markup` ${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`,
  );
  return shape.kind === "path" ? markup`<path${list}/>` : markup`<text${list}>${shape.text}</text>`;
}

function svg({ width, height, shapes }: Drawing): Markup {
  return markup`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes.map(element)}</svg>`;
}

/** A chart with a row for each study can outgrow a page. */
export function inPages(chart: Chart): Chart[] {
  if (chart.kind !== "intervals") return [chart];
  return chunksOf(chart.rows, ROWS_PER_PAGE).map((rows) => ({ ...chart, rows }));
}

/** The screen's chart, drawn for so many millimetres of paper. */
export function chartSection(chart: Chart, millimetres: number): Markup {
  const width = Math.floor(millimetres * PIXELS_PER_MM);
  const canvas = { width, height: HEIGHTS[chart.kind], size: TEXT_SIZE, words: phrase };
  const lines = chart.kind === "radar" || chart.kind === "profile" ? chart.series : [];
  const legend = lines.map(
    ({ label }, series) =>
      markup`<li>${svg(swatchOf(series, TEXT_SIZE))}<span>${label}</span></li>`,
  );
  return markup`<section class="whole"><h2>${chart.title}</h2>
<div class="chart" role="img" aria-label="${chartAlternative(chart)}">${svg(drawChart(chart, canvas))}</div>
${lines.length > 0 && markup`<ul class="legend">${legend}</ul>`}</section>`;
}
