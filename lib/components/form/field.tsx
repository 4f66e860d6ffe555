import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import type { HintId } from "@/assets/hints";
import { TOUCH_SIZE } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { layout } from "../basics/layout";
import { HintButton } from "../hints/hint-button";

export function FieldError({ text }: { text: string | undefined }) {
  return text === undefined ? null : (
    <AppText role="alert" size="small" colour="danger">
      {text}
    </AppText>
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
