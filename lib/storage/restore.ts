import { familyOf, sameDesign } from "@/lib/tablets/merge";
import type { StudyRecord } from "@/lib/methods/table";
import { isPart, servesTray } from "@/lib/study/shares";
import { ownTrays } from "@/lib/study/trays";
import { loadIfReadable, type Studies } from "./backup";
import { readBackup } from "./backup-file";
import { aliasesOf, copyId, copyName, unusedNamer, stemOf } from "./copy-names";
import type { Progress } from "./repositories";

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

/** The id of the study here that already holds that tablet's share. */
async function begunPart(studies: Studies, ids: Set<string>, { study }: StudyRecord) {
  for (const id of ids) {
    const here = familyOf(id) === familyOf(study.id) ? await loadIfReadable(studies, id) : null;
    const holds = here?.study.tablet === study.tablet && sameDesign(here.study, study);
    if (holds && ownTrays(study).every(({ number }) => servesTray(here.study, number))) return id;
  }
  return undefined;
}

/** Checks the whole file, then adds its studies in one transaction. Nothing is ever overwritten. */
export async function restoreBackup(studies: Studies, file: Uint8Array, onProgress: Progress) {
  const present = await studies.list();
  const ids = new Set(present.map(({ id }) => id));
  const names = new Set(present.map(({ name }) => name));
  const freshId = unusedNamer(ids, copyId);
  const freshName = unusedNamer(names, copyName);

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
  let partId: string | undefined;

  for (const { record: original, position, total } of readBackup(file)) {
    await onProgress(position, 2 * total);
    const { id, name } = original.study;
    const isTaken = ids.has(id);
    const isShare = total === 1 && isPart(original.study) && original.responses.length === 0;
    // A share that is opened again must lead to the answers so far, or its trays would be served twice.
    const begun = isShare ? await begunPart(studies, ids, original) : undefined;
    if (begun !== undefined) return { ...tally, skipped: 1, partId: begun };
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
    if (isShare) partId = record.study.id;
  }

  const records = {
    *[Symbol.iterator]() {
      for (const text of arriving) yield revived(text);
    },
  };
  await studies.addAll(records, (added) =>
    onProgress(arriving.length + added, 2 * arriving.length),
  );
  return { ...tally, partId };
}
