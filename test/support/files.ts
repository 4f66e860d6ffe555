import { phrase } from "@/lib/i18n";
import { readBackup } from "@/lib/storage/backup-file";
import { restore } from "@/lib/storage/restore";
import { planRestore } from "@/lib/storage/restore-plan";

const ignore = () => undefined;

/** Restores a file as the leader would confirm it, and gives the count of what became of its studies. */
export async function restoreFile({ studies, roster }, file, onProgress = ignore) {
  const bytes = typeof file === "string" ? new TextEncoder().encode(file) : file;
  const before = await roster.load();
  const plan = await planRestore(studies, before, [readBackup(bytes)], onProgress);
  await restore(studies, before, plan, onProgress);
  return plan.tally;
}

/**
 * Runs a file job on the picked `files`, and gives the text of each dialog that it showed.
 * `replyTo` gets that text, and by default presses the main button.
 */
export async function runFileJob(
  { dispatch, device },
  job,
  files = [],
  replyTo = (_text) => "action",
) {
  device.pickFiles.mockResolvedValue(
    files.map((file, index) => ({
      name: `${index + 1}.json`,
      size: file.length,
      bytes: async () => Buffer.from(file),
    })),
  );
  const dialogs = [];
  async function show({ title, lines, alternative, action }) {
    const buttons = [alternative, action].filter(Boolean).map((label) => `[${phrase(label)}]`);
    dialogs.push([title, ...lines].map(phrase).concat(buttons).join("\n"));
    return buttons.length > 0 ? replyTo(dialogs.at(-1)) : "close";
  }
  await dispatch(job({ progress: ignore, show, goToStudy: (id) => dialogs.push(`→ ${id}`) }));
  return dialogs;
}

/** The text of the file that a thunk sends. */
export async function sentBy({ dispatch, device }, thunk) {
  await dispatch(thunk);
  return Buffer.from(device.sendFile.mock.lastCall[0].contents).toString();
}
