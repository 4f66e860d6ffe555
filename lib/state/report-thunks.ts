import { reportPage, type Edition } from "@/lib/export/print/report-page";
import type { StudyRecord } from "@/lib/methods/table";
import { print } from "./print-thunks";
import type { Thunk } from "./store";

export const printReport =
  (record: StudyRecord, edition: Edition): Thunk =>
  (dispatch, _, { device }) =>
    dispatch(print(() => reportPage(record, edition, device.now())));
