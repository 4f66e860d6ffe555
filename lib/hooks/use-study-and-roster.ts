import { useMemo } from "react";
import type { StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { useAppSelector } from "./use-store";

export function useStudyAndRoster(record: StudyRecord): StudyAndRoster {
  const roster = useAppSelector((state) => state.roster);
  return useMemo(() => ({ record, roster }), [record, roster]);
}
