import { array, boolean, integer } from "fast-check";
import { range } from "@/lib/stats/arrays";
import { forAll } from "@/test/support/properties";
import { offeredTray, trayStatuses } from "./trays";

const statuses = (letters) =>
  [...letters].map(
    (letter) => ({ f: "free", s: "served", r: "excluded", o: "opened", e: "elsewhere" })[letter],
  );

const statusesOf = (count, responses, openedTrays = []) =>
  trayStatuses({
    study: {
      trays: range(count).map((index) => ({ number: index + 1 })),
      tablet: 1,
      shares: [],
      handouts: [],
    },
    sessions: [{ openedTrays }],
    responses,
  });

test.each([
  ["ffff", 4, 0, 1, "the first, to begin with"],
  ["soff", 4, 2, 3, "the next, after an abandoned one"],
  ["soss", 4, 4, 2, "the gap, on wrapping round"],
  ["rsfs", 4, 4, 3, "a free one before one to pour again"],
  ["srss", 4, 4, 2, "one to pour again before a new one"],
  ["ssss", 4, 4, 5, "a new one once all are served"],
  ["sssso", 4, 5, 5, "an abandoned extra one before another"],
  ["sefe", 4, 0, 3, "none of another tablet's"],
  ["ssee", 4, 2, null, "no new one while another tablet has some"],
  ["s".repeat(250), 200, 250, null, "none at the limit"],
])("%s with target %d after tray %d offers %s: %s", (letters, target, lastShown, offered) =>
  expect(offeredTray(statuses(letters), target, lastShown)).toBe(offered),
);

test("a tray with a counted response is served, whatever else was excluded on it, and an unanswered one remembers being opened", () => {
  const responses = [
    { tray: 1, excluded: true },
    { tray: 1, excluded: false },
    { tray: 2, excluded: false },
    { tray: 2, excluded: true },
    { tray: 3, excluded: true },
  ];
  expect(statusesOf(5, responses, [1, 3, 5])).toEqual(statuses("ssrfo"));
});

test("however many sheets are abandoned, the target is met with each tray served once", () => {
  forAll(integer({ min: 1, max: 40 }), array(boolean(), { maxLength: 60 }), (target, abandons) => {
    const responses = [];
    for (let shown = 0, turn = 0; responses.length < target; turn++) {
      shown = offeredTray(statusesOf(target, responses), target, shown);
      if (!abandons[turn]) responses.push({ tray: shown, excluded: false });
    }
    expect(responses.map(({ tray }) => tray - 1).sort((a, b) => a - b)).toEqual(range(target));
  });
});
