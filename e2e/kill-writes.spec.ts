import { range } from "@/lib/stats/arrays";
import { backupText } from "@/lib/storage/backup-file";
import { correctRecord, largestQda, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { openSqlJs } from "@/test/support/sql-js";
import { KILLS, soundDatabase, statementSent, test } from "./support/kills";
import { oldDatabase, plantDatabase } from "./support/old-database";
import { expect } from "./support/test";

test("killed during paper entry, the app has every answer that showed and none that was not tapped", async ({
  start,
}) => {
  const { study } = correctRecord(readyStudy("triangle", { targetPanelists: 200 }), 0, 0);
  const [shown, tapped] = [new Set(), new Set()];
  const firstCodeOf = (tray) => `${tray} ${study.trays[tray - 1].cups[0].code}`;

  for (let round = 0; ; round++) {
    const { app, page, kill } = await start();
    if (round === 0) await app.restore([{ study, sessions: [], responses: [] }]);
    await app.open(`/study/${study.id}/entry`);
    const { responses } = await soundDatabase(page);
    const stored = responses.map(({ tray, answers }) => `${tray} ${answers.chosenCode}`);
    expect(stored).toEqual(expect.arrayContaining([...shown]));
    expect([...tapped]).toEqual(expect.arrayContaining(stored));
    expect(new Set(stored).size).toBe(stored.length);
    if (round === KILLS) return;

    const cell = (tray) =>
      page
        .getByRole("radiogroup", { name: `トレイ ${tray}`, exact: true })
        .getByRole("radio")
        .first();
    const [whole, cut] = [2 * round + 1, 2 * round + 2];
    for (const tray of [whole, cut]) tapped.add(firstCodeOf(tray));
    await cell(whole).click();
    await expect(cell(whole)).toBeChecked();
    shown.add(firstCodeOf(whole));
    await cell(cut).evaluate((radio) => radio.click());
    await kill(40);
  }
});

test("killed during a merge, the app has all of the file or none of it", async ({ start }) => {
  const records = range(KILLS).map((seed) => tastingRecord(largestQda({ seed }), 200));
  for (let round = 0; ; round++) {
    const { app, page, kill } = await start();
    const { sent } = await statementSent(page, "INSERT INTO responses");
    await app.open();
    const { sql } = await soundDatabase(page);
    const counts = await sql.getAllAsync(
      "SELECT state, (SELECT count(*) FROM responses WHERE study_id = studies.id) AS n FROM studies",
    );
    expect(counts).toHaveLength(round);
    for (const { state, n } of counts)
      expect(["ready 0", "running 200"]).toContain(`${state} ${n}`);
    if (round === KILLS) return void sent.catch(() => undefined);

    const theirs = records[round];
    await app.show(
      { study: { ...theirs.study, state: "ready" }, sessions: [], responses: [] },
      "tablets",
    );
    await app.chooseFile(app.button("回答を取り込む"), backupText([theirs], NOW));
    await app.button("統合する").evaluate((button) => void setTimeout(() => button.click()));
    await sent;
    await kill(150);
  }
});

for (const [release, firstStep] of [
  ["1.0.0", "CREATE TABLE trays"],
  ["1.1.0", "CREATE TABLE people"],
]) {
  test(`killed during the upgrade, the app next opens with every study of ${release} whole`, async ({
    start,
  }) => {
    const old = await oldDatabase(release, 20);
    const { length: studies } = await (await openSqlJs(old)).getAllAsync("SELECT id FROM studies");
    let upgraded;
    for (let round = 0; ; round++) {
      const { app, page, kill } = await start();
      await app.open();
      if (round === 0) {
        await plantDatabase(page, old);
        await app.open();
      }
      await expect(app.button("新しい試験")).toBeVisible();
      // The list is meanwhile noting, in their histories, that it has shown closed studies' verdicts.
      let sql;
      await expect(async () => ({ sql } = await soundDatabase(page))).toPass();
      const rows = await Promise.all(
        ["studies", "trays", "sessions", "responses", "people"].map(async (table) =>
          (
            await sql.getAllAsync(`SELECT json_remove(body, '$.history') AS body FROM ${table}`)
          ).map(({ body }) => JSON.parse(body)),
        ),
      );
      expect(rows[1]).toHaveLength(studies);
      expect(rows).toEqual((upgraded ??= rows));
      if (round === KILLS) return;

      await plantDatabase(page, old);
      // Every other kill aims at the commit, where the file itself is being changed.
      const [words, withinMs] =
        round % 2 === 0 ? ["PRAGMA user_version = ", 60] : [firstStep, 1000];
      const { sent } = await statementSent(page, words);
      await page.goto("/", { waitUntil: "commit" });
      await sent;
      await kill(withinMs);
    }
  });
}
