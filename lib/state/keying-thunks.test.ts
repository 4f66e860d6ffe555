import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  nat,
  oneof,
  record,
} from "fast-check";
import { placedAt } from "@/lib/paper/keys";
import { newRecord } from "@/lib/records/lifecycle";
import { range } from "@/lib/stats/arrays";
import { leaderWith } from "@/test/support/leader";
import { SEEDED } from "@/test/support/properties";
import { memoryRepositories } from "@/test/support/repositories";
import { NOW, readyStudy } from "@/test/support/studies";
import { inTurn } from "./changes";
import { cursorMoved } from "./keying-slice";
import { markBallot, pressKey } from "./keying-thunks";

async function keyboard(method = "triangle", options = {}) {
  const study = readyStudy(method, { targetPanelists: 6, ...options });
  const leader = await leaderWith([newRecord(study, NOW)], await memoryRepositories());
  const { dispatch, getState, current } = leader;
  dispatch(cursorMoved(placedAt({ tray: 1, question: 0 })));
  const cleared = [];
  return {
    ...leader,
    study,
    cleared,
    cursor: () => getState().keying.cursor,
    code: (tray, place = 0) => study.trays[tray - 1].cups[place].code,
    stored: () =>
      Object.fromEntries(
        current().responses.map(({ tray, answers }) => [tray, answers.chosenCode]),
      ),
    /** Digits are typed one by one, without waiting for any write. */
    async type(...words) {
      for (const key of words.flatMap((word) => (/^[\d０-９]+$/.test(word) ? [...word] : word))) {
        const effect = dispatch(pressKey(study, key, 0));
        if (effect?.clears) cleared.push(effect.cursor.tray);
      }
      await inTurn(async () => undefined);
    },
  };
}

test.each(["Enter", "Tab", " "])("%j after each code makes no answer", async (separator) => {
  const { type, code, stored } = await keyboard();
  await type(...[1, 2, 3].flatMap((tray) => [code(tray, 1), separator]));
  expect(stored()).toEqual({ 1: code(1, 1), 2: code(2, 1), 3: code(3, 1) });
});

test("a second Enter passes over a blank ballot, and full-width digits are digits", async () => {
  const { type, code, stored } = await keyboard();
  const wide = code(3).replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]);
  await type(code(1), "Enter", "Enter", wide);
  expect(stored()).toEqual({ 1: code(1), 3: code(3) });
});

test.each([["001"], ["0"], ["99", "Enter"]])(
  "%j, which is not on the tray, stops entry there",
  async (...slip) => {
    const { type, code, stored, cursor } = await keyboard();
    await type(code(1), ...slip, "Enter", code(3), "ArrowDown", code(4));
    expect([stored(), cursor()]).toEqual([
      { 1: code(1) },
      expect.objectContaining({ tray: 2, stop: "unknown" }),
    ]);
    await type("Escape", code(2));
    expect(stored()).toEqual({ 1: code(1), 2: code(2) });
  },
);

test("Backspace after a code deletes nothing, and the code typed next lands nowhere", async () => {
  const { type, code, stored, cleared, key } = await keyboard();
  await key(2, 1);
  await type(code(1), "Backspace", code(2));
  expect([stored(), cleared]).toEqual([{ 1: code(1), 2: code(2, 1) }, []]);
  await type("ArrowUp", code(1, 2), "Escape", "Delete");
  expect([stored()[1], cleared]).toEqual([code(1, 2), [2]]);
});

test("a code too many overwrites neither the last ballot nor one keyed before", async () => {
  const { type, code, stored, cursor, key } = await keyboard("triangle", { targetPanelists: 3 });
  await key(2, 1);
  await type(code(1), code(2));
  expect([stored()[2], cursor().stop]).toEqual([code(2, 1), "answered"]);
  await type("Escape", "ArrowDown", code(3), code(3, 1), "Backspace", code(3, 1));
  expect([stored()[3], cursor().stop]).toEqual([code(3), "end"]);
});

describe("with added questions", () => {
  const addedQuestions = ["甘味", "塩味", "香り"].map((attribute, at) => ({
    id: `q${at}`,
    task: "stronger",
    attribute,
  }));
  const paired = (options = {}) =>
    keyboard("paired_preference", {
      config: { addedQuestions, allowNoPreference: true },
      ...options,
    });

  test("thirty ballots take 120 taps, and none is stored before its last", async () => {
    const { dispatch, study, current, code, getState } = await paired({ targetPanelists: 30 });
    const taps = range(120).map((tap) =>
      markBallot(study, { tray: (tap >> 2) + 1, question: tap % 4 }, tap % 2),
    );
    await Promise.all(taps.slice(0, 3).map(dispatch));
    expect(current().responses).toEqual([]);
    await Promise.all(taps.slice(3).map(dispatch));
    expect(current().responses.map(({ answers }) => answers)).toEqual(
      range(30).map((at) => ({
        chosenCode: code(at + 1),
        addedCodes: [1, 0, 1].map((place) => code(at + 1, place)),
      })),
    );
    expect(getState().keying.drafts).toEqual({});
  });

  test("codes go from question to question, and two quick corrections both stand", async () => {
    const { type, code, current, dispatch, study } = await paired();
    await type(code(1), "0", code(1), "Enter", code(1, 1));
    await Promise.all(
      [1, 2].map((question) => dispatch(markBallot(study, { tray: 1, question }, 1))),
    );
    expect(current().responses.map(({ answers }) => answers.addedCodes)).toEqual([
      Array(3).fill(code(1, 1)),
    ]);
  });
});

test("whatever is typed, each stored answer was typed in full for its tray, or picked on purpose", () => {
  const KEYS = [
    "Enter",
    "Tab",
    "Backspace",
    "Delete",
    "Escape",
    "ArrowUp",
    "ArrowDown",
    "ArrowLeft",
    "ArrowRight",
    " ",
    "7",
    "０",
  ];
  const stroke = oneof(
    constantFrom(...KEYS),
    record({
      ahead: constantFrom(0, 0, 0, 1),
      place: nat(2),
      length: constantFrom(3, 3, 3, 2),
      wide: boolean(),
    }),
  );
  let answers = 0;
  return assert(
    asyncProperty(
      array(stroke, { minLength: 20, maxLength: 60 }),
      constantFrom("shared", "perCup"),
      async (strokes, codes) => {
        const { type, code, stored, cursor } = await keyboard("triangle", { config: { codes } });
        // Kept apart from the app: the digits that stand typed on this tray, and whether a run of codes is under way.
        let [digits, inRun, arrivedInRun] = ["", false, false];
        for (const next of strokes) {
          const word =
            next.length && typeof next !== "string"
              ? code(Math.min(6, cursor().tray + next.ahead), next.place).slice(0, next.length)
              : null;
          const keys = word
            ? [...word].map((digit) => (next.wide ? "０１２３４５６７８９"[digit] : digit))
            : [next];
          for (const key of keys) {
            const [before, { tray, stop }] = [stored(), cursor()];
            const isDigit = /^\d$/.test(key.normalize("NFKC"));
            if (isDigit && !stop) digits += key.normalize("NFKC");
            if (key === "Backspace" || key === "Delete") digits = digits.slice(0, -1);
            await type(key);
            const changed = Object.keys(stored()).filter(
              (number) => stored()[number] !== before[number],
            );
            if (changed.length > 0) {
              answers++;
              expect([changed, stop]).toEqual([[String(tray)], null]);
              if (isDigit)
                expect([stored()[tray], arrivedInRun && tray in before]).toEqual([digits, false]);
              else
                expect([[" ", "ArrowLeft", "ArrowRight"].includes(key), inRun]).toEqual([
                  true,
                  false,
                ]);
            }
            const byHand =
              key === "Escape" ||
              key === "ArrowUp" ||
              (key === "ArrowDown" && cursor().arrival === "hand" && !cursor().stop);
            if (byHand) [digits, inRun, arrivedInRun] = ["", false, false];
            else if (isDigit && !stop) inRun = true;
            if (isDigit && cursor().typed === "") digits = "";
            if (!byHand && cursor().tray !== tray) [inRun, arrivedInRun] = [true, true];
          }
        }
      },
    ),
    SEEDED,
  ).then(() => expect(answers).toBeGreaterThan(100));
});
