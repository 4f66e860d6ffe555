import { noteError } from "@/lib/error-log";
import { eraseBlocks, isOutOfSpace, keepBlock } from "./reserve-blocks";
import { StorageFull } from "./storage-full";

// Deleting needs space too: SQLite copies every page that it changes to a journal first.
// So the app holds some space that nothing else can take, and lends it when storage is full.

const BLOCK_BYTES = 1024 * 1024;
/** Chromium sets 5 MB aside for SQLite's spare files, and up to 4 MB for the largest study's journal. */
const BLOCKS = 16;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Takes as much of the reserve as there is room for. */
export function fillReserve() {
  lastTurn = lastTurn.then(async () => {
    try {
      for (let block = 0; block < BLOCKS; block++) await keepBlock(block, BLOCK_BYTES);
    } catch (error) {
      if (!isOutOfSpace(error, BLOCK_BYTES)) noteError("reserve", error);
    }
  });
}

/** Runs a write of about `bytes`, and if that finds no room, runs it again in the reserve's. */
export async function withReserve<Result>(
  write: (isBorrowing: boolean) => Promise<Result>,
  bytes = BLOCK_BYTES,
): Promise<Result> {
  try {
    return await write(false);
  } catch (error) {
    if (!isOutOfSpace(error, bytes)) throw error;
  }
  const loan = lastTurn.then(eraseBlocks).then(() => write(true));
  lastTurn = loan.catch(() => undefined);
  fillReserve();
  return loan.catch((error: unknown) => {
    throw new StorageFull(error instanceof Error ? error.message : undefined);
  });
}
