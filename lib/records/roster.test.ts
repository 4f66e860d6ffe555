import { range } from "@/lib/stats/arrays";
import { listed } from "@/test/support/studies";
import { listFault, namesIn, renameFault, withJoined, withListed } from "./roster";

test("a list as people really paste it gives the clean list", () => {
  const pasted =
    '\uFEFF佐藤　花子\r\n\r\n　鈴木 一郎 \t\r\n佐藤 花子\n"高橋　健"\n\u200b\n田中\t美咲\rｻﾄｳ\nさとう\n=1+1\n1 12\n11 2\n';
  expect(namesIn(pasted)).toEqual([
    "佐藤 花子",
    "鈴木 一郎",
    "高橋 健",
    "田中 美咲",
    "ｻﾄｳ",
    "=1+1",
    "1 12",
    "11 2",
  ]);
});

test("adding a name that is there keeps the person, and lists them for good", () => {
  const roster = [listed("佐藤", "typed"), listed("鈴木", "retired"), listed("高橋", "typed")];
  expect(withListed(roster, ["佐 藤", "鈴木", "田中"], () => "new")).toEqual([
    listed("佐藤"),
    listed("鈴木"),
    roster[2],
    { ...listed("田中"), id: "new" },
  ]);
});

test("a list past a limit is refused by its cause, and erased names take no room", () => {
  const full = [...range(1999).map((index) => listed(`名前${index}`)), listed("匿名", "erased")];
  const faults = [[], ["長".repeat(41)], ["甲", "乙"], ["甲", "名前1"]].map(
    (names) => listFault(full, names)?.key,
  );
  expect(faults).toEqual(["problem.required", "roster.tooLong", "roster.full", undefined]);
});

test("a rename cannot take somebody else's name, but can respell one's own", () => {
  const roster = [listed("青木"), listed("佐藤")];
  const faults = ["佐 藤", "　", "青 木"].map(
    (name) => renameFault(roster, roster[0].id, name)?.key,
  );
  expect(faults).toEqual(["roster.nameTaken", "problem.required", undefined]);
});

test("a join keeps one name, and every id that either was known by", () => {
  const [kept, absorbed] = [listed("佐藤", "typed"), { ...listed("佐籐"), formerIds: ["older"] }];
  expect(withJoined([kept, absorbed], kept, absorbed)).toEqual([
    { ...listed("佐藤"), formerIds: [absorbed.id, "older"] },
  ]);
});
