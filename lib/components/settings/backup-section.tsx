import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { restoreFromFile, shareBackup, type Notice } from "@/lib/state/backup-thunks";
import { Divided, Section } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Prompt } from "../basics/prompt";
import { ActionRow } from "../basics/rows";

export function BackupSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function run(work: typeof shareBackup) {
    setNotice(await dispatch(work((done, total) => setProgress({ done, total }))));
    setProgress(null);
  }

  return (
    <Section title={t("settings.backup")}>
      <Divided>
        <ActionRow
          label={t("settings.export")}
          detail={t("settings.exportDetail")}
          onPress={() => run(shareBackup)}
        />
        <ActionRow
          label={t("settings.restore")}
          detail={t("settings.restoreDetail")}
          onPress={() => run(restoreFromFile)}
        />
      </Divided>
      {progress && (
        <Prompt title={t("backup.working")}>
          <Meter label={t("backup.working")} {...progress} />
        </Prompt>
      )}
      {notice && (
        <Prompt
          title={phrase(notice.title)}
          body={phrase(notice.body)}
          onClose={() => setNotice(null)}
        />
      )}
    </Section>
  );
}
