import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { needsPouringAgain, type TrayStatus } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Drawer } from "../basics/drawer";
import { layout } from "../basics/layout";
import { Options } from "../form/option-field";

interface Props {
  statuses: readonly TrayStatus[];
  current: number;
  onPick: (tray: number) => void;
  onClose: () => void;
}

export function TrayPicker({ statuses, current, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const open = statuses.flatMap((status, index) => (status === "served" ? [] : [index + 1]));
  const options = [...new Set([...open, current])].map((n) => ({
    value: n,
    label: t(needsPouringAgain(statuses[n - 1]) ? "panel.trayToRepour" : "panel.tray", { n }),
  }));
  return (
    <Drawer title={t("panel.pickTray")} onClose={onClose}>
      <View style={[layout.stack, styles.content]}>
        <AppText colour="softInk">{t("panel.pickTrayHelp")}</AppText>
        <Options label={t("panel.pickTray")} options={options} value={current} onChange={onPick} />
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16 },
});
