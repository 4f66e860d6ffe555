import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { CORNER, TOUCH_SIZE, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/tappable";

export const SWATCH = { width: 40, height: 20 };

interface Props {
  entries: { label: string; swatch: ReactNode }[];
  /** Given, an entry can be tapped to bring its series forward. */
  focus?: { index: number | null; onChange: (index: number | null) => void };
}

export function Legend({ entries, focus }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, swatch }, index) => {
        const content = (
          <>
            <Svg {...SWATCH} style={styles.swatch}>
              {swatch}
            </Svg>
            <AppText size="small" style={layout.shrink}>
              {label}
            </AppText>
          </>
        );
        if (!focus) {
          return (
            <View key={index} style={styles.entry}>
              {content}
            </View>
          );
        }
        const focused = focus.index === index;
        return (
          <Tappable
            key={index}
            role="checkbox"
            aria-checked={focused}
            onPress={() => focus.onChange(focused ? null : index)}
            style={[
              styles.entry,
              styles.tappable,
              focused && { backgroundColor: palette.accentWash },
            ]}
          >
            {content}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 8,
  },
  tappable: { minHeight: TOUCH_SIZE, borderRadius: CORNER },
  swatch: { flexShrink: 0 },
});
