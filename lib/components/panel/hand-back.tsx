import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { admitLeader } from "@/lib/state/panel-thunks";
import { AppText } from "../basics/app-text";
import { Icon } from "../basics/icon";
import { Page } from "../basics/page";
import { HintButton } from "../hints/hint-button";
import { PinCheck } from "../pin/pin-check";
import { PinLayout } from "../pin/pin-layout";

export function HandBack({ thanks }: { thanks: boolean }) {
  const { t } = useTranslation();
  return (
    <Page
      title={t("app.name")}
      onBack={null}
      actions={<HintButton id="panel-forgotten-pin" topic={t("pin.forgotten")} />}
    >
      <PinLayout
        intro={
          <View style={styles.message}>
            <Icon
              name={thanks ? "check-circle-outline" : "lock-outline"}
              size={64}
              colour="accentInk"
            />
            <AppText centred size="large" colour="softInk">
              {t(thanks ? "panel.thanks" : "panel.locked")}
            </AppText>
            <AppText bold centred size="title" level={2}>
              {t("panel.handBack")}
            </AppText>
          </View>
        }
      >
        <PinCheck title={t("pin.leaderEnter")} judge={admitLeader} />
      </PinLayout>
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: 8, paddingBottom: 16 },
});
