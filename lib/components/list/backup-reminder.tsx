import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { readBackupStatus, exportBackup } from "@/lib/state/backup-thunks";
import { toTheDay } from "@/lib/study/times";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Hairline, layout } from "../basics/layout";
import { pageStyles } from "../basics/page";
import { useFileJob } from "../files/use-file-job";

/** Stands at the foot of the list, where its coming and going moves no row. */
export function BackupReminder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, dialog } = useFileJob();
  const { answersLeftOut: n, writtenAt } = useAppSelector((state) => state.studies.backup);
  useFocusEffect(useCallback(() => void dispatch(readBackupStatus()), [dispatch]));

  return (
    <>
      {n > 0 && (
        <>
          <Hairline />
          <View style={[pageStyles.column, layout.wrap, styles.bar]}>
            <AppText size="small" colour="softInk" style={layout.column}>
              {writtenAt === null
                ? t("backup.leftOut", { n })
                : t("backup.leftOutSince", { n, day: toTheDay(writtenAt) })}
            </AppText>
            <Button
              look="plain"
              icon="export-variant"
              label={t("settings.export")}
              onPress={() => run(exportBackup)}
            />
          </View>
        </>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "flex-end", paddingVertical: 4, rowGap: 0 },
});
