import {
  BackupRefused,
  checkBackupSize,
  readBackup,
  type BackupFile,
} from "@/lib/storage/backup-file";
import type { Progress } from "@/lib/storage/repositories";
import { sum } from "@/lib/stats/arrays";
import { say, type Message, type MessageKey } from "@/lib/study/message";
import { reportFailure, type Failure } from "./attempt";
import type { Thunk } from "./store";

/** Something to tell the user, with the labels of any buttons besides the one that closes it. */
export interface Notice {
  title: Message;
  lines: Message[];
  action?: Message;
  alternative?: Message;
  close?: Message;
}

export type Reply = "action" | "alternative" | "close";

/** How work with a file speaks to the user. */
export interface Dialogue {
  progress: Progress;
  show(this: void, notice: Notice): Promise<Reply>;
  goToStudy(this: void, id: string): void;
}

/** Work with files, which may take a while and ask questions. */
export type FileJob<Result = void> = (dialogue: Dialogue) => Thunk<Result>;

/** A file that is turned down is explained under `refusedTitle`; any other failure is a toast. */
export const fileJob =
  (failure: Failure, refusedTitle: MessageKey, job: FileJob<unknown>): FileJob =>
  (dialogue) =>
  async (dispatch, _, services) => {
    try {
      await dispatch(job(dialogue));
    } catch (error) {
      if (!(error instanceof BackupRefused)) return reportFailure(services, failure, error);
      await dialogue.show({
        title: say(refusedTitle),
        lines: [error.reason, say("backup.unchanged")],
      });
    }
  };

/** Empty where the user cancels. Of several files, a refusal names the one at fault. */
export const pickBackups: FileJob<BackupFile[]> =
  ({ progress }) =>
  async (_, __, { device }) => {
    const picked = await device.pickFiles();
    checkBackupSize(sum(picked.map(({ size }) => size)), picked.length);
    if (picked.length > 0) await progress(0, 1);
    return Promise.all(
      picked.map(async (incoming) => {
        function naming<Value>(read: () => Value): Value {
          try {
            return read();
          } catch (error) {
            if (picked.length === 1 || !(error instanceof BackupRefused)) throw error;
            throw new BackupRefused(
              say("backup.inFile", { name: incoming.name, reason: error.reason }),
            );
          }
        }
        const bytes = await incoming.bytes();
        const file = naming(() => readBackup(bytes));
        return { ...file, studyAt: (index: number) => naming(() => file.studyAt(index)) };
      }),
    );
  };
