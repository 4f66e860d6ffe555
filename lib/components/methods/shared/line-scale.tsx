import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLateParts } from "@/lib/hooks/use-late-parts";
import { useWidth } from "@/lib/hooks/use-width";
import { decimal } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { usePalette } from "@/lib/theme";

/** Touches this far beyond either end still count, so that the ends are easy to hit. */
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
  Home: -Infinity,
  End: Infinity,
};

interface Props {
  label: string;
  bounds: Bounds;
  mark: number | null;
  onMark: (mark: number) => void;
}

/** A line that is marked in whole numbers. It starts with no mark, which would anchor the panelist. */
export function LineScale({ label, bounds: { min, max }, mark, onMark }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const parts = useLateParts();
  if (!parts) return <View style={styles.touchArea} />;

  const { Gesture, GestureDetector } = parts.gestures;
  const span = max - min;
  const position = mark ?? min + Math.round(span / 2);
  const set = (value: number) => onMark(min + Math.round(Math.min(span, Math.max(0, value - min))));
  const touch = ({ x }: { x: number }) =>
    width > 0 && set(min + (span * (x - OVERHANG)) / (width - 2 * OVERHANG));
  const nudge = (action: string) => {
    const step = STEPS[action];
    if (step !== undefined) set(position + step);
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
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={position}
        aria-valuetext={mark === null ? t("sheet.unanswered") : decimal(mark, 0)}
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
            <View
              style={[
                styles.mark,
                { left: `${(100 * (mark - min)) / span}%`, backgroundColor: palette.accent },
              ]}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: 56, justifyContent: "center", paddingHorizontal: OVERHANG - 1 },
  ends: { height: 20, justifyContent: "center", borderLeftWidth: 2, borderRightWidth: 2 },
  line: { height: 2 },
  rail: { position: "absolute", top: 6, bottom: 6, left: OVERHANG, right: OVERHANG },
  mark: { width: 8, height: "100%", marginLeft: -4, borderRadius: 4 },
});
