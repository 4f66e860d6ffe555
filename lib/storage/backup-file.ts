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
import { DATA_VERSION, upgraded, type RawRecord } from "./upgrades";

const FORMAT = "sensory-evaluation-backup";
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
const bodyShape = z.object({ version: z.int().check(z.gte(1)), studies: z.array(z.unknown()) });
const entryHeadShape = z.object({ study: z.object({ method: methodIdShape, name: z.string() }) });

export function checkBackupSize(bytes: number) {
  if (bytes > MAX_MEGABYTES * 1024 * 1024)
    throw new BackupRefused(say("backup.tooLarge", { max: MAX_MEGABYTES }));
}

/** Refuses to write a file that could not be restored. */
export function backupText(records: readonly StudyRecord[], exportedAt: string): string {
  const text = JSON.stringify({
    format: FORMAT,
    version: DATA_VERSION,
    exportedAt,
    studies: records,
  });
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
export function backupEntries(bytes: Uint8Array): z.infer<typeof bodyShape> {
  const file = parseJson(decode(bytes));
  const head = headShape.safeParse(file).data;
  if (!head) throw new BackupRefused(say("backup.notBackup"));
  if (typeof head.version === "number" && head.version > DATA_VERSION)
    throw new BackupRefused(say("backup.newer"));
  const body = bodyShape.safeParse(file).data;
  if (!body) throw new BackupRefused(say("backup.cutOff"));
  return body;
}

export function checkedRecord(entry: unknown, version: number, position: number): StudyRecord {
  const head = entryHeadShape.safeParse(entry).data;
  if (!head) throw new BackupRefused(say("backup.unknownStudy", { position }));
  const { method, name } = head.study;
  const refusal = (fault: "design" | "answers") =>
    new BackupRefused(say(`backup.${fault}Fault`, { position, name }));

  function refusing<Value>(fault: "design" | "answers", read: () => Value): Value {
    try {
      return read();
    } catch {
      throw refusal(fault);
    }
  }

  const raw = refusing("answers", () => upgraded(entry as RawRecord, version));
  const responseShape = responseShapeOf(method);
  const record = {
    study: refusing("design", () => studyShapeOf(method).parse(raw.study)),
    // One at a time, to stop at the first that is wrong: a shape for the list would go through all.
    ...refusing("answers", () => ({
      sessions: raw.sessions.map((session) => sessionShape.parse(session)),
      responses: raw.responses.map((response) => responseShape.parse(response)),
    })),
  };
  const fault = recordFault(record);
  if (fault) throw refusal(fault);
  return record;
}
