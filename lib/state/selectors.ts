import { lruMemoize } from "@reduxjs/toolkit";
import equal from "fast-deep-equal";
import { shallowEqual } from "react-redux";
import type { StudyRecord } from "@/lib/methods/table";
import { findingsOf, reportOf } from "@/lib/records/results";
import { trayStatuses } from "@/lib/study/trays";

const analysed = ({ study, responses }: StudyRecord) => ({ ...study, history: null, responses });

/** Noting that results were seen changes the history, and must not run the analysis again. */
const selectFindings = lruMemoize(findingsOf, (a: StudyRecord, b: StudyRecord) =>
  shallowEqual(analysed(a), analysed(b)),
);

/** Nor draw the same report again. */
export const selectReport = lruMemoize(
  (record: StudyRecord) => reportOf(record, selectFindings(record)),
  { resultEqualityCheck: equal },
);

export const selectTrayStatuses = lruMemoize((record: StudyRecord) => trayStatuses(record));
