import { StorageFull } from "@/lib/device/storage-full";
import { phraseOf } from "@/lib/i18n";
import { noteError } from "@/lib/error-log";
import type { Services } from "./services";
import type { Thunk } from "./store";

export type Failure = "read" | "save" | "delete" | "export" | "print" | "restore";

export function reportFailure({ device }: Services, failure: Failure, error: unknown) {
  noteError(failure, error);
  const isFull = error instanceof StorageFull && failure !== "read" && failure !== "print";
  device.toast(phraseOf(isFull ? `storageFull.${failure}` : `failure.${failure}`));
}

/**
 * A thunk that toasts and gives false if its work throws. The work writes first and
 * dispatches afterwards, so a failed write leaves the state as it was.
 */
export function attempt(failure: Failure, work: Thunk<void>): Thunk {
  return async (dispatch, getState, services) => {
    try {
      await work(dispatch, getState, services);
      return true;
    } catch (error) {
      reportFailure(services, failure, error);
      return false;
    }
  };
}

/** Exported files may hold what has just been deleted. The deletion stands even if they cannot go. */
export function eraseExports({ device }: Services) {
  try {
    device.eraseCachedFiles();
  } catch (error) {
    noteError("erase exports", error);
  }
}
