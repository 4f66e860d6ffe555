import { StorageFull } from "@/lib/device/storage-full";
import { noteError } from "@/lib/error-log";
import { phraseOf } from "@/lib/i18n";
import type { PinRecord } from "@/lib/storage/repositories";
import { serialQueue } from "@/lib/storage/serial-queue";
import { attempt, reportFailure } from "./attempt";
import { LOCKOUT_MS, MAX_FAILURES, pinStatusChanged, triesStatus } from "./pin-slice";
import type { Services } from "./services";
import type { State, Thunk } from "./store";

export type PinOutcome = "right" | "wrong" | "blocked" | "failed";

/** Each try must see the lockout that the one before it may have started. */
const inTurn = serialQueue();

export function amendPin({ pin }: Services, changes: (record: PinRecord) => Partial<PinRecord>) {
  return pin.update((record) => {
    if (!record) throw new Error("No PIN is set");
    return { ...record, ...changes(record) };
  });
}

/** For a change that the leader must not be kept waiting on. Gives false where full storage left it unwritten. */
export async function amendPinIfRoom(
  services: Services,
  changes: { failures: number } | { lock: null },
) {
  try {
    await amendPin(services, () => changes);
    return true;
  } catch (error) {
    if (!(error instanceof StorageFull)) throw error;
    noteError("PIN", error);
    services.device.toast(phraseOf("storageFull.notice"));
    return false;
  }
}

function isBlocked({ pin }: State, { device }: Services): boolean {
  return pin.blockedUntil !== null && device.uptime() < pin.blockedUntil;
}

async function matches({ pin, device }: Services, digits: string): Promise<boolean> {
  const record = await pin.load();
  return record !== null && (await device.sha256(record.salt + digits)) === record.hash;
}

export const setPin = (digits: string) =>
  attempt("save", async (dispatch, _, { pin, device }) => {
    const salt = device.newId();
    const hash = await device.sha256(salt + digits);
    await pin.update((current) => ({
      salt,
      hash,
      failures: 0,
      lock: current?.lock ?? null,
    }));
    dispatch(pinStatusChanged({ exists: true, failures: 0, blockedUntil: null }));
  });

export const tryPin =
  (digits: string): Thunk<PinOutcome> =>
  (dispatch, getState, services) =>
    inTurn(async () => {
      const { device } = services;
      if (isBlocked(getState(), services)) return "blocked";
      const { failures: earlier, countedSince } = getState().pin;
      const failures = (earlier % MAX_FAILURES) + 1;
      let counted: number | undefined;
      try {
        // Counted before it is judged, so that killing the app cannot take a wrong try back.
        const isStored = await amendPinIfRoom(services, { failures });
        // A restart forgets a count that could not be stored, so then a restart costs a lockout.
        if (!isStored && device.uptime() < countedSince + LOCKOUT_MS) {
          dispatch(pinStatusChanged({ blockedUntil: countedSince + LOCKOUT_MS }));
          return "blocked";
        }
        counted = failures;
        if (!(await matches(services, digits))) return "wrong";
        if (isStored) await amendPinIfRoom(services, { failures: 0 });
        counted = 0;
        return "right";
      } catch (error) {
        reportFailure(services, "save", error);
        return "failed";
      } finally {
        if (counted !== undefined)
          dispatch(pinStatusChanged(triesStatus(counted, device.uptime())));
      }
    });

/** Records that a lockout has run its course, so that the next launch does not repeat it. */
export const endLockout = (): Thunk<void> => (dispatch, getState, services) =>
  inTurn(async () => {
    if (getState().pin.blockedUntil === null || isBlocked(getState(), services)) return;
    await amendPin(services, () => ({ failures: 0 })).catch((error: unknown) =>
      noteError("end lockout", error),
    );
    dispatch(pinStatusChanged({ exists: true, failures: 0, blockedUntil: null }));
  });
