import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { layout } from "./layout";

const TONES = {
  accent: { ink: "accentInk", wash: "accentWash" },
  caution: { ink: "caution", wash: "cautionWash" },
  danger: { ink: "danger", wash: "dangerWash" },
  quiet: { ink: "softInk", wash: "inactive" },
} as const;

export type Tone = keyof typeof TONES;

export function Callout({
  tone = "caution",
  text,
  children,
}: PropsWithChildren<{ tone?: Tone; text: string }>) {
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.callout, { backgroundColor: usePalette()[wash] }]}>
      <View style={layout.row}>
        {tone === "caution" && <Icon name="alert-outline" colour={ink} />}
        <AppText colour={tone === "caution" ? ink : "ink"} style={layout.fill}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function Tag({ tone, text }: { tone: Tone; text: string }) {
  const { ink, wash } = TONES[tone];
  return (
    <AppText
      bold
      size="small"
      colour={ink}
      style={[styles.tag, { backgroundColor: usePalette()[wash] }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  callout: { gap: 12, padding: 12, borderRadius: CORNER },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: CORNER,
    overflow: "hidden",
  },
});
