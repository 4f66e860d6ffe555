import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { reportOf } from "@/lib/records/results";
import type { StudyRecord } from "@/lib/methods/table";
import { trayStatuses } from "@/lib/study/trays";

const studyOf = (record: StudyRecord) => record.study;
const responsesOf = (record: StudyRecord) => record.responses;
const latestOnly = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectReport = createSelector([studyOf, responsesOf], reportOf, latestOnly);

export const selectTrayStatuses = lruMemoize((record: StudyRecord) => trayStatuses(record));

export function countedIn({ responses }: StudyRecord): number {
  return responses.filter((response) => !response.excluded).length;
}
