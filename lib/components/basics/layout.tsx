import { Children, Fragment, memo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "./app-text";

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  stack: { gap: 12 },
  /** Shares a wrapping row where there is room, and takes a line of its own where there is not. */
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});

export function Surface({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const { surface } = usePalette();
  return (
    <View
      style={[styles.surface, !flush && styles.padded, { backgroundColor: surface }, style]}
      {...rest}
    />
  );
}

export const Hairline = memo(function Hairline() {
  return <View style={[styles.hairline, { backgroundColor: usePalette().hairline }]} />;
});

/** A surface with a hairline between its children. */
export function Divided({ children }: PropsWithChildren) {
  return (
    <Surface flush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

export function Section({
  title,
  beside,
  children,
}: PropsWithChildren<{ title: string; beside?: ReactNode }>) {
  return (
    <View>
      <View style={styles.heading}>
        <AppText bold level={2} colour="accentInk" style={layout.shrink}>
          {title}
        </AppText>
        {beside}
      </View>
      <View style={layout.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: CORNER, overflow: "hidden" },
  padded: { padding: 16, gap: 12 },
  hairline: { height: StyleSheet.hairlineWidth },
  heading: { flexDirection: "row", alignItems: "center", minHeight: 48, paddingLeft: 4 },
});
