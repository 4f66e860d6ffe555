import { readFileSync } from "node:fs";
import { join } from "node:path";

const folder = process.env.REFERENCE_DIR ?? join(__dirname, "data");

export const LOOSE = 1e-6;

export function readReference(name) {
  const revive = (_, value) => (value === "Infinity" ? Infinity : value);
  return JSON.parse(readFileSync(join(folder, `${name}.json`), "utf8"), revive);
}

/** One test for each case, named by its position and its name, or else its first fields. */
export function eachCase(name, check) {
  const titled = readReference(name).cases.map((entry, index) => [
    `${index} ${entry.name ?? JSON.stringify(entry).slice(0, 70)}`,
    entry,
  ]);
  test.each(titled)("%s", (_, entry) => check(entry));
}

/** `actual`, with each number that is within tolerance replaced by the expected one. */
function snapped(actual, expected, tolerance) {
  if (typeof actual === "number" && typeof expected === "number") {
    const allowed = Math.abs(expected) < 1e-300 ? 1e-10 : tolerance * Math.abs(expected);
    return Number.isFinite(expected) && Math.abs(actual - expected) <= allowed ? expected : actual;
  }
  if (typeof actual !== "object" || actual === null) return actual;
  if (Array.isArray(actual))
    return actual.map((item, index) => snapped(item, expected?.[index], tolerance));
  return Object.fromEntries(
    Object.keys(expected ?? {}).map((key) => [key, snapped(actual[key], expected[key], tolerance)]),
  );
}

/** Every field of `expected` matches, to a relative tolerance (1e-10 absolute for a zero). */
export function expectClose(actual, expected, tolerance = 1e-8) {
  expect(expected).toBeDefined();
  expect(snapped(actual, expected, tolerance)).toEqual(expected);
}
