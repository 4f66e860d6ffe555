import { eraseLog } from "@/lib/error-log";
import type { Settings } from "@/lib/storage/repositories";
import { serialQueue } from "@/lib/storage/serial-queue";
import { attempt, eraseExports } from "./attempt";
import { allErased, settingsSaved } from "./settings-slice";

/** Two quick changes must each build on the one before. */
const inTurn = serialQueue();

export const changeSettings = (changes: Partial<Settings>) =>
  attempt("save", (dispatch, getState, services) =>
    inTurn(async () => {
      const settings = { ...getState().settings, ...changes };
      await services.settings.save(settings);
      dispatch(settingsSaved(settings));
    }),
  );

export const eraseEverything = () =>
  attempt("delete", async (dispatch, _, services) => {
    await services.eraseAll();
    eraseLog();
    eraseExports(services);
    dispatch(allErased());
  });
