import { newId, newSeed, sha256 } from "@/lib/device/crypto";
import { eraseCachedFiles, logKeeper, pickFiles } from "@/lib/device/files";
import { loadFonts } from "@/lib/device/fonts";
import { claimStorage, restartHost, type HostObstacle } from "@/lib/device/host";
import { installation } from "@/lib/device/install";
import { discardPrintedPage, printPage } from "@/lib/device/print";
import { fillReserve, withReserve } from "@/lib/device/reserve";
import { sendFile } from "@/lib/device/send-file";
import { openSqlite } from "@/lib/device/sqlite";
import { showToast } from "@/lib/device/toast";
import { vault } from "@/lib/device/vault";
import { keepLogWith, noteError } from "@/lib/error-log";
import { NewerDatabase } from "@/lib/storage/database";
import { openRepositories } from "@/lib/storage/sql-repositories";
import type { Services } from "./services";
import { openStore, type Store } from "./store";
import { readNewestStudies } from "./study-thunks";

export type Obstacle = HostObstacle | "otherTab" | "newerDatabase" | "database" | "lock";

const device: Services["device"] = {
  toast: showToast,
  sendFile,
  pickFiles,
  eraseCachedFiles,
  printPage,
  discardPrintedPage,
  newId,
  newSeed,
  sha256,
  now: () => new Date().toISOString(),
  uptime: () => performance.now(),
};

/**
 * Opens the real storage and holds the outcome. The root layout can mount many times in one process,
 * and a second opening would wait on the browser's own lock, or share Android's handle and then close it.
 */
export function createLauncher() {
  let outcome: Store | Obstacle | null = null;
  let started = false;
  let sqlite: Awaited<ReturnType<typeof openSqlite>> | undefined;
  const listeners = new Set<() => void>();

  /** Whatever goes wrong, nothing is wiped and nothing is unlocked. */
  async function open(onWaiting: () => void): Promise<Store | Obstacle> {
    let stage: Obstacle = "database";
    try {
      const obstacle = await claimStorage(onWaiting);
      if (obstacle) return obstacle;
      keepLogWith(logKeeper);
      [sqlite] = await Promise.all([
        sqlite ?? openSqlite("sensory.db"),
        installation.secureStorage(),
      ]);
      const { connection, ...rescue } = sqlite;
      const repositories = await openRepositories(connection, vault, newId, {
        ...rescue,
        withReserve,
      });
      fillReserve();
      stage = "lock";
      const store = await openStore({ ...repositories, device });
      await store.dispatch(readNewestStudies());
      return store;
    } catch (error) {
      noteError("launch", error);
      return error instanceof NewerDatabase ? "newerDatabase" : stage;
    }
  }

  function start() {
    started = true;
    const fonts = loadFonts().catch((error: unknown) => noteError("fonts", error));
    const show = (next: Store | Obstacle) =>
      void fonts.then(() => {
        outcome = next;
        listeners.forEach((listener) => listener());
      });
    void open(() => show("otherTab")).then(show);
  }

  return {
    /** Null until the fonts are in and the storage has either opened or refused. */
    outcome: () => outcome,
    /** The first subscriber starts the launch. */
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      if (!started) start();
      return () => void listeners.delete(listener);
    },
    retry: () => {
      restartHost();
      start();
    },
  };
}
