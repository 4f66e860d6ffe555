import { StyleSheet, TextInput, View } from "react-native";
import { useKeptText } from "@/lib/hooks/use-kept-text";
import { FONTS, TOUCH_SIZE, usePalette } from "@/lib/theme";
import { Icon } from "./icon";

export function SearchField({
  label,
  onChange,
}: {
  label: string;
  onChange: (text: string) => void;
}) {
  const palette = usePalette();
  const text = useKeptText("", [palette.ink, palette.surface], onChange);
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.placeholder}
        clearButtonMode="always"
        enterKeyHint="search"
        {...text}
        style={[styles.pill, { color: palette.ink, backgroundColor: palette.surface }]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  pill: {
    minHeight: TOUCH_SIZE,
    paddingLeft: 48,
    paddingRight: 16,
    borderRadius: 100,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  icon: { position: "absolute", left: 16, pointerEvents: "none" },
});
