import { shallowEqual } from "react-redux";
import type { OpenSheet } from "@/lib/state/panel-slice";
import { useAppSelector } from "./use-store";

/** A part of the open sheet, so that a tap redraws only what it changes. */
export function useSheet<Part>(partOf: (sheet: OpenSheet) => Part): Part {
  return useAppSelector(({ panel: { phase } }) => {
    // Once the sheet has closed, its parent removes the component before this can reach a render.
    if (phase.name !== "sheet") throw new Error("No sheet is open");
    return partOf(phase.sheet);
  }, shallowEqual);
}
