import { nameKey } from "./people";
import { checkDistinct, checkText } from "./problems";
import { parseWholeNumber, searchKey, textLength, trimmed, withSuffix } from "./typed-text";

test.each([
  ["30", 30],
  ["３０", 30],
  [" 30　", 30],
  ["−3", -3],
  ["－３", -3],
  ["ー3", -3],
  ["+5", 5],
  ["007", 7],
  ["-0", 0],
])("%j is the number %d", (typed, value) => expect(parseWholeNumber(typed)).toBe(value));

test.each(["", " ", "3.5", "1e2", "0x10", "3 0", "三十", "30人", "3²", "①②"])(
  "%j is no whole number",
  (typed) => expect(parseWholeNumber(typed)).toBeNaN(),
);

test("length counts code points after trimming", () => {
  expect(textLength("　𩸽の干物🐟 ")).toBe(5);
});

test("a suffix never splits a character or passes the limit", () => {
  expect(withSuffix("🍙🍙🍙🍙", "（写）", 5)).toBe("🍙🍙（写）");
});

test("search ignores width, case and the kind of kana", () => {
  expect(new Set(["プリンA", "ぷりんａ", "ﾌﾟﾘﾝa"].map(searchKey)).size).toBe(1);
});

test("every character that Unicode calls ignorable or a control is, alone, no text", () => {
  const all = Array.from({ length: 0xe1000 }, (_, point) => String.fromCodePoint(point));
  const unseen = all.filter((one) => /[\p{Default_Ignorable_Code_Point}\p{Cc}]/u.test(one));
  expect(unseen.filter((one) => trimmed(one) !== "")).toEqual([]);
});

test("a name of only invisible characters is missing, and is nobody", () => {
  const name = "\u200b \u3164\u202e";
  expect(checkText("name", name)).toMatchObject([{ message: { key: "problem.required" } }]);
  expect(nameKey(name)).toBe("");
});

test("an invisible character tells no names apart, and stays in a name that needs it", () => {
  expect(checkDistinct("samples", ["現行品", "現行\u200b品"])).toHaveLength(1);
  expect(nameKey("P\u206001")).toBe(nameKey("P01"));
  expect(trimmed(" 👩‍🍳葛\u{e0100} ")).toBe("👩‍🍳葛\u{e0100}");
});
