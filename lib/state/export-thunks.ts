import type { OutgoingFile } from "@/lib/device/file-types";
import { responsesCsv, servingCsv } from "@/lib/export/csv";
import { fileName } from "@/lib/export/file-name";
import { summaryText } from "@/lib/export/summary";
import { phrase } from "@/lib/i18n";
import { readLog } from "@/lib/error-log";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { say } from "@/lib/study/message";
import { attempt } from "./attempt";

type Kind = "responses" | "summary" | "serving" | "log";

// The share sheet does not say whether it was cancelled, so success is never announced.
const share = (
  title: string,
  kind: Kind,
  type: OutgoingFile["type"],
  write: (now: string) => string,
) =>
  attempt("export", async (_, __, { device }) => {
    const name = fileName(title, phrase(say(`file.${kind}`)), type);
    await device.shareFile({ name, type, text: write(device.now()) });
  });

export const shareResponses = ({ study, responses }: StudyRecord, withExcluded: boolean) =>
  share(study.name, "responses", "csv", () => responsesCsv(study, responses, withExcluded));

export const shareSummary = ({ study, responses }: StudyRecord) =>
  share(study.name, "summary", "txt", (now) => summaryText(study, responses, now));

export const shareServingSheet = (study: Study) =>
  share(study.name, "serving", "csv", () => servingCsv(study));

export const shareLog = () => share("", "log", "txt", readLog);
