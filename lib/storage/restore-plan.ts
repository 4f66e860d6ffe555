import { phraseOf } from "@/lib/i18n";
import type { StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import type { Roster } from "@/lib/records/roster";
import { NAME_LENGTH } from "@/lib/study/limits";
import type { Person } from "@/lib/study/shapes";
import { familyOf } from "@/lib/study/shares";
import { withSuffix } from "@/lib/study/typed-text";
import { linkedTo, rosterOf, withArrivals } from "@/lib/tablets/arrivals";
import { copyId, unusedNamer } from "@/lib/tablets/copy-names";
import { asCopy, deletedHere, isNewShare, isSameOrLater } from "@/lib/tablets/restoring";
import { loadIfReadable, type Studies } from "./backup";
import type { BackupFile } from "./backup-file";
import type { Progress } from "./repositories";

const copyName = (name: string, number: number) =>
  withSuffix(
    name,
    phraseOf("backup.copySuffix", { number: number > 1 ? number : "" }),
    NAME_LENGTH,
  );

export interface RestorePlan {
  /** Kept as text until they are written: as objects, they take twenty times the room. */
  arriving: string[];
  /** The named people of each file, who have yet to be recognised here. */
  rosters: Roster[];
  tally: { added: number; copied: number; skipped: number };
  /** Studies here, each with just those of the file's answers that were deleted from it. */
  deleted: { studyId: string; file: StudyAndRoster }[];
  /** The study to go on to, where the files hold just one. */
  only?: { id: string; isShare: boolean };
  /** Whether the tablet has studies already. */
  meetsStudies: boolean;
}

export const revived = (text: string) => JSON.parse(text) as StudyRecord;

/** Checks the whole of each file, and decides what is to become of its studies. Nothing is ever overwritten. */
export async function planRestore(
  studies: Studies,
  roster: Roster,
  files: readonly BackupFile[],
  onProgress: Progress,
): Promise<RestorePlan> {
  const present = await studies.list();
  const ids = new Set(present.map(({ id }) => id));
  const names = new Set(present.map(({ name }) => name));
  const [unusedId, unusedName] = [unusedNamer(ids, copyId), unusedNamer(names, copyName)];
  const tally = { added: 0, copied: 0, skipped: 0 };
  const plan: RestorePlan = {
    arriving: [],
    rosters: [],
    tally,
    deleted: [],
    meetsStudies: ids.size > 0,
  };

  // A family is read only when a file has one of it, and only the latest is held.
  const members = new Map<string, (() => Promise<StudyRecord | null> | StudyRecord)[]>();
  const addMember = (id: string, read: () => Promise<StudyRecord | null> | StudyRecord) =>
    members.get(familyOf(id))?.push(read) ?? members.set(familyOf(id), [read]);
  for (const { id } of [...present].reverse()) addMember(id, () => loadIfReadable(studies, id));
  let held = { family: "", records: [] as StudyRecord[] };
  async function relativesOf(id: string) {
    if (held.family !== familyOf(id)) {
      const read = await Promise.all((members.get(familyOf(id)) ?? []).map(async (load) => load()));
      held = { family: familyOf(id), records: read.filter((record) => record !== null) };
    }
    return held.records;
  }

  /** Gives the id that the study has or will have here. */
  async function place(found: StudyAndRoster, people: Person[]): Promise<string> {
    const relatives = await relativesOf(found.record.study.id);
    const later = relatives.find((here) => isSameOrLater(here, found.record));
    if (later) {
      const [studyId, responses] = [later.study.id, deletedHere(later, found.record)];
      if (responses.length > 0 && !plan.deleted.some((offer) => offer.studyId === studyId))
        plan.deleted.push({ studyId, file: { ...found, record: { ...found.record, responses } } });
      tally.skipped++;
      return studyId;
    }
    const linked = relatives.length > 0 ? linkedTo({ record: relatives[0], roster }, found) : found;
    const { id, name } = linked.record.study;
    const record = ids.has(id)
      ? asCopy(linked.record, unusedId(familyOf(id)), unusedName(name))
      : linked.record;
    const text = JSON.stringify(record);
    tally[ids.has(id) ? "copied" : "added"]++;
    plan.arriving.push(text);
    people.push(...rosterOf(record, linked.roster));
    relatives.push(record);
    // An arrow here would keep `found` alive, and with it every study of the file as objects.
    addMember(id, revived.bind(null, text));
    ids.add(record.study.id);
    names.add(record.study.name);
    return record.study.id;
  }

  const total = files.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  for (const file of files) {
    const people: Person[] = [];
    for (let index = 0; index < file.size; index++) {
      await onProgress(++done, total);
      const found = file.studyAt(index);
      const id = await place(found, people);
      if (total === 1) plan.only = { id, isShare: isNewShare(found.record) };
    }
    // Within a file the same name is the same person, whatever ids its upgrade gave them.
    plan.rosters.push(withArrivals(file.roster, people));
  }
  return plan;
}
