import { phrase } from "@/lib/i18n";
import { familyOf } from "@/lib/methods/merge";
import type { StudyRecord } from "@/lib/methods/table";
import { NAME_LENGTH } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import { isPart } from "@/lib/study/shares";
import { withSuffix } from "@/lib/study/typed-text";
import { loadIfReadable, type Studies } from "./backup";
import { readBackup } from "./backup-file";
import type { Progress } from "./repositories";

const LONGEST_FAMILY = 90;
const LONGEST_SUFFIX = 10;

function renamed(
  { study, sessions, responses }: StudyRecord,
  id: string,
  name: string,
): StudyRecord {
  return {
    study: { ...study, id, name },
    sessions: sessions.map((session) => ({ ...session, studyId: id })),
    responses: responses.map((response) => ({ ...response, studyId: id })),
  };
}

const keysSorted = (_: string, value: unknown) =>
  // Codes are integer keys, which are in order already.
  typeof value === "object" && value !== null && !/^\d/.test(Object.keys(value).at(0) ?? "0")
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Equal for records that differ at most in id and name. */
const fingerprintOf = (record: StudyRecord) =>
  JSON.stringify(renamed(record, familyOf(record.study.id), ""), keysSorted);

const suffixOf = (number: number) =>
  phrase(say("backup.copySuffix", { number: number > 1 ? number : "" }));
const copyName = (name: string, number: number) => withSuffix(name, suffixOf(number), NAME_LENGTH);

/** The start of a name, which its copies keep however long their suffix. */
const stemOf = (name: string) => `~${[...name].slice(0, NAME_LENGTH - LONGEST_SUFFIX).join("")}`;

/** The names under which a study counts as being here: its own, and its original's if it is a copy. */
function aliasesOf(name: string): string[] {
  const suffix = suffixOf(Number(/(\d*)\D$/.exec(name)?.[1]));
  return name.endsWith(suffix) ? [name, stemOf(name.slice(0, -suffix.length))] : [name];
}

/** Gives ids or names that are not taken. It counts on from the last that it gave, so a thousand alike take no longer each. */
function freshOnes(taken: Set<string>, make: (stem: string, number: number) => string) {
  const last = new Map<string, number>();
  return (stem: string) => {
    let number = (last.get(stem) ?? 0) + 1;
    while (taken.has(make(stem, number))) number++;
    last.set(stem, number);
    return make(stem, number);
  };
}

/** Checks the whole file, then adds its studies in one transaction. Nothing is ever overwritten. */
export async function restoreBackup(studies: Studies, file: Uint8Array, onProgress: Progress) {
  const present = await studies.list();
  const ids = new Set(present.map(({ id }) => id));
  const names = new Set(present.map(({ name }) => name));
  const freshId = freshOnes(
    ids,
    (family, number) => `${family.slice(0, LONGEST_FAMILY)}~${number}`,
  );
  const freshName = freshOnes(names, copyName);

  // Studies are compared only where an id is taken, and each is read for that at most once.
  type Reader = () => Promise<StudyRecord | null> | StudyRecord;
  const uncompared = new Map<string, Reader[]>();
  const aliases = new Map<string, Set<string>>();
  const compareLater = (id: string, read: Reader) =>
    uncompared.get(familyOf(id))?.push(read) ?? uncompared.set(familyOf(id), [read]);
  for (const { id } of present) compareLater(id, () => loadIfReadable(studies, id));

  async function isHere(record: StudyRecord) {
    const { id, name } = record.study;
    for (const read of uncompared.get(familyOf(id))?.splice(0) ?? []) {
      const relative = await read();
      if (!relative) continue;
      const fingerprint = fingerprintOf(relative);
      const known = aliases.get(fingerprint) ?? new Set();
      aliasesOf(relative.study.name).forEach((alias) => known.add(alias));
      aliases.set(fingerprint, known);
    }
    const known = aliases.get(fingerprintOf(record));
    return known !== undefined && (known.has(name) || known.has(stemOf(name)));
  }

  // Kept as text until they are written: as objects, they take twenty times the room.
  const arriving: string[] = [];
  const revived = (text: string) => JSON.parse(text) as StudyRecord;
  const tally = { added: 0, copied: 0, skipped: 0 };
  const partIds: string[] = [];

  for (const { record: original, position, total } of readBackup(file)) {
    await onProgress(position, 2 * total);
    const { id, name } = original.study;
    const isTaken = ids.has(id);
    if (isTaken && (await isHere(original))) {
      tally.skipped++;
      continue;
    }
    const record = isTaken ? renamed(original, freshId(familyOf(id)), freshName(name)) : original;
    const text = JSON.stringify(record);
    arriving.push(text);
    compareLater(id, () => revived(text));
    ids.add(record.study.id);
    names.add(record.study.name);
    tally[isTaken ? "copied" : "added"]++;
    if (isPart(record.study) && record.responses.length === 0) partIds.push(record.study.id);
  }

  const records = {
    *[Symbol.iterator]() {
      for (const text of arriving) yield revived(text);
    },
  };
  await studies.addAll(records, (added) =>
    onProgress(arriving.length + added, 2 * arriving.length),
  );
  return { ...tally, partId: arriving.length === 1 ? partIds.at(0) : undefined };
}
