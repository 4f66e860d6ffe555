import type { LateParts } from "./late-loading";

/** Gestures need no root view in a browser. */
export { View as GestureRoot } from "react-native";

let parts: LateParts | null = null;

export const latePartsIfLoaded = () => parts;

/** After a failure, the next call tries again. */
export async function loadLateParts(): Promise<LateParts> {
  return (parts ??= (await import("./late-parts")).lateParts);
}
