import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { traysToPour } from "@/lib/export/pour-table";
import { labelPage, labelSheets } from "@/lib/export/print/label-page";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { print } from "@/lib/state/print-thunks";
import { hasCups } from "@/lib/paper/ballots";
import type { Tray } from "@/lib/study/shapes";
import { cupsInOrder } from "@/lib/study/trays";
import type { StudyScreenProps } from "../shell/study-route";
import { PrintScreen } from "./print-screen";

export function LabelsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study } = record;
  if (!hasCups(study)) return <Redirect href={`/study/${study.id}`} />;
  const amount = (trays: Tray[]) =>
    t("labels.count", {
      n: trays.flatMap(cupsInOrder).length,
      pages: labelSheets(study, trays).length,
    });
  return (
    <PrintScreen
      record={record}
      kind="labels"
      all={traysToPour(study)}
      amount={amount}
      onPrint={(trays) => dispatch(print(() => labelPage(study, trays)))}
    />
  );
}
