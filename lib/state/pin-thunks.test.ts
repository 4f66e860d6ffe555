import { createHash } from "node:crypto";
import { StorageFull } from "@/lib/device/storage-full";
import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { endLockout, setPin, tryPin } from "./pin-thunks";

let stored;
let app;

const tryEach = (...pins) => Promise.all(pins.map((pin) => app.dispatch(tryPin(pin))));
const FIVE_WRONG = ["0000", "0001", "0002", "0003", "0004"];

beforeEach(async () => {
  stored = await memoryRepositories();
  app = await testStore(stored);
  await app.dispatch(setPin("2580"));
});

test("the PIN is stored only as a salted hash", async () => {
  const sql = await sqlRepositories();
  const { dispatch } = await testStore(sql);
  const salts = [];
  for (const _ of [1, 2]) {
    await dispatch(setPin("2580"));
    const { salt } = await sql.pin.load();
    const hash = createHash("sha256").update(`${salt}2580`).digest("hex");
    const uuid = expect.stringMatching(/^[0-9a-f-]{36}$/);
    expect(JSON.parse(sql.vault.text)).toEqual({
      databaseId: uuid,
      record: { salt: uuid, hash, failures: 0, lock: null },
    });
    salts.push(salt);
  }
  expect(salts[0]).not.toBe(salts[1]);
});

test("the fifth wrong try shuts input for 30 seconds, even to the right PIN and to tries made at once", async () => {
  expect(await tryEach(...FIVE_WRONG, "2580")).toEqual([
    ...FIVE_WRONG.map(() => "wrong"),
    "blocked",
  ]);
  app.clock.uptime = 29_999;
  await app.dispatch(endLockout());
  expect(await tryEach("2580")).toEqual(["blocked"]);
  app.clock.uptime = 30_000;
  expect(await tryEach("0000", "2580")).toEqual(["wrong", "right"]);
});

test("a right fifth try opens, and starts the count again", async () => {
  expect(
    (await tryEach(...FIVE_WRONG.slice(1), "2580", ...FIVE_WRONG.slice(1), "2580")).filter(
      (outcome) => outcome === "right",
    ),
  ).toHaveLength(2);
});

test("a restart forgets no wrong try and shortens no lockout, but does not repeat one that is over", async () => {
  await tryEach(...FIVE_WRONG.slice(1));
  app = await testStore(stored);
  await tryEach("0000");
  app = await testStore(stored);
  expect(await tryEach("2580")).toEqual(["blocked"]);
  app.clock.uptime = 30_000;
  await app.dispatch(endLockout());
  app = await testStore(stored);
  expect(await tryEach("2580")).toEqual(["right"]);
});

test("a try that cannot be recorded is not judged", async () => {
  stored.failNextWrite();
  expect(await tryEach("2580")).toEqual(["failed"]);
  expect(app.device.toast).toHaveBeenCalledTimes(1);
});

test("no store opens while the lock cannot be read", async () => {
  stored.pin.load = () => Promise.reject(new Error("Keychain unavailable"));
  await expect(testStore(stored)).rejects.toThrow("Keychain unavailable");
});

describe("with no room to store a try", () => {
  beforeEach(() => {
    stored.pin.update = () => Promise.reject(new StorageFull());
  });

  async function restartAndWait(uptime) {
    app = await testStore(stored);
    app.clock.uptime = uptime;
  }

  test("the right PIN opens, and the leader is told why it was not stored", async () => {
    await restartAndWait(30_000);
    expect(await tryEach("2580")).toEqual(["right"]);
    expect(app.device.toast.mock.calls).toEqual([[expect.stringContaining("空き容量")]]);
  });

  test("five wrong tries still shut input, and a restart gains nothing", async () => {
    await restartAndWait(30_000);
    expect((await tryEach(...FIVE_WRONG, "2580")).slice(-2)).toEqual(["wrong", "blocked"]);
    await restartAndWait(29_999);
    expect(await tryEach("2580")).toEqual(["blocked"]);
    app.clock.uptime = 30_000;
    expect(await tryEach("2580")).toEqual(["right"]);
  });

  test("no new PIN is pretended to be set", async () => {
    await restartAndWait(30_000);
    expect(await app.dispatch(setPin("1111"))).toBe(false);
    expect(await tryEach("1111", "2580")).toEqual(["wrong", "right"]);
  });
});
