import { router } from "expo-router";
import { useDeferredValue, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase } from "@/lib/i18n";
import { useShownReport } from "@/lib/hooks/use-shown-report";
import type { Figure } from "@/lib/study/report";
import { isPart } from "@/lib/study/shares";
import { WIDE_WIDTH } from "@/lib/theme";
import { Button, IconAction } from "../basics/button";
import { DataTable } from "../basics/data-table";
import { Divided, layout, Section } from "../basics/layout";
import { Page } from "../basics/page";
import { FactRow } from "../basics/rows";
import { ReportChart } from "../charts/report-chart";
import { HintButton } from "../hints/hint-button";
import type { StudyScreenProps } from "../shell/study-route";
import { Conclusion } from "./conclusion";
import { ReportBar } from "./report-bar";

const TWO_COLUMN_WIDTH = 1000;
const PAGE_PADDING = 16;
const COLUMN_GAP = 16;

function Figures({ figures }: { figures: Figure[] }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Section title={t("result.figures")}>
      <Divided>
        {figures
          .filter(({ folded }) => unfolded || !folded)
          .map(({ label, value, hint }, index) => (
            <FactRow
              key={index}
              label={phrase(label)}
              value={phrase(value)}
              beside={<HintButton id={hint} topic={phrase(label)} />}
            />
          ))}
      </Divided>
      {figures.some(({ folded }) => folded) && (
        <Button
          look="plain"
          expanded={unfolded}
          icon={unfolded ? "chevron-up" : "chevron-down"}
          label={t("chart.details")}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Section>
  );
}

/** Draws its content once the screen has appeared, so that it does not hold up the conclusion. */
function Afterwards({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}

export function ResultsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { study } = record;
  const report = useShownReport(record);

  const whole = Math.min(windowWidth, WIDE_WIDTH) - 2 * PAGE_PADDING;
  const twoColumns = windowWidth / fontScale >= TWO_COLUMN_WIDTH && report.charts.length > 0;
  const column = twoColumns ? (whole - COLUMN_GAP) / 2 : whole;
  // A count leads across the whole width. Without one the chart is the news, and moves up beside the verdict.
  const chartBesideVerdict = twoColumns && !report.lead;
  const conclusion = (
    <Conclusion record={record} report={report} width={chartBesideVerdict ? column : whole} />
  );
  const charts = report.charts.map((chart, index) => (
    <ReportChart key={index} chart={chart} width={column} />
  ));
  const figures = (
    <Afterwards>
      <Figures figures={report.figures} />
    </Afterwards>
  );
  const half = [layout.stack, twoColumns && layout.fill];

  return (
    <Page
      wide
      title={t("results.title")}
      actions={
        <>
          <IconAction
            icon="format-list-checks"
            label={t("responses.title")}
            onPress={() =>
              router.navigate({ pathname: "/study/[id]/responses", params: { id: study.id } })
            }
          />
          <IconAction
            icon="export-variant"
            label={t("export.title")}
            onPress={() =>
              router.navigate({ pathname: "/study/[id]/export", params: { id: study.id } })
            }
          />
        </>
      }
      footer={isPart(study) ? undefined : <ReportBar record={record} />}
    >
      {!chartBesideVerdict && conclusion}
      <View style={twoColumns ? styles.columns : layout.stack}>
        <View style={half}>
          {chartBesideVerdict ? conclusion : charts}
          {chartBesideVerdict && figures}
        </View>
        <View style={half}>{chartBesideVerdict ? charts : figures}</View>
      </View>
      <Afterwards>
        {report.tables.map((table, index) => (
          <DataTable key={index} table={table} />
        ))}
      </Afterwards>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: COLUMN_GAP },
});
