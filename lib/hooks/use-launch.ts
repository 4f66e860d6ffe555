import { useEffect, useState } from "react";
import { loadFonts } from "@/lib/device/fonts";
import { restartHost } from "@/lib/device/host";
import { noteError } from "@/lib/error-log";
import { launch, type Obstacle } from "@/lib/state/launch";
import type { Store } from "@/lib/state/store";

/** `outcome` is null until the fonts are in and the storage has either opened or refused. */
export function useLaunch() {
  const [outcome, setOutcome] = useState<Store | Obstacle | null>(null);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const fonts = loadFonts().catch((error: unknown) => noteError("fonts", error));
    const show = (next: Store | Obstacle) => void fonts.then(() => setOutcome(next));
    void launch(() => show("otherTab")).then(show);
  }, [tries]);

  return {
    outcome,
    retry: () => {
      restartHost();
      setTries(tries + 1);
    },
  };
}
