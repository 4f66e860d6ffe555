import equal from "fast-deep-equal";
import { phrase } from "@/lib/i18n";
import { noteError } from "@/lib/error-log";
import { recordFault } from "@/lib/methods/integrity";
import type { StudyRecord } from "@/lib/methods/table";
import { NAME_LENGTH } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import { withSuffix } from "@/lib/study/typed-text";
import { backupEntries, backupText, checkedRecord } from "./backup-file";
import type { Progress, Repositories } from "./repositories";
import { UnreadableData } from "./stored-json";

type Studies = Repositories["studies"];

async function loadIfReadable(studies: Studies, id: string) {
  try {
    return await studies.load(id);
  } catch (error) {
    if (!(error instanceof UnreadableData)) throw error;
    noteError("backup", error);
    return "unreadable";
  }
}

/** Every study, oldest first. A damaged one is named rather than allowed to block the others. */
export async function createBackup(studies: Studies, now: string, onProgress: Progress) {
  const summaries = (await studies.list()).reverse();
  const records: StudyRecord[] = [];
  const unreadable: string[] = [];
  for (const [index, { id, name }] of summaries.entries()) {
    const record = await loadIfReadable(studies, id);
    // One study that a restore would refuse would make the whole file useless.
    if (record === "unreadable" || (record && recordFault(record))) unreadable.push(name);
    else if (record) records.push(record);
    onProgress(index + 1, summaries.length);
  }
  return { text: backupText(records, now), unreadable };
}

/** The id follows from the original's, so restoring a file twice finds the copy that the first time made. */
function numberedCopy({ study, sessions, responses }: StudyRecord, number: number): StudyRecord {
  const studyId = `${study.id.split("~")[0].slice(0, 90)}~${number}`;
  const name = withSuffix(study.name, phrase(say("backup.copySuffix")), NAME_LENGTH);
  return {
    study: { ...study, id: studyId, name },
    sessions: sessions.map((session) => ({ ...session, studyId })),
    responses: responses.map((response) => ({ ...response, studyId })),
  };
}

/** Checks the whole file, then adds its studies in one transaction. Nothing is ever overwritten. */
export async function restoreBackup(studies: Studies, bytes: Uint8Array, onProgress: Progress) {
  const { version, studies: entries } = backupEntries(bytes);
  const arriving = new Map<string, StudyRecord>();
  const tally = { added: 0, copied: 0, skipped: 0 };

  for (const [index, entry] of entries.entries()) {
    const original = checkedRecord(entry, version, index + 1);
    for (let copies = 0; ; copies++) {
      const candidate = copies === 0 ? original : numberedCopy(original, copies);
      const { id } = candidate.study;
      const present = arriving.get(id) ?? (await loadIfReadable(studies, id));
      if (present === null) {
        arriving.set(id, candidate);
        tally[copies === 0 ? "added" : "copied"]++;
        break;
      }
      if (equal(present, candidate)) {
        tally.skipped++;
        break;
      }
    }
    onProgress(index + 1, 2 * entries.length);
  }

  await studies.addAll([...arriving.values()], (done, total) =>
    onProgress(total + done, 2 * total),
  );
  return tally;
}
