import { constantFrom, integer } from "fast-check";
import { anySeed, forAll } from "@/test/support/properties";
import { readyStudy } from "@/test/support/studies";
import { trayOrderName } from "./deal";

const anyTarget = integer({ min: 1, max: 200 });

test.each([
  ["triangle", {}, "AAB ABA ABB BAA BAB BBA"],
  ["duo_trio", {}, "(A)AB (A)BA (B)AB (B)BA"],
  ["duo_trio", { constantReference: 1 }, "(B)AB (B)BA"],
  ["paired_difference", {}, "AB BA"],
  ["paired_preference", {}, "AB BA"],
])("every full block of %s %j holds each order once", (method, config, orders) => {
  const size = orders.split(" ").length;
  forAll(anySeed, anyTarget, constantFrom("shared", "perCup"), (seed, targetPanelists, codes) => {
    const names = readyStudy(method, {
      seed,
      targetPanelists,
      config: { ...config, codes },
    }).trays.map(trayOrderName);
    expect(names).toHaveLength(targetPanelists);
    for (let start = 0; start + size <= names.length; start += size) {
      expect(
        names
          .slice(start, start + size)
          .sort()
          .join(" "),
      ).toBe(orders);
    }
  });
});

test("the odd cup takes each of a triangle's four codes equally often", () => {
  forAll(anySeed, (seed) => {
    const { trays, samples } = readyStudy("triangle", { seed, targetPanelists: 12 });
    const odd = trays.map(
      ({ cups }) =>
        cups.find((cup) => cups.filter(({ sample }) => sample === cup.sample).length === 1).code,
    );
    expect(odd.sort()).toEqual(
      samples.flatMap(({ codes }) => [...codes, ...codes, ...codes]).sort(),
    );
  });
});

test.each([
  ["by choice", { targetPanelists: 200, config: { codes: "perCup" } }, 600],
  ["for rounds", { targetPanelists: 25, rounds: 10, config: { codes: "shared" } }, 750],
])("with a code for each cup %s, no code appears twice in the study", (_, options, codes) => {
  forAll(anySeed, (seed) => {
    const { trays } = readyStudy("triangle", { seed, ...options });
    expect(new Set(trays.flatMap(({ cups }) => cups.map(({ code }) => code))).size).toBe(codes);
  });
});
