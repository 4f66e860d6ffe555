import { useContext, useEffect, useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/theme";
import { AppText } from "../../basics/app-text";
import { layout, Surface } from "../../basics/layout";
import { useReveal } from "../../basics/scroller";
import { SoughtItemContext } from "./sought-item";

export interface ItemCardProps {
  /** Its place among the questions of the page. */
  item: number;
  title?: string;
  /** The words at the two ends of the scale. */
  low?: string;
  high?: string;
  answered: boolean;
  clashes?: boolean;
}

/** One question on a sheet, which says when it is still open or clashes with another. */
export function ItemCard({
  item,
  title,
  low,
  high,
  answered,
  clashes,
  children,
}: PropsWithChildren<ItemCardProps>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const view = useRef<View>(null);
  const reveal = useReveal();
  const sought = useContext(SoughtItemContext);
  useEffect(() => {
    if (sought?.item === item) reveal(view.current);
  }, [sought, item, reveal]);
  const alarm = clashes ? "danger" : sought?.item === item && !answered ? "caution" : null;
  const status = clashes ? t("sheet.clash") : answered ? "" : t("sheet.unanswered");
  return (
    <View ref={view} collapsable={false}>
      <Surface style={[styles.card, { borderColor: palette[alarm ?? "surface"] }]}>
        <View style={layout.row}>
          <AppText bold size="title" style={layout.fill}>
            {title}
          </AppText>
          <AppText size="small" bold={alarm !== null} colour={alarm ?? "softInk"}>
            {status || "\u00a0"}
          </AppText>
        </View>
        {low !== undefined && (
          <View style={layout.row}>
            <AppText size="large" style={layout.fill}>
              {low}
            </AppText>
            <AppText size="large" style={[layout.fill, styles.high]}>
              {high}
            </AppText>
          </View>
        )}
        {children}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 10, paddingTop: 6, borderWidth: 2 },
  high: { textAlign: "right" },
});
