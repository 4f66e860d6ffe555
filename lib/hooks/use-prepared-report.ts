import { useEffect } from "react";
import { noteError } from "@/lib/error-log";
import { selectReport } from "@/lib/state/selectors";
import { useAppSelector } from "./use-store";

/** After the screen has been drawn, and before anyone has chosen where to go next. */
const DELAY_MS = 250;

/** Analyses the open study, as it stands now, so that its results have only to be drawn. */
export function usePreparedReport() {
  // Later changes are made on other screens, whose taps must not wait for an analysis.
  const record = useAppSelector(
    ({ studies }) => studies.current,
    () => true,
  );
  useEffect(() => {
    if (!record?.responses.length) return;
    const timer = setTimeout(() => {
      try {
        selectReport(record);
      } catch (error) {
        noteError("report", error);
      }
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [record]);
}
