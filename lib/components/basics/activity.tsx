import { createContext, type PropsWithChildren } from "react";
import { View } from "react-native";
import { layout } from "./layout";

/** Tells overlays whom to report their touches to: they are drawn outside the screen that opened them. */
export const ActivityContext = createContext<() => void>(() => undefined);

export function ActivityArea({ onTouch, children }: PropsWithChildren<{ onTouch: () => void }>) {
  function overhear() {
    onTouch();
    return false;
  }
  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={overhear}>
      {children}
    </View>
  );
}
