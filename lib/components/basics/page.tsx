import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { READABLE_WIDTH, usePalette, WIDE_WIDTH } from "@/lib/theme";
import { AppText } from "./app-text";
import { IconAction } from "./button";
import { Hairline, layout } from "./layout";
import { Scroller } from "./scroller";

export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface Props {
  title: string;
  /** Null for a screen that has nowhere to go back to. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
  /** Stays in view above the content. */
  header?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  wide?: boolean;
  /** For a page that is drawn over another, which stays the main one. */
  covering?: boolean;
  /** For content that scrolls by itself; give it `pageStyles.list`. */
  unscrolled?: boolean;
  /** A new value starts the content afresh, at its top. */
  contentKey?: string | number;
}

/** The frame of every screen: safe area, top bar, room for the keyboard, and a readable width. */
export function Page({
  title,
  onBack = goBack,
  actions,
  header,
  footer,
  wide,
  covering,
  unscrolled,
  contentKey,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const column = [pageStyles.column, wide && styles.wide];
  return (
    <SafeAreaView
      role={covering ? undefined : "main"}
      style={[layout.fill, { backgroundColor: usePalette().page }]}
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
          {onBack && <IconAction icon="arrow-left" label={t("common.back")} onPress={onBack} />}
          <AppText size="title" level={1} numberOfLines={2} style={layout.fill}>
            {title}
          </AppText>
          {actions}
        </View>
        {header}
        {unscrolled ? (
          children
        ) : (
          <Scroller key={contentKey} contentContainerStyle={[column, styles.content]}>
            {children}
          </Scroller>
        )}
        {footer !== undefined && (
          <>
            <Hairline />
            <View style={[column, styles.footer]}>{footer}</View>
          </>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const column = {
  alignSelf: "center",
  width: "100%",
  maxWidth: READABLE_WIDTH,
  paddingHorizontal: 16,
} as const;

/** For a FlatList. A tap waits for the batch of rows that is being drawn, so batches are small. */
export const LAZY_ROWS = { maxToRenderPerBatch: 3, windowSize: 3 };

export const pageStyles = StyleSheet.create({
  column,
  /** Its rows bring their own margins: where a FlatList's window ends in a gap, it draws every row. */
  list: { ...column, flexGrow: 1, paddingBottom: 16 },
});

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 64, paddingHorizontal: 8 },
  barWithoutBack: { paddingLeft: 20 },
  wide: { maxWidth: WIDE_WIDTH },
  content: { flexGrow: 1, gap: 12, paddingBottom: 24 },
  footer: { gap: 8, paddingVertical: 12 },
});
