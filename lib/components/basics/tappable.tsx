import { useRef } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { usePalette } from "@/lib/theme";
import { acceptsPress, type PressEvent } from "./double-taps";

interface Props extends Omit<PressableProps, "onPress" | "style"> {
  /** While a promise that it returns is pending, further taps are ignored. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ onPress, style, role = "button", ...rest }: Props) {
  const palette = usePalette();
  const busy = useRef(false);

  function press(event?: PressEvent) {
    if (!acceptsPress(event) || busy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    busy.current = true;
    void result.finally(() => (busy.current = false));
  }

  // In a browser, Space presses only buttons unless it is told otherwise.
  const pressOnSpace: Props["onKeyDown"] = (event) => {
    if (event.key !== " " || role === "button" || rest.disabled) return;
    event.preventDefault();
    press();
  };

  return (
    <Pressable
      role={role}
      onPress={press}
      android_ripple={{ color: palette.press, foreground: true }}
      style={({ pressed }) => [
        styles.clip,
        style,
        pressed && Platform.OS !== "android" && styles.pressed,
      ]}
      onKeyDown={pressOnSpace}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden", outlineOffset: -2 },
  pressed: { opacity: 0.6 },
});
