import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { takesAnswers } from "@/lib/records/lifecycle";
import { plannedShares, traysToSplit } from "@/lib/tablets/shares";
import type { StudyRecord } from "@/lib/methods/table";
import { splitStudy } from "@/lib/state/tablet-thunks";
import { range } from "@/lib/stats/arrays";
import { TABLETS } from "@/lib/study/limits";
import { HOME_TABLET } from "@/lib/study/shares";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Surface } from "../basics/layout";
import { FactRow } from "../basics/rows";
import { OptionField } from "../form/option-field";
import { trayRuns } from "./tray-runs";

export function SplitForm({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState(TABLETS.min);
  const most = Math.min(TABLETS.max, traysToSplit(record).length);
  if (!takesAnswers(record.study) || most < TABLETS.min)
    return <Callout tone="quiet" text={t("tablets.nothingToSplit")} />;
  const tablets = Math.min(chosen, most);

  return (
    <Surface>
      <AppText>{t("tablets.intro")}</AppText>
      <OptionField
        label={t("tablets.count")}
        options={range(most - 1).map((index) => ({
          value: TABLETS.min + index,
          label: t("tablets.countOption", { n: TABLETS.min + index }),
        }))}
        value={tablets}
        onChange={setChosen}
      />
      <Surface flush>
        {plannedShares(record, tablets).map(({ tablet, trays }) => (
          <FactRow
            key={tablet}
            label={t(tablet === HOME_TABLET ? "tablets.home" : "tablets.name", { tablet })}
            value={trayRuns(trays)}
          />
        ))}
      </Surface>
      <AppText size="small" colour="softInk">
        {t("tablets.locks")}
      </AppText>
      <Button
        label={t("tablets.split")}
        onPress={() => dispatch(splitStudy(record.study.id, tablets))}
      />
    </Surface>
  );
}
