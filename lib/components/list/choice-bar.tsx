import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import type { StudySummary } from "@/lib/storage/repositories";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Hairline, layout } from "../basics/layout";
import { pageStyles } from "../basics/page";

interface Props {
  /** The studies that the search shows. */
  shown: readonly StudySummary[];
  chosen: ReadonlySet<string>;
  /** Null ends the choosing. */
  onChange: (chosen: ReadonlySet<string> | null) => void;
}

/** Below the list, while its rows are choices. A choice outlasts the search that found it. */
export function ChoiceBar({ shown, chosen, onChange }: Props) {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const back = BackHandler.addEventListener("hardwareBackPress", () => {
        onChange(null);
        return true;
      });
      return () => back.remove();
    }, [onChange]),
  );
  const hasAll = chosen.size > 0 && shown.every(({ id }) => chosen.has(id));
  return (
    <>
      <Hairline />
      <View style={[pageStyles.column, layout.wrap, styles.bar]}>
        <Button
          look="plain"
          label={t(hasAll ? "overview.choose.none" : "overview.choose.all")}
          onPress={() => onChange(new Set(hasAll ? [] : [...chosen, ...shown.map(({ id }) => id)]))}
        />
        <AppText aria-live="polite" colour="softInk">
          {t("overview.choose.count", { n: chosen.size })}
        </AppText>
        <Button
          label={t("overview.choose.open")}
          disabled={chosen.size === 0}
          onPress={() =>
            router.navigate({ pathname: "/overview", params: { ids: [...chosen].join() } })
          }
          style={styles.open}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 12 },
  open: { flexGrow: 1, maxWidth: 360, marginLeft: "auto" },
});
