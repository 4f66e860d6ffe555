import { eraseLog, keepLogWith, noteError, readLog } from "./error-log";

beforeEach(eraseLog);

test("a parse error is logged without the text that it quotes", () => {
  noteError("read", new SyntaxError('Unexpected token in "{chosenCode: 412\n at 現行品:1:2\n"'));
  expect(readLog()).toMatch(/^\S+ read SyntaxError < /);
  expect(readLog()).not.toMatch(/chosenCode|現行品|:1:2\b/);
});

test.each([
  [
    "V8",
    "Error: No\n    at submit (https://lab.example/entry.js:12:345)\n    at https://lab.example/entry.js:6:7",
  ],
  [
    "Hermes",
    "Error: No\n    at submit (address at index.android.bundle:12:345)\n    at apply (native)\n    at index.android.bundle:6:7",
  ],
  ["Safari", "submit@https://lab.example:8080/entry.js:12:345\n@https://lab.example/entry.js:6:7"],
])("a stack from %s is logged as functions and positions", (_, stack) => {
  noteError("save", Object.assign(new Error("No"), { stack }));
  expect(readLog()).toMatch(/^\S+ save Error: No < submit:12:345 < :6:7$/);
});

test("the log outlives a restart, and keeps the last 200 lines", () => {
  let kept = "earlier";
  keepLogWith({ read: () => kept, write: (text) => (kept = text) });
  noteError("save", new Error("Disk full"));
  expect(kept).toMatch(/^earlier\n\S+ save Error: Disk full < .+$/);
  for (let line = 0; line < 300; line++) noteError("save", new Error("Again"));
  expect(kept.split("\n")).toHaveLength(200);
});
