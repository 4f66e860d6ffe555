import { openDatabaseAsync } from "expo-sqlite";
import { newId, newSeed, sha256 } from "@/lib/device/crypto";
import { eraseCachedFiles, logKeeper, pickFile, shareFile } from "@/lib/device/files";
import { claimStorage, isSupportedHost } from "@/lib/device/host";
import { discardPrintedPage, printPage } from "@/lib/device/print";
import { showToast } from "@/lib/device/toast";
import { vault } from "@/lib/device/vault";
import { keepLogWith, noteError } from "@/lib/error-log";
import { NewerDatabase } from "@/lib/storage/database";
import { openRepositories } from "@/lib/storage/sql-repositories";
import type { Services } from "./services";
import { openStore, type Store } from "./store";

export type Obstacle = "insecureHost" | "otherTab" | "newerDatabase" | "database" | "lock";

const device: Services["device"] = {
  toast: showToast,
  shareFile,
  pickFile,
  eraseCachedFiles,
  printPage,
  discardPrintedPage,
  newId,
  newSeed,
  sha256,
  now: () => new Date().toISOString(),
  uptime: () => performance.now(),
};

/** Opens the real storage. Whatever goes wrong, nothing is wiped and nothing is unlocked. */
export async function launch(onWaiting: () => void): Promise<Store | Obstacle> {
  if (!isSupportedHost()) return "insecureHost";
  let stage: Obstacle = "database";
  try {
    await claimStorage(onWaiting);
    keepLogWith(logKeeper);
    const repositories = await openRepositories(
      await openDatabaseAsync("sensory.db"),
      vault,
      newId,
    );
    stage = "lock";
    return await openStore({ ...repositories, device });
  } catch (error) {
    noteError("launch", error);
    return error instanceof NewerDatabase ? "newerDatabase" : stage;
  }
}
