// Cuts small fonts for the browser: what the interface shows, and the common kanji that it does not.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import subsetFont from "subset-font";
import { ICON_NAMES } from "@/assets/icons";
import { range } from "@/lib/stats/arrays";
import strings from "@/locales/ja.json";

const FOLDER = "assets/web-fonts";
const TEXT_FONTS = {
  regular: "@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf",
  bold: "@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf",
};
const ICON_FONT = "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";

/** Kept whole, because their widths differ from font to font, and text would shift when the full face came. */
const BLOCKS = {
  latin: [0x20, 0xff],
  punctuation: [0x2010, 0x203b],
  minus: [0x2212, 0x2212],
  kana: [0x3000, 0x30ff],
  fullAndHalfWidth: [0xff01, 0xff9f],
};

/** Those that a browser applies unasked. The alternative shapes of the others would double the size. */
const FEATURES = ["ccmp", "locl", "liga", "clig", "calt", "kern", "mark", "mkmk"];

const blocks = Object.values(BLOCKS).flatMap(([first, last]) =>
  range(last - first + 1).map((offset) => first + offset),
);
const text = JSON.stringify(strings) + String.fromCodePoint(...blocks);
/** Level 1 of JIS X 0208, which is rows 16 to 47. */
const levelOne = range(32).flatMap((row) => range(94).flatMap((cell) => [0xb0 + row, 0xa1 + cell]));
const commonKanji = [...new TextDecoder("euc-jp").decode(Uint8Array.from(levelOne))]
  .filter((kanji) => !text.includes(kanji))
  .join("");
const icons = Object.fromEntries(ICON_NAMES.map((name) => [name, glyphs[name]]));

async function cut(name: string, font: string, characters: string) {
  const whole = readFileSync(require.resolve(font));
  writeFileSync(
    `${FOLDER}/${name}.ttf`,
    await subsetFont(whole, characters, { keepFeatures: FEATURES }),
  );
}

mkdirSync(FOLDER, { recursive: true });
writeFileSync(`${FOLDER}/glyphs.json`, JSON.stringify(icons));
void cut("icons", ICON_FONT, String.fromCodePoint(...Object.values(icons)));
for (const [weight, font] of Object.entries(TEXT_FONTS)) {
  void cut(`interface-${weight}`, font, text);
  void cut(`common-${weight}`, font, commonKanji);
}
