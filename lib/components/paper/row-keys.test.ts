import { keyEffect } from "./row-keys";

const FORCED = { codes: ["412", "870"], offersNoPreference: false };
const FREE = { ...FORCED, offersNoPreference: true };

test.each([
  [FORCED, "", { key: "8" }, { typed: "8" }],
  [FORCED, "87", { key: "0" }, { mark: 1, move: 1 }],
  [FORCED, "87", { key: "1" }, { unknown: "871" }],
  [FORCED, "", { key: "0" }, { unknown: "0" }],
  [FREE, "", { key: "0" }, { mark: 2, move: 1 }],
  [FREE, "", { key: "0", repeat: true }, null],
  [FREE, "", { key: "0", ctrlKey: true }, null],
  [FREE, "", { key: "ArrowLeft" }, { mark: 2 }],
  [FREE, "", { key: "ArrowLeft", altKey: true }, null],
  [FORCED, "", { key: "ArrowDown", repeat: true }, { move: 1 }],
  [FORCED, "87", { key: "Backspace" }, { typed: "8" }],
  [FORCED, "", { key: "Delete" }, { clear: true }],
  [FORCED, "", { key: "Tab" }, null],
])("in %j with %j typed, %j gives %j", (view, typed, press, effect) =>
  expect(keyEffect(view, { place: 0, typed }, press)).toEqual(effect),
);
