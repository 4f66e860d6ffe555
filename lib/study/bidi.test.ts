import { array, constantFrom } from "fast-check";
import { forAll } from "@/test/support/properties";
import { isolated, joinNames } from "./bidi";

const pieces = [..."aあ1 \nاא\u202e\u202c\u200f\u2066\u2067\u2068\u2069", "\u{1e900}"];
const texts = array(constantFrom(...pieces), { maxLength: 12 }).map((some) => some.join(""));

/** What the bidirectional algorithm sees outside every isolate. A line's end closes them all. */
function outsideIsolates(text) {
  let depth = 0;
  return [...text]
    .filter((character) => {
      if (character === "\n") depth = 0;
      if ("\u2066\u2067\u2068".includes(character)) depth++;
      else if (character === "\u2069" && depth > 0) depth--;
      else return depth === 0;
      return false;
    })
    .join("");
}

test("nothing that reorders gets out of the isolate, and nothing after it is drawn in", () => {
  forAll(texts, (text) => {
    expect(outsideIsolates(`「${isolated(text)}」`)).toMatch(/^「[aあ1 \n]*」$/);
    const letters = (some) => some.replace(/[\u2066-\u2069]/g, "");
    expect(letters(isolated(text))).toBe(letters(text));
  });
});

test("ordinary text stays as it is", () => {
  const text = "𩸽の干物 é 한 👩‍🍳\n２行目";
  expect(isolated(text)).toBe(text);
});

test("each name in a row is isolated by itself", () => {
  expect(joinNames(["قديم", "B", "جديد"])).toBe("\u2068قديم\u2069 / B / \u2068جديد\u2069");
});
