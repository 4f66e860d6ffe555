import { readFileSync } from "node:fs";
import { openSqlJs } from "@/test/support/sql-js";

const HEADER_BYTES = 4096;

/** The database that 1.0.0 wrote, with each study there `times` times. */
export async function oldDatabase(times = 1) {
  const sql = await openSqlJs(readFileSync("test/released/1.0.0/sensory.db"));
  for (let copy = 1; copy < times; copy++) {
    const [id, studyId] = ["id", "study_id"].map((column) => `${column} || '~${copy}'`);
    await sql.execAsync(`
      INSERT INTO studies SELECT ${id}, name, method, state, target_panelists, created_at, json_set(body, '$.id', ${id})
        FROM studies WHERE id NOT LIKE '%~%';
      INSERT INTO sessions SELECT ${studyId}, id, json_set(body, '$.studyId', ${studyId})
        FROM sessions WHERE study_id NOT LIKE '%~%';
      INSERT INTO responses SELECT ${studyId}, id, session_id, excluded, json_set(body, '$.studyId', ${studyId})
        FROM responses WHERE study_id NOT LIKE '%~%'`);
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
