// The router gives history.go 100 ms. On a slower browser it then writes the next address over the
// wrong entry, and takes the late arrival for the user's Back. So its calls wait here for that arrival.
let waiting: (() => void)[] | null = null;

for (const name of ["go", "pushState", "replaceState"] as const) {
  const original = history[name].bind(history) as (...args: unknown[]) => void;
  const inOrder = (...args: unknown[]) => {
    if (waiting) return void waiting.push(() => inOrder(...args));
    if (name === "go") waiting = [];
    original(...args);
  };
  history[name] = inOrder;
}

let interceptBack: ((event: Event) => void) | null = null;

// Listeners on the window run in the order that they were added, and this must precede the router's.
window.addEventListener("popstate", (event) => {
  if (!waiting) return interceptBack?.(event);
  const calls = waiting;
  waiting = null;
  if (calls.length > 0) event.stopImmediatePropagation();
  calls.forEach((call) => call());
});

/** Until the result is called, closing the tab warns, and the browser's Back calls `onBack` in place of leaving. */
export function holdPage(onBack: () => void): () => void {
  const here = { state: history.state as unknown, address: location.href };
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  interceptBack = (event) => {
    // The router would reset its nested stack, which asks no screen before removing it.
    event.stopImmediatePropagation();
    history.pushState(here.state, "", here.address);
    onBack();
  };
  return () => {
    window.removeEventListener("beforeunload", warn);
    interceptBack = null;
  };
}
