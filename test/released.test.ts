import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { responsesCsv } from "@/lib/export/csv";
import { recordFault } from "@/lib/records/integrity";
import { reportOf } from "@/lib/records/results";
import { methodOf } from "@/lib/methods/table";
import { phrase } from "@/lib/i18n";
import { withErased } from "@/lib/records/roster";
import { changeRoster } from "@/lib/state/changes";
import { deleteStudy } from "@/lib/state/study-thunks";
import { prepareDatabase } from "@/lib/storage/database";
import { MIGRATIONS } from "@/lib/storage/migrations";
import { openRepositories } from "@/lib/storage/sql-repositories";
import { UnreadableData } from "@/lib/storage/stored-json";
import { DATA_VERSION } from "@/lib/storage/upgrades";
import { codeDeck } from "@/lib/study/codes";
import { headcount, isCounted, nameKey } from "@/lib/study/people";
import { isPart } from "@/lib/study/shares";
import { restoreFile } from "./support/files";
import { leaderWith } from "./support/leader";
import { reading } from "./support/reading";
import { sqlRepositories, throughShapes } from "./support/repositories";
import { openSqlJs } from "./support/sql-js";

// Each folder holds what a release wrote, and is never changed afterwards.
const folder = join(__dirname, "released");
const fileOf = (release, name) => readFileSync(join(folder, release, name));
/** What the changelog says can read differently: `1 12` and `11 2` are two people. */
const CHANGES = { "1.1.0-people wednesday": { people: 4 } };
const ignore = () => undefined;

test("the database and the backup file share their version", () =>
  expect(MIGRATIONS).toHaveLength(DATA_VERSION));

describe.each(readdirSync(folder))("what release %s wrote", (release) => {
  const file = (name) => fileOf(release, name);
  const written = JSON.parse(file("backup.json").toString()).studies;
  const results = JSON.parse(file("results.json").toString());

  async function expectWhole({ studies }) {
    expect(await studies.list()).toHaveLength(written.length);
    for (const { study, sessions, responses } of written) {
      const record = await studies.load(study.id);
      const { firstTarget: _, ...kept } = study;
      const answers = responses.map(({ panelistLabel: __, edits: ___, ...rest }) => rest);
      expect(record).toMatchObject({ study: kept, responses: answers });
      const keys = (list) => list.map(({ panelistLabel }) => nameKey(panelistLabel));
      expect(keys(record.responses)).toEqual(keys(responses));
      expect({
        people: headcount(record.responses),
        counted: record.responses.filter(isCounted).length,
        verdict: phrase(reportOf(record).verdict.label),
      }).toEqual({ ...results[study.id], ...CHANGES[`${release} ${study.id}`] });
      for (const [index, { lastTray, desk: _, ...session }] of sessions.entries()) {
        expect(record.sessions[index]).toMatchObject(session);
        if (lastTray) expect(record.sessions[index].openedTrays.at(-1)).toBe(lastTray);
      }
      expect(recordFault(record)).toBeNull();
      expect(record).toStrictEqual(throughShapes(record));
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
    expect(await restoreFile(stored, file("backup.json"))).toMatchObject({
      skipped: written.length,
    });
  });

  test("restores whole as a backup, and is listed as the database lists it", async () => {
    const stored = await sqlRepositories();
    await restoreFile(stored, file("backup.json"));
    await expectWhole(stored);
    const fromDatabase = await sqlRepositories(file("sensory.db"));
    expect(await stored.studies.list()).toEqual(await fromDatabase.studies.list());
    expect(await stored.roster.load()).toEqual(await fromDatabase.roster.load());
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

describe.each(["1.0.0", "1.1.0-people"])("upgrading the database of %s", (release) => {
  const oldDatabase = () => openSqlJs(fileOf(release, "sensory.db"));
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
      if (statements < failAt) return expect(failAt).toBeGreaterThan(30);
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

describe("the people of 1.1.0", () => {
  const file = (name) => fileOf("1.1.0-people", name).toString();
  const upgradedTablet = async () =>
    leaderWith([], await sqlRepositories(fileOf("1.1.0-people", "sensory.db")));
  async function idsUnder({ stored: { studies } }, label) {
    const records = await Promise.all(
      ["monday", "tuesday", "wednesday"].map((id) => studies.load(id)),
    );
    const own = records
      .flatMap(({ responses }) => responses)
      .filter((one) => nameKey(one.panelistLabel) === nameKey(label));
    return new Set(own.map(({ personId }) => personId));
  }

  test("a name in three studies is one person, and P01 in three studies is three", async () => {
    const tablet = await upgradedTablet();
    expect([(await idsUnder(tablet, "佐藤")).size, (await idsUnder(tablet, "P01")).size]).toEqual([
      1, 3,
    ]);
    expect(tablet.names().map(nameKey).sort()).toEqual(["1 12", "11 2", "佐藤", "青木"]);
  });

  test("a share that 1.1.0 handed out still merges, whether its tablet was upgraded or not", async () => {
    const second = await leaderWith();
    await second.openFiles([file("share-answers.json")]);
    await second.open("split");
    for (const answers of [file("share-answers.json"), await second.studyFile()]) {
      const home = await upgradedTablet();
      await home.openFiles([answers]);
      await home.open("split");
      expect(home.labels().join()).toBe("佐藤,P02,紙03,2-P01,佐藤,2-P01,S2023-1,S2023-1,S2023-1");
      expect([
        headcount(home.current().responses),
        home.names().filter((name) => name === "佐藤"),
      ]).toEqual([5, ["佐藤"]]);
    }
  });

  test("a share's file opens on a new tablet, and a run of ballots that was begun goes on under its mark", async () => {
    const [home, second] = [await upgradedTablet(), await leaderWith()];
    await second.openFiles([file("share.json")]);
    await Promise.all([home.open("split"), second.open("split")]);
    await second.answer("佐藤", { tray: 18 });
    await home.key(9);
    const labelOn = (number) =>
      home.current().responses.find(({ tray }) => tray === number).panelistLabel;
    await home.openFiles([await second.studyFile()]);
    expect([[9, 18].map(labelOn), headcount(home.current().responses)]).toEqual([
      ["紙03", "佐藤"],
      4,
    ]);
  });

  test("a name that was changed since stays so when an old file arrives", async () => {
    const home = await upgradedTablet();
    const [id] = await idsUnder(home, "佐藤");
    await home.dispatch(changeRoster((roster) => withErased(roster, id, "匿名")));
    await home.dispatch(deleteStudy("monday"));
    await home.openFiles([file("backup.json")]);
    await home.openFiles([file("share-answers.json")]);
    expect(await idsUnder(home, "匿名")).toEqual(new Set([id]));
    expect(home.stored.connection.fileBytes().includes("佐藤")).toBe(false);
  });

  test("a study that left its plan says what it said before", async () => {
    const { stored } = await upgradedTablet();
    expect(reading(await stored.studies.load("off-plan"))).toContain(
      "当初の予定は12人でしたが、回答を集め始めたあとで18人に変更されました。予定の18人に達しないまま、10人で終了しました。途中の結果を見て決めた場合は",
    );
  });
});

test("the roster, handouts, edits and histories of 1.2.0 open as they were written", async () => {
  const written = JSON.parse(fileOf("1.2.0", "backup.json").toString());
  const { studies, roster } = await sqlRepositories(fileOf("1.2.0", "sensory.db"));
  expect(await roster.load()).toMatchObject(written.roster);
  for (const record of written.studies)
    expect(await studies.load(record.study.id)).toMatchObject(record);
});
