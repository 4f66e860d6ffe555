import type { Chart } from "@/lib/study/report";
import { drawBars } from "./bars";
import { drawChance } from "./chance";
import { drawIntervals } from "./intervals";
import { drawNumberLine } from "./number-line";
import { drawProfile } from "./profile";
import { drawRadar } from "./radar";
import type { Band, Canvas, Drawing } from "./shapes";

/** Text stops growing once a line holds no more than this, or there would be no room for a plot. */
const FEWEST_CHARACTERS = 16;

function bandOf(chart: Chart, canvas: Canvas): Band {
  switch (chart.kind) {
    case "bars":
      return drawBars(chart, canvas);
    case "chance":
      return drawChance(chart, canvas);
    case "intervals":
      return drawIntervals(chart, canvas);
    case "numberLine":
      return drawNumberLine(chart, canvas);
    case "profile":
      return drawProfile(chart, canvas);
    case "radar":
      return drawRadar(chart, canvas);
  }
}

/** The shapes of a chart, as wide as the canvas and as tall as it needs. */
export function drawChart(chart: Chart, canvas: Canvas): Drawing {
  const size = Math.min(canvas.size, canvas.width / FEWEST_CHARACTERS);
  const { shapes, bottom } = bandOf(chart, { ...canvas, size });
  return { width: canvas.width, height: Math.ceil(bottom), shapes };
}
