import { withBallot } from "@/lib/paper/keying";
import { withExcluded, withIncluded, withoutResponse } from "@/lib/records/answers";
import { withSheetOpened } from "@/lib/records/desk";
import { withAnswerReassigned } from "@/lib/records/identity";
import { recordFault } from "@/lib/records/integrity";
import { newRecord, withClosed } from "@/lib/records/lifecycle";
import { answeredAtDesk as answered } from "@/test/support/leader";
import { NOW, readyStudy } from "@/test/support/studies";
import { sameDesign, withMerged } from "./merge";
import { withAllMerged } from "./merge-preview";
import { isSameOrLater } from "./restoring";
import { partFor, withShares } from "./shares";

const ready = (options = {}) => ({
  record: newRecord(readyStudy("triangle", options), NOW),
  roster: [],
});
/** A step that changes the record alone. */
const on = (held, step, ...rest) => ({ record: step(held.record, ...rest), roster: held.roster });
const kinds = ({ record }) => record.study.history.map(({ kind }) => kind);
const common = answered(ready(), "P01", { id: "a" });
const excluded = (held, reason = "かぜ") => on(held, withExcluded, "a", reason);
const deleted = on(common, withoutResponse, "a", NOW);

test("other trays or rounds alone make another design", () => {
  const { study } = common.record;
  const others = [{}, { trays: [...study.trays].reverse() }, { rounds: 2 }];
  expect(others.map((other) => sameDesign(study, { ...study, ...other }))).toEqual([
    true,
    false,
    false,
  ]);
});

test("a deletion made elsewhere is made and recorded here, unless the answer was edited here", () => {
  const outcomes = [common, excluded(common)].map((here) => withMerged(here, deleted));
  expect(outcomes.map((held) => [held.record.responses.length, kinds(held)])).toEqual([
    [0, ["deleted"]],
    [1, []],
  ]);
});

test("a part that was closed on its tablet leaves no closing in the study's history", () => {
  const home = on(ready(), withShares, 2);
  const part = on(answered(on(home, partFor, 2)), withClosed, true, NOW);
  expect([kinds(part), kinds(withMerged(home, part))]).toEqual([["closed"], []]);
});

test("an answer past the plan brings its tray", () => {
  const here = ready({ targetPanelists: 2 });
  const { record } = withMerged(here, answered(answered(answered(here))));
  expect([record.study.trays.length, recordFault(record)]).toEqual([3, null]);
});

test("a name that was only typed at another tablet's desk does not come along", () => {
  const there = on(ready(), withSheetOpened, { id: "desk", startedAt: NOW }, 1, "佐藤");
  expect(JSON.stringify(withMerged(ready(), there))).not.toContain("佐藤");
});

test("of another tablet's edits the last stands, in whichever order its files come", () => {
  const early = excluded(common);
  const late = on(early, withIncluded, "a");
  for (const files of [
    [early, late],
    [late, early],
  ])
    expect(withAllMerged(ready(), files).record.responses).toMatchObject([{ excluded: false }]);
});

test("between two other tablets' edits, the order of the files does not decide", () => {
  const [one, other] = ["かぜ", "遅刻"].map((reason) => excluded(common, reason));
  expect(withAllMerged(common, [one, other]).record).toEqual(
    withAllMerged(common, [other, one]).record,
  );
});

test("a ballot that was keyed again after an exclusion is the twin of the file's counted one", () => {
  const keyed = (held, id, mark) =>
    withBallot(held, { tray: 1, marks: [mark] }, { newId: () => id, now: NOW });
  const here = keyed(excluded(keyed(ready(), "a", 0)), "again", 1);
  expect(withMerged(here, keyed(ready(), "theirs", 1)).met).toMatchObject({
    disputes: [],
    sameBallots: [{ ours: { id: "again" } }],
  });
});

test("a stranger who was given one answer elsewhere is not taken for the person who had it", () => {
  const here = answered(common, "P01");
  const { responses } = withMerged(here, withAnswerReassigned(here, "a", "P09", "stranger")).record;
  expect(responses.map(({ panelistLabel }) => panelistLabel)).toEqual(["P09", "P01"]);
});

test("a restore does not skip a file that knows of a later deletion", () => {
  expect(isSameOrLater(common.record, deleted.record)).toBe(false);
  expect(isSameOrLater(deleted.record, common.record)).toBe(true);
});
