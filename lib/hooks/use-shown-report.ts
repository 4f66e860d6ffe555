import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import type { StudyRecord } from "@/lib/methods/table";
import { selectReport } from "@/lib/state/selectors";
import { noteResultsSeen } from "@/lib/state/study-thunks";
import { useAppDispatch } from "./use-store";

/** The report for a screen that shows it, which the study's history notes each time that comes into view. */
export function useShownReport(record: StudyRecord) {
  const dispatch = useAppDispatch();
  const { id } = record.study;
  useFocusEffect(useCallback(() => void dispatch(noteResultsSeen(id)), [dispatch, id]));
  return selectReport(record);
}
