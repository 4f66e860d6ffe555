import { useTranslation } from "react-i18next";
import { admitLeader } from "@/lib/state/panel-thunks";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Page } from "../basics/page";
import { PinCheck } from "../pin/pin-check";
import { PinLayout } from "../pin/pin-layout";

interface Props {
  /** The section of the strings that says what the PIN will end. */
  topic: "sheet" | "booth" | "entry";
  judge?: typeof admitLeader;
  onResume: () => void;
}

/** The PIN that interrupts a locked screen. */
export function LeaderGate({ topic, judge = admitLeader, onResume }: Props) {
  const { t } = useTranslation();
  return (
    <Page
      title={t(`${topic}.abandonTitle`)}
      onBack={null}
      // In the bar, where a second tap can neither mark the sheet nor submit it.
      actions={<Button label={t(`${topic}.resume`)} onPress={onResume} />}
    >
      <PinLayout
        intro={
          <AppText centred colour="softInk">
            {t(`${topic}.abandonBody`)}
          </AppText>
        }
      >
        <PinCheck title={t("pin.leaderEnter")} judge={judge} />
      </PinLayout>
    </Page>
  );
}
