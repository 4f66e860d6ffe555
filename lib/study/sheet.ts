/** What a panelist is shown. It holds codes and questions, and never a sample. */
export interface BlindSheet<View> {
  view: View;
  /** How many items each page asks for. */
  pageSizes: number[];
  /** No two items on a page may get the same mark. */
  exclusive?: boolean;
  takesComment?: boolean;
}

/** A page's answers so far, one for each item. */
export type PageMarks = readonly (number | null)[];

export function repeatedItems(marks: PageMarks): boolean[] {
  return marks.map((mark) => mark !== null && marks.indexOf(mark) !== marks.lastIndexOf(mark));
}

/** What still keeps a page from being finished. */
export function pageGaps(sheet: BlindSheet<unknown>, marks: PageMarks) {
  const missing = marks.filter((mark) => mark === null).length;
  const repeated = sheet.exclusive === true && repeatedItems(marks).includes(true);
  return { missing, repeated, finished: missing === 0 && !repeated };
}
