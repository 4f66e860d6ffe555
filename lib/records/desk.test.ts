import { withBallotsPrinted, withBallotsRecalled } from "@/lib/paper/handouts";
import { partFor, withShares } from "@/lib/tablets/shares";
import { answeredAtDesk } from "@/test/support/leader";
import { labelledRecord, listed, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { withExcluded, withMovedToTray, traysThatFit } from "./answers";
import {
  deskOf,
  NEXT_OF_BOTH,
  questionBeforeSheet,
  whoIsToCome,
  withDesk,
  withSheetOpened,
} from "./desk";
import { recordFault } from "./integrity";
import { withSessionEnded } from "./sessions";

const SESSION = { id: "desk-1", startedAt: NOW };
const answeredBy = (study, names) =>
  labelledRecord(tastingRecord(study, names.length), (index) => names[index]);
const desk = (record, roster = []) => deskOf({ record, roster }, SESSION);
function offer(record, roster = [], typed = "") {
  const { candidates } = whoIsToCome({ record, roster }, desk(record, roster), typed);
  return [candidates.map(({ label }) => label).join(""), desk(record, roster).label];
}

describe("the names offered", () => {
  test("a new label is suggested until everyone has begun, and names while they have rounds left", () => {
    const study = readyStudy("triangle", { targetPanelists: 3, rounds: 2 });
    expect(["a", "aab", "aabc", "aabcbc"].map((names) => offer(answeredBy(study, names)))).toEqual([
      ["a", "P02"],
      ["b", "P03"],
      ["bc", ""],
      ["", "P04"],
    ]);
  });

  test("with rounds on several tablets no label is suggested, since the person may have been at another", () => {
    const split = (rounds) => withShares(answeredBy(readyStudy("triangle", { rounds }), ""), 2);
    expect([split(1), split(2), partFor(split(2), 2)].map((record) => offer(record))).toEqual([
      ["", "P01"],
      ["", ""],
      ["", ""],
    ]);
  });

  test("a method without rounds offers names only once somebody has answered twice", () => {
    const study = readyStudy("qda", { targetPanelists: 6 });
    expect(["abc", "abca"].map((names) => offer(answeredBy(study, names)))).toEqual([
      ["", "P04"],
      ["bc", ""],
    ]);
    expect(offer(answeredBy(readyStudy("triangle"), "abca"))).toEqual(["", "P04"]);
  });

  test("the roster's people are offered until they have answered, and then found by typing, last", () => {
    const roster = [listed("佐藤"), listed("加藤"), listed("鈴木"), listed("伊藤", "retired")];
    const { record } = answeredAtDesk(
      { record: answeredBy(readyStudy("triangle"), ""), roster },
      "佐 藤",
    );
    expect([offer(record, roster)[0], offer(record, roster, "藤")[0]]).toEqual([
      "加藤鈴木",
      "加藤佐藤",
    ]);
  });

  test("a label that the roster has is never suggested", () => {
    const roster = ["P01", "ｐ０２"].map((name) => listed(name));
    expect(desk(answeredBy(readyStudy("triangle"), ""), roster).label).toBe("P03");
  });
});

describe("an unfinished sheet", () => {
  const left = withSheetOpened(answeredBy(readyStudy("triangle"), ""), SESSION, 1, "田中");
  const question = (record) =>
    questionBeforeSheet({ record, roster: [] }, desk(record), desk(record).label);

  test("keeps its person with its tray, and is asked about", () => {
    expect([desk(left), question(left)]).toMatchObject([
      { tray: 1, label: "田中", toPourAgain: [1] },
      "unfinished",
    ]);
  });

  test("gives way to the next of both, never to the old name on a new tray", () => {
    for (const record of [
      withDesk(left, SESSION, NEXT_OF_BOTH),
      withSessionEnded(left, SESSION.id, NOW),
    ])
      expect([desk(record), question(record)]).toMatchObject([
        { tray: 2, label: "P01", toPourAgain: [1] },
        null,
      ]);
  });

  test("past the target leaves no tray behind", () => {
    const full = answeredBy(readyStudy("triangle", { targetPanelists: 2 }), "ab");
    const opened = withSheetOpened(full, SESSION, desk(full).tray, "");
    expect([desk(opened).tray, opened.study.trays.length]).toEqual([3, 2]);
    expect(answeredAtDesk({ record: opened, roster: [] }).record.study.trays).toHaveLength(3);
  });
});

test("in a mix-up the tray that was tasted is poured again, and the sheet's own is untouched", () => {
  const opened = withSheetOpened(
    answeredBy(readyStudy("triangle", { targetPanelists: 6 }), "abc"),
    SESSION,
    6,
    "",
  );
  const { record } = answeredAtDesk({ record: opened, roster: [] });
  const excluding = (tasted) =>
    desk(withExcluded(record, record.responses[3].id, "取り違え", tasted));
  expect(excluding(null).statuses.slice(3)).toEqual(["free", "free", "excluded"]);
  expect(excluding(4).statuses.slice(3)).toEqual(["excluded", "free", "free"]);
});

test("trays that are out on paper are not offered until their ballots are recalled", () => {
  const printed = withBallotsPrinted({
    record: answeredBy(readyStudy("triangle", { targetPanelists: 20 }), ""),
    roster: [],
  });
  const first = answeredAtDesk({ record: printed, roster: [] });
  const { record } = answeredAtDesk(first);
  expect(record.responses.map(({ tray }) => tray)).toEqual([21, 22]);
  expect(desk(withBallotsRecalled(record)).tray).toBe(1);
});

test("an answer moves only to a tray that is free and has its codes, and frees its own", () => {
  const record = answeredBy(readyStudy("triangle"), "ab");
  const [response] = record.responses;
  const hasCode = ({ cups }) => cups.some(({ code }) => code === response.answers.chosenCode);
  const fitting = record.study.trays.slice(2).filter(hasCode);
  expect(traysThatFit(record, response)).toEqual(fitting);
  expect(fitting.length).toBeLessThan(10);
  const moved = withMovedToTray(record, response.id, fitting[0].number);
  expect([moved.responses[0].tray, desk(moved).statuses[0], recordFault(moved)]).toEqual([
    fitting[0].number,
    "free",
    null,
  ]);
  expect(() => withMovedToTray(record, response.id, 2)).toThrow("Refused");
});
