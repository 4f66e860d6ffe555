import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { CORNER, TOUCH_SIZE, usePalette, type Colour } from "@/lib/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";

const LOOKS = {
  main: { ink: "onAccent", fill: "accent", edge: "accent" },
  outlined: { ink: "accentInk", fill: "surface", edge: "hairline" },
  plain: { ink: "accentInk" },
  danger: { ink: "danger" },
  disabled: { ink: "softInk", fill: "inactive", edge: "inactive" },
} satisfies Record<string, { ink: Colour; fill?: Colour; edge?: Colour }>;

interface Props {
  label: string;
  onPress: () => unknown;
  look?: Exclude<keyof typeof LOOKS, "disabled">;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  expanded?: boolean;
  style?: StyleProp<ViewStyle>;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  look = "main",
  icon,
  large,
  disabled,
  expanded,
  style,
  spokenLabel,
}: Props) {
  const palette = usePalette();
  const colours = LOOKS[disabled ? "disabled" : look];
  const box = "fill" in colours && {
    backgroundColor: palette[colours.fill],
    borderColor: palette[colours.edge],
  };
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, large && styles.large, box, style]}
    >
      {icon && <Icon name={icon} colour={colours.ink} />}
      <AppText
        bold
        centred
        size={large ? "title" : "body"}
        colour={colours.ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  size?: number;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, size = 30, disabled }: IconProps) {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.round}>
      <Icon name={icon} size={size} colour={disabled ? "hairline" : "softInk"} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER,
    borderWidth: 1,
    borderColor: "transparent",
  },
  large: { minHeight: 72 },
  label: { flexShrink: 1 },
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
