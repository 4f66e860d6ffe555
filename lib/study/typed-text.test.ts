import { parseWholeNumber, searchKey, textLength, withSuffix } from "./typed-text";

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
