import { METHOD_IDS } from "@/lib/methods/table";
import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { DEFAULT_SETTINGS } from "./repositories";

const PIN = { salt: "salt", hash: "hash", failures: 0, lock: null };
const SETTINGS = { defaultAlpha: 0.01, defaultPanelists: 24, theme: "dark" };
const ignore = () => undefined;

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
    await stored.studies.save(saved.study, saved.sessions[0]);
    for (const response of saved.responses) await stored.responses.save(response);
    expect(await stored.studies.load(saved.study.id)).toEqual(saved);
  });

  test("list the newest first, counting only what is not excluded", async () => {
    await stored.responses.save({ ...responses[0], excluded: true });
    await stored.studies.save(
      readyStudy("sd", { id: "later", createdAt: "2027-02-01T00:00:00.000Z" }),
    );
    expect(await stored.studies.list()).toEqual([
      {
        id: "later",
        name: study.name,
        method: "sd",
        state: "ready",
        targetPanelists: 12,
        counted: 0,
      },
      {
        id: study.id,
        name: study.name,
        method: "triangle",
        state: "running",
        targetPanelists: 12,
        counted: 2,
      },
    ]);
  });

  test("keep a study's responses, in order, when it or one of them is saved again", async () => {
    await stored.studies.save({ ...study, name: "別名" }, { ...record.sessions[0], lastTray: 9 });
    await stored.responses.save(responses[0]);
    expect((await stored.studies.load(study.id)).responses).toEqual(responses);
  });

  test("follow a change of method", async () => {
    await stored.studies.save(readyStudy("sd", { id: "changing" }));
    await stored.studies.save(readyStudy("qda", { id: "changing" }));
    expect((await stored.studies.load("changing")).study.method).toBe("qda");
  });

  test("remove one response, or a study with all of its own", async () => {
    await stored.responses.remove(study.id, responses[1].id);
    expect((await stored.studies.load(study.id)).responses).toEqual([responses[0], responses[2]]);
    await stored.studies.remove(study.id);
    expect(await stored.studies.load(study.id)).toBeNull();
    await stored.studies.save(study);
    expect(await stored.studies.load(study.id)).toEqual({ study, sessions: [], responses: [] });
  });

  test("refuse a response to no study", () =>
    expect(stored.responses.save({ ...responses[0], studyId: "none" })).rejects.toThrow());

  test("take writes that overlap", async () => {
    await Promise.all([1, 2, 3].map((seed) => stored.studies.save(readyStudy("sd", { seed }))));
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
      () => stored.studies.save({ ...study, name: "別名" }),
      () => stored.studies.addAll([tastingRecord(readyStudy("sd"), 2)], ignore),
      () => stored.studies.remove(study.id),
      () => stored.responses.save({ ...responses[0], id: "another" }),
      () => stored.responses.remove(study.id, responses[0].id),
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
