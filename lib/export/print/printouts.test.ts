import { hasCups, takesBallots } from "@/lib/paper/ballots";
import { withResponseChanged } from "@/lib/records/answers";
import { withSheetOpened } from "@/lib/records/desk";
import { partFor, withShares } from "@/lib/tablets/shares";
import { METHOD_IDS } from "@/lib/methods/table";
import { cupsInOrder, ownTrays, unansweredTrays } from "@/lib/study/trays";
import { correctRecord, NOW, readyStudy } from "@/test/support/studies";
import { ballotPage } from "./ballot-page";
import { labelPage, labelSheets } from "./label-page";
import { servingPage } from "./serving-page";
import { studyMark } from "./study-mark";

const HOSTILE = `<img src="x">&'`;
const ESCAPED = "&#60;img src=&#34;x&#34;&#62;&#38;&#39;";
const methodsThat = (apply) => METHOD_IDS.filter((method) => apply(readyStudy(method)));
const unanswered = (study) => ({ record: { study, sessions: [], responses: [] }, roster: [] });
const partsOf = ({ html }, tag) => html.match(new RegExp(`<${tag}[ >].*?</${tag}>`, "gs"));

test("the four discrimination tests have ballots, and every method but conjoint has labels", () => {
  expect(methodsThat(takesBallots)).toEqual([
    "triangle",
    "duo_trio",
    "paired_difference",
    "paired_preference",
  ]);
  expect(methodsThat((study) => !hasCups(study))).toEqual(["conjoint"]);
});

test("users' text is never markup on paper", () => {
  const study = readyStudy("paired_difference", {
    name: HOSTILE,
    note: HOSTILE,
    samples: [HOSTILE, "B"],
    config: { directionAttribute: HOSTILE },
  });
  for (const { html } of [
    servingPage({ study, sessions: [], responses: [] }),
    ballotPage(unanswered(study), study.trays),
    labelPage(study, study.trays),
  ]) {
    expect(html).not.toContain("<img");
    expect(html).toContain(ESCAPED);
  }
});

test.each(methodsThat(takesBallots))("%s ballots differ in nothing but their numbers", (method) => {
  const study = readyStudy(method, {
    name: "秘密の試験",
    remarks: "秘密の備考",
    samples: ["秘密A", "秘密B"],
  });
  const page = ballotPage(unanswered(study), study.trays);
  expect(page.html).not.toContain("秘密");
  const ballots = partsOf(page, "section");
  expect(ballots).toHaveLength(12);
  expect(new Set(ballots.map((ballot) => ballot.replace(/\d+/g, ""))).size).toBe(1);
});

test("with rounds, a person's ballots come together under one label, which is theirs if they began on the tablet", () => {
  const record = correctRecord(readyStudy("triangle", { targetPanelists: 2, rounds: 3 }), 1, 1);
  const { html } = ballotPage({ record, roster: [] }, unansweredTrays(record, record.study.trays));
  expect(html.match(/(P|紙)\d+　\d回目/g)).toEqual([
    "P01　2回目",
    "P01　3回目",
    "紙02　1回目",
    "紙02　2回目",
    "紙02　3回目",
  ]);
});

test("each ballot and the serving sheet carry the mark of the cups' labels", () => {
  const held = unanswered(readyStudy("triangle"));
  const { study } = held.record;
  for (const paper of [
    ...partsOf(ballotPage(held, study.trays), "section"),
    servingPage(held.record).html,
  ])
    expect(paper).toContain(studyMark(study));
});

test("a ballot prints every question", () => {
  const addedQuestions = ["甘味", "香り"].map((attribute) => ({
    id: `q${attribute.charCodeAt(0)}`,
    task: "stronger",
    attribute,
  }));
  const study = readyStudy("paired_preference", { config: { addedQuestions } });
  const [ballot] = partsOf(ballotPage(unanswered(study), study.trays), "section");
  expect(ballot).toMatch(/好きな方.*質問ごとに1つ.*「甘味」が強い方.*「香り」が強い方/s);
  expect(ballot.split(study.trays[0].cups[0].code)).toHaveLength(4);
});

test.each(methodsThat(hasCups))(
  "every cup of a %s study has one label, among its sample's",
  (method) => {
    const study = readyStudy(method, { targetPanelists: 70 });
    const printed = labelSheets(study, study.trays).flatMap(({ sample, labels }) =>
      labels.map(({ tray, code }) => `${tray} ${code} ${sample}`),
    );
    const cups = study.trays.flatMap((tray) =>
      cupsInOrder(tray).map(({ code, sample }) => `${tray.number} ${code} ${sample}`),
    );
    expect(printed.sort()).toEqual(cups.sort());
    for (const label of partsOf(labelPage(study, study.trays), "p"))
      expect(label.replace(/<.*?>/g, "")).toMatch(/^(\d{3}|[A-Z])トレイ \d+$/);
  },
);

test("a reprinted serving sheet marks the trays that are answered and those to pour again", () => {
  const answered = correctRecord(readyStudy("triangle", { targetPanelists: 4 }), 2, 2);
  const record = withSheetOpened(
    withResponseChanged(answered, "r2", { excluded: true }),
    { id: "later", startedAt: NOW },
    3,
  );
  const rows = partsOf(servingPage(record), "tr").slice(-4);
  expect(rows.map((row) => row.match(/回答済み|要再提示/g))).toEqual([
    ["回答済み"],
    ["要再提示"],
    ["要再提示"],
    null,
  ]);
});

test("of a study that is split, each tablet prints its own trays, and the first one's serving sheet says whose each is", () => {
  const home = withShares({ study: readyStudy("triangle"), sessions: [], responses: [] }, 2);
  const part = partFor(home, 2);
  const numbers = (record) =>
    unansweredTrays(record, ownTrays(record.study)).map(({ number }) => number);
  expect([home, part].map(numbers)).toEqual([
    [1, 2, 3, 4, 5, 6],
    [7, 8, 9, 10, 11, 12],
  ]);
  const heads = (record) =>
    [...servingPage(record).html.matchAll(/(\d+)<small>(.*?)</g)].map(
      ([, tray, holder]) => tray + holder,
    );
  expect(heads(home).slice(5, 7)).toEqual(["6端末1", "7端末2"]);
  expect(heads(part)).toEqual(numbers(part).map(String));
  expect(servingPage(part).html).toContain("<td>9</td>");
});
