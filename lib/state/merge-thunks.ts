import { disputeWords, mergeWords } from "@/lib/export/merge-words";
import type { Study } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { BackupRefused } from "@/lib/storage/backup-file";
import { say, type Message } from "@/lib/study/message";
import { familyOf } from "@/lib/study/shares";
import { sameDesign } from "@/lib/tablets/merge";
import { mergePreview, withAllMerged } from "@/lib/tablets/merge-preview";
import { changeStudyAndRoster, readStudy } from "./changes";
import { fileJob, pickBackups, type FileJob } from "./file-job";
import { readList } from "./study-thunks";

/** Puts each disputed ballot to the leader, then shows what the copies would add. Gives false where the leader stops it. */
export const mergeCopies =
  (id: string, copies: readonly StudyAndRoster[], remarks: Message[] = []): FileJob<boolean> =>
  ({ show }) =>
  async (dispatch) => {
    const ours = await dispatch(readStudy(id));
    const { study } = ours.record;
    let preview = mergePreview(ours, copies);
    const taken = new Set<string>();
    for (const dispute of preview.disputes) {
      const reply = await show(disputeWords(study, dispute));
      if (reply === "close") return false;
      if (reply === "action") taken.add(dispute.theirs.id);
    }
    if (taken.size > 0) preview = mergePreview(ours, copies, taken);

    const lines = [say("merge.into", { name: study.name }), ...mergeWords(preview), ...remarks];
    if (!preview.changesAnything) {
      await show({ title: say("merge.nothingTitle"), lines });
      return true;
    }
    if (
      (await show({ title: say("merge.title"), lines, action: say("merge.confirm") })) === "close"
    )
      return false;
    if (!(await dispatch(changeStudyAndRoster(id, (held) => withAllMerged(held, copies, taken)))))
      return false;
    await dispatch(readList());
    await show({ title: say("merge.doneTitle"), lines: [say("merge.done", { n: preview.total })] });
    return true;
  };

export const mergeFromFiles = (study: Study) =>
  fileJob("read", "merge.refusedTitle", (dialogue) => async (dispatch) => {
    if (study.state === "closed")
      throw new BackupRefused(say("merge.closed", { name: study.name }));
    const files = await dispatch(pickBackups(dialogue));
    if (files.length === 0) return;
    const relatives: StudyAndRoster[] = [];
    let strangers = 0;
    for (const file of files) {
      const before = relatives.length;
      for (let index = 0; index < file.size; index++) {
        await dialogue.progress(index + 1, file.size);
        const found = file.studyAt(index);
        if (familyOf(found.record.study.id) === familyOf(study.id)) relatives.push(found);
      }
      if (relatives.length === before) strangers++;
    }
    if (relatives.length === 0) throw new BackupRefused(say("merge.otherStudy"));
    const copies = relatives.filter(({ record }) => sameDesign(study, record.study));
    if (copies.length === 0) throw new BackupRefused(say("merge.otherDesign"));
    const remarks = [
      ...(copies.length < relatives.length ? [say("merge.someOtherDesign")] : []),
      ...(strangers > 0 ? [say("merge.someOtherStudy", { n: strangers })] : []),
    ];
    await dispatch(mergeCopies(study.id, copies, remarks)(dialogue));
  });
