import { getI18n } from "react-i18next";
import { phrase } from "./i18n";
import { say } from "./study/message";

const KEY = "claim.panel.different.shown";

describe.each([
  ["phrase", (values) => phrase(say(KEY, values))],
  ["t", (values) => getI18n().t(KEY, values)],
])("%s", (_, sentence) => {
  test.each(["{{b}}", "$t(app.name)", "$&", "<b>&amp;"])(
    "a sample named %s stays as it was typed",
    (a) => {
      expect(sentence({ a, b: "B" })).toBe(`「${a}」と「B」には、識別できる差があります。`);
    },
  );

  test("right-to-left names cannot change places", () => {
    expect(sentence({ a: "قديم", b: "\u202eB" })).toBe(
      "「\u2068قديم\u2069」と「\u2068\u202eB\u2069」には、識別できる差があります。",
    );
  });
});
