import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useWidth } from "@/lib/hooks/use-width";
import { usePalette } from "@/lib/theme";
import { ItemCard } from "../shared/item-card";

/** Touches this far beyond either end still count, so that 0 and 100 are easy to hit. */
const OVERHANG = 20;
const STEPS: Record<string, number | undefined> = {
  increment: 5,
  decrement: -5,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -100,
  End: 100,
};

interface Props {
  name: string;
  low: string;
  high: string;
  item: number;
  mark: number | null;
  onMark: (item: number, mark: number) => void;
}

/** A 0–100 line. It starts with no mark, which would anchor the panelist. */
export const LineItem = memo(function LineItem({ name, low, high, item, mark, onMark }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const set = (value: number) => onMark(item, Math.round(Math.min(100, Math.max(0, value))));
  const touch = ({ x }: { x: number }) =>
    width > 0 && set((100 * (x - OVERHANG)) / (width - 2 * OVERHANG));
  const nudge = (action: string) => {
    const step = STEPS[action];
    if (step !== undefined) set((mark ?? 50) + step);
    return step !== undefined;
  };

  // Only a tap or a sideways drag marks the line, so scrolling across it changes nothing.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onStart(touch)
      .onUpdate(touch),
    Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDistance(12).onStart(touch),
  );

  return (
    <ItemCard title={name} low={low} high={high} answered={mark !== null}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          tabIndex={0}
          accessibilityRole="adjustable"
          aria-label={name}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={mark ?? 50}
          aria-valuetext={mark === null ? t("sheet.unanswered") : String(mark)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
          onKeyDown={(event) => nudge(event.key) && event.preventDefault()}
          onLayout={onLayout}
          style={styles.touchArea}
        >
          <View style={[styles.ends, { borderColor: palette.softInk }]}>
            <View style={[styles.line, { backgroundColor: palette.softInk }]} />
          </View>
          <View style={styles.rail}>
            {mark !== null && (
              <View style={[styles.mark, { left: `${mark}%`, backgroundColor: palette.accent }]} />
            )}
          </View>
        </View>
      </GestureDetector>
    </ItemCard>
  );
});

const styles = StyleSheet.create({
  touchArea: { height: 56, justifyContent: "center", paddingHorizontal: OVERHANG - 1 },
  ends: { height: 20, justifyContent: "center", borderLeftWidth: 2, borderRightWidth: 2 },
  line: { height: 2 },
  rail: { position: "absolute", top: 6, bottom: 6, left: OVERHANG, right: OVERHANG },
  mark: { width: 8, height: "100%", marginLeft: -4, borderRadius: 4 },
});
