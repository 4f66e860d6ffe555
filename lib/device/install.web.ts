import { noteError } from "@/lib/error-log";
import { safariMode } from "./home-screen";
import type { Installation } from "./installation";

const DECLINED_KEY = "installDeclined";

const listeners = new Set<() => void>();
let isPersistent = false;
let browserOffer: (Event & { prompt(): Promise<unknown> }) | null = null;

/** Firefox asks its user, so the answer may come late or never. */
function askToPersist() {
  navigator.storage.persist().then(
    (granted) => {
      isPersistent = granted;
      listeners.forEach((listener) => listener());
    },
    (error: unknown) => noteError("persist", error),
  );
}

function isInstalled(): boolean {
  return safariMode() === "homeScreen" || matchMedia("(display-mode: standalone)").matches;
}

export const installation: Installation = {
  async secureStorage() {
    addEventListener("beforeinstallprompt", (event) => {
      browserOffer = event as NonNullable<typeof browserOffer>;
    });
    addEventListener("appinstalled", askToPersist);
    isPersistent = await navigator.storage.persisted().catch(() => false);
    if (!isPersistent) askToPersist();
  },
  need() {
    if (isPersistent || isInstalled() || localStorage.getItem(DECLINED_KEY)) return null;
    return safariMode() === "tab" ? "homeScreen" : "install";
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  async offer() {
    const offer = browserOffer;
    // Each offer can be shown once.
    browserOffer = null;
    await offer?.prompt();
    return offer !== null;
  },
  decline() {
    localStorage.setItem(DECLINED_KEY, "yes");
    listeners.forEach((listener) => listener());
  },
};
