import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { responsesCsv } from "@/lib/export/csv";
import { recordFault } from "@/lib/records/integrity";
import { reportOf } from "@/lib/records/results";
import { methodOf } from "@/lib/methods/table";
import { restoreBackup } from "@/lib/storage/restore";
import { prepareDatabase } from "@/lib/storage/database";
import { MIGRATIONS } from "@/lib/storage/migrations";
import { openRepositories } from "@/lib/storage/sql-repositories";
import { UnreadableData } from "@/lib/storage/stored-json";
import { DATA_VERSION } from "@/lib/storage/upgrades";
import { codeDeck } from "@/lib/study/codes";
import { isPart } from "@/lib/study/shares";
import { sqlRepositories } from "./support/repositories";
import { openSqlJs } from "./support/sql-js";

// Each folder holds what a release wrote, and is never changed afterwards.
const folder = join(__dirname, "released");
const fileOf = (release, name) => readFileSync(join(folder, release, name));
const ignore = () => undefined;

test("the database and the backup file share their version", () =>
  expect(MIGRATIONS).toHaveLength(DATA_VERSION));

describe.each(readdirSync(folder))("what release %s wrote", (release) => {
  const file = (name) => fileOf(release, name);
  const written = JSON.parse(file("backup.json").toString()).studies;

  async function expectWhole({ studies }) {
    expect(await studies.list()).toHaveLength(written.length);
    for (const { study, sessions, responses } of written) {
      const record = await studies.load(study.id);
      expect(record).toMatchObject({ study, responses });
      for (const [index, { lastTray, ...session }] of sessions.entries()) {
        expect(record.sessions[index]).toMatchObject(session);
        if (lastTray) expect(record.sessions[index].openedTrays.at(-1)).toBe(lastTray);
      }
      expect(recordFault(record)).toBeNull();
      expect(reportOf(record).charts.length > 0).toBe(!isPart(record.study));
      expect(responsesCsv(record.study, record.responses, true)).not.toContain("undefined");
    }
  }

  test("opens whole as a database, and equals its backup", async () => {
    const stored = await sqlRepositories(file("sensory.db"));
    await expectWhole(stored);
    expect(await stored.settings.load()).toMatchObject({
      defaultAlpha: 0.01,
      defaultPanelists: 24,
      theme: "dark",
    });
    expect(await restoreBackup(stored.studies, file("backup.json"), ignore)).toMatchObject({
      skipped: written.length,
    });
  });

  test("restores whole as a backup, and is listed as the database lists it", async () => {
    const stored = await sqlRepositories();
    await restoreBackup(stored.studies, file("backup.json"), ignore);
    await expectWhole(stored);
    const fromDatabase = await sqlRepositories(file("sensory.db"));
    expect(await stored.studies.list()).toEqual(await fromDatabase.studies.list());
  });

  test("has trays and codes that their seeds deal again", async () => {
    const { studies } = await sqlRepositories(file("sensory.db"));
    for (const { id } of await studies.list()) {
      const { study } = await studies.load(id);
      expect(methodOf(study.method).deal(study, study.trays.length)).toEqual(study.trays);
      const codes = study.samples.flatMap((sample) => sample.codes);
      expect(codeDeck(study.seed).slice(0, codes.length)).toEqual(codes);
    }
  });
});

describe("upgrading a version 1 database", () => {
  const oldDatabase = () => openSqlJs(fileOf("1.0.0", "sensory.db"));
  const noVault = { read: async () => null };

  test("leaves the file as it was if any statement fails", async () => {
    const original = (await oldDatabase()).fileBytes();
    for (let failAt = 1; ; failAt++) {
      const connection = await oldDatabase();
      let statements = 0;
      connection.beforeStatement = (sql) => {
        if (sql !== "ROLLBACK" && ++statements === failAt) throw new Error("Disk full");
      };
      await prepareDatabase(connection).catch(ignore);
      if (statements < failAt) return expect(failAt).toBeGreaterThan(50);
      expect(connection.fileBytes().equals(original)).toBe(true);
    }
  });

  test("leaves the file as it was when SQLite itself runs out of room", async () => {
    const connection = await oldDatabase();
    const original = connection.fileBytes();
    await connection.getAllAsync("PRAGMA max_page_count = 1");
    await expect(prepareDatabase(connection)).rejects.toThrow("full");
    expect(connection.fileBytes().equals(original)).toBe(true);
  });

  test("keeps a locked session locked", async () => {
    const connection = await oldDatabase();
    const [{ value: databaseId }] = await connection.getAllAsync(
      "SELECT value FROM preferences WHERE key = 'databaseId'",
    );
    const lock = { studyId: "triangle", sessionId: "s", startedAt: "2027-01-06T01:00:00.000Z" };
    const record = { salt: "s", hash: "h", failures: 2, lock };
    const vault = { read: async () => JSON.stringify({ databaseId, record }) };
    const { pin } = await openRepositories(connection, vault, randomUUID);
    expect(await pin.load()).toEqual(record);
  });

  test("passes over a damaged study, and keeps its rows", async () => {
    const connection = await oldDatabase();
    const [{ id, body }] = await connection.getAllAsync("SELECT id, body FROM studies");
    await connection.runAsync("UPDATE responses SET body = '{' WHERE study_id = ?", [id]);
    const { studies } = await openRepositories(connection, noVault, randomUUID);
    const outcomes = await Promise.allSettled(
      (await studies.list()).map((row) => studies.load(row.id)),
    );
    expect(outcomes.flatMap(({ reason }) => reason ?? [])).toEqual([expect.any(UnreadableData)]);
    expect(await connection.getAllAsync("SELECT body FROM studies WHERE id = ?", [id])).toEqual([
      { body },
    ]);
  });
});
