import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { noteError } from "@/lib/error-log";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { Thunk } from "@/lib/state/store";
import type { Progress } from "@/lib/storage/repositories";

/** Progress is drawn so many times at the most. */
const STEPS = 10;

/** Reads whenever the screen comes into view or `read` is another, and holds the result only here. */
export function useReading<Result>(read: (onProgress: Progress) => Thunk<Result>) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<{ result?: Result; failed?: boolean }>({});
  const [step, setStep] = useState(0);
  const start = useCallback(() => {
    let isWanted = true;
    dispatch(read((done, total) => setStep(Math.floor((STEPS * done) / total)))).then(
      (result) => isWanted && setOutcome({ result }),
      (error: unknown) => {
        noteError("read", error);
        if (isWanted) setOutcome({ failed: true });
      },
    );
    return () => void (isWanted = false);
  }, [dispatch, read]);
  useFocusEffect(start);
  return { ...outcome, progress: { done: step, total: STEPS }, retry: start };
}
