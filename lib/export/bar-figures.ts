import { phrase } from "@/lib/i18n";
import { decimal } from "@/lib/study/figures";
import type { BarChart } from "@/lib/study/report";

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
