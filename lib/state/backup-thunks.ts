import { fileName } from "@/lib/export/file-name";
import { phrase } from "@/lib/i18n";
import { createBackup, restoreBackup } from "@/lib/storage/backup";
import { BackupRefused, checkBackupSize } from "@/lib/storage/backup-file";
import type { Progress } from "@/lib/storage/repositories";
import { localTime } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import { reportFailure } from "./attempt";
import type { Thunk } from "./store";

/** What to tell the user afterwards. */
export interface Notice {
  title: Message;
  body: Message;
}

export const shareBackup =
  (onProgress: Progress): Thunk<Notice | null> =>
  async (_, __, services) => {
    const { studies, device } = services;
    try {
      const now = device.now();
      const { text, unreadable } = await createBackup(studies, now, onProgress);
      const name = fileName(phrase(say("file.backup")), localTime(now).slice(0, 10), "json");
      await device.shareFile({ name, type: "json", contents: text });
      if (unreadable.length === 0) return null;
      return {
        title: say("backup.partialTitle"),
        body: say("backup.partial", { names: unreadable.join(" / ") }),
      };
    } catch (error) {
      if (error instanceof BackupRefused)
        return { title: say("failure.export"), body: error.reason };
      reportFailure(services, "export", error);
      return null;
    }
  };

export const restoreFromFile =
  (onProgress: Progress): Thunk<Notice | null> =>
  async (_, __, services) => {
    try {
      const file = await services.device.pickFile();
      if (!file) return null;
      checkBackupSize(file.size);
      onProgress(0, 1);
      const tally = await restoreBackup(services.studies, await file.bytes(), onProgress);
      return { title: say("backup.restoredTitle"), body: say("backup.restored", tally) };
    } catch (error) {
      if (error instanceof BackupRefused) {
        return {
          title: say("backup.refusedTitle"),
          body: say("backup.refused", { reason: error.reason }),
        };
      }
      reportFailure(services, "restore", error);
      return null;
    }
  };
