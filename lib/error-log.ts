const MOST_LINES = 200;
const MOST_FRAMES = 6;
/** A frame as V8 and Hermes write it, "at name (address)", or as Safari and Firefox do, "name@address". */
const FRAME = /^\s*(?:at (?:async |new )?(?:([\w$.<>]+) .*)?|([\w$.<>/*]*)@).*?(:\d+:\d+)\)?$/;

/** Where the log outlives a restart. */
export interface LogKeeper {
  read(): string;
  write(text: string): void;
}

let lines: string[] = [];
let keeper: LogKeeper | undefined;

function replaceLines(next: string[]) {
  lines = next.slice(-MOST_LINES);
  try {
    keeper?.write(readLog());
  } catch {
    // A full disk is the likeliest cause of the error being logged; the line stays in memory.
  }
}

export function keepLogWith(next: LogKeeper) {
  try {
    lines = next.read().split("\n").filter(Boolean);
    keeper = next;
  } catch (error) {
    noteError("log", error);
  }
}

/** Only functions and positions: the stack repeats the message, and its addresses name the user's host. */
function framesOf({ stack = "", message }: Error): string[] {
  return stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => FRAME.exec(line)?.slice(1).join("") ?? [])
    .slice(0, MOST_FRAMES);
}

function describe(error: Error): string {
  // Parse errors quote their input, so only their name is kept.
  const what = error instanceof SyntaxError ? error.name : `${error.name}: ${error.message}`;
  return [what.replace(/\s+/g, " ").slice(0, 300), ...framesOf(error)].join(" < ");
}

/** Records what failed and where, on one line, and never with what data. */
export function noteError(activity: string, error: unknown) {
  const detail = error instanceof Error ? describe(error) : "Unknown error";
  replaceLines([...lines, `${new Date().toISOString()} ${activity} ${detail}`]);
}

export function readLog(): string {
  return lines.join("\n");
}

export function eraseLog() {
  replaceLines([]);
}
