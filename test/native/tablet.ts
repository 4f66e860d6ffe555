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
    diskIsFull: false,
  });
}
