import { labelledRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { nextPeople } from "./desk";
import { withShares } from "./sharing";

const answeredBy = (study, names) =>
  labelledRecord(tastingRecord(study, names.length), (index) => names[index]);
function offer(record) {
  const { returning, suggested } = nextPeople(record);
  return [returning.map(({ label }) => label).join(""), suggested];
}

test("a new label is suggested until everyone has begun, and names while they have rounds left", () => {
  const study = readyStudy("triangle", { targetPanelists: 3, rounds: 2 });
  expect(["a", "aab", "aabc", "aabcbc"].map((names) => offer(answeredBy(study, names)))).toEqual([
    ["a", "P02"],
    ["b", "P03"],
    ["bc", ""],
    ["", "P04"],
  ]);
});

test("on one of several tablets, everyone means the people that its own trays are for", () => {
  const record = answeredBy(readyStudy("triangle", { targetPanelists: 6, rounds: 2 }), "abc");
  expect([record, withShares(record, 2)].map(offer)).toEqual([
    ["abc", "P04"],
    ["abc", ""],
  ]);
});

test("a method without rounds offers names only once somebody has answered twice", () => {
  const study = readyStudy("qda", { targetPanelists: 3 });
  expect(["abc", "abca"].map((names) => offer(answeredBy(study, names)))).toEqual([
    ["", "P04"],
    ["bc", ""],
  ]);
  expect(offer(answeredBy(readyStudy("triangle"), "abca"))).toEqual(["", "P04"]);
});
