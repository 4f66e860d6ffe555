import { Portal } from "@rn-primitives/portal";
import { useId, type PropsWithChildren } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";

interface Props {
  title: string;
  /** For Back, Escape and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** Covers the screen for as long as it is rendered, and keeps focus and screen readers inside. */
export function Overlay({ title, onDismiss, children }: PropsWithChildren<Props>) {
  const id = useId();
  // iOS drops a modal that is presented while another, such as the file picker, is closing.
  if (Platform.OS === "ios") {
    return (
      <Portal name={id}>
        <View
          key={id}
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </Portal>
    );
  }
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
