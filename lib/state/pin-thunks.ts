import { noteError } from "@/lib/error-log";
import type { PinRecord } from "@/lib/storage/repositories";
import { serialQueue } from "@/lib/storage/serial-queue";
import { attempt, reportFailure } from "./attempt";
import { MAX_FAILURES, pinStatus, pinStatusChanged } from "./pin-slice";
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

function isBlocked({ pin }: State, { device }: Services): boolean {
  return pin.blockedUntil !== null && device.uptime() < pin.blockedUntil;
}

export const setPin = (digits: string) =>
  attempt("save", async (dispatch, _, { pin, device }) => {
    const salt = device.newId();
    const hash = await device.sha256(salt + digits);
    const record = await pin.update((current) => ({
      salt,
      hash,
      failures: 0,
      lock: current?.lock ?? null,
    }));
    dispatch(pinStatusChanged(pinStatus(record, device.uptime())));
  });

export const tryPin =
  (digits: string): Thunk<PinOutcome> =>
  (dispatch, getState, services) =>
    inTurn(async () => {
      const { device } = services;
      if (isBlocked(getState(), services)) return "blocked";
      let record: PinRecord | undefined;
      try {
        // Counted before it is judged, so that killing the app cannot take a wrong try back.
        record = await amendPin(services, ({ failures }) => ({
          failures: (failures % MAX_FAILURES) + 1,
        }));
        if ((await device.sha256(record.salt + digits)) !== record.hash) return "wrong";
        record = await amendPin(services, () => ({ failures: 0 }));
        return "right";
      } catch (error) {
        reportFailure(services, "save", error);
        return "failed";
      } finally {
        if (record) dispatch(pinStatusChanged(pinStatus(record, device.uptime())));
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
