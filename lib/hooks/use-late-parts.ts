import { useEffect, useEffectEvent, useState } from "react";
import { latePartsIfLoaded, loadLateParts } from "@/lib/device/late-loading";

/**
 * Null only while a browser fetches them for their first use. A failure goes to `onFailure`, or else to
 * the screen's crash guard, which offers another try.
 */
export function useLateParts(onFailure?: (error: unknown) => void) {
  const [parts, setParts] = useState(latePartsIfLoaded);
  const [failure, setFailure] = useState<Error | null>(null);
  const fail = useEffectEvent((error: Error) => (onFailure ?? setFailure)(error));
  useEffect(() => {
    if (!parts) loadLateParts().then(setParts, (error: Error) => fail(error));
  }, [parts]);
  if (failure) throw failure;
  return parts;
}
