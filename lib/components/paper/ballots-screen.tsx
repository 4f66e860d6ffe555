import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { takesBallots } from "@/lib/paper/ballots";
import { isActive } from "@/lib/records/roster";
import { pendingHandouts } from "@/lib/records/rounds";
import { dealBallots, printBallots, recallBallots } from "@/lib/state/paper-thunks";
import { ownTrays } from "@/lib/study/trays";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { PeoplePicker } from "../people/people-picker";
import type { StudyScreenProps } from "../shell/study-route";
import { trayRuns } from "../tablets/tray-runs";
import { OutdatedBallots } from "./outdated-ballots";
import { PrintScreen } from "./print-screen";

export function BallotsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const panel = useAppSelector((state) => state.roster).filter(isActive);
  const [dealing, setDealing] = useState(false);
  const { study } = record;
  if (!takesBallots(study)) return <Redirect href={`/study/${study.id}`} />;
  const out = pendingHandouts(record)
    .map(({ tray }) => tray)
    .sort((a, b) => a - b);
  const recipients = new Set(study.handouts.map(({ personId }) => personId));
  const dealtTo = panel.map(({ id }) => id).filter((id) => recipients.has(id));
  return (
    <PrintScreen
      record={record}
      kind="ballots"
      all={ownTrays(study)}
      amount={(trays) => t("ballots.count", { n: trays.length })}
      onPrint={(trays) => dispatch(printBallots(study.id, trays))}
    >
      {study.ballotsOutdated && <OutdatedBallots studyId={study.id} />}
      {study.rounds > 1 && <Callout tone="accent" text={t("ballots.rounds")} />}
      {panel.length > 0 && (
        <Button
          look="outlined"
          icon="account-group-outline"
          label={t("people.deal")}
          onPress={() => setDealing(true)}
        />
      )}
      {dealing && (
        <PeoplePicker
          title={t("people.deal")}
          initial={dealtTo.length > 0 ? dealtTo : null}
          onAccept={(ids) => dispatch(dealBallots(study.id, ids ?? panel.map(({ id }) => id)))}
          onClose={() => setDealing(false)}
        />
      )}
      {out.length > 0 && (
        <Callout
          tone="quiet"
          text={
            (dealtTo.length > 0 ? t("people.dealt", { n: dealtTo.length }) : "") +
            t("panel.onPaper", { trays: trayRuns(out) })
          }
        >
          <Button
            look="outlined"
            label={t("ballots.recall")}
            onPress={() => dispatch(recallBallots(study.id))}
          />
        </Callout>
      )}
    </PrintScreen>
  );
}
