import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useLandscape } from "@/lib/hooks/use-landscape";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { layout } from "../basics/layout";

/** Below this height a dozen lines of the usual size would run under the footer, allergens and all. */
const ROOM_FOR_BODY_TEXT = 700;

/** The leader's note and a sheet's questions. In landscape a long note would push the codes out of view, so it stands beside them. */
export function NoteLayout({ note, children }: PropsWithChildren<{ note: string }>) {
  const sideBySide = useLandscape() && note !== "";
  const { height } = useWindowDimensions();
  const backgroundColor = usePalette().inactive;
  return (
    <View style={[styles.frame, sideBySide && styles.row]}>
      {note !== "" && (
        <View style={[styles.note, sideBySide && styles.beside, { backgroundColor }]}>
          <AppText size={height < ROOM_FOR_BODY_TEXT ? "small" : "body"}>{note}</AppText>
        </View>
      )}
      <View style={[styles.frame, sideBySide && layout.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, gap: 12 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 20 },
  note: { padding: 12, borderRadius: CORNER },
  beside: { width: "35%" },
});
