import { METHOD_IDS, responseShapeOf, studyShapeOf } from "@/lib/methods/table";

// A module is evaluated when it is first used. Doing that while the app is waiting anyway, in slices
// that hold up no tap, takes it out of the time that a screen needs to appear.

const SLICE_MS = 8;
/** Safari has no idle callback. */
const whenIdle = "requestIdleCallback" in globalThis ? requestIdleCallback : setTimeout;

async function inSlices(steps: (() => unknown)[]) {
  let sliceEnd = 0;
  for (const step of steps) {
    if (performance.now() > sliceEnd) {
      await new Promise((resolve) => whenIdle(resolve));
      sliceEnd = performance.now() + SLICE_MS;
    }
    step();
  }
}

const evaluations = (modules: __MetroModuleApi.RequireContext) =>
  Array.from(modules.keys(), (key) => () => modules<unknown>(key));

/** A study's screen, its results, and a first answer. */
export const warmUpStudy = () =>
  inSlices([
    ...evaluations(
      require.context("../..", true, /^\.\/(study|stats|methods|charts|state)\/[^.]+\.ts$/),
    ),
    ...evaluations(
      require.context("..", true, /^\.\/(detail|results|charts|hints|methods)\/[^.]+\.tsx$/),
    ),
    ...METHOD_IDS.map((id) => () => [studyShapeOf(id), responseShapeOf(id)]),
  ]);
