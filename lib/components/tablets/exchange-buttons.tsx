import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { StudyRecord } from "@/lib/methods/table";
import { mergeFromFiles } from "@/lib/state/merge-thunks";
import { exportStudy } from "@/lib/state/tablet-thunks";
import { numbersOf, ownTrays } from "@/lib/study/trays";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { useFileJob } from "../files/use-file-job";
import { trayRuns } from "./tray-runs";

export function MergeButton({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const { run, dialog } = useFileJob();
  return (
    <>
      <Button
        look="outlined"
        icon="import"
        label={t("merge.open")}
        onPress={() => run(mergeFromFiles(record.study))}
      />
      {dialog}
    </>
  );
}

/** On a tablet that holds a part: what it holds, and the way to hand its answers back. */
export function PartCallout({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study, responses } = record;
  const trays = trayRuns(numbersOf(ownTrays(study)));
  return (
    <Callout tone="accent" text={t("tablets.part", { tablet: study.tablet, trays })}>
      <Button
        look="outlined"
        icon="export-variant"
        label={t("tablets.writeAnswers")}
        disabled={responses.length + study.deletedResponses.length === 0}
        onPress={() => dispatch(exportStudy(record))}
      />
    </Callout>
  );
}
