import { useEffect, useState } from "react";
import { endLockout } from "@/lib/state/pin-thunks";
import { useAppDispatch, useAppSelector } from "./use-store";

const TICK_MS = 250;

const secondsUntil = (uptime: number) => Math.ceil((uptime - performance.now()) / 1000);

/** The seconds for which PIN input stays shut; 0 where it is open. */
export function useLockout(): number {
  const dispatch = useAppDispatch();
  const blockedUntil = useAppSelector((state) => state.pin.blockedUntil);
  const [, showSeconds] = useState(0);

  useEffect(() => {
    if (blockedUntil === null) return;
    const timer = setInterval(() => {
      const seconds = secondsUntil(blockedUntil);
      showSeconds(seconds);
      if (seconds <= 0) void dispatch(endLockout());
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [blockedUntil, dispatch]);

  return blockedUntil === null ? 0 : Math.max(1, secondsUntil(blockedUntil));
}
