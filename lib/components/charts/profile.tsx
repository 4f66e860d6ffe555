import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { along, AxisLabels, ticksOf } from "./axis";
import type { LinePlotProps } from "./lines";
import { SeriesLine, type Point } from "./series-line";

const LARGEST_WORD_SHARE = 0.24;
const CHARACTER_WIDTH = 14;
const ROOM_FOR_EVERY_TICK = 220;
/** Room between the words and the plot's edge, for a mark that sits on it. */
const INSET = 16;

/** The SD profile: a row for each adjective pair, and a line down the rows for each sample. */
export function Profile({ chart: { axis, scales, series }, width, focus }: LinePlotProps) {
  const palette = usePalette();
  // Words wrap, so the lines follow the rows to wherever they were laid out.
  const [middles, setMiddles] = useState<Record<number, number>>({});
  const { fontScale } = useWindowDimensions();
  const longestWord = Math.max(...scales.flatMap(({ low, high }) => [low.length, high.length]));
  const wordWidth = Math.min(LARGEST_WORD_SHARE * width, longestWord * CHARACTER_WIDTH * fontScale);
  const margin = wordWidth + INSET;
  const x = (value: number) => margin + along(axis, value) * (width - 2 * margin);
  const measured = scales.every((_, row) => row in middles);

  return (
    <>
      <View>
        {scales.map(({ low, high }, row) => (
          <View
            key={row}
            style={styles.row}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [row]: layout.y + layout.height / 2 }))
            }
          >
            <AppText size="small" style={[styles.low, { width: wordWidth }]}>
              {low}
            </AppText>
            <View style={[styles.rule, { backgroundColor: palette.hairline }]} />
            <AppText size="small" style={{ width: wordWidth }}>
              {high}
            </AppText>
          </View>
        ))}
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {ticksOf(axis).map((tick) => (
            <Line
              key={tick}
              x1={x(tick)}
              x2={x(tick)}
              y1={0}
              y2="100%"
              stroke={tick === 0 ? palette.outline : palette.hairline}
            />
          ))}
          {measured &&
            series.map(({ values }, index) => (
              <SeriesLine
                key={index}
                index={index}
                points={values.map((value, row): Point => [x(value), middles[row]])}
                faded={focus !== null && focus !== index}
              />
            ))}
        </Svg>
      </View>
      <View style={{ paddingHorizontal: margin }}>
        <AxisLabels
          axis={axis}
          ticks={
            width - 2 * margin < ROOM_FOR_EVERY_TICK * fontScale
              ? [axis.min, 0, axis.max]
              : undefined
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: INSET,
    minHeight: 44,
    paddingVertical: 4,
  },
  low: { textAlign: "right" },
  rule: { flex: 1, height: 1 },
});
