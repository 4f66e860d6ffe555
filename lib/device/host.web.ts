import { noteError } from "@/lib/error-log";

const LOCK = "database";
/** After a reload the old page can hold the lock a moment longer. */
const PATIENCE_MS = 700;

/** Storage, locks and the service worker all need HTTPS or localhost. */
export function isSupportedHost(): boolean {
  return window.isSecureContext;
}

/** Resolves once no other tab has the database, and holds it for as long as this page lives. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  if (!__DEV__)
    navigator.serviceWorker
      .register("/sw.js")
      .catch((error: unknown) => noteError("offline cache", error));
  navigator.storage.persist().catch((error: unknown) => noteError("persist", error));

  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}

/** expo-sqlite's worker cannot recover from a failed start, so a retry needs a new page. */
export function restartHost() {
  location.reload();
}
