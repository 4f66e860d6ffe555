import { array, constantFrom, integer, nat, record as recordOf, tuple } from "fast-check";
import { range } from "@/lib/stats/arrays";
import { unusedLabel } from "@/lib/study/panelist-labels";
import { groupByPerson } from "@/lib/study/people";
import { offeredTray, plannedTrays, trayStatuses } from "@/lib/study/trays";
import { forAll } from "@/test/support/properties";
import { closedRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { withSeed } from "@/lib/records/drafts";
import { recordFault } from "@/lib/records/integrity";
import {
  newRecord,
  withAnswer,
  withoutResponse,
  withResponseChanged,
  withSetup,
} from "@/lib/records/lifecycle";
import { mergePreview, withMerged } from "./merge";
import { withBallot } from "@/lib/paper/keying";
import { partFor, plannedShares, withShares, withShareTakenBack } from "./shares";
import { METHOD_IDS } from "@/lib/methods/table";

const ready = (options = {}, method = "triangle") =>
  newRecord(readyStudy(method, { targetPanelists: 36, ...options }), NOW);
const nextTray = (record) => offeredTray(trayStatuses(record), plannedTrays(record.study), 0);
const labels = ({ responses }) => responses.map(({ panelistLabel }) => panelistLabel);
const people = (record) => groupByPerson(labels(record), (label) => label).length;

let serial = 0;
/** One more answer, on the tray and under the label that the tablet offers. */
function answered(record, panelistLabel = unusedLabel(record.responses, record.study.tablet)) {
  const id = `answer-${++serial}`;
  const submittedAt = new Date(Date.parse(NOW) + serial * 1000).toISOString();
  const entry = {
    id,
    source: "tablet",
    tray: nextTray(record),
    panelistLabel,
    marks: [[0]],
    comment: id,
    submittedAt,
  };
  return withAnswer(record, { id: `session-${serial}`, startedAt: NOW }, entry);
}

describe("a split", () => {
  const sizes = (record, tablets) =>
    plannedShares(record, tablets).map(({ trays }) => trays.length);

  test("goes by whole blocks and whole people where it can", () => {
    expect(sizes(ready(), 3)).toEqual([12, 12, 12]);
    expect(sizes(ready(), 4)).toEqual([6, 12, 6, 12]);
    expect(sizes(ready({ targetPanelists: 20 }), 3)).toEqual([6, 6, 8]);
    expect(sizes(ready({ targetPanelists: 12, rounds: 4 }), 3)).toEqual([16, 16, 16]);
    expect(sizes(answered(answered(ready())), 3)).toEqual([10, 12, 12]);
    expect(sizes(ready({ targetPanelists: 12, rounds: 3 }), 3)).toEqual([12, 12, 12]);
    expect(sizes(ready({ targetPanelists: 4, rounds: 4 }), 4)).toEqual([4, 4, 4, 4]);
    expect(sizes(ready({ targetPanelists: 7 }), 3)).toEqual([2, 3, 2]);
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
    const home = withShares(ready({ targetPanelists: 3 }), 3);
    const tablets = [home, partFor(home, 2), partFor(home, 3)];
    expect(tablets.map(nextTray)).toEqual([1, 2, 3]);
    expect(tablets.map((record) => nextTray(answered(record)))).toEqual([null, null, null]);
    expect(tablets.flatMap((record) => labels(answered(record)))).toEqual([
      "P01",
      "2-P01",
      "3-P01",
    ]);
    for (const record of tablets) {
      const form = { ...withSeed(record.study, 9), targetPanelists: 1 };
      expect(withSetup(record, form, NOW).study.trays[1]).toEqual(home.study.trays[1]);
    }
  });

  test("gives a tray back to the first tablet when its answer is excluded or deleted there", () => {
    const home = answered(answered(withShares(ready({ targetPanelists: 4 }), 2)));
    const merged = withMerged(home, answered(answered(partFor(home, 2))));
    const { id } = merged.responses.at(-1);
    const afterwards = [
      merged,
      withResponseChanged(merged, id, { excluded: true }),
      withoutResponse(merged, id),
    ];
    expect(afterwards.map(nextTray)).toEqual([5, 4, 4]);
  });

  test("takes no answer for another tablet's tray, and hands on nothing of this tablet's answers", () => {
    const begun = answered(answered(ready()));
    const home = withShares(withoutResponse(begun, begun.responses[0].id), 2);
    expect(() =>
      withBallot(home, { tray: 36, mark: 0 }, { id: "b", unnamed: "", now: NOW }),
    ).toThrow("another tablet");
    expect(JSON.stringify(partFor(home, 2))).not.toContain("answer-");
  });

  test("leaves the target free to change until an answer is in", () => {
    const home = withShares(ready(), 2);
    expect(withSetup(home, { ...home.study, targetPanelists: 42 }, NOW).study.firstTarget).toBe(42);
  });

  test("that is taken back frees its trays, still takes late answers, and never lends its number again", () => {
    const home = withShares(ready({ targetPanelists: 2 }), 2);
    const back = withShareTakenBack(home, 2);
    expect(plannedShares(back, 2).map(({ tablet }) => tablet)).toEqual([1, 3]);
    expect(mergePreview(answered(answered(back)), [answered(partFor(home, 2))])).toMatchObject({
      added: 1,
      doubledTrays: [2],
    });
  });
});

describe("people", () => {
  test("P01 of two restored copies is two people, and a typed name is one", () => {
    const [here, there] = ["佐藤", "佐 藤"].map((name) => answered(answered(ready()), name));
    expect(mergePreview(here, [there])).toMatchObject({
      added: 2,
      samePeople: ["佐 藤"],
      relabelled: [expect.stringMatching(/^P01-\w{4}$/)],
      doubledTrays: [1, 2],
    });
    expect(people(withMerged(here, there))).toBe(3);
  });

  test("somebody's later rounds join their earlier ones, whichever tablet those were on", () => {
    const common = answered(ready({ rounds: 3 }));
    const there = answered(answered(common, "P01"));
    const later = answered(there, "P02");
    const merged = [there, later].reduce(withMerged, answered(common));
    expect([labels(merged).length, people(merged)]).toEqual([5, 3]);
  });

  test("a number that was given a name here takes it in later rounds too, and a mended name does not spread", () => {
    const home = withShares(ready({ rounds: 2 }), 2);
    const early = answered(answered(partFor(home, 2)), "鈴木");
    const named = ["佐藤", "高橋"].reduce(
      (record, panelistLabel, index) =>
        withResponseChanged(record, early.responses[index].id, { panelistLabel }),
      withMerged(home, early),
    );
    const late = answered(answered(early, "2-P01"), "鈴木");
    expect(labels(withMerged(named, late))).toEqual(["佐藤", "高橋", "佐藤", "鈴木"]);
  });

  test("the first run of ballots in each of two classes is two people", () => {
    const keyedIn = () =>
      withBallot(
        ready({ rounds: 2 }),
        { tray: 1, mark: 0 },
        { id: `ballot-${++serial}`, unnamed: "紙01", now: NOW },
      );
    expect(people(withMerged(keyedIn(), keyedIn()))).toBe(2);
  });

  test("a label that one tablet suggested and another typed is one person, unless two opened the same file", () => {
    const home = withShares(ready({ rounds: 2 }), 3);
    const [second, twin] = [1, 2].map(() => answered(partFor(home, 2)));
    const third = answered(partFor(home, 3), "2-P01");
    expect(people([third, second].reduce(withMerged, home))).toBe(1);
    expect(people([twin, second].reduce(withMerged, home))).toBe(2);
  });
});

test("what was deleted, excluded or relabelled here stays so, and the rest of a later file arrives", () => {
  const home = withShares(ready(), 2);
  const early = answered(answered(answered(partFor(home, 2))));
  const [first, second, third] = early.responses.map(({ id }) => id);
  let here = withoutResponse(withMerged(home, early), first);
  here = withResponseChanged(here, second, { excluded: true, excludeReason: "かぜ" });
  here = withResponseChanged(here, third, { panelistLabel: "佐藤" });
  let late = withResponseChanged(early, third, {
    excluded: true,
    excludeReason: "遅刻",
    panelistLabel: "鈴木",
  });
  late = withResponseChanged(withResponseChanged(late, second, { excluded: true }), second, {
    excluded: false,
  });
  expect(mergePreview(here, [late])).toMatchObject({ added: 0, changed: 1, keptOut: 1 });
  expect(withMerged(here, late).responses).toMatchObject([
    { id: second, excluded: true, excludeReason: "かぜ" },
    { id: third, panelistLabel: "佐藤", excluded: true, excludeReason: "遅刻" },
  ]);
});

test("a closed study, a part, another study and another design take no merge", () => {
  const [here, there] = [answered(ready()), answered(ready())];
  const part = partFor(withShares(here, 2), 2);
  for (const [ours, theirs] of [
    [closedRecord(here), there],
    [part, there],
    [here, answered(ready({ id: "other" }))],
    [here, answered(ready({ alpha: 0.01 }))],
  ])
    expect(() => withMerged(ours, theirs)).toThrow("Refused");
});

const step = recordOf({
  kind: constantFrom(
    "answer",
    "answer",
    "answer",
    "export",
    "export",
    "merge",
    "merge",
    "delete",
    "exclude",
    "relabel",
  ),
  tablet: nat(2),
  pick: nat(),
});

test.each(["shares", "restored copies"])(
  "with %s, no sequence of steps loses, doubles or brings back an answer",
  (way) => {
    forAll(
      array(step, { minLength: 30, maxLength: 70 }),
      array(tuple(nat(), nat())),
      (steps, swaps) => {
        const home = way === "shares" ? withShares(ready(), 3) : ready();
        const tablets = [
          home,
          ...[2, 3].map((tablet) => (way === "shares" ? partFor(home, tablet) : home)),
        ];
        const [given, deletedHere, deletedThere, editedHere] = [
          new Map(),
          new Set(),
          new Set(),
          new Map(),
        ];
        const files = [];

        for (const { kind, tablet, pick } of steps) {
          const record = tablets[tablet];
          const id = record.responses[pick % record.responses.length]?.id;
          if (kind === "answer" && nextTray(record) !== null) {
            tablets[tablet] = answered(record);
            given.set(`answer-${serial}`, tablets[tablet].responses.at(-1));
          } else if (kind === "export") {
            files.push(JSON.parse(JSON.stringify(record)));
          } else if (kind === "merge" && files.length > 0) {
            tablets[0] = withMerged(tablets[0], files[pick % files.length]);
          } else if (kind === "delete" && id) {
            tablets[tablet] = withoutResponse(record, id);
            (tablet === 0 ? deletedHere : deletedThere).add(id);
          } else if ((kind === "exclude" || kind === "relabel") && id) {
            const changes =
              kind === "exclude"
                ? { excluded: true, excludeReason: `理由${++serial}` }
                : { panelistLabel: `名前${++serial}` };
            tablets[tablet] = withResponseChanged(record, id, changes);
            if (tablet === 0) editedHere.set(id, { ...editedHere.get(id), ...changes });
          }
          expect(tablets[0].responses.filter((response) => deletedHere.has(response.id))).toEqual(
            [],
          );
        }

        files.push(tablets[1], tablets[2]);
        const merged = files.reduce(withMerged, tablets[0]);
        const wanted = [...given.keys()].filter(
          (id) => !deletedHere.has(id) && (!deletedThere.has(id) || editedHere.has(id)),
        );
        expect(merged.responses.map(({ id }) => id)).toEqual(wanted);
        for (const response of merged.responses) {
          const { tray, answers, comment, submittedAt } = given.get(response.id);
          expect(response).toMatchObject({
            tray,
            answers,
            comment,
            submittedAt,
            ...editedHere.get(response.id),
          });
        }
        // Every label was suggested or made up for one answer, so no two may have become one person.
        expect(people(merged)).toBe(wanted.length);
        expect(recordFault(merged)).toBeNull();
        expect(files.reduce(withMerged, merged)).toEqual(merged);

        for (const [a, b] of swaps.map((pair) => pair.map((index) => index % files.length)))
          [files[a], files[b]] = [files[b], files[a]];
        expect(files.reduce(withMerged, tablets[0]).responses).toEqual(merged.responses);
      },
    );
  },
);
