import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { printReport } from "@/lib/state/report-thunks";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { layout } from "../basics/layout";
import { Toggle } from "../basics/toggle";
import type { StudyScreenProps } from "../shell/study-route";

/** Prints the report, or the handout that its switches make of it. */
export function ReportBar({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [handout, setHandout] = useState(false);
  const [names, setNames] = useState(false);
  const edition = handout ? (names ? "namedHandout" : "handout") : "record";

  return (
    <>
      {handout && (
        <AppText size="small" colour="softInk">
          {t("report.handoutHelp")}
        </AppText>
      )}
      <View style={[layout.wrap, styles.bar]}>
        <Toggle label={t("report.withAnswers")} on={handout} onChange={setHandout} />
        {handout && <Toggle label={t("report.withNames")} on={names} onChange={setNames} />}
        <Button
          icon="printer-outline"
          label={t("report.print")}
          onPress={() => dispatch(printReport(record, edition))}
          style={styles.print}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 20, rowGap: 0 },
  print: { flexGrow: 1, maxWidth: 360, marginLeft: "auto" },
});
