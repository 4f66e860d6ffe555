import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { canBePicked } from "@/lib/records/desk";
import { needsPouringAgain, type TrayStatus } from "@/lib/study/trays";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Drawer } from "../basics/drawer";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";
import { useReveal } from "../basics/scroller";
import { Tappable } from "../basics/tappable";

interface CellProps {
  number: number;
  status: TrayStatus;
  chosen: boolean;
  onPress: () => unknown;
}

function TrayCell({ number, status, chosen, onPress }: CellProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const view = useRef<View>(null);
  const reveal = useReveal();
  const [taken, repour] = [!canBePicked(status), needsPouringAgain(status)];
  const fill = chosen ? "accent" : taken ? "inactive" : repour ? "cautionWash" : "surface";
  const ink = chosen ? "onAccent" : taken ? "softInk" : "ink";
  return (
    <View ref={view} onLayout={chosen ? () => reveal(view.current) : undefined}>
      <Tappable
        role="radio"
        aria-label={t(
          repour ? "panel.trayToRepour" : status === "paper" ? "panel.trayOnPaper" : "panel.tray",
          { n: number },
        )}
        aria-checked={chosen}
        disabled={taken}
        onPress={onPress}
        style={[
          styles.cell,
          { backgroundColor: palette[fill], borderColor: palette[taken ? fill : "outline"] },
        ]}
      >
        <AppText bold={!taken} colour={ink}>
          {number}
        </AppText>
        {repour && <Icon name="refresh" size={16} colour={ink} />}
        {status === "paper" && <Icon name="ballot-outline" size={16} colour={ink} />}
      </Tappable>
    </View>
  );
}

interface Props {
  statuses: readonly TrayStatus[];
  current: number;
  onPick: (tray: number) => unknown;
  onClose: () => void;
}

export function TrayPicker({ statuses, current, onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Drawer title={t("panel.pickTray")} onClose={onClose}>
      <View style={[layout.stack, styles.content]}>
        <AppText colour="softInk">{t("panel.pickTrayHelp")}</AppText>
        <View role="radiogroup" aria-label={t("panel.pickTray")} style={layout.wrap}>
          {statuses.map((status, index) => (
            <TrayCell
              key={index}
              number={index + 1}
              status={status}
              chosen={index + 1 === current}
              onPress={() => onPick(index + 1)}
            />
          ))}
        </View>
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16 },
  cell: {
    minWidth: 59,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: CORNER,
  },
});
