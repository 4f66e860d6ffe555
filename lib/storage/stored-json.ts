import type { ZodMiniType } from "zod/mini";

/** Its message names the kind of data and never quotes it, so it is safe to log. */
export class UnreadableData extends Error {
  override name = "UnreadableData";
}

export function parseStored<Value>(shape: ZodMiniType<Value>, text: string, kind: string): Value {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    throw new UnreadableData(`A stored ${kind} is damaged`);
  }
}
