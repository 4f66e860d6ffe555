import { assert, asyncProperty, constantFrom, nat } from "fast-check";
import { responsesCsv } from "@/lib/export/csv";
import { servingPage } from "@/lib/export/print/serving-page";
import { METHOD_IDS, methodOf } from "@/lib/methods/table";
import { range } from "@/lib/stats/arrays";
import { SEEDED } from "@/test/support/properties";
import { restoreFile as restore } from "@/test/support/files";
import { reading } from "@/test/support/reading";
import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { listed, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { createBackup } from "./backup";
import { BackupRefused, backupText } from "./backup-file";

const RECORDS = METHOD_IDS.map((method) =>
  tastingRecord(readyStudy(method, { targetPanelists: 4 }), 3),
);
const TEXT = backupText(RECORDS, NOW);
const ignore = () => undefined;
const backUp = async (stored, options = {}) => {
  const written = await createBackup(stored, { now: NOW, ...options }, ignore);
  return { ...written, text: Buffer.from(written.contents).toString() };
};
const loadAll = async ({ studies }) =>
  Promise.all((await studies.list()).reverse().map(({ id }) => studies.load(id)));

function edited(change) {
  const file = JSON.parse(TEXT);
  change(file, (method) => file.studies[METHOD_IDS.indexOf(method)]);
  return JSON.stringify(file);
}

test("backup, delete all and restore give identical results for all eleven methods", async () => {
  const stored = await sqlRepositories();
  await stored.studies.addAll(RECORDS, ignore);
  await stored.pin.update(() => ({
    salt: "secret-salt",
    hash: "secret-hash",
    failures: 0,
    lock: null,
  }));
  const { text } = await backUp(stored);
  await stored.eraseAll();
  expect(await restore(stored, text)).toEqual({ added: 11, copied: 0, skipped: 0 });
  expect(await loadAll(stored)).toEqual(RECORDS);
  expect((await loadAll(stored)).map(reading)).toEqual(RECORDS.map(reading));
  expect(text).not.toContain("secret");
});

test("a BOM, CRLF, indenting, the order of keys and the time zone make no difference", async () => {
  const stored = await sqlRepositories();
  await restore(stored, TEXT);
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(TEXT.replaceAll(NOW, "2027-01-06T10:00:00+09:00")), reversed, 2).replaceAll("\n", "\r\n")}\r\n`;
  expect(await restore(stored, resaved)).toEqual({ added: 0, copied: 0, skipped: 11 });
});

test("a study with an answer that is not here arrives as a copy, once, and overwrites nothing", async () => {
  const stored = await sqlRepositories();
  await restore(stored, TEXT);
  const changed = edited((_, of) =>
    of("triangle").responses.splice(1, 2, { ...of("triangle").responses[1], id: "new" }),
  );
  expect(await restore(stored, changed)).toEqual({ added: 0, copied: 1, skipped: 10 });
  expect(await restore(stored, changed)).toEqual({ added: 0, copied: 0, skipped: 11 });
  const all = await loadAll(stored);
  expect(all.slice(0, 11)).toEqual(RECORDS);
  expect([all[11].study.name, all[11].responses.length]).toEqual(["しょうゆの比較（復元）", 2]);
});

test.each([
  "studies SET body = '' WHERE method = 'sd'",
  "responses SET body = json_set(body, '$.answers.values.a1', json('{}')) WHERE study_id = 'sd-1'",
])(
  "a damaged study is named and left out of a backup, and its restored self arrives as a copy: %s",
  async (damage) => {
    const stored = await sqlRepositories();
    await restore(stored, TEXT);
    await stored.connection.execAsync(`UPDATE ${damage}`);
    const { text, unreadable } = await backUp(stored);
    expect([JSON.parse(text).studies.length, unreadable]).toEqual([10, ["しょうゆの比較"]]);
    expect(await restore(stored, TEXT)).toEqual({ added: 0, copied: 1, skipped: 10 });
  },
);

const firstAnswers = (of, method) => of(method).responses[0].answers;
const setAll = (marks, value) => Object.keys(marks).forEach((key) => (marks[key] = value));

test.each([
  ["a CSV", "study,panelist\r\n", "notBackup"],
  ["an empty file", "", "notBackup"],
  ["other JSON", '{"studies":[]}', "notBackup"],
  [
    "a file cut mid-character",
    Buffer.from(TEXT).subarray(0, Buffer.from(TEXT).indexOf("現") + 1),
    "cutOff",
  ],
  ["UTF-16", Buffer.from(`\uFEFF${TEXT}`, "utf16le"), "notUtf8"],
  ["a newer version", edited((file) => file.version++), "newer"],
  ["a photo", Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x7b, 0x5b, 0x7b, 0x92, 0x7d]), "notBackup"],
  ["a study that is a number", edited((file) => file.studies.splice(3, 0, 7)), "cutOff"],
  [
    "a repeated attribute id",
    edited((_, of) => (of("qda").study.config.attributes[1].id = "a1")),
    "designFault",
  ],
  [
    "a minimum above its maximum",
    edited((_, of) => Object.assign(of("scoring").study.config, { min: 9, max: 1 })),
    "designFault",
  ],
  ["an endless name", edited((_, of) => (of("sd").study.name = "長".repeat(1e5))), "designFault"],
  [
    "an endless comment",
    edited((_, of) => (of("triangle").responses[0].comment = "長".repeat(501))),
    "answersFault",
  ],
  ["a name past its limit", edited((file) => file.roster.push(listed("名".repeat(41)))), "cutOff"],
  ["a part with no share", edited((_, of) => (of("sd").study.tablet = 2)), "designFault"],
  ["an unknown method", edited((_, of) => (of("qda").study.method = "tetrad")), "unknownStudy"],
  [
    "a cup of no sample",
    edited((_, of) => (of("sd").study.trays[3].cups[0].sample = 9)),
    "designFault",
  ],
  [
    "confounded profiles",
    edited((_, of) => of("conjoint").study.config.profiles.fill([0, 0])),
    "designFault",
  ],
  [
    "a code that is not on the tray",
    edited((_, of) => (firstAnswers(of, "triangle").chosenCode = "000")),
    "answersFault",
  ],
  [
    "no preference where it is forbidden",
    edited((_, of) => (firstAnswers(of, "paired_preference").chosenCode = null)),
    "answersFault",
  ],
  [
    "tied ranks",
    edited((_, of) => setAll(firstAnswers(of, "ranking").rankByCode, 1)),
    "answersFault",
  ],
  [
    "a score off the scale",
    edited((_, of) => setAll(firstAnswers(of, "scoring").values.score, 10)),
    "answersFault",
  ],
  [
    "a response twice",
    edited((_, of) => of("qda").responses.push(of("qda").responses[0])),
    "answersFault",
  ],
])("%s is refused by name and changes nothing", async (_, file, cause) => {
  const stored = await memoryRepositories();
  await expect(restore(stored, file)).rejects.toMatchObject({ reason: { key: `backup.${cause}` } });
  expect(stored.writeCount()).toBe(0);
});

test("a restore whose write fails at any statement adds nothing", async () => {
  const stored = await sqlRepositories();
  for (let nth = 1; nth <= 5; nth++) {
    stored.failWrite(nth);
    await expect(restore(stored, TEXT)).rejects.toThrow("Disk full");
    expect(await stored.studies.list()).toEqual([]);
  }
});

describe("a damaged backup is either refused whole or usable whole", () => {
  async function expectAllOrNothing(file) {
    const stored = await memoryRepositories();
    const outcome = await restore(stored, file).catch((error) => error);
    if (outcome instanceof Error) {
      expect(outcome).toBeInstanceOf(BackupRefused);
      expect(stored.writeCount()).toBe(0);
      return;
    }
    const records = await loadAll(stored);
    expect(records).toHaveLength(JSON.parse(file).studies.length);
    for (const record of records) {
      const { study, responses } = record;
      const sheets = study.trays.map((tray) => methodOf(study.method).sheet(study.config, tray));
      const output =
        reading(record) +
        responsesCsv(study, responses, true) +
        servingPage(record).html +
        JSON.stringify(sheets);
      expect(output).not.toMatch(/NaN|Infinity|undefined/);
    }
  }

  const placesIn = (value) =>
    typeof value === "object" && value !== null
      ? Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
      : [];

  test("with any value replaced or removed", () =>
    assert(
      asyncProperty(
        constantFrom(...RECORDS),
        nat(),
        constantFrom(undefined, null, -1, 0, 1, 2, 1.5, 1e9, "", "412", "one", true, [], {}),
        (record, place, value) => {
          const file = JSON.parse(backupText([record], NOW));
          const places = placesIn(file);
          const [parent, key] = places[place % places.length];
          if (value === undefined && Array.isArray(parent)) parent.splice(Number(key), 1);
          else parent[key] = value;
          return expectAllOrNothing(JSON.stringify(file));
        },
      ),
      { ...SEEDED, numRuns: 3000 },
    ));

  test("with any byte changed, or cut off there", () =>
    assert(
      asyncProperty(nat(), nat(255), constantFrom("change", "cut"), (place, byte, damage) => {
        const bytes = Buffer.from(TEXT);
        bytes[place % bytes.length] = byte;
        return expectAllOrNothing(
          damage === "cut" ? bytes.subarray(0, place % bytes.length) : bytes,
        );
      }),
      { ...SEEDED, numRuns: 200 },
    ));
});

test("a file of empty responses is refused at the first, without a fault being listed for each", async () => {
  const file = edited((_, of) => (of("triangle").responses = Array(300_000).fill({})));
  const before = process.memoryUsage().heapUsed;
  await expect(restore(await memoryRepositories(), file)).rejects.toThrow(BackupRefused);
  expect(process.memoryUsage().heapUsed - before).toBeLessThan(200 * 2 ** 20);
});

test("studies that share an id all arrive, under names of their own, and only once", async () => {
  const stored = await sqlRepositories();
  const load = jest.spyOn(stored.studies, "load");
  const [{ study, ...rest }] = RECORDS;
  const name = "長".repeat(60);
  const file = backupText(
    range(120).map((index) => ({ ...rest, study: { ...study, name, remarks: String(index) } })),
    NOW,
  );
  expect(await restore(stored, file)).toEqual({ added: 1, copied: 119, skipped: 0 });
  expect(new Set((await stored.studies.list()).map((summary) => summary.name)).size).toBe(120);
  expect(await restore(stored, file)).toEqual({ added: 0, copied: 0, skipped: 120 });
  expect(load).toHaveBeenCalledTimes(120);
});

test("a study that was renamed later arrives as a copy", async () => {
  const stored = await sqlRepositories();
  await restore(stored, TEXT);
  const renamed = edited((_, of) =>
    Object.assign(of("sd").study, { name: "別名", updatedAt: "2027-02-01T00:00:00.000Z" }),
  );
  expect(await restore(stored, renamed)).toEqual({ added: 0, copied: 1, skipped: 10 });
});

test("text that looks like JSON's own marks does not confuse the reader", async () => {
  const stored = await sqlRepositories();
  const record = tastingRecord(
    readyStudy("triangle", { name: '"}]},{\\', samples: ['\\"[', "{表"] }),
    1,
  );
  await restore(stored, backupText([record, RECORDS[1]], NOW));
  expect(await loadAll(stored)).toEqual([record, RECORDS[1]]);
});

test("what one file will not hold goes into more, each within the limit and restorable alone", async () => {
  const stored = await sqlRepositories();
  await stored.studies.addAll(RECORDS, ignore);
  const maxBytes = Buffer.byteLength(TEXT) / 3;
  const files = [];
  for (let skipped = 0, left = 1; left > 0;) {
    const written = await backUp(stored, { skipped, maxBytes });
    expect(written.contents.length).toBeLessThanOrEqual(maxBytes);
    const other = await sqlRepositories();
    await restore(other, written.text);
    files.push(await loadAll(other));
    [skipped, left] = [skipped + written.ids.length, written.left];
  }
  expect(files.length).toBeGreaterThan(3);
  expect(files.flat()).toEqual(RECORDS);
});
