const KATAKANA_TO_HIRAGANA = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);
/** Characters that draw nothing and that `trim` leaves: controls, joiners, selectors, fillers and tags. */
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;

const visiblePart = (text: string) => text.replace(INVISIBLE, "").trim();

/** Without its outer spaces, and empty if none of it can be seen. */
export function trimmed(text: string): string {
  return visiblePart(text) === "" ? "" : text.trim();
}

/** The whole number that was typed, in either width, or NaN. */
export function parseWholeNumber(typed: string): number {
  // A Japanese keyboard gives the long-vowel mark for the minus key.
  const plain = typed.trim().replace(/^[−－ー‐]/, "-");
  // Checked before normalizing, which would also turn 3² into 32.
  return /^[+＋-]?[0-9０-９]+$/.test(plain) ? Number(plain.normalize("NFKC")) + 0 : NaN;
}

export function textLength(text: string): number {
  return [...trimmed(text)].length;
}

/** Shortens `text` so that it still fits `limit` with the suffix. */
export function withSuffix(text: string, suffix: string, limit: number): string {
  return [...text].slice(0, limit - textLength(suffix)).join("") + suffix;
}

/** Text that reads the same compares the same: width, outer spaces and invisible characters are ignored. */
export function sameTextKey(text: string): string {
  return visiblePart(text).normalize("NFKC").trim();
}

/** Also ignores case, and hiragana against katakana. */
export function searchKey(text: string): string {
  return sameTextKey(text)
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}
