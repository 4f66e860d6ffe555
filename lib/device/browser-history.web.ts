// The router gives history.go 100 ms. On a slower browser it then writes the next address over the
// wrong entry, and takes the late arrival for the user's Back. So its calls wait here for that arrival.
let waiting: (() => void)[] | null = null;

const entry = () => ({ state: history.state as unknown, address: location.href });
/** The entry that the router takes the page to be on. */
let here = entry();

for (const name of ["go", "pushState", "replaceState"] as const) {
  const original = history[name].bind(history) as (...args: unknown[]) => void;
  const inOrder = (...args: unknown[]) => {
    if (waiting) return void waiting.push(() => inOrder(...args));
    if (name === "go") waiting = [];
    original(...args);
    here = entry();
  };
  history[name] = inOrder;
}

/** What Back does in place of leaving. The latest counts. */
const holds = new Set<{ onBack: () => void }>();

// Listeners on the window run in the order that they were added, and this must precede the router's.
window.addEventListener("popstate", (event) => {
  const hold = [...holds].at(-1);
  if (hold && !waiting) {
    // The router would reset its nested stack, which asks no screen before removing it.
    event.stopImmediatePropagation();
    history.pushState(here.state, "", here.address);
    return hold.onBack();
  }
  here = entry();
  const calls = waiting ?? [];
  waiting = null;
  if (calls.length > 0) event.stopImmediatePropagation();
  calls.forEach((call) => call());
});

/** Until the result is called, closing the tab warns, and the browser's Back calls `onBack` in place of leaving. */
export function holdPage(onBack: () => void): () => void {
  const hold = { onBack };
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  holds.add(hold);
  return () => {
    window.removeEventListener("beforeunload", warn);
    holds.delete(hold);
  };
}

/** Until the result is called, Back does nothing. */
export function ignoreBack(): () => void {
  // Only a step back to an entry of the app's own can be undone, and the tab may have none.
  history.pushState(here.state, "", here.address);
  return holdPage(() => undefined);
}
