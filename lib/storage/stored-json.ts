import type { ZodMiniType } from "zod/mini";

/** Its message names the kind of data and never quotes it, so it is safe to log. */
export class UnreadableData extends Error {
  override name = "UnreadableData";
}

export function readStored<Value>(kind: string, parse: () => Value): Value {
  try {
    return parse();
  } catch {
    throw new UnreadableData(`A stored ${kind} is damaged`);
  }
}

export function parseStored<Value>(shape: ZodMiniType<Value>, text: string, kind: string): Value {
  return readStored(kind, () => shape.parse(JSON.parse(text)));
}
