import { responsesCsv } from "@/lib/export/csv";
import { withRenamed, withErased, withJoined, withListed } from "@/lib/records/roster";
import { labelFault } from "@/lib/records/identity";
import { newRecord } from "@/lib/records/lifecycle";
import { range } from "@/lib/stats/arrays";
import { headcount } from "@/lib/study/people";
import { leaderFrom, leaderWith } from "@/test/support/leader";
import { reading } from "@/test/support/reading";
import { votedInRounds } from "@/test/support/rounds";
import { listed, NOW, readyStudy } from "@/test/support/studies";
import { changeRoster } from "./changes";
import { deleteResponse, reassignAnswer, reassignPerson } from "./response-thunks";
import { deleteStudy } from "./study-thunks";
import { splitStudy } from "./tablet-thunks";

const studies = (...ids) =>
  ids.map((id) => newRecord(readyStudy("triangle", { id, rounds: 2 }), NOW));
const holds = ({ stored }, text) => stored.connection.fileBytes().includes(text);

async function answeredIn(ids, labels) {
  const leader = await leaderWith(studies(...ids));
  for (const id of ids) {
    await leader.open(id);
    for (const label of labels) await leader.answer(label);
  }
  const all = async () =>
    (await Promise.all(ids.map((id) => leader.stored.studies.load(id)))).flatMap(
      ({ responses }) => responses,
    );
  return { ...leader, all };
}

test("a name is one person across studies, a label one person in each, and every blank another", async () => {
  const lab = await answeredIn(["a", "b"], ["青 木", "青木", "P01", "ｐ01", "12", "", ""]);
  expect([lab.labels(), lab.names()]).toEqual([
    ["青 木", "青 木", "P01", "P01", "12", "", ""],
    ["青 木"],
  ]);
  expect(headcount(await lab.all())).toBe(1 + 2 * 4);
});

test("a lab that lists P01 has one P01", async () => {
  const lab = await leaderWith(studies("a", "b"));
  await lab.dispatch(changeRoster((roster, _, newId) => withListed(roster, ["P01"], newId)));
  await lab.answer("p01");
  expect(lab.current().responses[0].personId).toBe(lab.getState().roster[0].id);
});

test("a name that was only typed leaves the database file with its last answer", async () => {
  const lab = await answeredIn(["a", "b"], ["佐藤"]);
  for (const label of ["鈴木", "高橋", "伊籐"]) await lab.answer(label);
  await lab.dispatch(deleteResponse(lab.current().responses[2]));
  await lab.dispatch(reassignPerson(lab.current().responses[2], "伊藤"));
  expect(lab.names()).toEqual(["佐藤", "鈴木", "伊藤"]);
  await lab.dispatch(deleteStudy("b"));
  expect(["佐藤", "鈴木", "高橋", "伊籐", "伊藤"].filter((name) => holds(lab, name))).toEqual([
    "佐藤",
  ]);
});

test("naming one of a person's answers names the person, unless that answer alone is moved", async () => {
  const record = votedInRounds("paired_preference", Array(5).fill(3), 3);
  const named = await leaderWith([record]);
  await named.dispatch(reassignPerson(record.responses[0], "佐藤"));
  expect(reading(named.current())).toMatch(/判定：有意でない.*5人・延べ15回答.*p = 0\.063/s);
  expect(named.labels().filter((label) => label === "佐藤")).toHaveLength(3);

  const moved = await leaderWith([record]);
  await moved.dispatch(reassignAnswer(record.responses[0], "佐藤"));
  expect([
    headcount(moved.current().responses),
    moved.labels().filter((label) => label === "P1").length,
  ]).toEqual([6, 2]);
});

test.each(["佐藤 花子", '{"a":1}', "=1+1", "'); --"])(
  "a rename to %s shows in every study's results and exports",
  async (name) => {
    const lab = await answeredIn(["a", "b"], ["佐藤", "佐藤", "P01"]);
    await lab.dispatch(changeRoster((roster) => withRenamed(roster, roster[0].id, name)));
    expect((await lab.all()).map(({ panelistLabel }) => panelistLabel)).toEqual([
      name,
      name,
      "P01",
      name,
      name,
      "P01",
    ]);
    expect(reading(lab.current())).toContain(name);
    expect(responsesCsv(lab.current().study, lab.current().responses, false)).not.toMatch(
      /,佐藤,|,=/,
    );
  },
);

test("an erased name is in no database file or new backup, its answers still count, and no old file brings it back", async () => {
  const lab = await answeredIn(["a", "b"], ["佐藤", "佐藤", "P01"]);
  const [backup, file] = [await lab.backupFile(), await lab.studyFile()];
  const elsewhere = await leaderFrom(file);
  await elsewhere.answer("佐藤");
  await lab.dispatch(changeRoster((roster) => withErased(roster, roster[0].id, "匿名")));
  expect(headcount(await lab.all())).toBe(3);

  await lab.openFiles([await elsewhere.studyFile()]);
  await lab.dispatch(deleteStudy("a"));
  await lab.openFiles([backup]);
  expect([(await lab.all()).length, headcount(await lab.all())]).toEqual([7, 3]);
  expect(await lab.backupFile()).not.toContain("佐藤");
  expect(holds(lab, "佐藤")).toBe(false);
});

test("a study's file names only those who answered it, a share the active roster, and a backup everybody", async () => {
  const lab = await answeredIn(["a"], ["佐藤"]);
  await lab.dispatch(
    changeRoster((roster) => [...roster, listed("鈴木"), listed("高橋", "retired")]),
  );
  await lab.dispatch(splitStudy("a", 2));
  const files = [await lab.studyFile(), await lab.shareFile(2), await lab.backupFile()];
  expect(
    await Promise.all(files.map(async (file) => (await leaderFrom(file)).names().join())),
  ).toEqual(["佐藤", "佐藤,鈴木", "佐藤,鈴木,高橋"]);
});

test("the 2,001st name is refused, and a label or a known name is not", () => {
  const held = {
    record: studies("a")[0],
    roster: range(2000).map((index) => listed(`名前${index}`)),
  };
  expect(["新人", "名前7", "P01", ""].map((label) => labelFault(held, label)?.key)).toEqual([
    "roster.full",
    undefined,
    undefined,
    undefined,
  ]);
});

test("two people who are joined are stored as one, and the other name is gone from the file", async () => {
  const leader = await leaderWith();
  await leader.dispatch(changeRoster(() => [listed("佐藤"), listed("さとう花子")]));
  await leader.dispatch(changeRoster((roster) => withJoined(roster, ...roster)));
  expect([leader.names(), holds(leader, "さとう花子")]).toEqual([["佐藤"], false]);
});
