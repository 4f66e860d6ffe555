import { seededDraw } from "@/lib/study/random";

// Android's share sheet also trips on [ ] and |, and a file URI on # and %.
const UNSAFE = /[\s\\/:*?"<>|[\]{}^`#%\p{Cc}\p{Cs}]+/gu;
// Of the usual 255 bytes, this leaves room for the kind and for what a browser appends. Any name
// in everyday Japanese fits whole; only one full of four-byte characters is cut.
const MOST_BYTES = 200;
const CHARACTERS_KEPT = 45;

/** Where a stem is cut, a fingerprint of all of it keeps it apart from others that start alike. */
function fitted(stem: string): string {
  const escaped = encodeURIComponent(stem);
  if (escaped.replace(/%../g, "%").length <= MOST_BYTES) return stem;
  const fingerprint = seededDraw(0, escaped)(2 ** 32).toString(36);
  return `${[...stem].slice(0, CHARACTERS_KEPT).join("")}_${fingerprint}`;
}

/** A name that Android, iOS and Windows all accept. */
export function fileName(title: string, kind: string, extension: string): string {
  const stem = fitted(title.replace(UNSAFE, "_").replace(/^[._]+|[._]+$/g, ""));
  return `${[stem, kind].filter(Boolean).join("_")}.${extension}`;
}
