// Runs ahead of the router, to be the first to hear of Back and to open the storage meanwhile.
import "@/lib/device/browser-history";
import { keepListsFilling, keepOffline } from "@/lib/device/host";
import { noteError } from "@/lib/error-log";
import { launcher } from "@/lib/hooks/use-launch";

/** Leaves the first screen time to be painted. */
const FIRST_PAINT_MS = 200;

const fillCache = () => void keepOffline().catch((error: unknown) => noteError("start-up", error));

keepListsFilling();

const stopListening = launcher.subscribe(() => {
  stopListening();
  // The first timer waits out the render, which may take longer than the second.
  setTimeout(() => setTimeout(fillCache, FIRST_PAINT_MS));
});
