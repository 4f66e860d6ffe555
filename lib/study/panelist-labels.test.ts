import { countedFor, namesakeLabel, peopleIn, unusedLabel } from "./panelist-labels";

const by = (...labels) =>
  labels.map((label) => ({ panelistLabel: label.replace("!", ""), excluded: label.endsWith("!") }));

test("the suggested label counts people, and is nobody's yet", () => {
  expect(
    [by(), by("P01", "P01", "佐藤"), by("ｐ ０２"), by("P01!")].map((responses) =>
      unusedLabel(responses, 1),
    ),
  ).toEqual(["P01", "P03", "P03", "P02"]);
});

test("an excluded answer leaves its person a round", () => {
  const responses = by("佐藤", "佐 藤", "佐藤!", "", "");
  expect([countedFor("佐藤 ", responses), countedFor("", responses)]).toEqual([2, 0]);
  expect(peopleIn(responses).map(({ counted }) => counted)).toEqual([2, 1, 1]);
});

test("a namesake gets a free number, within the length limit", () => {
  expect(namesakeLabel("佐藤 ", by("佐藤", "佐藤（２）"))).toBe("佐藤(3)");
  expect(namesakeLabel("長".repeat(40), by())).toBe(`${"長".repeat(37)}(2)`);
});
