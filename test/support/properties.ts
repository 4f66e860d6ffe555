import { assert, integer, property } from "fast-check";

export const anySeed = integer({ min: 0, max: 999_999_999 });
export const SEEDED = { seed: 20270106, numRuns: 60 };

/** A seeded property: arbitraries first, then the check. */
export const forAll = (...arbitrariesThenCheck) =>
  assert(property(...arbitrariesThenCheck), SEEDED);
