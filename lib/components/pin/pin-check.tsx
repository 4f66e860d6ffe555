import { useState } from "react";
import { useTranslation } from "react-i18next";
import { buzzRefusal } from "@/lib/device/haptics";
import { useLockout } from "@/lib/hooks/use-lockout";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { MAX_FAILURES } from "@/lib/state/pin-slice";
import { tryPin } from "@/lib/state/pin-thunks";
import { Keypad } from "./keypad";

interface Props {
  title: string;
  /** The thunk that is given the digits. */
  judge?: typeof tryPin;
  onPassed?: () => unknown;
}

/** Asks for the PIN that is set. */
export function PinCheck({ title, judge = tryPin, onPassed }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failures = useAppSelector((state) => state.pin.failures);
  const seconds = useLockout();
  // The count outlives this keypad, but the message belongs to a try that was made on it.
  const [refused, setRefused] = useState(false);

  async function check(digits: string) {
    const outcome = await dispatch(judge(digits));
    setRefused(outcome === "wrong");
    if (outcome === "right") await onPassed?.();
    else buzzRefusal();
  }

  const wrong =
    refused && failures > 0 ? t("pin.wrong", { left: MAX_FAILURES - failures }) : undefined;
  return (
    <Keypad
      title={title}
      error={seconds > 0 ? t("pin.blocked", { seconds }) : wrong}
      disabled={seconds > 0}
      onEntered={check}
    />
  );
}
