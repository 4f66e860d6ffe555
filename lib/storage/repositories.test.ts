import { newRecord, withSetup } from "@/lib/records/lifecycle";
import { withoutResponse, withResponseChanged } from "@/lib/records/answers";
import { METHOD_IDS } from "@/lib/methods/table";
import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { DEFAULT_SETTINGS } from "./repositories";

const PIN = { salt: "salt", hash: "hash", failures: 0, lock: null };
const SETTINGS = { defaultAlpha: 0.01, defaultPanelists: 24, theme: "dark" };
const ignore = () => undefined;
const unanswered = (method, options) => newRecord(readyStudy(method, options), NOW);

describe.each([
  ["memory", memoryRepositories],
  ["SQL", sqlRepositories],
])("the %s repositories", (_, open) => {
  const record = tastingRecord(readyStudy("triangle"), 3);
  const { study, responses } = record;
  let stored;

  beforeEach(async () => {
    stored = await open();
    await stored.studies.addAll([record], ignore);
  });

  test.each(METHOD_IDS)("give back a %s study as it was saved", async (method) => {
    const saved = tastingRecord(
      readyStudy(method, { seed: 2, name: "'); DROP TABLE studies; --🍙\u0000末尾" }),
      3,
    );
    await stored.studies.save(saved);
    expect(await stored.studies.load(saved.study.id)).toEqual(saved);
  });

  test("list the newest first, counting only what is not excluded", async () => {
    await stored.studies.save(withResponseChanged(record, "r1", { excluded: true }), record);
    const createdAt = "2027-02-01T00:00:00.000Z";
    await stored.studies.save(unanswered("duo_trio", { id: "later", createdAt, rounds: 2 }));
    const common = { verdict: null, name: study.name, sampleLabels: "現行品\n減塩品" };
    expect(await stored.studies.list()).toEqual([
      {
        ...common,
        id: "later",
        method: "duo_trio",
        state: "ready",
        createdAt,
        planned: 24,
        counted: 0,
      },
      {
        ...common,
        id: study.id,
        method: "triangle",
        state: "running",
        createdAt: NOW,
        planned: 12,
        counted: 2,
      },
    ]);
    expect(await stored.studies.list(1)).toMatchObject([{ id: "later" }]);
  });

  test("keep a study's responses, in order, when it or one of them is saved again", async () => {
    const renamed = withSetup(record, { ...study, name: "別名", targetPanelists: 20 }, NOW);
    const changed = withResponseChanged(renamed, "r1", { panelistLabel: "佐藤" });
    await stored.studies.save(changed, record);
    expect(await stored.studies.load(study.id)).toEqual(changed);
  });

  test("give responses back in the order of the last save", async () => {
    const reordered = { ...record, responses: [2, 0, 1].map((index) => responses[index]) };
    await stored.studies.save(reordered, record);
    expect(await stored.studies.load(study.id)).toEqual(reordered);
  });

  test("follow a change of method", async () => {
    const [before, after] = ["sd", "qda"].map((method) => unanswered(method, { id: "changing" }));
    await stored.studies.save(before);
    await stored.studies.save(after, before);
    expect(await stored.studies.load("changing")).toEqual(after);
  });

  test("remove one response, or a study with all of its own", async () => {
    await stored.studies.save(withoutResponse(record, responses[1].id, NOW), record);
    expect((await stored.studies.load(study.id)).responses).toEqual([responses[0], responses[2]]);
    await stored.studies.remove(study.id);
    expect(await stored.studies.load(study.id)).toBeNull();
    await stored.studies.save({ study, sessions: [], responses: [] });
    expect(await stored.studies.load(study.id)).toEqual({ study, sessions: [], responses: [] });
  });

  test("take writes that overlap", async () => {
    await Promise.all([1, 2, 3].map((seed) => stored.studies.save(unanswered("sd", { seed }))));
    expect(await stored.studies.list()).toHaveLength(4);
  });

  test("change nothing when a write fails, and work again afterwards", async () => {
    const snapshot = () =>
      Promise.all([
        stored.studies.load(study.id),
        stored.studies.list(),
        stored.settings.load(),
        stored.pin.load(),
      ]);
    const before = await snapshot();
    for (const write of [
      () => stored.studies.save(withSetup(record, { ...study, name: "別名" }, NOW), record),
      () => stored.studies.addAll([tastingRecord(readyStudy("sd"), 2)], ignore),
      () => stored.studies.remove(study.id),
      () => stored.studies.save(tastingRecord(study, 4), record),
      () => stored.studies.save(withoutResponse(record, responses[0].id), record),
      () => stored.settings.save(SETTINGS),
      () => stored.pin.update(() => PIN),
      () => stored.eraseAll(),
    ]) {
      stored.failNextWrite();
      await expect(write()).rejects.toThrow("Disk full");
      expect(await snapshot()).toEqual(before);
    }
    await stored.settings.save(SETTINGS);
    expect(await stored.settings.load()).toEqual(SETTINGS);
  });

  test("apply overlapping changes to the PIN record one after another", async () => {
    await stored.pin.update(() => PIN);
    await Promise.all(
      [1, 2, 3].map(() => stored.pin.update((pin) => ({ ...pin, failures: pin.failures + 1 }))),
    );
    expect((await stored.pin.load()).failures).toBe(3);
  });

  test("erase studies, settings and the PIN together", async () => {
    await stored.settings.save(SETTINGS);
    await stored.pin.update(() => PIN);
    await stored.eraseAll();
    expect([
      await stored.studies.list(),
      await stored.settings.load(),
      await stored.pin.load(),
    ]).toEqual([[], DEFAULT_SETTINGS, null]);
  });
});
