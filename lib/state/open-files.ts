import type { StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { loadIfReadable, type Studies } from "@/lib/storage/backup";
import { BackupRefused, type BackupFile } from "@/lib/storage/backup-file";
import { say } from "@/lib/study/message";
import { groupsOf } from "@/lib/study/people";
import { familyOf, isPart } from "@/lib/study/shares";
import { homeOfAnswers, isNewShare } from "@/lib/tablets/restoring";
import { fileJob, pickBackups } from "./file-job";
import { mergeCopies } from "./merge-thunks";
import { restoreFiles } from "./restore-thunks";

interface Opened {
  file: BackupFile;
  /** Its study, where it has just one. */
  found?: StudyAndRoster;
}

async function homeOf(studies: Studies, { found }: Opened): Promise<StudyRecord | undefined> {
  if (!found) return undefined;
  const family = familyOf(found.record.study.id);
  const relatives: StudyRecord[] = [];
  for (const { id } of (await studies.list()).reverse()) {
    const relative = familyOf(id) === family && (await loadIfReadable(studies, id));
    if (relative) relatives.push(relative);
  }
  return homeOfAnswers(relatives, found.record);
}

const isPartsAnswers = ({ found }: Opened) =>
  found !== undefined && isPart(found.record.study) && !isNewShare(found.record);

/** Takes files of any kind that the app writes. New answers to a study here are merged, and the rest restored. */
export const openFiles = fileJob(
  "restore",
  "restore.unopenedTitle",
  (dialogue) =>
    async (dispatch, _, { studies }) => {
      const opened = (await dispatch(pickBackups(dialogue))).map((file): Opened => ({
        file,
        found: file.size === 1 ? file.studyAt(0) : undefined,
      }));
      // A part's answers wait for the rest, which may bring their study.
      for (const batch of [
        opened.filter((one) => !isPartsAnswers(one)),
        opened.filter(isPartsAnswers),
      ]) {
        const placed = await Promise.all(
          batch.map(async (one) => ({ ...one, home: await homeOf(studies, one) })),
        );
        for (const group of groupsOf(placed, ({ home }) => home?.study.id)) {
          const study = group[0].home?.study;
          if (study?.state === "closed")
            throw new BackupRefused(say("merge.closed", { name: study.name }));
          const job = study
            ? mergeCopies(
                study.id,
                group.flatMap(({ found }) => found ?? []),
              )
            : restoreFiles(group.map(({ file }) => file));
          if (!(await dispatch(job(dialogue)))) return;
        }
      }
    },
);
