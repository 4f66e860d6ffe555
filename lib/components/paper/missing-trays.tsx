import { useState } from "react";
import { useTranslation } from "react-i18next";
import { numbersOf, ownTrays, unansweredTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Prompt } from "../basics/prompt";
import { Tappable } from "../basics/tappable";
import type { StudyScreenProps } from "../shell/study-route";
import { trayRuns } from "../tablets/tray-runs";

/** The count so far and the trays still missing, in two lines that a tap opens in full. */
export function MissingTrays({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const own = ownTrays(record.study);
  const [total, missing] = [own.length, numbersOf(unansweredTrays(record, own))];
  const trays = trayRuns(missing);
  return (
    <>
      <Tappable disabled={missing.length === 0} onPress={() => setOpen(true)}>
        <AppText bold size="large">
          {t("entry.progress", { n: total - missing.length, total })}
        </AppText>
        <AppText colour={missing.length === 0 ? "accentInk" : "softInk"} numberOfLines={1}>
          {missing.length === 0 ? t("entry.complete") : t("entry.missing", { trays })}
        </AppText>
      </Tappable>
      {open && (
        <Prompt title={t("entry.missingTitle")} body={trays} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
