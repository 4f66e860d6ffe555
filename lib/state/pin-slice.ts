import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PinRecord } from "@/lib/storage/repositories";
import { allErased } from "./settings-slice";

export const PIN_LENGTH = 4;
export const MAX_FAILURES = 5;
const LOCKOUT_MS = 30_000;

interface PinStatus {
  exists: boolean;
  failures: number;
  /** The uptime at which input opens again. */
  blockedUntil: number | null;
}

/** No time of day is stored: a lockout found at launch runs in full again, so nothing can shorten it. */
export function pinStatus(record: PinRecord | null, uptime: number): PinStatus {
  const failures = record?.failures ?? 0;
  return {
    exists: record !== null,
    failures,
    blockedUntil: failures >= MAX_FAILURES ? uptime + LOCKOUT_MS : null,
  };
}

export const pinSlice = createSlice({
  name: "pin",
  initialState: pinStatus(null, 0),
  reducers: {
    pinStatusChanged: (_, { payload }: PayloadAction<PinStatus>) => payload,
  },
  extraReducers: (builder) => builder.addCase(allErased, () => pinStatus(null, 0)),
});

export const { pinStatusChanged } = pinSlice.actions;
