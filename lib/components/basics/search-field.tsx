import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { FONTS, TOUCH_SIZE, usePalette } from "@/lib/theme";
import { Icon } from "./icon";

export function SearchField({ onChange }: { onChange: (text: string) => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={t("list.search")}
        placeholder={t("list.search")}
        placeholderTextColor={palette.placeholder}
        clearButtonMode="always"
        enterKeyHint="search"
        onChangeText={onChange}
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
