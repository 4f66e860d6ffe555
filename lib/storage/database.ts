import { MIGRATIONS } from "./migrations";
import { serialQueue } from "./serial-queue";
import type { SqlConnection } from "./sql-connection";

/** A job may be run again after a failure, so it must have no effect that its transaction cannot undo. */
type Work = <Result>(job: (sql: SqlConnection) => Promise<Result>) => Promise<Result>;

export interface Database {
  read: Work;
  /** One transaction. */
  write: Work;
  /** For a job of one statement, which is all or nothing by itself. It saves two round trips. */
  writeOnce: Work;
}

/** What the platform can do about a failure. */
export interface Rescue {
  /** Whether the connection is of no use until it is reopened. */
  isBroken(): boolean;
  reopen(): Promise<void>;
  /** Runs a write, and again on borrowed space if there was none. */
  withReserve<Result>(write: (isBorrowing: boolean) => Promise<Result>): Promise<Result>;
}

const NO_RESCUE: Rescue = {
  isBroken: () => false,
  reopen: () => Promise.resolve(),
  withReserve: (write) => write(false),
};

export class NewerDatabase extends Error {
  override name = "NewerDatabase";
}

// The journal is emptied at each commit, which is quicker than deleting it. A write-ahead log would keep deleted text.
const PRAGMAS = `
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;`;

/** SQLite raises a limit below the file's size to that size. */
const NO_GROWTH = "PRAGMA max_page_count = 1";
const ANY_GROWTH = "PRAGMA max_page_count = 1073741823";

async function inTransaction<Result>(sql: SqlConnection, job: () => Promise<Result>) {
  await sql.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await job();
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors SQLite has rolled back already, and says so with another error.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Borrowed space is for the journal alone, so that it is all there to be borrowed again. */
async function withoutGrowing<Result>(sql: SqlConnection, job: () => Promise<Result>) {
  await sql.execAsync(NO_GROWTH);
  try {
    return await job();
  } finally {
    await sql.execAsync(ANY_GROWTH).catch(() => undefined);
  }
}

/**
 * Brings the database up to date, and sends all access through one queue:
 * transactions that overlap on a connection both fail and leave rows behind.
 */
export async function prepareDatabase(
  sql: SqlConnection,
  migrations = MIGRATIONS,
  rescue = NO_RESCUE,
): Promise<Database> {
  const enqueue = serialQueue();
  let hasPragmas = false;

  async function onceConnected<Result>(job: () => Promise<Result>) {
    if (rescue.isBroken()) {
      hasPragmas = false;
      await rescue.reopen();
    }
    if (!hasPragmas) await sql.execAsync(PRAGMAS);
    hasPragmas = true;
    return job();
  }

  /** A connection is only found to be broken by using it, so the job that found it gets a second go. */
  const connected = <Result>(job: () => Promise<Result>) =>
    onceConnected(job).catch((error: unknown) => {
      if (rescue.isBroken()) return onceConnected(job);
      throw error;
    });

  const read: Work = (job) => enqueue(() => connected(() => job(sql)));
  const writeOnce: Work = (job) =>
    enqueue(() =>
      rescue.withReserve((isBorrowing) =>
        connected(() => (isBorrowing ? withoutGrowing(sql, () => job(sql)) : job(sql))),
      ),
    );
  const write: Work = (job) => writeOnce(() => inTransaction(sql, () => job(sql)));

  const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (version > migrations.length) throw new NewerDatabase(`The database has version ${version}`);

  if (version < migrations.length) {
    // One transaction for all steps, so that a kill or a full disk leaves the old version whole.
    await write(async () => {
      for (const migrate of migrations.slice(version)) await migrate(sql);
      await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return { read, write, writeOnce };
}
