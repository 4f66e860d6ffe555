import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS, type Settings } from "@/lib/storage/repositories";

export const allErased = createAction("allErased");

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (_, { payload }: PayloadAction<Settings>) => payload,
  },
  extraReducers: (builder) => builder.addCase(allErased, () => DEFAULT_SETTINGS),
});

export const { settingsSaved } = settingsSlice.actions;
