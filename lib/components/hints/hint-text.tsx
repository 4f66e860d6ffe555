import { View } from "react-native";
import { useLateParts } from "@/lib/hooks/use-late-parts";
import { FONTS, usePalette } from "@/lib/theme";

export function HintText({ markdown }: { markdown: string }) {
  const palette = usePalette();
  const Markdown = useLateParts()?.Markdown;
  if (!Markdown) return null;
  // The bold face is a font of its own, so a bold weight on top would be faked or fall back.
  const bold = { fontFamily: FONTS.bold, fontWeight: "normal" } as const;
  return (
    <View style={{ paddingHorizontal: 16 }}>
      <Markdown
        style={{
          body: { color: palette.ink, fontFamily: FONTS.regular, fontSize: 17, lineHeight: 29 },
          heading3: { ...bold, color: palette.accentInk, fontSize: 17, marginTop: 8 },
          paragraph: { marginTop: 0, marginBottom: 10 },
          bullet_list: { marginBottom: 10 },
          strong: bold,
        }}
      >
        {markdown}
      </Markdown>
    </View>
  );
}
