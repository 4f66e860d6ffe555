import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

/** Centres a keypad, with whatever introduces and follows it. */
export function PinLayout({ children }: PropsWithChildren) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: "center", gap: 20 },
});
