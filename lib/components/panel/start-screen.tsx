import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { takesAnswers } from "@/lib/records/lifecycle";
import { takesBallots } from "@/lib/paper/ballots";
import { startSession } from "@/lib/state/panel-thunks";
import { AppText } from "../basics/app-text";
import { Page } from "../basics/page";
import { HintButton } from "../hints/hint-button";
import { PinCheck } from "../pin/pin-check";
import { PinChoice } from "../pin/pin-choice";
import { PinLayout } from "../pin/pin-layout";
import type { StudyScreenProps } from "../shell/study-route";

/** Locking always takes the PIN, so that nobody locks the tablet with one that they have forgotten. */
export function StartScreen({ record: { study } }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hadPin] = useState(useAppSelector((state) => state.pin.exists));
  const isKeying = useLocalSearchParams().mode === "keying" && takesBallots(study);
  const start = () => dispatch(startSession(study.id, isKeying ? "keying" : undefined));

  if (!takesAnswers(study)) return <Redirect href={`/study/${study.id}`} />;
  return (
    <Page
      title={t(isKeying ? "entry.handOver" : "start.title")}
      actions={<HintButton id="panel-session" topic={t("start.hintTopic")} />}
    >
      <PinLayout
        intro={
          <>
            <AppText centred colour="softInk">
              {t(hadPin ? "start.lockBody" : "start.newPinBody")}
            </AppText>
            {hadPin && (
              <HintButton spelledOut id="panel-forgotten-pin" topic={t("pin.forgotten")} />
            )}
          </>
        }
      >
        {hadPin ? (
          <PinCheck title={t("pin.enter")} onPassed={start} />
        ) : (
          <PinChoice onSet={start} />
        )}
      </PinLayout>
    </Page>
  );
}
