import { integer } from "fast-check";
import { METHOD_IDS } from "@/lib/methods/table";
import { withBallot } from "@/lib/paper/keying";
import { withExcluded, withIncluded, withoutResponse } from "@/lib/records/answers";
import { deskOf } from "@/lib/records/desk";
import { withSeed } from "@/lib/records/drafts";
import { withAnswerReassigned, withNames, withPersonReassigned } from "@/lib/records/identity";
import { recordFault } from "@/lib/records/integrity";
import { newRecord, withSetup } from "@/lib/records/lifecycle";
import { withRenamed } from "@/lib/records/roster";
import { range } from "@/lib/stats/arrays";
import { headcount } from "@/lib/study/people";
import { answeredAtDesk as answered } from "@/test/support/leader";
import { forAll } from "@/test/support/properties";
import { closedRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { withMerged } from "./merge";
import { mergePreview, withAllMerged } from "./merge-preview";
import { partFor, plannedShares, withShares, withShareTakenBack } from "./shares";

const alone = (record) => ({ record, roster: [] });
const ready = (options = {}, method = "triangle") =>
  alone(newRecord(readyStudy(method, { targetPanelists: 36, ...options }), NOW));
/** A step that changes the record alone. */
const on = (held, step, ...rest) => ({ record: step(held.record, ...rest), roster: held.roster });
const part = (home, tablet) => alone(partFor(home.record, tablet));
const nextTray = (held) => deskOf(held, { id: "new" }).tray;
const labels = ({ record }) => record.responses.map(({ panelistLabel }) => panelistLabel);
const people = ({ record }) => headcount(record.responses);
const ids = ({ record }) => record.responses.map(({ id }) => id);
function renamed({ record, roster }, name) {
  const changed = withRenamed(roster, roster[0].id, name);
  return { record: withNames(record, changed), roster: changed };
}

describe("a split", () => {
  const sizes = ({ record }, tablets) =>
    plannedShares(record, tablets).map(({ trays }) => trays.length);

  test("is as even as whole people allow", () => {
    expect(sizes(ready({ targetPanelists: 14 }), 3)).toEqual([5, 5, 4]);
    expect(sizes(ready(), 4)).toEqual([9, 9, 9, 9]);
    expect(sizes(ready({ targetPanelists: 14, rounds: 2 }), 3)).toEqual([10, 10, 8]);
    expect(sizes(answered(answered(ready())), 3)).toEqual([12, 11, 11]);
    expect(sizes(ready({ targetPanelists: 2, rounds: 4 }), 4)).toEqual([2, 2, 2, 2]);
  });

  test.each(METHOD_IDS)(
    "of %s gives every unanswered tray to one tablet, and each tablet some",
    (method) => {
      const whole = tastingRecord(readyStudy(method, { targetPanelists: 40 }), 30);
      forAll(integer({ min: 0, max: 30 }), integer({ min: 2, max: 10 }), (done, tablets) => {
        const record = { ...whole, responses: whole.responses.slice(0, done) };
        const shares = plannedShares(record, tablets).map(({ trays }) => trays);
        expect(shares.flat()).toEqual(range(40 - done).map((index) => done + index + 1));
        expect(shares.filter((trays) => trays.length > 0)).toHaveLength(tablets);
        expect(recordFault(partFor(withShares(record, tablets), 2))).toBeNull();
      });
    },
  );

  test("leaves each tablet its own trays and labels, and locks the design on all", () => {
    const home = on(ready({ targetPanelists: 3 }), withShares, 3);
    const tablets = [home, part(home, 2), part(home, 3)];
    expect(tablets.map(nextTray)).toEqual([1, 2, 3]);
    expect(tablets.map((held) => nextTray(answered(held)))).toEqual([null, null, null]);
    expect(tablets.flatMap((held) => labels(answered(held)))).toEqual(["P01", "2-P01", "3-P01"]);
    for (const { record } of tablets) {
      const form = { ...withSeed(record.study, 9), targetPanelists: 1 };
      expect(withSetup(record, form, NOW).study.trays[1]).toEqual(home.record.study.trays[1]);
    }
  });

  test("gives a tray back to the first tablet when its answer is excluded or deleted there", () => {
    const home = answered(answered(on(ready({ targetPanelists: 4 }), withShares, 2)));
    const merged = withMerged(home, answered(answered(part(home, 2))));
    const id = ids(merged).at(-1);
    expect(
      [merged, on(merged, withExcluded, id, "かぜ"), on(merged, withoutResponse, id, NOW)].map(
        nextTray,
      ),
    ).toEqual([5, 4, 4]);
  });

  test("takes no answer for another tablet's tray, and hands on nothing of this tablet's answers", () => {
    const begun = answered(answered(ready(), "佐藤", { id: "answer-1" }), "鈴木", {
      id: "answer-2",
    });
    const home = on(on(begun, withoutResponse, "answer-1", NOW), withShares, 2);
    expect(() =>
      withBallot(home, { tray: 36, marks: [0] }, { newId: () => "b", now: NOW }),
    ).toThrow("another tablet");
    expect(JSON.stringify(part(home, 2))).not.toMatch(/answer-|鈴木/);
  });

  test("that is taken back frees its trays, still takes late answers, and never lends its number again", () => {
    const home = on(ready({ targetPanelists: 2 }), withShares, 2);
    const back = on(home, withShareTakenBack, 2);
    expect(plannedShares(back.record, 2).map(({ tablet }) => tablet)).toEqual([1, 3]);
    expect(mergePreview(answered(answered(back)), [answered(part(home, 2))])).toMatchObject({
      added: 1,
      doubledTrays: [2],
    });
  });
});

describe("people", () => {
  test("P01 or seat 12 of two restored copies is two people, and a name is one", () => {
    const [here, there] = ["佐藤", "佐 藤"].map((name) =>
      answered(answered(answered(ready()), "12"), name),
    );
    expect(mergePreview(here, [there])).toMatchObject({
      added: 3,
      samePeople: ["佐藤"],
      relabelled: ["P01(2)", "12(2)"],
      doubledTrays: [1, 2, 3],
    });
    expect([people(withMerged(here, there)), withMerged(here, there).roster.length]).toEqual([
      5, 1,
    ]);
  });

  test("somebody's later rounds join their earlier ones, whichever tablet those were on", () => {
    const common = answered(ready({ rounds: 3 }));
    const there = answered(answered(common, "P01"));
    const merged = withAllMerged(answered(common), [there, answered(there, "P02")]);
    expect([labels(merged), people(merged)]).toEqual([
      ["P01", "P01", "P02(2)", "P02", "P02(2)"],
      3,
    ]);
  });

  test("a person who was named here takes the name in later rounds too, and an answer that was moved takes nobody along", () => {
    const home = on(ready({ rounds: 2 }), withShares, 2);
    const early = answered(answered(part(home, 2)), "鈴木");
    const [first, second] = early.record.responses;
    const named = withPersonReassigned(withMerged(home, early), first.personId, "佐藤", "unused");
    const moved = withAnswerReassigned(named, second.id, "高橋", "takahashi");
    expect(labels(withMerged(moved, answered(answered(early, "2-P01"), "鈴木")))).toEqual([
      "佐藤",
      "高橋",
      "佐藤",
      "鈴木",
    ]);
  });

  test("a file renames nobody, and a person who was recognised by name is still known after a rename", () => {
    const [here, there] = [1, 2].map(() => answered(ready({ rounds: 3 }), "佐藤"));
    const merged = renamed(withMerged(here, there), "佐藤 花子");
    expect(labels(withMerged(merged, answered(there, "佐藤")))).toEqual(Array(3).fill("佐藤 花子"));
    expect(labels(withMerged(here, renamed(here, "鈴木")))).toEqual(["佐藤"]);
  });

  test("somebody who took over a name on another tablet is not its former bearer", () => {
    const here = answered(ready(), "佐藤");
    const merged = withMerged(here, answered(renamed(here, "鈴木"), "佐藤"));
    expect([labels(merged), people(merged)]).toEqual([["佐藤", "佐藤(2)"], 2]);
  });

  test("a run of ballots that was keyed partly on each of two tablets is one person's", () => {
    const keyed = (tray) =>
      withBallot(
        ready({ rounds: 2 }),
        { tray, marks: [0] },
        { newId: () => `ballot-${tray}`, now: NOW },
      );
    const merged = withMerged(keyed(1), keyed(2));
    expect([labels(merged), people(merged)]).toEqual([["紙01", "紙01"], 1]);
  });
});

test("what was deleted, excluded or moved here stays so, and the rest of a later file arrives", () => {
  const home = on(ready(), withShares, 2);
  const early = answered(answered(answered(part(home, 2))));
  const [first, second, third] = ids(early);
  let here = on(
    on(withMerged(home, early), withoutResponse, first, NOW),
    withExcluded,
    second,
    "かぜ",
  );
  here = withAnswerReassigned(here, third, "佐藤", "sato");
  let late = withAnswerReassigned(on(early, withExcluded, third, "遅刻"), third, "鈴木", "suzuki");
  late = on(on(late, withExcluded, second, "誤り"), withIncluded, second);
  expect(mergePreview(here, [late])).toMatchObject({
    added: 0,
    changed: 1,
    keptOut: 1,
    overruled: [20],
  });
  expect(withMerged(here, late).record.responses).toMatchObject([
    { id: second, excluded: true, excludeReason: "かぜ" },
    { id: third, panelistLabel: "佐藤", excluded: true, excludeReason: "遅刻" },
  ]);
});

test("a closed study, a part, another study and another design take no merge", () => {
  const [here, there] = [answered(ready()), answered(ready())];
  const relabelled = { samples: ["現行品", "別の品"] };
  for (const [ours, theirs] of [
    [on(here, closedRecord), there],
    [part(on(here, withShares, 2), 2), there],
    ...[{ id: "other" }, { alpha: 0.01 }, { config: { purpose: "similarity" } }, relabelled].map(
      (other) => [here, answered(ready(other))],
    ),
  ])
    expect(() => withMerged(ours, theirs)).toThrow("Refused");
});
