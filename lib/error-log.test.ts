import { eraseLog, keepLogWith, noteError, readLog } from "./error-log";

beforeEach(eraseLog);

test("a parse error is logged without the text that it quotes", () => {
  noteError("read", new SyntaxError('Unexpected token in "{chosenCode: 412"'));
  expect(readLog()).toMatch(/^\S+ read SyntaxError$/);
});

test("the log outlives a restart, and keeps the last 200 lines", () => {
  let kept = "earlier";
  keepLogWith({ read: () => kept, write: (text) => (kept = text) });
  noteError("save", new Error("Disk full"));
  expect(kept).toMatch(/^earlier\n\S+ save Error: Disk full$/);
  for (let line = 0; line < 300; line++) noteError("save", new Error("Again"));
  expect(kept.split("\n")).toHaveLength(200);
});
