import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { overviewOf, type Overview, type Selection } from "@/lib/overview";
import { hasBlankChoices, testOf } from "@/lib/overview/answers";
import { PASS_MARKS } from "@/lib/overview/people";
import type { RowOrder } from "@/lib/overview/rows";
import {
  exportOverviewCsv,
  exportOverviewText,
  noteRowsSeen,
  printOverview,
  readSelection,
} from "@/lib/state/overview-thunks";
import type { Progress } from "@/lib/storage/repositories";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Explanation } from "../basics/explanation";
import { layout, Section } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Page } from "../basics/page";
import { OptionField, Options } from "../form/option-field";
import { Afterwards } from "../results/afterwards";
import { OpenFailure } from "../shell/open-failure";
import { PartView } from "./part-view";
import { useReading } from "./use-reading";

function Exports({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const studies = overview.records.map(({ study }) => study);
  const button = (label: string, onPress: () => unknown) => (
    <Button
      look="outlined"
      icon="export-variant"
      label={label}
      onPress={onPress}
      style={layout.column}
    />
  );
  return (
    <Section title={t("export.title")}>
      <View style={layout.wrap}>
        {studies.some(testOf) &&
          button(t("export.csv"), () => dispatch(exportOverviewCsv(overview)))}
        {button(t("export.text"), () => dispatch(exportOverviewText(overview)))}
      </View>
      {studies.some(hasBlankChoices) && <AppText colour="softInk">{t("csv.blankChoice")}</AppText>}
    </Section>
  );
}

interface LaterProps {
  whole: (passMark: number | null) => Overview;
  passMark: number | null;
  onPassMark: (passMark: number | null) => void;
}

function LaterParts({ whole, passMark, onPassMark }: LaterProps) {
  const { t } = useTranslation();
  const overview = useMemo(() => whole(passMark), [whole, passMark]);
  const marks = [
    { value: null, label: t("overview.pass.without") },
    ...PASS_MARKS.map((value) => ({ value, label: `${value}%` })),
  ];
  return (
    <>
      {overview.parts.slice(1).map((part) => (
        <PartView key={part.id} part={part} subject={phrase(overview.title)}>
          {part.id === "people" && part.report.tables.length > 0 && (
            <OptionField<number | null>
              label={t("overview.pass.label")}
              options={marks}
              value={passMark}
              onChange={onPassMark}
            />
          )}
        </PartView>
      ))}
      <Exports overview={overview} />
    </>
  );
}

function OverviewPage({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roster = useAppSelector((state) => state.roster);
  const [order, setOrder] = useState<RowOrder>("date");
  const [passMark, setPassMark] = useState<number | null>(null);
  const { title, opening, whole } = useMemo(
    () => overviewOf(selection, roster, order),
    [selection, roster, order],
  );
  useEffect(() => void dispatch(noteRowsSeen(selection.rows)), [dispatch, selection]);

  const orders = (["date", "name"] as const).map((value) => ({
    value,
    label: t(`overview.order.${value}`),
  }));
  return (
    <Page
      wide
      title={phrase(title)}
      footer={
        <Button
          icon="printer-outline"
          label={t("report.print")}
          onPress={() => dispatch(printOverview(whole(passMark)))}
          style={styles.print}
        />
      }
    >
      <PartView part={opening} subject={phrase(title)}>
        <Options
          label={t("overview.order.label")}
          options={orders}
          value={order}
          onChange={setOrder}
        />
      </PartView>
      <Afterwards>
        <LaterParts whole={whole} passMark={passMark} onPassMark={setPassMark} />
      </Afterwards>
    </Page>
  );
}

/** The studies that the address names, worked out afresh. */
export function OverviewScreen() {
  const { t } = useTranslation();
  const { ids = "" } = useLocalSearchParams<{ ids?: string }>();
  const { result, failed, progress, retry } = useReading(
    useCallback((onProgress: Progress) => readSelection(String(ids).split(","), onProgress), [ids]),
  );
  if (result && result.rows.length > 0) return <OverviewPage selection={result} />;
  return (
    <Page title={t("overview.title")}>
      {failed ? (
        <OpenFailure fault="failed" onRetry={retry} />
      ) : result ? (
        <Explanation
          icon="file-alert-outline"
          title={t("overview.nothing")}
          body={result.unread.map((name) => t("overview.unread", { name })).join("\n")}
        />
      ) : (
        <Meter label={t("common.loading")} {...progress} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  print: { alignSelf: "flex-end", width: "100%", maxWidth: 360 },
});
