import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { setPin } from "@/lib/state/pin-thunks";
import { Keypad } from "./keypad";

/** Sets a new PIN, typed twice. */
export function PinChoice({ onSet }: { onSet: () => unknown }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);

  async function take(digits: string) {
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
