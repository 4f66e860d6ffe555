import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { swatchOf } from "@/lib/charts/series";
import { CORNER, TOUCH_SIZE, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/tappable";
import { Picture } from "./picture";

const SWATCH_SIZE = 15;

interface Props {
  labels: string[];
  focus: number | null;
  onFocus: (series: number | null) => void;
}

/** Names the lines of a chart. An entry can be tapped to bring its line forward. */
export function Legend({ labels, focus, onFocus }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View>
      <View style={styles.legend}>
        {labels.map((label, series) => (
          <Tappable
            key={series}
            role="checkbox"
            aria-checked={focus === series}
            onPress={() => onFocus(focus === series ? null : series)}
            style={[
              layout.row,
              styles.entry,
              focus === series && { backgroundColor: palette.accentWash },
            ]}
          >
            <Picture drawing={swatchOf(series, SWATCH_SIZE)} />
            <AppText style={layout.shrink}>{label}</AppText>
          </Tappable>
        ))}
      </View>
      <AppText centred size="small" colour="softInk">
        {t("chart.tapLegend")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  entry: { maxWidth: "100%", minHeight: TOUCH_SIZE, paddingHorizontal: 8, borderRadius: CORNER },
});
