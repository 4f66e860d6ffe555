import type { PropsWithChildren } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { CORNER, usePalette } from "@/lib/theme";
import { Tappable } from "../../basics/tappable";

interface Props {
  label: string;
  chosen: boolean;
  /** Chosen, but for another item as well. */
  clashes?: boolean;
  onPress: () => void;
  style: ViewProps["style"];
}

export const choiceInk = (chosen: boolean, clashes = false) =>
  !chosen ? "ink" : clashes ? "danger" : "onAccent";

/** One answer on a sheet. All look alike until one is chosen. */
export function Choice({
  label,
  chosen,
  clashes,
  onPress,
  style,
  children,
}: PropsWithChildren<Props>) {
  const palette = usePalette();
  const [backgroundColor, borderColor] = !chosen
    ? [palette.surface, palette.outline]
    : clashes
      ? [palette.dangerWash, palette.danger]
      : [palette.accent, palette.accent];
  return (
    <Tappable
      role="radio"
      hitSlop={2}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, { backgroundColor, borderColor }, style]}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: "center", justifyContent: "center", borderWidth: 1, borderRadius: CORNER },
});
