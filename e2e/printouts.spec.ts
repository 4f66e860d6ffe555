import { ballotPage } from "@/lib/export/print/ballot-page";
import { labelPage } from "@/lib/export/print/label-page";
import { servingPage } from "@/lib/export/print/serving-page";
import { codesInOrder, cupsInOrder } from "@/lib/study/trays";
import { addedQuestions } from "@/test/support/added-questions";
import { readyStudy } from "@/test/support/studies";
import { printedNumbers } from "./support/pdf";
import { expect, test } from "./support/test";

const LARGEST = {
  name: "試".repeat(60),
  samples: ["甲".repeat(40), "乙".repeat(40)],
  note: "注".repeat(500),
  targetPanelists: 125,
  rounds: 2,
  config: { codes: "perCup" },
};
const POINTS = { code: 28, addedCode: 18, ballotTray: 15, labelTray: 8, servingCode: 12 };

const ofSize = (numbers, size) => numbers.filter(({ points }) => points === size);
const texts = (numbers) => numbers.map(({ text }) => text);
const asRead = (numbers) =>
  numbers.toSorted((a, b) => (Math.abs(a.y - b.y) > 3 ? a.y - b.y : a.x - b.x));

for (const [title, study, fewestToAPage] of [
  ["the largest triangle test", readyStudy("triangle", LARGEST), 2],
  ["a note of 250 lines", readyStudy("triangle", { note: "注\n".repeat(250) }), 2],
  ["a duo-trio test", readyStudy("duo_trio", { note: "注".repeat(80) }), 4],
  [
    "a preference test",
    readyStudy("paired_preference", { config: { allowNoPreference: true } }),
    4,
  ],
]) {
  test(`the printed ballots of ${title} have each tray's codes from left to right`, async ({
    page,
  }) => {
    const pages = await printedNumbers(
      page,
      ballotPage({ record: { study, sessions: [], responses: [] }, roster: [] }, study.trays).html,
    );
    expect(pages.length).toBeLessThanOrEqual(study.trays.length / fewestToAPage);
    const ballots = pages.flatMap((numbers) =>
      ofSize(numbers, POINTS.ballotTray).map(({ text, y }, index, heads) => {
        const foot = heads[index + 1]?.y ?? Infinity;
        const codes = ofSize(numbers, POINTS.code).filter((code) => code.y > y && code.y < foot);
        return [Number(text), texts(codes.sort((a, b) => a.x - b.x))];
      }),
    );
    expect(ballots).toEqual(study.trays.map((tray) => [tray.number, codesInOrder(tray)]));
  });
}

for (const added of [3, 5]) {
  test(`no ballot with ${added} added questions is split across pages`, async ({ page }) => {
    const config = { allowNoPreference: true, addedQuestions: addedQuestions(added) };
    const study = readyStudy("paired_preference", { config, note: "注".repeat(100 * added) });
    const held = { record: { study, sessions: [], responses: [] }, roster: [] };
    for (const numbers of await printedNumbers(page, ballotPage(held, study.trays).html))
      expect(ofSize(numbers, POINTS.addedCode)).toHaveLength(
        2 * added * ofSize(numbers, POINTS.ballotTray).length,
      );
  });
}

test("every printed label lies on the 5 × 13 stock, with its tray, on its sample's page", async ({
  page,
}) => {
  const study = readyStudy("triangle", LARGEST);
  const pages = await printedNumbers(page, labelPage(study, study.trays).html);
  expect(pages).toHaveLength(12);
  const cups = new Map(
    study.trays.flatMap((tray) =>
      tray.cups.map((cup) => [cup.code, { ...cup, tray: tray.number }]),
    ),
  );
  const printed = pages.flatMap((numbers) => {
    const codes = asRead(ofSize(numbers, POINTS.code));
    const trays = asRead(ofSize(numbers, POINTS.labelTray));
    expect(new Set(codes.map(({ text }) => cups.get(text).sample)).size).toBe(1);
    return codes.map((code, place) => ({ code, tray: trays[place], place }));
  });
  expect(printed.map(({ code, tray }) => `${code.text} ${tray.text}`).sort()).toEqual(
    [...cups.values()].map(({ code, tray }) => `${code} ${tray}`).sort(),
  );

  const offsets = printed.map(({ code, tray, place }) => {
    const top = 10.7 + 21.2 * Math.floor(place / 5);
    const middle = 4.75 + 40.6 * (place % 5) + 38.1 / 2;
    return { sideways: Math.abs(code.x - middle), code: code.y - top, tray: tray.y - top };
  });
  const most = (key) => Math.max(...offsets.map((offset) => offset[key]));
  const least = (key) => Math.min(...offsets.map((offset) => offset[key]));
  expect(most("sideways")).toBeLessThan(0.3);
  expect(most("code") - least("code")).toBeLessThan(0.4);
  expect(least("code")).toBeGreaterThan(10);
  expect(most("tray")).toBeLessThan(19);
});

test("the printed serving sheet has every tray's codes in order", async ({ page }) => {
  const study = readyStudy("duo_trio", LARGEST);
  const { html } = servingPage({ study, sessions: [], responses: [] });
  const pages = await printedNumbers(page, html);
  expect(pages.flatMap((numbers) => texts(asRead(ofSize(numbers, POINTS.servingCode))))).toEqual(
    study.trays.flatMap(cupsInOrder).map(({ code }) => code),
  );
});
