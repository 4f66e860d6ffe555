import { StyleSheet, View } from "react-native";
import { phrase } from "@/lib/i18n";
import { range } from "@/lib/stats/arrays";
import { decimal } from "@/lib/study/figures";
import type { Axis } from "@/lib/study/report";
import { AppText } from "../basics/app-text";

const MOST_STEPS = 6;
const TICK_WIDTH = 96;

/** How far along the axis a value lies, from 0 to 1. */
export function along({ min, max }: Axis, value: number): number {
  return (value - min) / (max - min);
}

export const percentAlong = (axis: Axis, value: number) => `${100 * along(axis, value)}%` as const;

/** Whole-number ticks at steps of 1, 2 or 5 times a power of ten. */
export function ticksOf({ min, max }: Axis): number[] {
  const steps = range(4).flatMap((power) => [1, 2, 5].map((digit) => digit * 10 ** power));
  const step = steps.find((candidate) => (max - min) / candidate <= MOST_STEPS) ?? max - min;
  const first = Math.ceil(min / step);
  return range(Math.floor(max / step) - first + 1).map((index) => (first + index) * step);
}

/** The figures and title under a horizontal axis. */
export function AxisLabels({ axis, ticks = ticksOf(axis) }: { axis: Axis; ticks?: number[] }) {
  return (
    <View>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            centred
            size="small"
            colour="softInk"
            style={[styles.tick, { left: percentAlong(axis, tick) }]}
          >
            {decimal(tick, 0)}
          </AppText>
        ))}
      </View>
      <AppText centred size="small" colour="softInk">
        {phrase(axis.title)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: { flexDirection: "row" },
  // The margins cancel the width, so each label takes no room in the row yet still gives it a height.
  tick: { width: TICK_WIDTH, flexShrink: 0, marginHorizontal: -TICK_WIDTH / 2 },
});
