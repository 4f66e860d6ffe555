import { useMemo, useState, type ReactNode } from "react";
import { Animated, PanResponder, Platform, StyleSheet, View } from "react-native";
import { CORNER } from "@/lib/theme";

/** A finger must go this far, and more sideways than up or down, before it drags the row. */
const SLOP = 10;
/** A flick counts for as far as it would carry in this time. */
const CARRY_MS = 100;

interface Props {
  /** The width of what is behind the row. */
  reach: number;
  behind: (close: () => void) => ReactNode;
  /** Is told whether the row is out of its place. */
  children: (isOut: boolean) => ReactNode;
}

/** A row that slides left. Gesture-handler's would load Reanimated, and run it for each row, before the first screen. */
export function Swipeable({ reach, behind, children }: Props) {
  const [isOut, setOut] = useState(false);
  const { shift, close, panHandlers } = useMemo(() => slider(reach, setOut), [reach]);
  return (
    <View style={styles.frame} {...panHandlers}>
      {isOut && <View style={[styles.behind, { width: reach }]}>{behind(close)}</View>}
      <Animated.View style={{ transform: [{ translateX: shift }] }}>
        {children(isOut)}
      </Animated.View>
    </View>
  );
}

function slider(reach: number, setOut: (isOut: boolean) => void) {
  const shift = new Animated.Value(0);
  let rest = 0;

  function settle(toValue: number) {
    rest = toValue;
    Animated.timing(shift, {
      toValue,
      duration: 150,
      useNativeDriver: Platform.OS !== "web",
    }).start(({ finished }) => finished && setOut(toValue !== 0));
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > Math.max(SLOP, Math.abs(dy)),
    onPanResponderGrant: () => setOut(true),
    onPanResponderMove: (_, { dx }) => shift.setValue(Math.min(0, Math.max(-reach, rest + dx))),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx, vx }) =>
      settle(rest + dx + vx * CARRY_MS < -reach / 2 ? -reach : 0),
    onPanResponderTerminate: () => settle(rest),
  });
  return { shift, panHandlers, close: () => settle(0) };
}

const styles = StyleSheet.create({
  frame: {
    marginBottom: 8,
    borderRadius: CORNER,
    overflow: "hidden",
    // Or a browser would take a sideways drag for scrolling, selecting or going back.
    ...Platform.select({ web: { touchAction: "pan-y", userSelect: "none" } }),
  },
  behind: { position: "absolute", top: 0, right: 0, bottom: 0 },
});
