import { useSyncExternalStore } from "react";
import { createLauncher } from "@/lib/state/launch";

export const launcher = createLauncher();

export function useLaunch() {
  const outcome = useSyncExternalStore(launcher.subscribe, launcher.outcome);
  return { outcome, retry: launcher.retry };
}
