const MOST_LINES = 200;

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

/** Records what failed, and never with what data. Parse errors quote their input, so only their name is kept. */
export function noteError(activity: string, error: unknown) {
  const isSafe = error instanceof Error && !(error instanceof SyntaxError);
  const detail = isSafe
    ? `${error.name}: ${error.message}`
    : error instanceof Error
      ? error.name
      : "Unknown error";
  replaceLines([
    ...lines,
    `${new Date().toISOString()} ${activity} ${detail.replace(/\s+/g, " ").slice(0, 300)}`,
  ]);
}

export function readLog(): string {
  return lines.join("\n");
}

export function eraseLog() {
  replaceLines([]);
}
