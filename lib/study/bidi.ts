const FIRST_STRONG_ISOLATE = "\u2068";
const POP_ISOLATE = "\u2069";
const ISOLATE_CONTROLS = /[\u2066-\u2069]/g;
/** The blocks that Unicode sets aside for right-to-left scripts, and the controls of direction. */
const REORDERS =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}\u200e\u200f\u202a-\u202e\u2066-\u2069]/u;
/** A paragraph's end closes every isolate, so each paragraph needs its own. */
const PARAGRAPH = /[^\n\r\x1c-\x1e\x85\u2029]+/g;

function isolatedParagraph(paragraph: string): string {
  if (!REORDERS.test(paragraph)) return paragraph;
  let open = 0;
  // A stray pop would close our isolate early, and a stray opener would use up our pop.
  const balanced = paragraph.replace(ISOLATE_CONTROLS, (control) => {
    if (control === POP_ISOLATE && open === 0) return "";
    open += control === POP_ISOLATE ? -1 : 1;
    return control;
  });
  return FIRST_STRONG_ISOLATE + balanced + POP_ISOLATE.repeat(open + 1);
}

/** Users' text, unable to reorder what stands around it. Text that never could is left as it is. */
export function isolated(text: string): string {
  return REORDERS.test(text) ? text.replace(PARAGRAPH, isolatedParagraph) : text;
}

/** Users' names in a row, which stay in this order whatever their script. */
export function joinNames(names: readonly string[], separator = " / "): string {
  return names.map(isolated).join(separator);
}
