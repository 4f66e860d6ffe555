import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { memo } from "react";
import type { ICON_NAMES } from "@/assets/icons";
import { usePalette, type Colour } from "@/lib/theme";

export type IconName = (typeof ICON_NAMES)[number];

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  colour = "softInk",
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
});
