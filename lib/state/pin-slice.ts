import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PinRecord } from "@/lib/storage/repositories";
import { allErased } from "./settings-slice";

export const PIN_LENGTH = 4;
export const MAX_FAILURES = 5;
export const LOCKOUT_MS = 30_000;

interface PinStatus {
  exists: boolean;
  failures: number;
  /** The uptime at which input opens again. */
  blockedUntil: number | null;
  /** The uptime at which this run of the app began to count tries. */
  countedSince: number;
}

/** No time of day is stored: a lockout found at launch runs in full again, so nothing can shorten it. */
export function pinStatus(record: PinRecord | null, uptime: number): PinStatus {
  return {
    exists: record !== null,
    ...triesStatus(record?.failures ?? 0, uptime),
    countedSince: uptime,
  };
}

export function triesStatus(failures: number, uptime: number) {
  return { failures, blockedUntil: failures >= MAX_FAILURES ? uptime + LOCKOUT_MS : null };
}

export const pinSlice = createSlice({
  name: "pin",
  initialState: pinStatus(null, 0),
  reducers: {
    pinStatusChanged: (state, { payload }: PayloadAction<Partial<PinStatus>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(allErased, ({ countedSince }) => pinStatus(null, countedSince)),
});

export const { pinStatusChanged } = pinSlice.actions;
