import { reportPage } from "@/lib/export/print/report-page";
import { duplicateOf } from "@/lib/records/drafts";
import { newRecord } from "@/lib/records/lifecycle";
import { range } from "@/lib/stats/arrays";
import { addedQuestions } from "@/test/support/added-questions";
import { leaderFrom, leaderWith } from "@/test/support/leader";
import { NOW, readyStudy } from "@/test/support/studies";
import { excludeResponse } from "./response-thunks";
import { saveSetup } from "./study-thunks";

const study = readyStudy("paired_preference", {
  targetPanelists: 7,
  rounds: 2,
  config: { allowNoPreference: true, codes: "perCup", addedQuestions: addedQuestions(2) },
});
const begun = () => leaderWith([newRecord(study, NOW)]);
const NEITHER = 2;

/** Keys a ballot from the sample chosen for each question. */
function key(leader, tray, samples) {
  const { cups } = leader.current().study.trays[tray - 1];
  const marks = samples.map((chosen) =>
    chosen === NEITHER ? NEITHER : cups.findIndex(({ sample }) => sample === chosen),
  );
  return leader.key(tray, 0, { marks });
}

test("ballots with rounds, from two tablets and less an exclusion, reach the printed report", async () => {
  const home = await begun();
  const other = await leaderFrom(await home.studyFile());
  for (const index of range(14))
    await key(index % 2 ? other : home, index + 1, [0, 1, index < 4 ? NEITHER : 0]);
  await home.openFiles([await other.studyFile()]);
  for (const response of home.current().responses.filter(({ tray }) => tray > 12))
    await home.dispatch(excludeResponse(response, "かぜ"));

  const printed = reportPage(home.current(), "record", NOW)
    .html.replace(/[\u2068\u2069]/g, "")
    .replace(/(<[^>]+>|\s)+/g, " ");
  for (const row of ["甘味の強さ 0 6 0 0.031", "塩味の強さ 4 0 2 0.219"])
    expect(printed).toContain(row);
});

test("two keyings that differ only in an added question are put to the leader", async () => {
  const home = await begun();
  const other = await leaderFrom(await home.studyFile());
  await home.key(1, 0, { marks: [0, 0, 0] });
  await other.key(1, 0, { marks: [0, 1, NEITHER] });
  const [left, right] = study.trays[0].cups.map(({ code }) => code);
  const [question] = await home.openFiles([await other.studyFile()]);
  expect(question).toContain(`[ファイル：${left} ${right} どちらでもない]`);
  expect(home.current().responses).toMatchObject([{ answers: { addedCodes: [right, null] } }]);
});

test("the first answer locks the questions, and a duplicate can change them", async () => {
  const questionsAfterEdit = async (leader) => {
    const { study: stored } = leader.current();
    const config = { ...stored.config, addedQuestions: addedQuestions(3) };
    await leader.dispatch(saveSetup({ ...stored, config }));
    return leader.current().study.config.addedQuestions.length;
  };
  const home = await begun();
  await key(home, 1, [0, 0, 0]);
  const copy = duplicateOf(home.current().study, "複製", { id: "copy", seed: 2, now: NOW });
  expect(await questionsAfterEdit(home)).toBe(2);
  expect(await questionsAfterEdit(await leaderWith([newRecord(copy, NOW)]))).toBe(3);
});
