import { noteError } from "@/lib/error-log";
import { fileName } from "@/lib/export/file-name";
import { phraseOf } from "@/lib/i18n";
import { createBackup } from "@/lib/storage/backup";
import { joinNames } from "@/lib/study/bidi";
import { say } from "@/lib/study/message";
import { toTheDay } from "@/lib/study/times";
import { fileJob, type FileJob } from "./file-job";
import type { Thunk } from "./store";
import { backupStatusRead } from "./studies-slice";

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

export const countAnswersInNoBackup =
  (studyId?: string): Thunk<number> =>
  (_, __, { studies }) =>
    studies.backupStatus(studyId).then(
      ({ answersLeftOut }) => answersLeftOut,
      (error: unknown) => (noteError("backup status", error), 0),
    );

/** Each file takes a tap of its own, since a share sheet cannot tell when the last one was dealt with. */
const exportBackupFile =
  (number: number, skipped: number): FileJob =>
  (dialogue) =>
  async (dispatch, _, services) => {
    const { progress, show } = dialogue;
    const { studies, device } = services;
    const now = device.now();
    await progress(0, 1);
    const { contents, ids, unreadable, left } = await createBackup(
      services,
      { now, skipped },
      progress,
    );
    const day = toTheDay(now);
    const name = fileName(
      phraseOf("file.backup"),
      number > 1 || left > 0 ? `${day}_${number}` : day,
      "json",
    );

    const delivery = await device.sendFile({ name, type: "json", contents, wantsProof: true });
    if (delivery === "cancelled") return;
    if (delivery === "unconfirmed") {
      const reply = await show({
        title: say("backup.savedTitle"),
        lines: [say("backup.savedBody", { name })],
        action: say("backup.saved"),
        close: say("backup.notSaved"),
      });
      if (reply === "close") return;
    }
    // With storage full the file is out all the same.
    await studies
      .markBackedUp(ids, now)
      .catch((error: unknown) => noteError("backup status", error));
    await dispatch(readBackupStatus());

    const damaged =
      unreadable.length > 0 ? [say("backup.partial", { names: joinNames(unreadable) })] : [];
    if (left === 0) {
      if (damaged.length > 0) await show({ title: say("backup.partialTitle"), lines: damaged });
      return;
    }
    const reply = await show({
      title: say("backup.moreTitle"),
      lines: [say("backup.more", { number, left }), ...damaged],
      action: say("backup.nextFile", { number: number + 1 }),
    });
    if (reply === "action")
      await dispatch(
        exportBackupFile(number + 1, skipped + ids.length + unreadable.length)(dialogue),
      );
  };

export const exportBackup = fileJob("export", "failure.export", exportBackupFile(1, 0));
