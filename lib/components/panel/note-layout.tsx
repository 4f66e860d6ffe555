import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useLandscape } from "@/lib/hooks/use-landscape";
import { Callout } from "../basics/callout";
import { layout } from "../basics/layout";

/** The leader's note and a sheet's questions. In landscape a long note would push the codes out of view, so it stands beside them. */
export function NoteLayout({ note, children }: PropsWithChildren<{ note: string }>) {
  const sideBySide = useLandscape() && note !== "";
  return (
    <View style={[styles.frame, sideBySide && styles.row]}>
      {note !== "" && (
        <View style={sideBySide && styles.note}>
          <Callout tone="quiet" text={note} />
        </View>
      )}
      <View style={[styles.frame, sideBySide && layout.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, gap: 12 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 20 },
  note: { width: "32%" },
});
