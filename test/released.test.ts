import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { responsesCsv } from "@/lib/export/csv";
import { reportOf } from "@/lib/methods/results";
import { METHOD_IDS } from "@/lib/methods/table";
import { restoreBackup } from "@/lib/storage/backup";
import { sqlRepositories } from "./support/repositories";

// Each folder holds what a release wrote, and is never changed afterwards.
const folder = join(__dirname, "released");

describe.each(readdirSync(folder))("what release %s wrote", (release) => {
  const file = (name) => readFileSync(join(folder, release, name));
  const written = JSON.parse(file("backup.json").toString()).studies;

  async function expectWhole({ studies }) {
    expect((await studies.list()).map(({ method }) => method).sort()).toEqual(
      [...METHOD_IDS].sort(),
    );
    for (const original of written) {
      const record = await studies.load(original.study.id);
      expect(record).toMatchObject(original);
      expect(reportOf(record.study, record.responses).charts).not.toEqual([]);
      expect(responsesCsv(record.study, record.responses, true)).not.toContain("undefined");
    }
  }

  test("opens whole as a database", async () => {
    const stored = await sqlRepositories(file("sensory.db"));
    await expectWhole(stored);
    expect(await stored.settings.load()).toMatchObject({
      defaultAlpha: 0.01,
      defaultPanelists: 24,
      theme: "dark",
    });
  });

  test("restores whole as a backup", async () => {
    const stored = await sqlRepositories();
    await restoreBackup(stored.studies, file("backup.json"), () => undefined);
    await expectWhole(stored);
  });
});
