import { noteError } from "@/lib/error-log";
import { recordFault } from "@/lib/records/integrity";
import type { StudyRecord } from "@/lib/methods/table";
import { backupText, checkBackupSize, MAX_FILE_BYTES } from "./backup-file";
import type { Progress, Repositories } from "./repositories";
import { UnreadableData } from "./stored-json";

export type Studies = Repositories["studies"];

/** Null where the study is gone or damaged. */
export async function loadIfReadable(studies: Studies, id: string): Promise<StudyRecord | null> {
  try {
    return await studies.load(id);
  } catch (error) {
    if (!(error instanceof UnreadableData)) throw error;
    noteError("backup", error);
    return null;
  }
}

function joined(chunks: readonly Uint8Array[], size: number) {
  const bytes = new Uint8Array(size);
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/**
 * As many studies as one file holds, oldest first, after the `skipped` that earlier files took.
 * A damaged study is named rather than allowed to block the others.
 */
export async function createBackup(
  { studies, roster }: Pick<Repositories, "studies" | "roster">,
  {
    now,
    skipped = 0,
    maxBytes = MAX_FILE_BYTES,
  }: { now: string; skipped?: number; maxBytes?: number },
  onProgress: Progress,
) {
  const summaries = (await studies.list()).reverse();
  const encoder = new TextEncoder();
  // Each study becomes bytes as soon as it is read: as objects, it takes twenty times the room.
  const empty = encoder.encode(backupText([], now, await roster.load()));
  const [opening, closing] = [empty.subarray(0, -2), empty.subarray(-2)];
  const chunks: Uint8Array[] = [];
  let size = empty.length;
  const ids: string[] = [];
  const unreadable: string[] = [];

  for (const { id, name } of summaries.slice(skipped)) {
    const record = await loadIfReadable(studies, id);
    // One study that a restore would refuse would make the whole file useless.
    if (!record || recordFault(record)) {
      unreadable.push(name);
    } else {
      const chunk = encoder.encode((chunks.length > 0 ? "," : "") + JSON.stringify(record));
      if (chunks.length > 0 && size + chunk.length > maxBytes) break;
      chunks.push(chunk);
      size += chunk.length;
      ids.push(id);
    }
    await onProgress(skipped + ids.length + unreadable.length, summaries.length);
  }
  checkBackupSize(size);
  const left = summaries.length - skipped - ids.length - unreadable.length;
  return { contents: joined([opening, ...chunks, closing], size), ids, unreadable, left };
}
