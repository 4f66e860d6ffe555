import { fileName } from "@/lib/export/file-name";
import { mergeWords } from "@/lib/export/merge-words";
import { phrase } from "@/lib/i18n";
import { familyOf, mergePreview, sameDesign, withMerged } from "@/lib/tablets/merge";
import { partFor, withShares, withShareTakenBack } from "@/lib/tablets/shares";
import type { StudyRecord } from "@/lib/methods/table";
import { BackupRefused, backupText, readBackup } from "@/lib/storage/backup-file";
import { say, type Message } from "@/lib/study/message";
import { isPart } from "@/lib/study/shares";
import { attempt } from "./attempt";
import { fileJob, pickBackup, type FileJob } from "./backup-thunks";
import { changeStudy } from "./study-thunks";

export const splitStudy = (id: string, tablets: number) =>
  changeStudy(id, (record) => withShares(record, tablets));

export const takeShareBack = (id: string, tablet: number) =>
  changeStudy(id, (record) => withShareTakenBack(record, tablet));

const exportRecord = (kind: Message, recordOf: () => StudyRecord) =>
  attempt("export", async (_, __, { device }) => {
    const record = recordOf();
    const name = fileName(record.study.name, phrase(kind), "json");
    await device.sendFile({ name, type: "json", contents: backupText([record], device.now()) });
  });

export const exportShare = (record: StudyRecord, tablet: number) =>
  exportRecord(say("file.part", { tablet }), () => partFor(record, tablet));

/** The study as this tablet holds it: a part's answers, or a whole study for a colleague. */
export const exportStudy = (record: StudyRecord) =>
  exportRecord(
    isPart(record.study)
      ? say("file.partAnswers", { tablet: record.study.tablet, n: record.responses.length })
      : say("file.study"),
    () => record,
  );

const merge =
  (id: string, copies: readonly StudyRecord[]): FileJob =>
  () =>
  async (dispatch, getState) => {
    const stored = await dispatch(changeStudy(id, (record) => copies.reduce(withMerged, record)));
    const n = getState().studies.current?.responses.length ?? 0;
    return stored ? { title: say("merge.doneTitle"), lines: [say("merge.done", { n })] } : null;
  };

/** Says what a file would add to the study. Nothing is stored until the user goes on. */
export const previewMerge = (ours: StudyRecord): FileJob =>
  fileJob("read", "merge.refusedTitle", async (onProgress, _, __, services) => {
    const { study } = ours;
    if (study.state === "closed") throw new BackupRefused(say("merge.closed"));
    const file = await pickBackup(services, onProgress);
    if (!file) return null;
    const relatives: StudyRecord[] = [];
    for (const { record, position, total } of readBackup(file)) {
      await onProgress(position, total);
      if (familyOf(record.study.id) === familyOf(study.id)) relatives.push(record);
    }
    if (relatives.length === 0) throw new BackupRefused(say("merge.otherStudy"));
    const copies = relatives.filter((copy) => sameDesign(study, copy.study));
    if (copies.length === 0) throw new BackupRefused(say("merge.otherDesign"));

    const preview = mergePreview(ours, copies);
    const leftOut = copies.length < relatives.length ? [say("merge.someOtherDesign")] : [];
    const lines = [...mergeWords(preview), ...leftOut];
    if (!preview.changesAnything) return { title: say("merge.nothingTitle"), lines };
    return {
      title: say("merge.title"),
      lines,
      next: { label: say("merge.confirm"), job: merge(study.id, copies) },
    };
  });
