import { randomUUID } from "node:crypto";
import { withoutResponse } from "@/lib/records/answers";
import { withSheetOpened } from "@/lib/records/desk";
import { sqlRepositories } from "@/test/support/repositories";
import { openSqlJs } from "@/test/support/sql-js";
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { NewerDatabase, prepareDatabase } from "./database";
import { MIGRATIONS } from "./migrations";
import { openRepositories } from "./sql-repositories";
import { UnreadableData } from "./stored-json";

const versionOf = async (connection) =>
  (await connection.getAllAsync("PRAGMA user_version"))[0].user_version;

async function holding(...records) {
  const stored = await sqlRepositories();
  await stored.studies.addAll(records, () => undefined);
  return stored;
}

test("a later migration runs once, and a failed one leaves the version before it", async () => {
  const connection = await openSqlJs();
  const thenRunning = (text) => [...MIGRATIONS, (sql) => sql.execAsync(text)];
  const next = thenRunning("CREATE TABLE later (id)");
  await prepareDatabase(connection);
  await expect(
    prepareDatabase(connection, thenRunning("CREATE TABLE later (id); NOT SQL")),
  ).rejects.toThrow();
  expect(await versionOf(connection)).toBe(MIGRATIONS.length);
  await prepareDatabase(connection, next);
  await prepareDatabase(connection, next);
  expect(await versionOf(connection)).toBe(next.length);
});

test("a database from a newer version is refused and left as it was", async () => {
  const { connection } = await holding(tastingRecord(readyStudy("triangle"), 2));
  await connection.execAsync("PRAGMA user_version = 99");
  const before = connection.fileBytes();
  await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabase);
  expect(connection.fileBytes().equals(before)).toBe(true);
});

test("a file that is no database is refused before anything is written to it", async () => {
  const connection = await openSqlJs(Buffer.alloc(4096, "junk"));
  connection.beforeStatement = jest.fn();
  await expect(prepareDatabase(connection)).rejects.toThrow("not a database");
  expect(connection.beforeStatement.mock.calls).toEqual([["PRAGMA user_version"]]);
});

test.each(["studies SET body = '{'", "studies SET method = 'later'", "responses SET body = '{}'"])(
  "after UPDATE %s, the other studies still open",
  async (damage) => {
    const sound = tastingRecord(readyStudy("sd"), 2);
    const { studies, connection } = await holding(
      tastingRecord(readyStudy("triangle", { id: "damaged" }), 2),
      sound,
    );
    await connection.execAsync(`UPDATE ${damage} WHERE body LIKE '%"damaged"%'`);
    expect(await studies.list()).toHaveLength(2);
    await expect(studies.load("damaged")).rejects.toThrow(UnreadableData);
    expect(await studies.load(sound.study.id)).toEqual(sound);
  },
);

test.each([
  ["a study", (stored, { study }) => stored.studies.remove(study.id)],
  ["a response", (stored, record) => stored.studies.save(withoutResponse(record, "r1"), record)],
  ["everything", (stored) => stored.eraseAll()],
])("deleting %s takes its text out of the file", async (_, remove) => {
  const record = tastingRecord(readyStudy("triangle"), 30);
  record.responses[0].comment = "ひみつの感想";
  const [kept, emptied] = [await holding(record), await holding(record)];
  await remove(emptied, record);
  expect(
    [kept, emptied].map(({ connection }) => connection.fileBytes().includes("ひみつの感想")),
  ).toEqual([true, false]);
});

test("the list reads no response's body", async () => {
  const { studies, connection } = await holding(tastingRecord(readyStudy("triangle"), 2));
  const statements = [];
  connection.beforeStatement = (sql) => statements.push(sql);
  await studies.list();
  expect(statements).toHaveLength(1);
  const plan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${statements[0]}`);
  expect(plan.map(({ detail }) => detail).join()).toContain("responses USING COVERING INDEX");
});

test("a PIN left behind by an earlier install is ignored, and a damaged one is an error", async () => {
  const { pin, vault, connection } = await sqlRepositories();
  const record = await pin.update(() => ({ salt: "s", hash: "h", failures: 0, lock: null }));
  const pinOn = async (database) =>
    (await openRepositories(database, vault, randomUUID)).pin.load();
  expect(await pinOn(connection)).toEqual(record);
  expect(await pinOn(await openSqlJs())).toBeNull();
  vault.text = "{";
  await expect(pinOn(connection)).rejects.toThrow(UnreadableData);
});

test("opening a sheet writes its session and nothing else", async () => {
  const record = tastingRecord(readyStudy("paired_comparison"), 3);
  const { studies, connection } = await holding(record);
  const tables = [];
  connection.beforeStatement = (sql) => tables.push(...(/INTO (\w+)/.exec(sql)?.slice(1) ?? []));
  await studies.save(withSheetOpened(record, record.sessions[0], 4), record);
  expect(tables).toEqual(["sessions"]);
});

describe("a rescue", () => {
  const insert = (bytes) => (sql) =>
    sql.runAsync("INSERT INTO preferences VALUES (hex(randomblob(8)), zeroblob(?))", [bytes]);

  test("reopens a broken connection, with its pragmas, and runs the job again", async () => {
    const connection = await openSqlJs();
    let isBroken = false;
    const { read, write } = await prepareDatabase(connection, MIGRATIONS, {
      isBroken: () => isBroken,
      async reopen() {
        isBroken = false;
        connection.beforeStatement = () => undefined;
        await connection.execAsync("ROLLBACK; PRAGMA foreign_keys = OFF");
      },
      withReserve: (job) => job(false),
    });
    connection.beforeStatement = (sql) => {
      isBroken ||= sql === "COMMIT";
      if (isBroken) throw new Error("The file was already closed");
    };
    await write(insert(1));
    const rows = await read((sql) =>
      sql.getAllAsync("SELECT foreign_keys FROM preferences, pragma_foreign_keys"),
    );
    expect(rows).toEqual([{ foreign_keys: 1 }]);
  });

  test("lends its space to a deletion and to what fits in its place, but not to growth", async () => {
    let isFull = false;
    const { write } = await prepareDatabase(await openSqlJs(), MIGRATIONS, {
      isBroken: () => false,
      withReserve: (job) => job(isFull),
    });
    await write(insert(50_000));
    isFull = true;
    await expect(write(insert(40_000))).rejects.toThrow("full");
    await write((sql) => sql.execAsync("DELETE FROM preferences"));
    await write(insert(40_000));
    isFull = false;
    await write(insert(40_000));
  });
});
