import { spawnSync } from "node:child_process";
import { METHOD_IDS } from "@/lib/methods/table";
import { run } from "./hermes/core";
import { findHermes, NO_HERMES, runOnHermes } from "./hermes/engine";

if (!findHermes()) console.warn(`The comparison with Hermes is SKIPPED. ${NO_HERMES}`);

(findHermes() ? describe : describe.skip)("Hermes and Node", () => {
  let hermes;
  let node;
  beforeAll(async () => {
    [hermes, node] = await Promise.all([runOnHermes("./test/hermes/core"), run()]);
  }, 180_000);

  test.each(METHOD_IDS)("deal, analyse, export and print %s alike", (method) => {
    for (const id of [`${method}-1`, `${method}-2`]) {
      expect(node.outputs[id].summary).toContain("しょうゆ");
      expect(hermes.outputs[id]).toEqual(node.outputs[id]);
    }
  });

  test("write the same backup, and Hermes restores all of it", () => {
    expect(hermes.backup).toBe(node.backup);
    expect(hermes.restored).toHaveLength(2 * METHOD_IDS.length);
    expect(hermes.restored).toEqual(JSON.parse(node.backup).studies);
  });
});

test("lint refuses the built-ins that Hermes lacks, and not their neighbours", () => {
  const banned = [
    "a.toSorted()",
    "Object.groupBy(a, f)",
    "new Intl.Segmenter()",
    "a.union(b)",
    "a.values().map(f)",
  ];
  const allowed = [
    "a.sort()",
    "z.union(a)",
    "Object.values(a).map(f)",
    "a.keys().next()",
    "a.difference",
  ];
  const script = `import { Linter } from "eslint";
    import hermes from "./scripts/eslint-hermes.mjs";
    const isBanned = (code) => new Linter().verify(code, hermes, "lib/any.ts").length > 0;
    console.log(JSON.stringify(${JSON.stringify([...banned, ...allowed])}.filter(isBanned)));`;
  const { stdout } = spawnSync(process.execPath, ["--input-type=module", "-e", script]);
  expect(JSON.parse(stdout)).toEqual(banned);
});
