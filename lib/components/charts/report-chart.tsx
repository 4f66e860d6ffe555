import { memo, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { drawChart } from "@/lib/charts";
import { chartAlternative } from "@/lib/export/chart-figures";
import { phrase } from "@/lib/i18n";
import type { Chart } from "@/lib/study/report";
import { Section, Surface } from "../basics/layout";
import { HintButton } from "../hints/hint-button";
import { Legend } from "./legend";
import { Picture } from "./picture";
import { SavePicture } from "./save-picture";

const PADDING = 16;
/** The top bar, the footer, and a chart's own heading, padding and legend. */
const HEIGHT_AROUND = 320;
const TALLEST = 520;
const TABLET_WIDTH = 500;

interface Props {
  chart: Chart;
  /** What the chart is of, which a saved picture must say by itself. */
  subject: string;
  width: number;
}

/** The width is given and not measured, so that the chart is there in the screen's first frame. */
export const ReportChart = memo(function ReportChart({ chart, subject, width }: Props) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [focus, setFocus] = useState<number | null>(null);
  const height = Math.min(TALLEST, windowHeight - HEIGHT_AROUND);
  const hasLines = chart.kind === "radar" || chart.kind === "profile";
  // SVG text does not follow the system's text size by itself.
  const size = fontScale * (width < TABLET_WIDTH ? 14 : chart.kind === "bars" ? 20 : 16);
  const drawing = useMemo(
    () => drawChart(chart, { width: width - 2 * PADDING, height, size, words: phrase }),
    [chart, width, height, size],
  );
  const title = phrase(chart.title);
  const hint = "hint" in chart ? chart.hint : undefined;

  return (
    <Section
      title={title}
      beside={
        <>
          {hint && <HintButton id={hint} topic={title} />}
          <SavePicture chart={chart} subject={subject} />
        </>
      }
    >
      <Surface flush style={styles.chart}>
        {hasLines && (
          <Legend
            labels={chart.series.map(({ label }) => label)}
            focus={focus}
            onFocus={setFocus}
          />
        )}
        <View accessible role="img" aria-label={chartAlternative(chart)}>
          <Picture drawing={drawing} focus={focus} />
        </View>
      </Surface>
    </Section>
  );
});

const styles = StyleSheet.create({
  chart: { padding: PADDING, gap: 4 },
});
