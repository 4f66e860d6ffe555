import { useCallback } from "react";
import { useStore } from "react-redux";
import { noteError } from "@/lib/error-log";
import { selectReport } from "@/lib/state/selectors";
import type { State } from "@/lib/state/store";
import { useScreenAhead } from "./use-screen-ahead";

/** Analyses the open study while its own screen is read, so that its results have only to be shown. */
export function usePreparedReport() {
  const store = useStore<State>();
  useScreenAhead(
    useCallback(() => {
      const record = store.getState().studies.current;
      if (!record?.responses.length) return null;
      try {
        selectReport(record);
        return `/study/${record.study.id}/results`;
      } catch (error) {
        noteError("report", error);
        return null;
      }
    }, [store]),
  );
}
