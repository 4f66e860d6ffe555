const [QUOTE, BACKSLASH, OPEN_OBJECT, CLOSE_OBJECT, OPEN_LIST, CLOSE_LIST] = [...'"\\{}[]'].map(
  (character) => character.charCodeAt(0),
);

/**
 * Where each object two levels down lies in UTF-8 JSON, as those in `{"studies": [{…}, {…}]}` do.
 * Parsed whole, a 50 MB backup takes some 900 MB, so its studies are parsed one at a time.
 */
export function innerObjects(bytes: Uint8Array): [start: number, end: number][] {
  const found: [number, number][] = [];
  let [depth, start] = [0, 0];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at++; at < bytes.length && bytes[at] !== QUOTE; at++) if (bytes[at] === BACKSLASH) at++;
    } else if (byte === OPEN_OBJECT || byte === OPEN_LIST) {
      if (++depth === 3) start = at;
    } else if (byte === CLOSE_OBJECT || byte === CLOSE_LIST) {
      if (depth-- === 3) found.push([start, at + 1]);
    }
  }
  return found;
}
