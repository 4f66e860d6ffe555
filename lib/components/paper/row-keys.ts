import type { DiscriminationView } from "@/lib/methods/discrimination";

const CODE_LENGTH = 3;
/** No code begins with it. */
const NO_PREFERENCE_KEY = "0";

export interface KeyPress {
  key: string;
  repeat?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  preventDefault(): void;
}

export interface KeyEffect {
  /** The digits of a code that is not finished yet. */
  typed?: string;
  /** A finished code that the row does not have. */
  unknown?: string;
  mark?: number;
  clear?: boolean;
  /** To the row above or below. */
  move?: -1 | 1;
}

function digitEffect(view: DiscriminationView, typed: string): KeyEffect {
  if (typed === NO_PREFERENCE_KEY)
    return view.offersNoPreference ? { mark: view.codes.length, move: 1 } : { unknown: typed };
  if (typed.length < CODE_LENGTH) return { typed };
  const mark = view.codes.indexOf(typed);
  return mark < 0 ? { unknown: typed } : { mark, move: 1 };
}

/** What a key does on the choice at `place` while `typed` is pending; null leaves it to the browser. */
export function keyEffect(
  view: DiscriminationView,
  { place, typed }: { place: number; typed: string },
  { key, repeat, ctrlKey, metaKey, altKey }: KeyPress,
): KeyEffect | null {
  if (ctrlKey || metaKey || altKey) return null;
  if (key === "ArrowUp" || key === "ArrowDown") return { move: key === "ArrowUp" ? -1 : 1 };
  // A key that is held down must not answer row after row.
  if (repeat) return null;
  const count = view.codes.length + Number(view.offersNoPreference);
  switch (key) {
    case " ":
      return { mark: place };
    case "ArrowRight":
      return { mark: (place + 1) % count };
    case "ArrowLeft":
      return { mark: (place + count - 1) % count };
    case "Backspace":
    case "Delete":
      return typed === "" ? { clear: true } : { typed: typed.slice(0, -1) };
    default:
      return /^\d$/.test(key) ? digitEffect(view, typed + key) : null;
  }
}
