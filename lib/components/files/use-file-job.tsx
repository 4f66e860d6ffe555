import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import type { FileJob, Notice } from "@/lib/state/backup-thunks";
import { AppText } from "../basics/app-text";
import { Meter } from "../basics/meter";
import { Prompt } from "../basics/prompt";
import { showStudy } from "../shell/show-study";

const REDRAW_MS = 200;

/** Runs work with a file. Render `dialog`, which shows its progress and then what it has to say. */
export function useFileJob() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function run(job: FileJob) {
    setNotice(null);
    let shownAt = -Infinity;
    async function report(done: number, total: number) {
      if (performance.now() - shownAt < REDRAW_MS) return;
      shownAt = performance.now();
      setProgress({ done, total });
      await new Promise((resolve) => setTimeout(resolve));
    }
    setNotice(await dispatch(job(report)));
    setProgress(null);
  }

  function actionOf({ next, studyId }: Notice) {
    if (next) return { label: phrase(next.label), onPress: () => run(next.job) };
    if (studyId === undefined) return undefined;
    const open = () => {
      setNotice(null);
      showStudy(studyId);
    };
    return { label: t("tablets.open"), onPress: open };
  }

  const dialog = progress ? (
    <Prompt title={t("backup.working")}>
      <Meter label={t("backup.working")} {...progress} />
    </Prompt>
  ) : (
    notice && (
      <Prompt
        title={phrase(notice.title)}
        action={actionOf(notice)}
        closeLabel={t(notice.next ? "common.cancel" : "common.close")}
        onClose={() => setNotice(null)}
      >
        {notice.lines.map((line) => (
          <AppText key={line.key}>{phrase(line)}</AppText>
        ))}
      </Prompt>
    )
  );
  return { run, dialog };
}
