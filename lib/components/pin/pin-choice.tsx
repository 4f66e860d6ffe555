import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { setPin } from "@/lib/state/pin-thunks";
import { welcomeRepeat } from "../basics/double-taps";
import { Keypad } from "./keypad";

/** Sets a new PIN, typed twice. */
export function PinChoice({ onSet }: { onSet: () => unknown }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);

  async function take(digits: string) {
    // The second typing of a PIN such as 1221 begins on the key that ended the first.
    if (first === null && digits[0] === digits.at(-1)) welcomeRepeat();
    setMismatched(first !== null && first !== digits);
    if (first === digits && (await dispatch(setPin(digits)))) await onSet();
    else setFirst(first === null ? digits : null);
  }

  return (
    <Keypad
      title={t(first === null ? "pin.choose" : "pin.repeat")}
      error={mismatched ? t("pin.mismatch") : undefined}
      onEntered={take}
    />
  );
}
