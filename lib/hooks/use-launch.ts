import { useEffect, useSyncExternalStore } from "react";
import { keepOffline } from "@/lib/device/host";
import { loadLateParts } from "@/lib/device/late-loading";
import { noteError } from "@/lib/error-log";
import { createLauncher } from "@/lib/state/launch";

/** Leaves the first screen time to be painted. */
const FIRST_PAINT_MS = 300;

export const launcher = createLauncher();

function fetchTheRest() {
  keepOffline().catch((error: unknown) => noteError("offline cache", error));
  loadLateParts().catch((error: unknown) => noteError("late parts", error));
}

export function useLaunch() {
  const outcome = useSyncExternalStore(launcher.subscribe, launcher.outcome);
  useEffect(() => {
    if (outcome === null) return;
    const timer = setTimeout(fetchTheRest, FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [outcome]);
  return { outcome, retry: launcher.retry };
}
