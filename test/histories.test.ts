import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";
import { deskOf } from "@/lib/records/desk";
import { recordFault } from "@/lib/records/integrity";
import { newRecord } from "@/lib/records/lifecycle";
import { withRenamed } from "@/lib/records/roster";
import { changeRoster } from "@/lib/state/changes";
import { mergeFromFiles } from "@/lib/state/merge-thunks";
import { printBallots } from "@/lib/state/paper-thunks";
import { deleteResponse, excludeResponse, reassignPerson } from "@/lib/state/response-thunks";
import { restoreFromFiles } from "@/lib/state/restore-thunks";
import { splitStudy, takeOver } from "@/lib/state/tablet-thunks";
import { groupsOf } from "@/lib/study/people";
import { isPart } from "@/lib/study/shares";
import { ownTrays } from "@/lib/study/trays";
import { idsOfBallot } from "@/lib/tablets/twins";
import { leaderFrom, leaderWith } from "./support/leader";
import { throughShapes } from "./support/repositories";
import { SEEDED } from "./support/properties";
import { NOW, readyStudy } from "./support/studies";

// Three tablets on real SQL, beside a model of what really happened: which tastings there were, and whose.

const ID = "triangle-1";
const NAMES = ["佐藤", "S2023-1", "1 12", "11 2"];
/** The last six trays of each tablet's thirty are answered on paper. */
const isOnPaper = (tray) => (tray - 1) % 30 >= 24;

const step = record({
  kind: constantFrom(
    ...[
      "newcomer",
      "newcomer",
      "again",
      "named",
      "named",
      "ballot",
      "ballot",
      "export",
      "export",
      "merge",
      "merge",
    ],
    ...["name", "rename", "exclude", "delete", "backUp", "restore", "takeOver"],
  ),
  tablet: nat(2),
  pick: nat(),
});

async function studiesOn({ stored: { studies } }) {
  const records = await Promise.all((await studies.list()).map(({ id }) => studies.load(id)));
  expect(records).toEqual(records.map(throughShapes));
  return records;
}

const nameless = (stored) => ({
  ...stored,
  responses: stored.responses.map(({ personId: _, panelistLabel: __, ...rest }) => rest),
});
const answersIn = ({ responses }) => responses.map(({ id }) => id);
const idsKnownTo = ({ study, responses }) => [
  ...responses.flatMap(idsOfBallot),
  ...study.deletedResponses,
];

/** The other two tablets. */
async function handedOn(home, way) {
  if (way === "shares") await home.dispatch(splitStudy(ID, 3));
  const fileFor = (tablet) => (way === "shares" ? home.shareFile(tablet) : home.studyFile());
  return [await leaderFrom(await fileFor(2)), await leaderFrom(await fileFor(3))];
}

/** The first tablet is alone until step `splitAt`. */
async function live(way, steps, splitAt) {
  const tablets = [
    await leaderWith([newRecord(readyStudy("triangle", { targetPanelists: 45, rounds: 2 }), NOW)]),
  ];
  await tablets[0].dispatch(printBallots(ID, []));
  const merge = (tablet, files) => tablet.run(mergeFromFiles(tablet.current().study), files);
  /** A ballot is one tasting wherever it is keyed. */
  const tastingOf = ({ id, source, tray }) => (source === "paper" ? `paper ${tray}` : id);
  const humans = new Map();
  const [deleted, files, backups] = [new Set(), [], []];
  let [serial, lead] = [0, 0];

  for (const [at, { kind, tablet: wanted, pick }] of steps.entries()) {
    if (at === splitAt) tablets.push(...(await handedOn(tablets[0], way)));
    const index = wanted % tablets.length;
    const tablet = tablets[index];
    const { study, responses } = tablet.current();
    const response = responses.at(pick % responses.length);
    const free = ownTrays(study).filter(
      ({ number }) => !responses.some(({ tray }) => tray === number),
    );
    const [atDesk, onPaper] = [false, true].map((wanted) =>
      free.filter(({ number }) => isOnPaper(number) === wanted),
    );
    async function answer(label, human) {
      const id = `answer-${++serial}`;
      await tablet.answer(label, { id, tray: atDesk[pick % atDesk.length].number });
      humans.set(id, human);
    }
    const isNamed = (one) => tablet.getState().roster.some(({ id }) => id === one.personId);

    if (kind === "newcomer")
      await answer(deskOf(tablet.held(), { id: "new" }).newcomer, `stranger ${serial}`);
    if (kind === "again" && response)
      await answer(response.panelistLabel, humans.get(tastingOf(response)));
    if (kind === "named") {
      // A leader types the name that this tablet shows for that person.
      const human = NAMES[pick % NAMES.length];
      const shown = responses.find((one) => humans.get(tastingOf(one)) === human)?.panelistLabel;
      await answer(shown ?? human, human);
    }
    if (kind === "ballot" && onPaper.length > 0) {
      const { number } = onPaper[pick % Math.min(3, onPaper.length)];
      await tablet.key(number, number % 3);
      humans.set(`paper ${number}`, `run ${Math.ceil(number / 2)}`);
    }
    if (kind === "name" && response && !isNamed(response))
      await tablet.dispatch(reassignPerson(response, `名前${++serial}`));
    if (
      kind === "rename" &&
      response &&
      isNamed(response) &&
      !NAMES.includes(humans.get(tastingOf(response)))
    )
      await tablet.dispatch(
        changeRoster((roster) => withRenamed(roster, response.personId, `改名${++serial}`)),
      );
    if (kind === "exclude" && response?.source === "tablet")
      await tablet.dispatch(excludeResponse(response, "かぜ"));
    if (kind === "delete" && response) {
      await tablet.dispatch(deleteResponse(response));
      deleted.add(tastingOf(response));
    }
    if (kind === "export") files.push(await tablet.studyFile());
    if (kind === "merge" && files.length > 0 && !isPart(study))
      await merge(tablet, [files[pick % files.length]]);
    if (kind === "backUp") backups.push({ from: index, file: await tablet.backupFile() });
    if (kind === "restore" && backups.length > 0) {
      const { from, file } = backups[pick % backups.length];
      const before = await studiesOn(tablet);
      await tablet.run(restoreFromFiles, [file]);
      const after = await studiesOn(tablet);
      // Only another tablet's backup may add a copy, or bring the name of somebody who had none here.
      if (from === index) expect(after).toEqual(before);
      else expect(after.slice(-before.length).map(nameless)).toEqual(before.map(nameless));
      expect(after.flatMap(idsKnownTo)).toEqual(
        expect.arrayContaining(JSON.parse(file).studies.flatMap(answersIn)),
      );
    }
    if (kind === "takeOver" && isPart(study) && lead === 0) {
      await tablet.dispatch(takeOver(ID));
      lead = index;
    }
    expect(tablet.device.toast).not.toHaveBeenCalled();
  }

  const home = tablets[lead];
  const deletedAtHome = [...home.current().study.deletedResponses];
  for (const tablet of tablets) files.push(await tablet.studyFile());
  await merge(home, files);
  const merged = home.current();
  await merge(home, [...files].reverse());
  expect(home.current().responses).toEqual(merged.responses);
  expect([await home.stored.studies.load(ID), recordFault(merged)]).toEqual([home.current(), null]);

  const tastings = merged.responses.map(tastingOf);
  expect(tastings).toEqual([...new Set(tastings)]);
  expect(
    [...humans.keys()].filter((tasting) => !tastings.includes(tasting) && !deleted.has(tasting)),
  ).toEqual([]);
  expect(merged.responses.filter(({ id }) => deletedAtHome.includes(id))).toEqual([]);
  const partition = (keyOf) => groupsOf(merged.responses, keyOf).map((own) => own.map(tastingOf));
  expect(partition(({ personId }) => personId)).toEqual(
    partition((one) => humans.get(tastingOf(one))),
  );
  expect(partition(({ panelistLabel }) => panelistLabel)).toEqual(
    partition(({ personId }) => personId),
  );
}

test.each(["shares", "copies"])(
  "with %s, no history loses or doubles an answer, or makes somebody somebody else",
  (way) =>
    assert(
      asyncProperty(array(step, { minLength: 30, maxLength: 60 }), nat(15), (steps, splitAt) =>
        live(way, steps, splitAt),
      ),
      { ...SEEDED, numRuns: Number(process.env.HISTORIES ?? 25) },
    ),
);
