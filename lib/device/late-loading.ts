import { lateParts } from "./late-parts";

export type LateParts = typeof lateParts;

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

/** A tablet's bundle is read from its disk as it is used, so nothing is ever waited for. */
export const latePartsIfLoaded = (): LateParts | null => lateParts;
export const loadLateParts = (): Promise<LateParts> => Promise.resolve(lateParts);
