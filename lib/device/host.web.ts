import { InteractionManager } from "react-native";
import type { HostObstacle } from "./host";

const LOCK = "database";
/** After a reload the old page can hold the lock a moment longer. */
const PATIENCE_MS = 700;
const FRAME_MS = 16;

async function fileSystemObstacle(): Promise<HostObstacle | null> {
  try {
    await navigator.storage.getDirectory();
    return null;
  } catch (error) {
    // A private window has no file system: Safari says UnknownError, and Firefox SecurityError.
    if (error instanceof Error && /^(Unknown|Security)Error$/.test(error.name))
      return "privateBrowsing";
    throw error;
  }
}

/** Resolves once no other tab has the database, and holds it for as long as this page lives. */
export function claimStorage(onWaiting: () => void): Promise<HostObstacle | null> {
  // Storage, locks and the service worker all need HTTPS or localhost.
  if (!window.isSecureContext) return Promise.resolve("insecureHost");
  const obstacle = fileSystemObstacle();
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, async () => {
        clearTimeout(timer);
        resolve(obstacle);
        if (!(await obstacle)) await new Promise(() => undefined);
      })
      .catch(reject);
  });
}

/** Has the browser keep the whole app, which is several times what the first screen needs. */
export async function keepOffline(): Promise<void> {
  if (!__DEV__ && window.isSecureContext) await navigator.serviceWorker.register("/sw.js");
}

/** expo-sqlite's worker cannot recover from a failed start, so a retry needs a new page. */
export function restartHost() {
  location.reload();
}

/** Without a deadline a list adds its rows when the browser is idle, which a busy one may never be. */
export function keepListsFilling() {
  InteractionManager.setDeadline(FRAME_MS);
}
