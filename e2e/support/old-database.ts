import { readFileSync } from "node:fs";
import { openSqlJs } from "@/test/support/sql-js";

const HEADER_BYTES = 4096;

/** The database that a release wrote, with each study there `times` times. */
export async function oldDatabase(release, times = 1) {
  const sql = await openSqlJs(readFileSync(`test/released/${release}/sensory.db`));
  const tables = await sql.getAllAsync(
    "SELECT name FROM sqlite_master WHERE name IN ('studies', 'trays', 'sessions', 'responses') ORDER BY rowid",
  );
  for (const { name } of tables) {
    const [column, key] = name === "studies" ? ["id", "id"] : ["study_id", "studyId"];
    await sql.execAsync(`CREATE TEMP TABLE copy AS SELECT * FROM ${name}`);
    for (let copy = 1; copy < times; copy++)
      await sql.execAsync(`
        UPDATE copy SET ${column} = ${column} || 'x', body = json_replace(body, '$.${key}', ${column} || 'x');
        INSERT INTO ${name} SELECT * FROM copy`);
    await sql.execAsync("DROP TABLE copy");
  }
  return sql.fileBytes();
}

/** Puts a database in place of the one that the open app has made, and leaves the app closed. */
export async function plantDatabase(page, bytes) {
  await page.goto("/icon.png");
  await page.evaluate(
    async ([encoded, headerBytes]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle("expo-sqlite");
      for await (const handle of folder.values()) {
        const header = (await handle.getFile()).slice(0, headerBytes);
        if (!(await header.text()).includes("sensory.db\0")) continue;
        const planted = new Blob([
          await header.arrayBuffer(),
          Uint8Array.from(atob(encoded), (byte) => byte.charCodeAt(0)),
        ]);
        // The app's worker lets go of the file a moment after its page has gone.
        let file;
        while (!(file = await handle.createWritable().catch(() => null)))
          await new Promise((resolve) => setTimeout(resolve, 50));
        await file.write(planted);
        await file.close();
      }
    },
    [bytes.toString("base64"), HEADER_BYTES],
  );
}
