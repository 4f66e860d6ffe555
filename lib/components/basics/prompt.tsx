import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/theme";
import { AppText } from "./app-text";
import { Button } from "./button";
import { layout, Surface } from "./layout";
import { Overlay } from "./overlay";

interface Props {
  title: string;
  body?: string;
  /** Left out, the dialog cannot be dismissed. */
  onClose?: () => void;
  closeLabel?: string;
  action?: { label: string; onPress: () => unknown; danger?: boolean };
  /** A second answer, for a question that has two. */
  alternative?: { label: string; onPress: () => unknown };
}

/** A dialog, shown for as long as it is rendered. */
export function Prompt({
  title,
  body,
  onClose,
  closeLabel,
  action,
  alternative,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Overlay title={title} onDismiss={() => onClose?.()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: palette.scrim }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Surface style={[styles.box, { borderColor: palette.hairline }]}>
            <AppText bold size="large" level={2}>
              {title}
            </AppText>
            {body !== undefined && <AppText>{body}</AppText>}
            {children}
            <View style={[layout.wrap, styles.actions]}>
              {onClose && (
                <Button
                  look="plain"
                  label={closeLabel ?? t(action ? "common.cancel" : "common.close")}
                  onPress={onClose}
                />
              )}
              {alternative && <Button look="outlined" {...alternative} />}
              {action && (
                <Button
                  look={action.danger ? "danger" : "main"}
                  label={action.label}
                  onPress={action.onPress}
                />
              )}
            </View>
          </Surface>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 16 },
  box: { width: "100%", maxWidth: 560, padding: 24, paddingBottom: 16, borderWidth: 1 },
  actions: { justifyContent: "flex-end" },
});
