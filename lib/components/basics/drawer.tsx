import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "./app-text";
import { IconAction } from "./button";
import { layout } from "./layout";
import { BOTH_ORIENTATIONS } from "./prompt";

const WIDEST = 720;
const TALLEST_SHARE = 0.88;

/**
 * A bottom sheet, shown for as long as it is rendered. The Modal around it
 * keeps focus and screen readers inside, and gives it Back and Escape.
 */
export function Drawer({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={BOTH_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          animationConfigs={{ duration: 180 }}
          maxDynamicContentSize={height * TALLEST_SHARE}
          handleComponent={null}
          backgroundComponent={null}
          style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
        >
          <BottomSheetScrollView style={[styles.sheet, { backgroundColor: palette.surface }]}>
            <View style={styles.heading}>
              <AppText bold size="large" level={2} style={layout.fill}>
                {title}
              </AppText>
              <IconAction icon="close" label={t("common.close")} onPress={onClose} />
            </View>
            <View style={[styles.content, { paddingBottom: 16 + bottom }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER },
  heading: { flexDirection: "row", alignItems: "center", padding: 8, paddingLeft: 24 },
  content: { paddingHorizontal: 8 },
});
