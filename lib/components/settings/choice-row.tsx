import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Drawer } from "../basics/drawer";
import { ActionRow } from "../basics/rows";
import { Options, type OptionsProps } from "../form/option-field";

/** A row that shows a setting's value, and opens a bottom sheet to change it. */
export function ChoiceRow<Value>({ label, options, value, onChange }: OptionsProps<Value>) {
  const [open, setOpen] = useState(false);

  function choose(next: Value) {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <ActionRow
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Drawer title={label} onClose={() => setOpen(false)}>
          <View style={styles.options}>
            <Options label={label} options={options} value={value} onChange={choose} />
          </View>
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { padding: 16, paddingTop: 0 },
});
