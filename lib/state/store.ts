import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { keyingSlice } from "./keying-slice";
import { panelSlice } from "./panel-slice";
import { pinSlice, pinStatus } from "./pin-slice";
import { rosterSlice } from "./roster-slice";
import type { Services } from "./services";
import { settingsSlice } from "./settings-slice";
import { studiesSlice } from "./studies-slice";

const reducer = combineSlices(
  settingsSlice,
  studiesSlice,
  rosterSlice,
  pinSlice,
  panelSlice,
  keyingSlice,
);

export type State = ReturnType<typeof reducer>;
export type ImmediateThunk<Result> = ThunkAction<Result, State, Services, UnknownAction>;
export type Thunk<Result = boolean> = ImmediateThunk<Promise<Result>>;

/** Reads the lock before there is a store, so that nothing can render without it. A failed read throws. */
export async function openStore(services: Services) {
  const [settings, roster, pin] = await Promise.all([
    services.settings.load(),
    services.roster.load(),
    services.pin.load(),
  ]);
  return configureStore({
    reducer,
    preloadedState: {
      settings,
      roster: [...roster],
      pin: pinStatus(pin, services.device.uptime()),
      panel: { ...panelSlice.getInitialState(), lock: pin?.lock ?? null },
    },
    devTools: false,
    middleware: (defaults) =>
      // Both checks walk the whole state on every action, which a large study makes too slow.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type Store = Awaited<ReturnType<typeof openStore>>;
