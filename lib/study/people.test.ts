import { groupByPerson } from "./people";

const people = (...labels) => groupByPerson(labels, (label) => label);

test("width, case, kana and spaces do not make another person", () => {
  expect(
    people("P01", "山田 花子", "ｐ０１", "サトウ", "山田　花子", "さとう", "山田花子"),
  ).toEqual([
    ["P01", "ｐ０１"],
    ["山田 花子", "山田　花子", "山田花子"],
    ["サトウ", "さとう"],
  ]);
});

test("blank labels are different people, and none of them is the person called 0", () => {
  expect(people("", "0", "　", "")).toHaveLength(4);
});
