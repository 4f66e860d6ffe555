import { useContext } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type ViewProps,
} from "react-native";
import { useKeptText } from "@/lib/hooks/use-kept-text";
import { parseWholeNumber } from "@/lib/study/typed-text";
import { CORNER, FONTS, usePalette } from "@/lib/theme";
import { Field, FieldError, type FieldProps } from "./field";
import { ReadOnlyContext, useProblem } from "./form-context";

export interface EntryProps extends Pick<
  TextInputProps,
  "placeholder" | "multiline" | "inputMode" | "autoFocus" | "selectTextOnFocus" | "onSubmitEditing"
> {
  label: string;
  /** Read once. There is no maxLength either, which would break Japanese composition on iOS. */
  initial: string;
  onChange: (text: string) => void;
  /** The name under which the form reports this entry's problems. */
  field?: string;
  error?: string;
  style?: ViewProps["style"];
}

export function Entry({ label, initial, onChange, field, error, style, ...rest }: EntryProps) {
  const palette = usePalette();
  const readOnly = useContext(ReadOnlyContext);
  const problem = useProblem(field) ?? error;
  const ground = readOnly ? palette.page : palette.surface;
  const text = useKeptText(initial, [palette.ink, ground], onChange);
  const edge =
    problem !== undefined ? palette.danger : readOnly ? palette.hairline : palette.outline;
  return (
    <View style={[styles.frame, style]}>
      <TextInput
        aria-label={label}
        aria-invalid={problem !== undefined}
        {...text}
        readOnly={readOnly}
        // Off, so that a browser or keyboard never offers one person's words to the next.
        autoComplete="off"
        // Android would drop Japanese conversion with it, and has plugins/private-keyboard.js instead.
        autoCorrect={Platform.OS === "android" ? undefined : false}
        autoCapitalize="none"
        placeholderTextColor={palette.placeholder}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          {
            color: palette.ink,
            borderColor: edge,
            backgroundColor: ground,
          },
        ]}
        {...rest}
      />
      <FieldError text={problem} />
    </View>
  );
}

export function TextField({ hint, help, ...entry }: FieldProps & EntryProps) {
  return (
    <Field label={entry.label} hint={hint} help={help}>
      <Entry {...entry} />
    </Field>
  );
}

interface NumberProps extends FieldProps {
  field: string;
  initial: number;
  /** Gets NaN for anything but a whole number. */
  onChange: (value: number) => void;
  signed?: boolean;
  /** What an empty field stands for. */
  blank?: number;
}

export function NumberField({ initial, onChange, signed, blank = NaN, ...rest }: NumberProps) {
  return (
    <TextField
      {...rest}
      // The numeric keypad has no minus sign.
      inputMode={signed ? "text" : "numeric"}
      initial={Number.isNaN(initial) || (initial === 0 && blank === 0) ? "" : String(initial)}
      onChange={(text) => onChange(text.trim() === "" ? blank : parseWholeNumber(text))}
    />
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  input: {
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 84, textAlignVertical: "top" },
});
