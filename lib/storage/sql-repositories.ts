import * as z from "zod/mini";
import { noteError } from "@/lib/error-log";
import { prepareDatabase, type Rescue } from "./database";
import { MIGRATIONS } from "./migrations";
import { DEFAULT_SETTINGS, pinRecordShape, settingsShape, type Repositories } from "./repositories";
import { serialQueue } from "./serial-queue";
import type { SqlConnection } from "./sql-connection";
import { sqlRoster } from "./sql-roster";
import { sqlStudies } from "./sql-studies";
import { parseStored } from "./stored-json";

/** One value in the platform's secure storage. */
export interface Vault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  erase(): Promise<void>;
}

const vaultShape = z.object({ databaseId: z.string(), record: pinRecordShape });

async function getPreference(sql: SqlConnection, key: string) {
  const rows = await sql.getAllAsync<{ value: string }>(
    "SELECT value FROM preferences WHERE key = ?",
    [key],
  );
  return rows.at(0)?.value;
}

async function setPreference(sql: SqlConnection, key: string, value: string) {
  await sql.runAsync("INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)", [key, value]);
  return value;
}

export async function openRepositories(
  connection: SqlConnection,
  vault: Vault,
  newId: () => string,
  rescue?: Rescue,
): Promise<Repositories> {
  const database = await prepareDatabase(connection, MIGRATIONS, rescue);
  const { read, write } = database;
  const inVault = serialQueue();

  // The iOS keychain outlives the app, so a PIN counts only for the database that it was set for.
  const renewId = (sql: SqlConnection) => setPreference(sql, "databaseId", newId());
  let databaseId =
    (await read((sql) => getPreference(sql, "databaseId"))) ?? (await write(renewId));

  async function loadPin() {
    const text = await vault.read();
    const stored = text === null ? null : parseStored(vaultShape, text, "PIN record");
    return stored?.databaseId === databaseId ? stored.record : null;
  }

  return {
    studies: sqlStudies(database),
    roster: sqlRoster(database),
    settings: {
      async load() {
        const text = await read((sql) => getPreference(sql, "settings"));
        try {
          return text === undefined
            ? DEFAULT_SETTINGS
            : parseStored(settingsShape, text, "set of settings");
        } catch (error) {
          // Three preferences are no reason to keep anyone from their studies.
          noteError("settings", error);
          return DEFAULT_SETTINGS;
        }
      },
      async save(settings) {
        await write((sql) => setPreference(sql, "settings", JSON.stringify(settings)));
      },
    },
    pin: {
      load: () => inVault(loadPin),
      update: (change) =>
        inVault(async () => {
          const record = change(await loadPin());
          await vault.write(JSON.stringify({ databaseId, record }));
          return record;
        }),
    },
    async eraseAll() {
      databaseId = await write(async (sql) => {
        await sql.execAsync("DELETE FROM studies; DELETE FROM people; DELETE FROM preferences");
        return renewId(sql);
      });
      // The new id has disowned the PIN already, so a failure here leaves nothing half done.
      await inVault(() => vault.erase()).catch((error: unknown) => noteError("erase PIN", error));
    },
  };
}
