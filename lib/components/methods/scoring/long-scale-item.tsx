import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { decimal } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { AppText } from "../../basics/app-text";
import { Button } from "../../basics/button";
import { welcomeRepeat } from "../../basics/double-taps";
import { layout } from "../../basics/layout";
import { ItemCard } from "../shared/item-card";
import { LineScale } from "../shared/line-scale";

interface Props {
  label: string;
  bounds: Bounds;
  mark: number | null;
  onMark: (mark: number) => void;
}

/** A score with too many steps for a button each: a line to come near it, and two buttons to reach it exactly. */
export function LongScaleItem({ label, bounds, mark, onMark }: Props) {
  const { t } = useTranslation();
  const stepButton = (step: number, end: number, name: "down" | "up") => (
    <Button
      look="outlined"
      label={t(`sheet.scoring.${name}`)}
      disabled={mark === null || mark === end}
      onPress={() => {
        welcomeRepeat();
        if (mark !== null) onMark(mark + step);
      }}
    />
  );
  return (
    <ItemCard
      item={0}
      low={t("sheet.scoring.lowEnd", { score: decimal(bounds.min, 0) })}
      high={t("sheet.scoring.highEnd", { score: decimal(bounds.max, 0) })}
      answered={mark !== null}
    >
      <LineScale label={label} bounds={bounds} mark={mark} onMark={onMark} />
      <View style={[layout.row, styles.steps]}>
        {stepButton(-1, bounds.min, "down")}
        <AppText bold centred size="display" aria-live="polite" style={layout.fill}>
          {mark === null ? "\u00a0" : decimal(mark, 0)}
        </AppText>
        {stepButton(1, bounds.max, "up")}
      </View>
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: "center", width: "100%", maxWidth: 440, paddingBottom: 4 },
});
