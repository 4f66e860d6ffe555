import { del, get, set } from "idb-keyval";
import { withReserve } from "./reserve";

const KEY = "pin";

// Not localStorage: Chromium writes that to disk seconds later, so a kill would undo the lock.
export const vault = {
  read: async () => (await get<string>(KEY)) ?? null,
  write: (text: string) => withReserve(() => set(KEY, text)),
  erase: () => del(KEY),
};
