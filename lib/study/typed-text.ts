const KATAKANA_TO_HIRAGANA = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

/** The whole number that was typed, in either width, or NaN. */
export function parseWholeNumber(typed: string): number {
  // A Japanese keyboard gives the long-vowel mark for the minus key.
  const plain = typed.trim().replace(/^[−－ー‐]/, "-");
  // Checked before normalizing, which would also turn 3² into 32.
  return /^[+＋-]?[0-9０-９]+$/.test(plain) ? Number(plain.normalize("NFKC")) + 0 : NaN;
}

export function textLength(text: string): number {
  return [...text.trim()].length;
}

/** Shortens `text` so that it still fits `limit` with the suffix. */
export function withSuffix(text: string, suffix: string, limit: number): string {
  return [...text].slice(0, limit - textLength(suffix)).join("") + suffix;
}

/** Text that reads the same compares the same: width and outer spaces are ignored. */
export function sameTextKey(text: string): string {
  return text.normalize("NFKC").trim();
}

/** Also ignores case, and hiragana against katakana. */
export function searchKey(text: string): string {
  return sameTextKey(text)
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}
