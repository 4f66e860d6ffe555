import type { OutgoingFile } from "@/lib/device/file-types";
import { responsesCsv, servingCsv } from "@/lib/export/csv";
import { fileName } from "@/lib/export/file-name";
import { summaryText } from "@/lib/export/summary";
import { phraseOf } from "@/lib/i18n";
import { readLog } from "@/lib/error-log";
import { methodOf, type Study, type StudyRecord } from "@/lib/methods/table";
import type { MessageKey } from "@/lib/study/message";
import { attempt } from "./attempt";
import type { Thunk } from "./store";
import { noteResultsSeen } from "./study-thunks";

// The share sheet does not say whether it was cancelled, so success is never announced.
export const exportFile = (
  title: string,
  kind: MessageKey,
  type: OutgoingFile["type"],
  write: (now: string) => OutgoingFile["contents"] | Promise<OutgoingFile["contents"]>,
) =>
  attempt("export", async (_, __, { device }) => {
    const name = fileName(title, phraseOf(kind), type);
    await device.sendFile({ name, type, contents: await write(device.now()) });
  });

export const exportResponses = ({ study, responses }: StudyRecord, withExcluded: boolean) =>
  exportFile(study.name, "file.responses", "csv", () =>
    responsesCsv(study, responses, withExcluded),
  );

export const exportResponsesWithSamples = (
  { study, responses }: StudyRecord,
  withExcluded: boolean,
) =>
  exportFile(study.name, "export.withSamplesFile", "csv", () =>
    responsesCsv(study, responses, withExcluded, methodOf(study.method).csvWithSamples),
  );

export const exportSummary =
  (record: StudyRecord): Thunk =>
  (dispatch) => {
    void dispatch(noteResultsSeen(record.study.id));
    return dispatch(
      exportFile(record.study.name, "file.summary", "txt", (now) => summaryText(record, now)),
    );
  };

export const exportServingSheet = (study: Study) =>
  exportFile(study.name, "file.serving", "csv", () => servingCsv(study));

export const exportLog = () => exportFile("", "file.log", "txt", readLog);
