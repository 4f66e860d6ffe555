import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { exportBackup, readBackupStatus } from "@/lib/state/backup-thunks";
import { restoreFromFiles } from "@/lib/state/restore-thunks";
import { toTheMinute } from "@/lib/study/times";
import { Divided, Section } from "../basics/layout";
import { ActionRow, FactRow } from "../basics/rows";
import { useFileJob } from "../files/use-file-job";

export function BackupSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, dialog } = useFileJob();
  const { writtenAt } = useAppSelector((state) => state.studies.backup);
  useEffect(() => void dispatch(readBackupStatus()), [dispatch]);

  return (
    <Section title={t("settings.backup")}>
      <Divided>
        <ActionRow
          label={t("settings.export")}
          detail={t("settings.exportDetail")}
          onPress={() => run(exportBackup)}
        />
        <ActionRow
          label={t("settings.restore")}
          detail={t("settings.restoreDetail")}
          onPress={() => run(restoreFromFiles)}
        />
        <FactRow
          label={t("backup.lastWritten")}
          value={writtenAt === null ? t("backup.never") : toTheMinute(writtenAt)}
        />
      </Divided>
      {dialog}
    </Section>
  );
}
