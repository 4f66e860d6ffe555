import { fileName } from "@/lib/export/file-name";
import { phrase } from "@/lib/i18n";
import type { StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { backupText } from "@/lib/storage/backup-file";
import { say, type Message } from "@/lib/study/message";
import { isPart } from "@/lib/study/shares";
import { rosterOf } from "@/lib/tablets/arrivals";
import { shareFor, withShares, withShareTakenBack, withTakenOver } from "@/lib/tablets/shares";
import { attempt } from "./attempt";
import { changeStudy } from "./changes";

export const splitStudy = (id: string, tablets: number) =>
  changeStudy(id, (record) => withShares(record, tablets));

export const takeShareBack = (id: string, tablet: number) =>
  changeStudy(id, (record) => withShareTakenBack(record, tablet));

export const takeOver = (id: string) => changeStudy(id, withTakenOver);

const exportRecord = (
  kind: Message,
  record: StudyRecord,
  pack: (held: StudyAndRoster) => StudyAndRoster,
) =>
  attempt("export", async (_, getState, { device }) => {
    const packed = pack({ record, roster: getState().roster });
    const name = fileName(record.study.name, phrase(kind), "json");
    const contents = backupText([packed.record], device.now(), packed.roster);
    await device.sendFile({ name, type: "json", contents });
  });

export const exportShare = (record: StudyRecord, tablet: number) =>
  exportRecord(say("file.part", { tablet }), record, (held) => shareFor(held, tablet));

/** The study as this tablet holds it: a part's answers, or a whole study for a colleague. */
export const exportStudy = (record: StudyRecord) =>
  exportRecord(
    isPart(record.study)
      ? say("file.partAnswers", { tablet: record.study.tablet, n: record.responses.length })
      : say("file.study"),
    record,
    ({ roster }) => ({ record, roster: rosterOf(record, roster) }),
  );
