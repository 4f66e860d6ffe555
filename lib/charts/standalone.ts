import type { Chart } from "@/lib/study/report";
import { drawChart } from ".";
import { keyBand, type KeyEntry } from "./key";
import { seriesLine } from "./series";
import { box, level, type Canvas, type Drawing, type Point, type Shape } from "./shapes";
import { paragraph, wrap } from "./text";

function moved(shape: Shape, [right, down]: Point): Shape {
  if (shape.kind === "label") return { ...shape, x: shape.x + right, y: shape.y + down };
  const runs = shape.runs.map((run) => run.map(([x, y]): Point => [x + right, y + down]));
  return { ...shape, runs };
}

/** A chart that needs nothing round it: on its own ground, with its subject, its title and its legend. */
export function drawStandalone(chart: Chart, subject: string, canvas: Canvas): Drawing {
  const { width, size, words } = canvas;
  const margin = 1.5 * size;
  const above = paragraph(wrap(subject, width, size), [0, 0], { size, ink: "softInk" });
  const titleStyle = { size: 1.25 * size, bold: true };
  const title = paragraph(
    wrap(words(chart.title), width, titleStyle.size),
    [0, above.bottom],
    titleStyle,
  );
  const lines = chart.kind === "radar" || chart.kind === "profile" ? chart.series : [];
  const entries = lines.map(({ label }, series): KeyEntry => ({
    text: words(label),
    symbol: ([x, y]) =>
      seriesLine(series, level(x - 0.6 * size, x + 0.6 * size, y), size, { marked: [[x, y]] }),
  }));
  const legend = keyBand(entries, title.bottom, canvas);
  const plot = drawChart(chart, canvas);
  const plotTop = legend.bottom + size;
  const whole = {
    width: width + 2 * margin,
    height: Math.ceil(plotTop + plot.height + 2 * margin),
  };
  return {
    ...whole,
    shapes: [
      // Past the edges, so that no rounding leaves a transparent line.
      box(-margin, whole.width + margin, -margin, whole.height + 2 * margin, { fill: "surface" }),
      ...[above, title, legend].flatMap(({ shapes }) =>
        shapes.map((shape) => moved(shape, [margin, margin])),
      ),
      ...plot.shapes.map((shape) => moved(shape, [margin, margin + plotTop])),
    ],
  };
}
