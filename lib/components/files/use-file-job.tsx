import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import type { FileJob, Notice, Reply } from "@/lib/state/file-job";
import type { Message } from "@/lib/study/message";
import { AppText } from "../basics/app-text";
import { Meter } from "../basics/meter";
import { Prompt } from "../basics/prompt";
import { showStudy } from "../shell/show-study";

const REDRAW_MS = 200;

interface Question {
  notice: Notice;
  onReply: (reply: Reply) => void;
}

function NoticePrompt({ notice, onReply }: Question) {
  const { title, lines, action, alternative, close } = notice;
  const button = (label: Message | undefined, reply: Reply) =>
    label && { label: phrase(label), onPress: () => onReply(reply) };
  return (
    <Prompt
      title={phrase(title)}
      action={button(action, "action")}
      alternative={button(alternative, "alternative")}
      closeLabel={close && phrase(close)}
      onClose={() => onReply("close")}
    >
      {lines.map((line) => (
        <AppText key={line.key}>{phrase(line)}</AppText>
      ))}
    </Prompt>
  );
}

/** Runs work with files. Render `dialog`, which shows its progress and whatever it has to say. */
export function useFileJob() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<Question | { done: number; total: number } | null>(null);

  async function run(job: FileJob) {
    let drawnAt = -Infinity;
    async function progress(done: number, total: number) {
      if (performance.now() - drawnAt < REDRAW_MS) return;
      drawnAt = performance.now();
      setShown({ done, total });
      await new Promise((resolve) => setTimeout(resolve));
    }
    async function show(notice: Notice) {
      const reply = await new Promise<Reply>((onReply) => setShown({ notice, onReply }));
      setShown({ done: 0, total: 1 });
      return reply;
    }
    await dispatch(job({ progress, show, goToStudy: showStudy }));
    setShown(null);
  }

  const dialog =
    shown &&
    ("notice" in shown ? (
      <NoticePrompt {...shown} />
    ) : (
      <Prompt title={t("backup.working")}>
        <Meter label={t("backup.working")} {...shown} />
      </Prompt>
    ));
  return { run, dialog };
}
