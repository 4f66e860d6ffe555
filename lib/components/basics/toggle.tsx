import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "@/lib/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { layout } from "./layout";
import { Tappable } from "./tappable";

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ label, on, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[layout.row, styles.toggle]}
    >
      <Icon
        name={on ? "toggle-switch" : "toggle-switch-off-outline"}
        size={48}
        colour={on ? "accentInk" : "softInk"}
      />
      <AppText style={layout.shrink}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_SIZE, maxWidth: "100%" },
});
