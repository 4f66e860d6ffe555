// Android's share sheet also trips on [ ] and |, and a file URI on # and %.
const UNSAFE = /[\s\\/:*?"<>|[\]{}^`#%\p{Cc}\p{Cs}]+/gu;
// At up to four bytes each, this keeps a name within the usual 255 bytes.
const MOST_CHARACTERS = 50;

/** A name that Android, iOS and Windows all accept. */
export function fileName(title: string, kind: string, extension: string): string {
  const stem = [...title.replace(UNSAFE, "_")]
    .slice(0, MOST_CHARACTERS)
    .join("")
    .replace(/^[._]+|[._]+$/g, "");
  return `${[stem, kind].filter(Boolean).join("_")}.${extension}`;
}
