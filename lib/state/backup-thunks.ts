import { noteError } from "@/lib/error-log";
import { fileName } from "@/lib/export/file-name";
import { phrase } from "@/lib/i18n";
import { createBackup } from "@/lib/storage/backup";
import { BackupRefused, checkBackupSize } from "@/lib/storage/backup-file";
import type { Progress } from "@/lib/storage/repositories";
import { restoreBackup } from "@/lib/storage/restore";
import { joinNames } from "@/lib/study/bidi";
import { localTime } from "@/lib/study/figures";
import { say, type Message, type MessageKey } from "@/lib/study/message";
import { reportFailure, type Failure } from "./attempt";
import type { Services } from "./services";
import type { Thunk } from "./store";
import { backupStatusRead } from "./studies-slice";

/** What to tell the user afterwards. */
export interface Notice {
  title: Message;
  lines: Message[];
  /** What the user can go on with. */
  next?: { label: Message; job: FileJob };
  /** A study that the user may want to open. */
  studyId?: string;
}

/** Work with a file, which may take a while. */
export type FileJob = (onProgress: Progress) => Thunk<Notice | null>;

type Work = (onProgress: Progress, ...context: Parameters<Thunk>) => Promise<Notice | null>;

/** A file that is turned down is explained under `refusedTitle`; any other failure is a toast. */
export const fileJob =
  (failure: Failure, refusedTitle: MessageKey, work: Work): FileJob =>
  (onProgress) =>
  async (dispatch, getState, services) => {
    try {
      return await work(onProgress, dispatch, getState, services);
    } catch (error) {
      if (error instanceof BackupRefused)
        return { title: say(refusedTitle), lines: [error.reason, say("backup.unchanged")] };
      reportFailure(services, failure, error);
      return null;
    }
  };

export async function pickBackup({ device }: Services, onProgress: Progress) {
  const file = (await device.pickFiles()).at(0);
  if (!file) return null;
  checkBackupSize(file.size);
  onProgress(0, 1);
  return file.bytes();
}

/** Only a reminder depends on it, so a failure is no reason to trouble the user. */
export const readBackupStatus =
  (): Thunk<void> =>
  async (dispatch, _, { studies }) => {
    try {
      dispatch(backupStatusRead(await studies.backupStatus()));
    } catch (error) {
      noteError("backup status", error);
    }
  };

/** Each file takes a tap of its own, since a share sheet cannot tell when the last one was dealt with. */
const exportBackupFile = (number: number, skipped: number): FileJob =>
  fileJob("export", "failure.export", async (onProgress, dispatch, _, { studies, device }) => {
    const now = device.now();
    onProgress(0, 1);
    const { contents, ids, unreadable, left } = await createBackup(
      studies,
      { now, skipped },
      onProgress,
    );
    const day = localTime(now).slice(0, 10);
    const name = fileName(
      phrase(say("file.backup")),
      number > 1 || left > 0 ? `${day}_${number}` : day,
      "json",
    );
    const delivery = await device.sendFile({ name, type: "json", contents, wantsProof: true });
    if (delivery === "cancelled") return null;
    // With storage full the file is out all the same.
    await studies
      .markBackedUp(ids, now)
      .catch((error: unknown) => noteError("backup status", error));
    await dispatch(readBackupStatus());

    const damaged =
      unreadable.length > 0 ? [say("backup.partial", { names: joinNames(unreadable) })] : [];
    if (left === 0)
      return damaged.length > 0 ? { title: say("backup.partialTitle"), lines: damaged } : null;
    return {
      title: say("backup.moreTitle"),
      lines: [say("backup.more", { number, left }), ...damaged],
      next: {
        label: say("backup.nextFile", { number: number + 1 }),
        job: exportBackupFile(number + 1, skipped + ids.length),
      },
    };
  });

export const exportBackup = exportBackupFile(1, 0);

export const restoreFromFile = fileJob(
  "restore",
  "backup.refusedTitle",
  async (onProgress, _, __, services) => {
    const file = await pickBackup(services, onProgress);
    if (!file) return null;
    const { partId, ...tally } = await restoreBackup(services.studies, file, onProgress);
    if (partId !== undefined)
      return {
        title: say("tablets.receivedTitle"),
        lines: [say("tablets.received")],
        studyId: partId,
      };
    return {
      title: say("backup.restoredTitle"),
      lines: [
        say("backup.restored", tally),
        ...(tally.copied > 0 ? [say("backup.mergeInstead")] : []),
      ],
    };
  },
);
