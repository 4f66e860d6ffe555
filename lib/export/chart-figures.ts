import { barValue } from "@/lib/charts/bars";
import { shareFigures } from "@/lib/charts/intervals";
import { rankedPoints } from "@/lib/charts/number-line";
import { phrase, phraseOf } from "@/lib/i18n";
import type { Wording } from "@/lib/study/message";
import type { Chart } from "@/lib/study/report";

/** A chart's values in the order drawn. Line and chance charts have theirs elsewhere in the report. */
export function chartFigures(chart: Chart): { label: Wording; figures: string }[] {
  if (chart.kind === "numberLine")
    return rankedPoints(chart).map(({ label, figure }) => ({ label, figures: figure }));
  if (chart.kind === "intervals")
    return chart.rows.map(({ label, share }) => ({ label, figures: phrase(shareFigures(share)) }));
  if (chart.kind !== "bars") return [];
  const named = (value: number, series: number) =>
    `${chart.series ? `${phrase(chart.series[series])} ` : ""}${barValue(chart, value, series)}`;
  return chart.rows.map(({ label, values }) => ({ label, figures: values.map(named).join(" / ") }));
}

/** For a reader who cannot see the chart. */
export function chartAlternative(chart: Chart): string {
  if (chart.kind === "chance") {
    const marks = [chart.key, chart.observed.label, ...(chart.needed ? [chart.needed.label] : [])];
    return `${phrase(chart.title)}: ${marks.map(phrase).join(", ")}`;
  }
  const values = chartFigures(chart).map(({ label, figures }) => `${phrase(label)} ${figures}`);
  return values.length > 0
    ? `${phrase(chart.title)}: ${values.join(", ")}`
    : phraseOf("chart.seeTable", { title: chart.title });
}
