import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { ballotPage } from "@/lib/export/print/ballot-page";
import { phrase } from "@/lib/i18n";
import { personMark, takesBallots } from "@/lib/paper/ballots";
import { ownTrays } from "@/lib/study/trays";
import { Callout } from "../basics/callout";
import type { StudyScreenProps } from "../shell/study-route";
import { PrintScreen } from "./print-screen";

export function BallotsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const { study } = record;
  const { rounds } = study;
  if (!takesBallots(study)) return <Redirect href={`/study/${study.id}`} />;
  return (
    <PrintScreen
      record={record}
      kind="ballots"
      all={ownTrays(study)}
      amount={(trays) => t("ballots.count", { n: trays.length })}
      compose={ballotPage}
    >
      {rounds > 1 && (
        <Callout
          tone="accent"
          text={t("ballots.rounds", { person: phrase(personMark(study, 1)), rounds })}
        />
      )}
    </PrintScreen>
  );
}
