import { range } from "@/lib/stats/arrays";
import { seededDraw } from "@/lib/study/random";
import {
  closedRecord,
  listed,
  markedRecord,
  namedRecord,
  readyStudy,
} from "@/test/support/studies";

const NAMES = "青木 石川 上田 遠藤 大野 加藤 木村 久保 小林 佐々木 清水 鈴木 高橋 長谷川".split(
  " ",
);
const PRODUCTS = ["濃口しょうゆ", "めんつゆ", "白だし", "ぽん酢"];
const DAY_MS = 86_400_000;

export const PANEL = NAMES.map((name) => listed(name));

/** A study a day by the standing panel of fourteen. Where `alike`, they are all of one design. */
export function panelStudies(count, { answers = () => 14, alike = false } = {}) {
  const draw = seededDraw(1, "panel");
  return range(count).map((day) => {
    const n = answers(day);
    const study = readyStudy(alike || day % 3 > 0 ? "triangle" : "duo_trio", {
      seed: day + 1,
      name: `${PRODUCTS[day % 4]} ロット${1201 + day}`,
      samples: ["標準品", alike ? "新原料" : `ロット${1201 + day}`],
      targetPanelists: NAMES.length,
      rounds: Math.ceil(n / NAMES.length),
    });
    const marked = markedRecord(
      study,
      range(n).map(() => draw(100) < 48),
    );
    const record = namedRecord(marked, (at) => NAMES[(at + day) % NAMES.length]);
    for (const response of record.responses)
      response.submittedAt = new Date(
        Date.parse(response.submittedAt) + day * DAY_MS,
      ).toISOString();
    return closedRecord(record);
  });
}
