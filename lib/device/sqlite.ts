import { openDatabaseAsync } from "expo-sqlite";

/** A tablet's connection outlives every error, so there is never one to reopen. */
export async function openSqlite(name: string) {
  return {
    connection: await openDatabaseAsync(name),
    isBroken: (): boolean => false,
    reopen: () => Promise.resolve(),
  };
}
