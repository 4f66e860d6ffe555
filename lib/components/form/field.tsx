import { useContext, useEffect, useRef, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import type { HintId } from "@/assets/hints";
import { TOUCH_SIZE } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { layout } from "../basics/layout";
import { useReveal } from "../basics/scroller";
import { HintButton } from "../hints/hint-button";
import { RefusalsContext } from "./form-context";

export function FieldError({ text }: { text: string | undefined }) {
  const view = useRef<View>(null);
  const reveal = useReveal();
  const refusals = useContext(RefusalsContext);
  // Only a refused save scrolls: an error that comes up while typing must not move the form.
  useEffect(() => {
    if (refusals > 0) reveal(view.current);
  }, [refusals, reveal]);
  return text === undefined ? null : (
    <View ref={view} collapsable={false}>
      <AppText role="alert" size="small" colour="danger">
        {text}
      </AppText>
    </View>
  );
}

export interface FieldProps {
  label: string;
  hint?: HintId;
  help?: string;
}

/** A label with its "i", above a control. */
export function Field({ label, hint, help, children }: PropsWithChildren<FieldProps>) {
  return (
    <View>
      <View style={styles.label}>
        <AppText bold style={layout.shrink}>
          {label}
        </AppText>
        {hint && <HintButton id={hint} topic={label} />}
      </View>
      <View style={styles.control}>
        {children}
        {help !== undefined && (
          <AppText size="small" colour="softInk">
            {help}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_SIZE },
  control: { gap: 8 },
});
