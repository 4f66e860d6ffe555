import { groupsOf, hasUnnamedForm, nameKey } from "./people";

const alike = (...labels) => groupsOf(labels, nameKey);

test("width, case, kana and spaces do not make another name", () => {
  expect(alike("P01", "山田 花子", "ｐ０１", "サトウ", "山田　花子", "さとう", "山田花子")).toEqual(
    [
      ["P01", "ｐ０１"],
      ["山田 花子", "山田　花子", "山田花子"],
      ["サトウ", "さとう"],
    ],
  );
});

test("a space between digits does", () => {
  expect(alike("1 12", "11 2", "112", "１　 １２", "1組 12", "1組12")).toEqual([
    ["1 12", "１　 １２"],
    ["11 2"],
    ["112"],
    ["1組 12", "1組12"],
  ]);
});

test("the app's own labels, seat numbers and blanks are unnamed, and nothing else is", () => {
  const unnamed = ["", "　", "P07", "ｐ７", "紙03", "2-P01", "12", "１２(2)", "P01-k3fa", "P01(2)"];
  const named = ["佐藤", "S2023-1", "2023-0012", "P2023001", "1 12", "佐藤(2)", "A"];
  expect([...unnamed, ...named].filter(hasUnnamedForm)).toEqual(unnamed);
});
