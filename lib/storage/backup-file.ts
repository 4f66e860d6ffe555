import * as z from "zod/mini";
import { recordFault } from "@/lib/methods/integrity";
import {
  methodIdShape,
  responseShapeOf,
  studyShapeOf,
  type StudyRecord,
} from "@/lib/methods/table";
import { say, type Message } from "@/lib/study/message";
import { sessionShape } from "@/lib/study/shapes";

const FORMAT = "sensory-evaluation-backup";
const VERSION = 1;
const MAX_MEGABYTES = 50;

/** A file that is turned down, with the reason for the user. */
export class BackupRefused extends Error {
  override name = "BackupRefused";
  readonly reason: Message;

  constructor(reason: Message) {
    super(reason.key);
    this.reason = reason;
  }
}

const headShape = z.object({ format: z.literal(FORMAT), version: z.unknown() });
const bodyShape = z.object({ version: z.literal(VERSION), studies: z.array(z.unknown()) });
const entryHeadShape = z.object({ study: z.object({ method: methodIdShape, name: z.string() }) });

export function checkBackupSize(bytes: number) {
  if (bytes > MAX_MEGABYTES * 1024 * 1024)
    throw new BackupRefused(say("backup.tooLarge", { max: MAX_MEGABYTES }));
}

/** Refuses to write a file that could not be restored. */
export function backupText(records: readonly StudyRecord[], exportedAt: string): string {
  const text = JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, studies: records });
  checkBackupSize(new TextEncoder().encode(text).length);
  return text;
}

function decode(bytes: Uint8Array): string {
  try {
    // Streaming lets a file that ends mid-character go on to be called cut off.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupRefused(say("backup.notUtf8"));
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefused(say(text.includes(FORMAT) ? "backup.cutOff" : "backup.notBackup"));
  }
}

/** The file's studies, each still to go through `checkedRecord`. */
export function backupEntries(bytes: Uint8Array): unknown[] {
  const file = parseJson(decode(bytes));
  const head = headShape.safeParse(file).data;
  if (!head) throw new BackupRefused(say("backup.notBackup"));
  if (typeof head.version === "number" && head.version > VERSION)
    throw new BackupRefused(say("backup.newer"));
  const body = bodyShape.safeParse(file).data;
  if (!body) throw new BackupRefused(say("backup.cutOff"));
  return body.studies;
}

export function checkedRecord(entry: unknown, position: number): StudyRecord {
  const head = entryHeadShape.safeParse(entry).data;
  if (!head) throw new BackupRefused(say("backup.unknownStudy", { position }));
  const { method, name } = head.study;
  const refusal = (fault: "design" | "answers") =>
    new BackupRefused(say(`backup.${fault}Fault`, { position, name }));

  const parsed = z
    .object({
      study: studyShapeOf(method),
      sessions: z.array(sessionShape),
      responses: z.array(responseShapeOf(method)),
    })
    .safeParse(entry);
  if (!parsed.success)
    throw refusal(parsed.error.issues[0].path[0] === "study" ? "design" : "answers");
  const fault = recordFault(parsed.data);
  if (fault) throw refusal(fault);
  return parsed.data;
}
