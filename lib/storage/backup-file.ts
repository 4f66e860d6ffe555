import * as z from "zod/mini";
import { recordFault } from "@/lib/records/integrity";
import { methodIdShape, compiledRecordShapeOf, type StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import type { Roster } from "@/lib/records/roster";
import { LABEL_LENGTH, NAME_LENGTH } from "@/lib/study/limits";
import { say, type Message } from "@/lib/study/message";
import { personShape } from "@/lib/study/shapes";
import { checkText } from "@/lib/study/problems";
import { objectsUnder } from "./json-slices";
import { DATA_VERSION, upgraded, type RawRecord } from "./upgrades";

// The one format of backups, of a single study's file, and of what tablets that share a study exchange.

const FORMAT = "sensory-evaluation-backup";
const MAX_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024;

/** A file that is turned down, with the reason for the user. */
export class BackupRefused extends Error {
  override name = "BackupRefused";
  readonly reason: Message;

  constructor(reason: Message) {
    super(reason.key);
    this.reason = reason;
  }
}

export function checkBackupSize(bytes: number, files = 1) {
  if (bytes > MAX_FILE_BYTES)
    throw new BackupRefused(
      say(files > 1 ? "backup.tooLargeTogether" : "backup.tooLarge", { max: MAX_MEGABYTES }),
    );
}

export function backupText(
  records: readonly StudyRecord[],
  exportedAt: string,
  roster: Roster = [],
): string {
  return JSON.stringify({
    format: FORMAT,
    version: DATA_VERSION,
    exportedAt,
    roster,
    studies: records,
  });
}

const headShape = z.object({ format: z.literal(FORMAT), version: z.unknown() });
const rosterShape = z.optional(
  z.array(
    personShape.check(z.refine(({ name }) => checkText("name", name, LABEL_LENGTH).length === 0)),
  ),
);
const bodyShape = z.object({
  version: z.int().check(z.gte(1)),
  roster: rosterShape,
  studies: z.array(z.unknown()),
});
const entryHeadShape = z.object({ study: z.object({ method: methodIdShape, name: z.string() }) });

/** Refuses a file whose bytes or JSON cannot be read, by its likeliest cause. */
function parsed(file: Uint8Array, textOf: (decoder: TextDecoder) => string): unknown {
  try {
    return JSON.parse(textOf(new TextDecoder("utf-8", { fatal: true })));
  } catch (error) {
    // The format's name is ASCII, which other encodings keep or, as UTF-16 does, pad with zeros.
    const isOurs = new TextDecoder().decode(file).replaceAll("\0", "").includes(FORMAT);
    const cause = error instanceof SyntaxError ? "backup.cutOff" : "backup.notUtf8";
    throw new BackupRefused(say(isOurs ? cause : "backup.notBackup"));
  }
}

/** Stops at the first fault, where a plain parse would go on to list a million. */
function shaped<Value>(shape: z.ZodMiniType<Value>, value: unknown): Value | undefined {
  return z.validate(shape, value) ? shape.parse(value) : undefined;
}

function upgradedIfWhole(entry: unknown, version: number): RawRecord | undefined {
  try {
    return upgraded(entry as RawRecord, version);
  } catch {
    return undefined;
  }
}

/** The roster is of the people that an upgrade found in it. */
function checkedRecord(entry: unknown, version: number, position: number): StudyAndRoster {
  const head = shaped(entryHeadShape, entry)?.study;
  if (!head) throw new BackupRefused(say("backup.unknownStudy", { position }));
  const name = head.name.slice(0, 2 * NAME_LENGTH);
  const refusal = (fault: "design" | "answers") =>
    new BackupRefused(say(`backup.${fault}Fault`, { position, name }));

  const raw = upgradedIfWhole(entry, version);
  if (!raw) throw refusal("answers");
  const shape = compiledRecordShapeOf(head.method);
  const record = shaped(shape, raw);
  if (!record) throw refusal(z.validate(shape.shape.study, raw.study) ? "answers" : "design");
  const roster = shaped(rosterShape, raw.roster ?? []);
  if (!roster) throw refusal("answers");
  const fault = recordFault(record);
  if (fault) throw refusal(fault);
  return { record, roster };
}

export interface BackupFile {
  /** Empty in a file from before there was one. */
  roster: Roster;
  size: number;
  /** Parses, upgrades and checks one study, and gives it with the named people that it may refer to. */
  studyAt(index: number): StudyAndRoster;
}

export function readBackup(file: Uint8Array): BackupFile {
  const slices = objectsUnder("studies", file);
  const first = slices.at(0)?.[0] ?? file.length;
  const last = slices.at(-1)?.[1] ?? file.length;
  const envelope = parsed(
    file,
    // Streaming lets a file that ends mid-character go on to be called cut off.
    (decoder) =>
      decoder.decode(file.subarray(0, first), { stream: true }) +
      decoder.decode(file.subarray(last), { stream: true }),
  );
  const head = shaped(headShape, envelope);
  if (!head) throw new BackupRefused(say("backup.notBackup"));
  if (typeof head.version === "number" && head.version > DATA_VERSION)
    throw new BackupRefused(say("backup.newer"));
  const body = shaped(bodyShape, envelope);
  if (!body || body.studies.length > 0) throw new BackupRefused(say("backup.cutOff"));

  const { version, roster = [] } = body;
  function studyAt(index: number) {
    const [start, end] = slices[index];
    const gap =
      index === 0 ? "," : new TextDecoder().decode(file.subarray(slices[index - 1][1], start));
    if (gap.trim() !== ",") throw new BackupRefused(say("backup.cutOff"));
    const entry = parsed(file, (decoder) => decoder.decode(file.subarray(start, end)));
    const checked = checkedRecord(entry, version, index + 1);
    return checked.roster.length > 0 ? checked : { ...checked, roster };
  }
  return { roster, size: slices.length, studyAt };
}
