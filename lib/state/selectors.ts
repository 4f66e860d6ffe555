import { lruMemoize } from "@reduxjs/toolkit";
import { reportOf } from "@/lib/records/results";
import type { StudyRecord } from "@/lib/methods/table";
import { trayStatuses } from "@/lib/study/trays";

/** Sessions have no part in a report. */
export const selectReport = lruMemoize(
  reportOf,
  (a: StudyRecord, b: StudyRecord) => a.study === b.study && a.responses === b.responses,
);

export const selectTrayStatuses = lruMemoize((record: StudyRecord) => trayStatuses(record));

export function countedIn({ responses }: StudyRecord): number {
  return responses.filter((response) => !response.excluded).length;
}
