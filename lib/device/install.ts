import type { Installation } from "./installation";

/** An installed app's storage is its own. */
export const installation: Installation = {
  secureStorage: () => Promise.resolve(),
  need: () => null,
  subscribe: () => () => undefined,
  offer: () => Promise.resolve(false),
  decline: () => undefined,
};
