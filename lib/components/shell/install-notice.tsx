import { useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { installation } from "@/lib/device/install";
import { useAppSelector } from "@/lib/hooks/use-store";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Prompt } from "../basics/prompt";

/** Where a browser may erase the data, leads to installing the app. It never stands in the way. */
export function InstallNotice() {
  const { t } = useTranslation();
  const need = useSyncExternalStore(installation.subscribe, installation.need);
  const hasStudies = useAppSelector((state) => Boolean(state.studies.list?.length));
  const [explaining, setExplaining] = useState(false);
  if (need === null) return null;

  const lead = async () => setExplaining(!(await installation.offer()));
  return (
    <View style={styles.notice}>
      <Callout text={t(`install.${need}.${hasStudies ? "withStudies" : "beforeStudies"}`)}>
        <View style={styles.actions}>
          <Button
            look="outlined"
            label={t(`install.${need}.action`)}
            onPress={lead}
            style={styles.action}
          />
          <Button
            look="plain"
            label={t("notice.putAway")}
            onPress={installation.decline}
            style={styles.action}
          />
        </View>
      </Callout>
      {explaining && (
        <Prompt
          title={t(`install.${need}.title`)}
          body={t(`install.${need}.steps`)}
          onClose={() => setExplaining(false)}
        >
          {need === "homeScreen" && hasStudies && <AppText>{t("install.moving")}</AppText>}
        </Prompt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
});
