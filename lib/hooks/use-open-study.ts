import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import type { OpenFault } from "@/lib/state/studies-slice";
import { openStudy } from "@/lib/state/study-thunks";
import { useAppDispatch, useAppSelector } from "./use-store";

/** Only one study is held in memory, so a screen takes its own back whenever it comes into view. */
export function useOpenStudy(id: string) {
  const dispatch = useAppDispatch();
  const inView = useIsFocused();
  // A screen out of view keeps what it had, so that no change pays for redrawing it.
  const held = useAppSelector(
    ({ studies }) => studies.current,
    (before, after) => before === after || (!inView && after !== null),
  );
  const record = held?.study.id === id ? held : null;
  const [fault, setFault] = useState<OpenFault | null>(null);
  const open = useCallback(() => void dispatch(openStudy(id)).then(setFault), [dispatch, id]);
  useEffect(() => void (inView && open()), [inView, open]);
  return { record, fault, retry: open };
}
