import { createContext, useContext, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GestureRoot } from "@/lib/device/late-loading";
import { showToast } from "@/lib/device/toast";
import { noteError } from "@/lib/error-log";
import { useLateParts } from "@/lib/hooks/use-late-parts";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "./app-text";
import { IconAction } from "./button";
import { acceptsPress } from "./double-taps";
import { layout } from "./layout";
import { Overlay } from "./overlay";
import { Scroller } from "./scroller";

const WIDEST = 720;
const TALLEST_CONTENT_SHARE = 0.75;

interface Props {
  title: string;
  onClose: () => void;
}

/** The library renders the handle itself, and passes it no props of ours. */
const HeadingContext = createContext<Props>({ title: "", onClose: () => undefined });

function Heading() {
  const { t } = useTranslation();
  const { title, onClose } = useContext(HeadingContext);
  return (
    <View style={[styles.heading, { backgroundColor: usePalette().surface }]}>
      <AppText bold size="large" level={2} numberOfLines={2} style={layout.fill}>
        {title}
      </AppText>
      <IconAction icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

/** A bottom sheet, shown for as long as it is rendered. Its heading drags it down; its content only scrolls. */
export function Drawer({ title, onClose, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  // The screen beneath may hold a half-filled form, which a crash would lose.
  const parts = useLateParts((error) => {
    noteError("drawer", error);
    showToast(t("failure.read"));
    onClose();
  });
  if (!parts) return null;

  const { default: BottomSheet, BottomSheetView } = parts.sheets;
  return (
    <Overlay title={title} onDismiss={onClose}>
      <GestureRoot style={[layout.fill, { backgroundColor: palette.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => acceptsPress(event) && onClose()}
        />
        <HeadingContext value={{ title, onClose }}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={false}
            enableOverDrag={false}
            onClose={onClose}
            animationConfigs={{ duration: 180 }}
            handleComponent={Heading}
            backgroundComponent={null}
            style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
          >
            <BottomSheetView style={{ backgroundColor: palette.surface }}>
              <Scroller
                style={{ maxHeight: height * TALLEST_CONTENT_SHARE }}
                contentContainerStyle={[styles.content, { paddingBottom: 16 + bottom }]}
              >
                {children}
              </Scroller>
            </BottomSheetView>
          </BottomSheet>
        </HeadingContext>
      </GestureRoot>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    padding: 8,
    paddingLeft: 24,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
  },
  content: { paddingHorizontal: 8 },
});
