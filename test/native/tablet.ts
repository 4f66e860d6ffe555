import { openSqlJs } from "../support/sql-js";

/** What survives a restart on the stand-in tablet, and what the app has asked of it. */
export const tablet = {};

export async function wipeTablet() {
  Object.assign(tablet, {
    process: null,
    database: await openSqlJs(),
    keychain: new Map(),
    files: new Map(),
    keychainFails: false,
    /** Whether the user backs out of the system's pickers and print dialog. */
    cancels: false,
    /** A file's text, or a list of them. */
    fileToPick: "",
    capacity: Infinity,
    freeBytes: () => Math.max(0, tablet.capacity - usedBytes()),
  });
}

export const usedBytes = () =>
  [...tablet.files.values()].reduce((sum, contents) => sum + Buffer.byteLength(contents), 0);
