import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Roster } from "@/lib/records/roster";
import type { Person } from "@/lib/study/shapes";
import { allErased } from "./settings-slice";

export const rosterSlice = createSlice({
  name: "roster",
  initialState: [] as Person[],
  reducers: { rosterStored: (_, { payload }: PayloadAction<Roster>) => [...payload] },
  extraReducers: (builder) => builder.addCase(allErased, () => []),
});

export const { rosterStored } = rosterSlice.actions;
