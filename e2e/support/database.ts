import { openSqlJs } from "@/test/support/sql-js";

/** expo-sqlite keeps each file in the origin's private file system, behind a header that starts with its path. */
const HEADER_BYTES = 4096;

/** Every byte that SQLite has stored for the page's origin, and the database opened from them. */
export async function storedDatabase(page) {
  const encoded = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    const files = [];
    for await (const handle of folder.values())
      files.push(new Uint8Array(await (await handle.getFile()).arrayBuffer()));
    return files.map((bytes) =>
      btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")),
    );
  });
  const files = encoded.map((text) => Buffer.from(text, "base64"));
  const main = files.find((bytes) => bytes.subarray(0, HEADER_BYTES).includes("sensory.db\0"));
  const sql = await openSqlJs(main.subarray(HEADER_BYTES));
  const responses = (await sql.getAllAsync("SELECT body FROM responses")).map(({ body }) =>
    JSON.parse(body),
  );
  return { sql, responses, bytes: Buffer.concat(files) };
}

/** Spoils the next statement that contains `words` on its way to SQLite. */
export function failNextStatement(page, words) {
  return page.evaluate((wanted) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.data?.source?.includes(wanted)) {
        message.data.source = "NOT SQL";
        Worker.prototype.postMessage = postMessage;
      }
      return postMessage.call(this, message, ...rest);
    };
  }, words);
}

/** Keeps the database waiting, as a slow disk does, until the result is called. */
export async function holdDatabase(page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      held.push(() => postMessage.apply(this, message));
    };
    window.releaseDatabase = () => {
      Worker.prototype.postMessage = postMessage;
      held.forEach((send) => send());
    };
  });
  return () => page.evaluate(() => window.releaseDatabase());
}
