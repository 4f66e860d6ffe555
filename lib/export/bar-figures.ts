import { phrase } from "@/lib/i18n";
import { decimal } from "@/lib/study/figures";
import type { BarChart, NumberLineChart } from "@/lib/study/report";

/** One row of a bar chart in figures, as both the screen and the summary print it. */
export function barFigures(
  { series, digits, unit = "" }: BarChart,
  values: readonly number[],
): string {
  return values
    .map(
      (value, index) =>
        `${series ? `${phrase(series[index])} ` : ""}${decimal(value, digits[index])}${unit}`,
    )
    .join(" / ");
}

export function asBars({ points, digits, title, axis }: NumberLineChart): BarChart {
  const rows = points.map(({ label, value }) => ({ label, values: [value] }));
  return { kind: "bars", title, axis, rows, digits: [digits] };
}
