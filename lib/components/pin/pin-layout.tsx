import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLandscape } from "@/lib/hooks/use-landscape";
import { layout } from "../basics/layout";

/** Centres a keypad. What introduces it goes above, or beside it where that would push keys out of view. */
export function PinLayout({ intro, children }: PropsWithChildren<{ intro?: ReactNode }>) {
  const sideBySide = useLandscape();
  return (
    <View style={[styles.frame, sideBySide && styles.row]}>
      {intro !== undefined && (
        <View style={[layout.stack, sideBySide && layout.fill]}>{intro}</View>
      )}
      <View style={sideBySide && layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: "center", gap: 20 },
  row: { flexDirection: "row", alignItems: "center" },
});
