import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { takesBallots } from "@/lib/paper/ballots";
import { pendingHandouts } from "@/lib/records/rounds";
import { printBallots, recallBallots } from "@/lib/state/paper-thunks";
import { ownTrays } from "@/lib/study/trays";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import type { StudyScreenProps } from "../shell/study-route";
import { trayRuns } from "../tablets/tray-runs";
import { OutdatedBallots } from "./outdated-ballots";
import { PrintScreen } from "./print-screen";

export function BallotsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study } = record;
  if (!takesBallots(study)) return <Redirect href={`/study/${study.id}`} />;
  const out = pendingHandouts(record)
    .map(({ tray }) => tray)
    .sort((a, b) => a - b);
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
      {out.length > 0 && (
        <Callout tone="quiet" text={t("panel.onPaper", { trays: trayRuns(out) })}>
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
