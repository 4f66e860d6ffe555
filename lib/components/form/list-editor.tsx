import { useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Bounds } from "@/lib/study/limits";
import { Button, IconAction } from "../basics/button";
import { layout } from "../basics/layout";
import { FieldError } from "./field";
import { ReadOnlyContext, useProblem } from "./form-context";

interface Props<Item> {
  field: string;
  items: Item[];
  bounds: Bounds;
  onChange: (items: Item[]) => void;
  blank: () => Item;
  addLabel: string;
  nameOf: (index: number) => string;
  children: (item: Item, index: number, change: (changes: Partial<Item>) => void) => ReactNode;
}

/** Rows that can be added and removed within bounds. */
export function ListEditor<Item extends { id: string }>({
  field,
  items,
  bounds,
  onChange,
  blank,
  addLabel,
  nameOf,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  const resizable = !useContext(ReadOnlyContext) && bounds.min < bounds.max;
  const full = items.length >= bounds.max;
  return (
    <View style={layout.stack}>
      {items.map((item, index) => (
        <View key={item.id} style={styles.row}>
          <View style={styles.content}>
            {children(item, index, (changes) =>
              onChange(items.map((other) => (other === item ? { ...item, ...changes } : other))),
            )}
          </View>
          {resizable && (
            <IconAction
              icon="close"
              size={24}
              label={t("setup.remove", { name: nameOf(index) })}
              disabled={items.length <= bounds.min}
              onPress={() => onChange(items.filter((other) => other !== item))}
            />
          )}
        </View>
      ))}
      <FieldError text={useProblem(field)} />
      {resizable && (
        <Button
          look="plain"
          icon={full ? undefined : "plus"}
          label={full ? t("setup.full", { max: bounds.max }) : addLabel}
          disabled={full}
          onPress={() => onChange([...items, blank()])}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: 8 },
  add: { alignSelf: "flex-start", paddingLeft: 4 },
});
