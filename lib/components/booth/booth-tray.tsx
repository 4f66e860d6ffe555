import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAbsence } from "@/lib/hooks/use-absence";
import type { Tray } from "@/lib/study/shapes";
import { ActivityArea } from "../basics/activity";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Surface } from "../basics/layout";
import { Page } from "../basics/page";
import { TrayCups } from "../serving/tray-cups";

interface Props {
  name: string;
  tray: Tray;
  onBegin: () => unknown;
  /** Also called when nobody has touched the tablet for a minute. */
  onLeave: () => void;
}

export function BoothTray({ name, tray, onBegin, onLeave }: Props) {
  const { t } = useTranslation();
  return (
    <ActivityArea onTouch={useAbsence(onLeave)}>
      <Page
        title={t("booth.person", { name })}
        onBack={null}
        actions={<Button look="outlined" label={t("booth.notMe")} onPress={onLeave} />}
        footer={<Button large label={t("panel.next")} onPress={onBegin} />}
      >
        <Surface style={styles.tray}>
          <AppText bold centred size="display" level={2}>
            {t("booth.take", { n: tray.number })}
          </AppText>
          <TrayCups large tray={tray} />
          <AppText centred colour="softInk">
            {t("booth.check")}
          </AppText>
        </Surface>
      </Page>
    </ActivityArea>
  );
}

const styles = StyleSheet.create({
  tray: { marginVertical: "auto", gap: 24, paddingVertical: 32 },
});
