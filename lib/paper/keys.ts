import type { PaperRow } from "./rows";

// What a keyboard does in paper entry. Whoever types looks at the paper and not at the screen, so
// wherever a key could put a code on the wrong tray, entry stops until they have looked.

const CODE_LENGTH = 3;
/** No code begins with it. */
const NO_PREFERENCE_KEY = "0";

export interface Place {
  tray: number;
  question: number;
}

export interface Cursor extends Place {
  /** The digits of a code that is not stored yet. */
  typed: string;
  /** How it came here. Past the last ballot it stays on that one, at the `end`. */
  arrival: "hand" | "code" | "enter" | "end";
  /** Whether digits were typed since it was last placed by hand. */
  isTyping: boolean;
  stop: "unknown" | "erasing" | "answered" | "end" | null;
}

export interface Ballots {
  rows: readonly Pick<PaperRow, "tray" | "codes" | "marks" | "taken">[];
  questions: number;
  offersNoPreference: boolean;
}

export interface KeyEffect {
  cursor: Cursor;
  /** Both are for the place that the cursor had before the key. */
  mark?: number;
  clears?: boolean;
}

export function placedAt({ tray, question }: Place): Cursor {
  return { tray, question, typed: "", arrival: "hand", isTyping: false, stop: null };
}

function neighbour(
  { rows, questions }: Ballots,
  { tray, question }: Place,
  step: 1 | -1,
): Place | undefined {
  if (question + step >= 0 && question + step < questions)
    return { tray, question: question + step };
  const open = rows.filter((row) => row.taken === null && (row.tray - tray) * step > 0);
  const next = open.at(step > 0 ? 0 : -1);
  return next && { tray: next.tray, question: step > 0 ? 0 : questions - 1 };
}

function movedOn(cursor: Cursor, next: Place | undefined, arrival: "code" | "enter"): Cursor {
  return { ...placedAt(next ?? cursor), arrival: next ? arrival : "end", isTyping: true };
}

function digitEffect(ballots: Ballots, cursor: Cursor, digit: string): KeyEffect {
  const row = ballots.rows.find(({ tray }) => tray === cursor.tray);
  if (!row || cursor.arrival === "end") return { cursor: { ...cursor, stop: "end" } };
  if (row.marks && cursor.arrival !== "hand" && cursor.question === 0)
    return { cursor: { ...cursor, stop: "answered" } };

  const typed = cursor.typed + digit;
  const isAbstention = typed === NO_PREFERENCE_KEY;
  if (!isAbstention && typed.length < CODE_LENGTH)
    return { cursor: { ...cursor, typed, isTyping: true } };
  const mark =
    isAbstention && ballots.offersNoPreference ? row.codes.length : row.codes.indexOf(typed);
  if (mark < 0) return { cursor: { ...cursor, typed, isTyping: true, stop: "unknown" } };
  return { mark, cursor: movedOn(cursor, neighbour(ballots, cursor, 1), "code") };
}

/** A code moves on by itself, so the Enter or Tab that follows it does nothing. A further one passes over a ballot. */
function enterEffect(ballots: Ballots, cursor: Cursor): KeyEffect {
  if (cursor.typed !== "") return { cursor: { ...cursor, stop: "unknown" } };
  if (cursor.arrival === "end") return { cursor };
  if (cursor.arrival === "code") return { cursor: { ...cursor, arrival: "enter" } };
  const lastQuestion = { ...cursor, question: ballots.questions - 1 };
  return { cursor: movedOn(cursor, neighbour(ballots, lastQuestion, 1), "enter") };
}

function eraseEffect(cursor: Cursor): KeyEffect {
  if (cursor.typed !== "")
    return { cursor: { ...cursor, typed: cursor.typed.slice(0, -1), stop: null } };
  return cursor.isTyping
    ? { cursor: { ...cursor, stop: cursor.stop ?? "erasing" } }
    : { cursor, clears: true };
}

/** What a key does while the choice at `focused` has the focus. Null leaves the key to the browser. */
export function keyEffect(
  ballots: Ballots,
  cursor: Cursor,
  pressed: string,
  focused: number,
): KeyEffect | null {
  const key = pressed.normalize("NFKC");
  const stepped = (step: 1 | -1) => ({
    cursor: placedAt(neighbour(ballots, cursor, step) ?? cursor),
  });
  const picked = (step: number) => {
    const choices = ballots.rows[0].codes.length + Number(ballots.offersNoPreference);
    return { cursor: placedAt(cursor), mark: (focused + step + choices) % choices };
  };
  const unlessStopped = (effect: () => KeyEffect) => (cursor.stop ? { cursor } : effect());

  switch (key) {
    case "Escape":
      return { cursor: placedAt(cursor) };
    case "ArrowUp":
      return cursor.arrival === "end" ? { cursor: placedAt(cursor) } : stepped(-1);
    case "Backspace":
    case "Delete":
      return eraseEffect(cursor);
    case "ArrowDown":
      return unlessStopped(() => (cursor.arrival === "end" ? { cursor } : stepped(1)));
    case "Tab":
      return cursor.isTyping ? unlessStopped(() => enterEffect(ballots, cursor)) : null;
    case "Enter":
      return unlessStopped(() => enterEffect(ballots, cursor));
    // In a run of codes these are separators, and would answer the next ballot unseen.
    case " ":
    case "ArrowRight":
    case "ArrowLeft":
      return cursor.isTyping ? { cursor } : picked({ " ": 0, ArrowRight: 1, ArrowLeft: -1 }[key]);
    default:
      return /^\d$/.test(key) ? unlessStopped(() => digitEffect(ballots, cursor, key)) : null;
  }
}
