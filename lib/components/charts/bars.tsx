import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { phrase } from "@/lib/i18n";
import { barFigures } from "@/lib/export/bar-figures";
import type { BarChart } from "@/lib/study/report";
import { usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { layout } from "../basics/layout";
import { along, AxisLabels, percentAlong, ticksOf } from "./axis";
import { Legend, SWATCH } from "./legend";

const BAR = 22;
const GAP = 6;

/** Horizontal bars, each under its own label, so that a long label costs no width. */
export function Bars({ chart }: { chart: BarChart }) {
  const palette = usePalette();
  const { axis, rows, series = [], marker } = chart;
  // The second series is hollow, so that the two differ in more than colour.
  const paint = (index: number) =>
    index === 0
      ? { fill: palette.accent }
      : { fill: "none", stroke: palette.softInk, strokeWidth: 2 };
  const markerPaint = { stroke: palette.ink, strokeWidth: 3, strokeDasharray: "5 3" };
  const upright = (value: number) => ({
    x1: percentAlong(axis, value),
    x2: percentAlong(axis, value),
    y1: 0,
    y2: "100%",
  });
  const description = rows
    .map((row) => `${phrase(row.label)} ${barFigures(chart, row.values)}`)
    .join(", ");

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${phrase(chart.title)}: ${description}`}
        style={styles.plot}
      >
        {rows.map(({ label, values, hollow }, row) => (
          <View key={row}>
            <View style={styles.caption}>
              <AppText style={layout.shrink}>{phrase(label)}</AppText>
              <AppText bold style={styles.figure}>
                {barFigures(chart, values)}
              </AppText>
            </View>
            <Svg width="100%" height={GAP + values.length * (BAR + GAP)}>
              {ticksOf(axis).map((tick) => (
                <Line
                  key={tick}
                  {...upright(tick)}
                  stroke={tick === 0 ? palette.outline : palette.hairline}
                  strokeWidth={tick === 0 ? 2 : 1}
                />
              ))}
              {values.map((value, index) => (
                <Rect
                  key={index}
                  x={percentAlong(axis, Math.min(0, value))}
                  y={GAP + index * (BAR + GAP)}
                  width={`${100 * Math.abs(along(axis, value) - along(axis, 0))}%`}
                  height={BAR}
                  {...paint(hollow ? 1 : index)}
                />
              ))}
              {marker && (row === 0 || !marker.firstRowOnly) && (
                <Line {...upright(marker.value)} {...markerPaint} />
              )}
            </Svg>
          </View>
        ))}
        <AxisLabels axis={axis} />
      </View>
      {(marker !== undefined || series.length > 0) && (
        <Legend
          entries={[
            ...series.map((name, index) => ({
              label: phrase(name),
              swatch: (
                <Rect
                  x={1}
                  y={3}
                  width={SWATCH.width - 2}
                  height={SWATCH.height - 6}
                  {...paint(index)}
                />
              ),
            })),
            ...(marker
              ? [
                  {
                    label: phrase(marker.label),
                    swatch: <Line x1="50%" x2="50%" y1={0} y2="100%" {...markerPaint} />,
                  },
                ]
              : []),
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { gap: 6, paddingHorizontal: 12 },
  caption: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  figure: { flexShrink: 1, marginLeft: "auto" },
});
