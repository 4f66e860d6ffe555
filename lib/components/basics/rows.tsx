import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { layout } from "./layout";
import { Tappable } from "./tappable";

interface ActionRowProps {
  label: string;
  onPress: () => unknown;
  detail?: string;
  value?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  /** A second control at the end of the row. */
  beside?: ReactNode;
}

export function ActionRow({
  label,
  onPress,
  detail,
  value,
  icon,
  danger,
  disabled,
  beside,
}: ActionRowProps) {
  const quietOrDanger = danger ? "danger" : "softInk";
  const row = (
    <Tappable
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, disabled && styles.disabled, beside !== undefined && layout.fill]}
    >
      {icon && <Icon name={icon} size={28} colour={quietOrDanger} />}
      <View style={layout.fill}>
        <AppText size="large" colour={danger ? "danger" : "ink"}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText size="small" colour="softInk">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText colour="softInk">{value}</AppText>}
    </Tappable>
  );
  if (beside === undefined) return row;
  return (
    <View style={[styles.outer, styles.beside]}>
      {row}
      {beside}
    </View>
  );
}

interface FactRowProps {
  label: string;
  value: string;
  prominent?: boolean;
  beside?: ReactNode;
}

export const FactRow = memo(function FactRow({ label, value, prominent, beside }: FactRowProps) {
  const row = (
    <View style={[styles.fact, beside !== undefined && styles.tight]}>
      <AppText colour="softInk" style={layout.shrink}>
        {label}
      </AppText>
      <AppText bold={prominent} size={prominent ? "title" : "body"} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
  if (beside === undefined) return row;
  return (
    <View style={styles.outer}>
      {row}
      {beside}
    </View>
  );
});

const styles = StyleSheet.create({
  outer: { flexDirection: "row", alignItems: "center" },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.5 },
  beside: { paddingRight: 4 },
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 24,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  tight: { flex: 1, paddingRight: 0 },
  value: { flexShrink: 1, marginLeft: "auto" },
});
