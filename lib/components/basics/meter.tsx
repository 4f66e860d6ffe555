import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/theme";

export function Meter({ label, done, total }: { label: string; done: number; total: number }) {
  const palette = usePalette();
  const shown = Math.min(done, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={shown}
      style={[styles.track, { backgroundColor: palette.inactive }]}
    >
      <View
        style={{
          flex: 1,
          width: `${(100 * shown) / Math.max(1, total)}%`,
          backgroundColor: palette.accent,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden" },
});
