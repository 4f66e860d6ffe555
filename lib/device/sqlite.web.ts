import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";
import { ReplaceableWorker } from "./replaceable-worker";

/** An ended worker lets go of its files a moment later. */
const REOPEN_PAUSES_MS = [0, 50, 200, 500, 1000, 2000];

/** expo-sqlite makes its one worker during the first opening, and offers no other way to reach it. */
async function openWithOwnWorker(name: string) {
  const BrowserWorker = Worker;
  const made: ReplaceableWorker[] = [];
  function makeWorker(...args: ConstructorParameters<typeof Worker>) {
    made.push(new ReplaceableWorker(() => new BrowserWorker(...args)));
    return made[0];
  }
  Object.assign(globalThis, { Worker: makeWorker });
  try {
    return { first: await openDatabaseAsync(name), worker: made[0] };
  } finally {
    globalThis.Worker = BrowserWorker;
  }
}

/** A connection that can be opened again after its files were closed under it, or ran out of quota. */
export async function openSqlite(name: string) {
  const { first, worker } = await openWithOwnWorker(name);
  let database = first;
  let isOpen = true;

  return {
    connection: {
      execAsync: (sql: string) => database.execAsync(sql),
      runAsync: (sql: string, values: SQLiteBindValue[]) => database.runAsync(sql, values),
      getAllAsync: <Row>(sql: string, values: SQLiteBindValue[]) =>
        database.getAllAsync<Row>(sql, values),
    },
    isBroken: () => !isOpen || worker.fault !== null,
    async reopen() {
      isOpen = false;
      let failure: unknown;
      for (const pause of REOPEN_PAUSES_MS) {
        await new Promise((resolve) => setTimeout(resolve, pause));
        worker.replace();
        try {
          database = await openDatabaseAsync(name);
          isOpen = true;
          return;
        } catch (error) {
          failure = error;
        }
      }
      throw failure;
    },
  };
}
