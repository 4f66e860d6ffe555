import { memo } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { FONTS, usePalette, type Colour } from "@/lib/theme";

interface Props extends TextProps {
  size?: "small" | "body" | "large" | "title" | "display";
  colour?: Colour;
  bold?: boolean;
  centred?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export const AppText = memo(function AppText({
  size = "body",
  colour = "ink",
  bold,
  centred,
  level,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        styles[size],
        bold ? styles.bold : styles.regular,
        centred && styles.centred,
        palette.inks[colour],
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  centred: { textAlign: "center" },
  small: { fontSize: 14, lineHeight: 21 },
  body: { fontSize: 17, lineHeight: 27 },
  large: { fontSize: 20, lineHeight: 31 },
  title: { fontSize: 24, lineHeight: 36 },
  display: { fontSize: 36, lineHeight: 48 },
});
