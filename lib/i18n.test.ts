import { phrase } from "./i18n";
import { say } from "./study/message";

test.each(["{{b}}", "$t(app.name)", "$&", "<b>&amp;"])(
  "a sample named %s stays as it was typed",
  (a) => {
    expect(phrase(say("discrimination.different", { a, b: "B" }))).toBe(
      `「${a}」と「B」には、識別できる差があります。`,
    );
  },
);
