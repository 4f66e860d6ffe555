import { Portal } from "@rn-primitives/portal";
import { useContext, useId, useLayoutEffect, type PropsWithChildren } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { ActivityArea, ActivityContext } from "./activity";

interface Props {
  title: string;
  /** For Back, Escape and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** Covers the screen for as long as it is rendered, and keeps focus and screen readers inside. */
export function Overlay({ title, onDismiss, children }: PropsWithChildren<Props>) {
  const id = useId();
  const content = <ActivityArea onTouch={useContext(ActivityContext)}>{children}</ActivityArea>;

  // Only a modal takes the keyboard away by itself, and nothing makes room for one that is open already.
  useLayoutEffect(() => {
    if (Platform.OS === "ios") Keyboard.dismiss();
  }, []);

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
          {content}
        </View>
      </Portal>
    );
  }
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {content}
    </Modal>
  );
}
