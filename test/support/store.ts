import { createHash, randomUUID } from "node:crypto";
import { openStore } from "@/lib/state/store";
import { NOW } from "./studies";

/** The real store on the given repositories, with a device that records what it is asked to do. */
export async function testStore(repositories) {
  let seed = 100;
  const clock = { uptime: 0 };
  const device = {
    toast: jest.fn(),
    sendFile: jest.fn(async () => "saved"),
    pickFiles: jest.fn(async () => []),
    eraseCachedFiles: jest.fn(),
    printPage: jest.fn(async () => undefined),
    discardPrintedPage: jest.fn(),
    newId: randomUUID,
    newSeed: () => seed++,
    sha256: async (text) => createHash("sha256").update(text).digest("hex"),
    now: () => NOW,
    uptime: () => clock.uptime,
  };
  const { dispatch, getState } = await openStore({ ...repositories, device });
  return { dispatch, getState, device, clock };
}
