// The pure core's work on every method, for two engines to agree on.
import { responsesCsv, servingCsv } from "@/lib/export/csv";
import { fileName } from "@/lib/export/file-name";
import { ballotPage } from "@/lib/export/print/ballot-page";
import { labelPage } from "@/lib/export/print/label-page";
import { reportPage } from "@/lib/export/print/report-page";
import { servingPage } from "@/lib/export/print/serving-page";
import { summaryText } from "@/lib/export/summary";
import { takesBallots } from "@/lib/paper/ballots";
import { METHOD_IDS, methodOf } from "@/lib/methods/table";
import { createBackup } from "@/lib/storage/backup";
import { restoreFile } from "../support/files";
import { closedRecord, labelledRecord, NOW, readyStudy, tastingRecord } from "../support/studies";

/** Four people, as they might be typed from one round to the next. */
const LABELS = ["Ｐ01", "さとう", "𠮷田", "ليلى", "p01", "ｻﾄｳ", "𠮷田\u200b", "ليلى"];

const study = (method, options) => readyStudy(method, { name: "しょうゆ🍙 =比較", ...options });

const records = () =>
  METHOD_IDS.flatMap((method) => [
    closedRecord(tastingRecord(study(method, { seed: 1 }), 12)),
    labelledRecord(
      tastingRecord(
        study(method, {
          seed: 2,
          rounds: methodOf(method).takesRounds ? 2 : 1,
          targetPanelists: 4,
          orderMode: "random",
        }),
        8,
      ),
      (index) => LABELS[index],
    ),
  ]);

function outputsOf(record) {
  const { study, responses } = record;
  return {
    record: JSON.stringify(record),
    fileName: fileName(study.name, "回答", "csv"),
    servingCsv: servingCsv(study),
    responsesCsv: responsesCsv(study, responses, true),
    summary: summaryText(record, NOW),
    report: reportPage(record, "namedHandout", NOW).html,
    serving: servingPage(record).html,
    ballots:
      takesBallots(study) && ballotPage({ record, roster: [] }, study.trays.slice(0, 2)).html,
    labels: labelPage(study, study.trays.slice(0, 2)).html,
  };
}

function shelfOf(records) {
  const studies = {
    list: async () => records.map(({ study }) => study).reverse(),
    load: async (id) => records.find(({ study }) => study.id === id) ?? null,
    addAll: async (added) => void records.push(...added),
  };
  return { studies, roster: { load: async () => [] } };
}

async function roundTrip(originals) {
  const restored = [];
  const { contents } = await createBackup(shelfOf(originals), { now: NOW }, () => undefined);
  await restoreFile(shelfOf(restored), contents);
  return { backup: new TextDecoder().decode(contents), restored };
}

export async function run() {
  const all = records();
  return {
    outputs: Object.fromEntries(all.map((record) => [record.study.id, outputsOf(record)])),
    ...(await roundTrip(all)),
  };
}
