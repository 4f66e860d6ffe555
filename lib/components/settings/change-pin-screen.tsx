import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/device/toast";
import { useAppSelector } from "@/lib/hooks/use-store";
import { goBack, Page } from "../basics/page";
import { PinCheck } from "../pin/pin-check";
import { PinChoice } from "../pin/pin-choice";
import { PinLayout } from "../pin/pin-layout";

export function ChangePinScreen() {
  const { t } = useTranslation();
  const [hadPin] = useState(useAppSelector((state) => state.pin.exists));
  const [admitted, setAdmitted] = useState(!hadPin);

  function finish() {
    showToast(t("pin.saved"));
    goBack();
  }

  return (
    <Page title={t(hadPin ? "settings.changePin" : "settings.setPin")}>
      <PinLayout>
        {admitted ? (
          <PinChoice onSet={finish} />
        ) : (
          <PinCheck title={t("pin.current")} onPassed={() => setAdmitted(true)} />
        )}
      </PinLayout>
    </Page>
  );
}
