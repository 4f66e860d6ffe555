const [QUOTE, BACKSLASH, OPEN_OBJECT, CLOSE_OBJECT, OPEN_LIST, CLOSE_LIST] = [...'"\\{}[]'].map(
  (character) => character.charCodeAt(0),
);

/**
 * Where each object of one list lies in UTF-8 JSON, as those of `studies` do in `{"studies": [{…}, {…}]}`.
 * Parsed whole, a 50 MB backup takes some 900 MB, so its studies are parsed one at a time.
 */
export function objectsUnder(key: string, bytes: Uint8Array): [start: number, end: number][] {
  const found: [number, number][] = [];
  let [depth, start, isWanted] = [0, 0, false];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      const first = at + 1;
      for (at++; at < bytes.length && bytes[at] !== QUOTE; at++) if (bytes[at] === BACKSLASH) at++;
      if (depth === 1)
        isWanted =
          at - first === key.length && String.fromCharCode(...bytes.subarray(first, at)) === key;
    } else if (byte === OPEN_OBJECT || byte === OPEN_LIST) {
      if (++depth === 3) start = at;
    } else if (byte === CLOSE_OBJECT || byte === CLOSE_LIST) {
      if (depth-- === 3 && isWanted) found.push([start, at + 1]);
    }
  }
  return found;
}
