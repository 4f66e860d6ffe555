import { memo, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSteady } from "@/lib/hooks/use-steady";
import { CORNER, TOUCH_SIZE, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/tappable";
import { Field, FieldError, type FieldProps } from "./field";
import { ReadOnlyContext, useProblem } from "./form-context";

export interface OptionsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

interface OptionProps {
  index: number;
  label: string;
  chosen: boolean;
  onPick: (index: number) => unknown;
}

const Option = memo(function Option({ index, label, chosen, onPick }: OptionProps) {
  const palette = usePalette();
  const readOnly = useContext(ReadOnlyContext);
  const live = chosen && !readOnly;
  const fill = live ? palette.accentWash : readOnly ? palette.page : palette.surface;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={readOnly}
      onPress={() => onPick(index)}
      style={[
        styles.option,
        { borderColor: live ? palette.accent : palette.hairline, backgroundColor: fill },
      ]}
    >
      <Icon
        name={chosen ? "radiobox-marked" : "radiobox-blank"}
        colour={live ? "accentInk" : "softInk"}
      />
      <AppText colour={readOnly && !chosen ? "softInk" : "ink"} style={layout.shrink}>
        {label}
      </AppText>
    </Tappable>
  );
});

export function Options<Value>({ label, options, value, onChange }: OptionsProps<Value>) {
  const pick = useSteady((index: number) => onChange(options[index].value));
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option, index) => (
        <Option
          key={String(option.value)}
          index={index}
          label={option.label}
          chosen={option.value === value}
          onPick={pick}
        />
      ))}
    </View>
  );
}

export function OptionField<Value>({
  hint,
  help,
  field,
  ...options
}: FieldProps & OptionsProps<Value> & { field?: string }) {
  return (
    <Field label={options.label} hint={hint} help={help}>
      <Options {...options} />
      <FieldError text={useProblem(field)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "100%",
    minHeight: TOUCH_SIZE,
    paddingLeft: 12,
    paddingRight: 16,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: CORNER,
  },
});
