import { labelledRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { nextPeople } from "./desk";
import { partFor, withShares } from "@/lib/tablets/shares";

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

test("with rounds on several tablets no label is suggested, since the person may have been at another", () => {
  const split = (rounds) => withShares(answeredBy(readyStudy("triangle", { rounds }), ""), 2);
  expect([split(1), split(2), partFor(split(2), 2)].map(offer)).toEqual([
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
