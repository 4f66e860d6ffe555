import { MIGRATIONS } from "./migrations";
import { serialQueue } from "./serial-queue";
import type { SqlConnection } from "./sql-connection";

type Work = <Result>(job: (sql: SqlConnection) => Promise<Result>) => Promise<Result>;

export interface Database {
  read: Work;
  /** One transaction. */
  write: Work;
}

export class NewerDatabase extends Error {
  override name = "NewerDatabase";
}

/**
 * Brings the database up to date, and sends all access through one queue:
 * transactions that overlap on a connection both fail and leave rows behind.
 */
export async function prepareDatabase(
  sql: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const enqueue = serialQueue();
  const read: Work = (job) => enqueue(() => job(sql));
  const write: Work = (job) =>
    enqueue(async () => {
      await sql.execAsync("BEGIN IMMEDIATE");
      try {
        const result = await job(sql);
        await sql.execAsync("COMMIT");
        return result;
      } catch (error) {
        // After some errors SQLite has rolled back already, and says so with another error.
        await sql.execAsync("ROLLBACK").catch(() => undefined);
        throw error;
      }
    });

  const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (version > migrations.length) throw new NewerDatabase(`The database has version ${version}`);

  // A rollback journal is gone after each commit; a write-ahead log would keep deleted text.
  await sql.execAsync(`
    PRAGMA journal_mode = DELETE;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    PRAGMA foreign_keys = ON;`);
  if (version < migrations.length) {
    // One transaction for all steps, so that a kill or a full disk leaves the old version whole.
    await write(async () => {
      for (const migrate of migrations.slice(version)) await migrate(sql);
      await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return { read, write };
}
