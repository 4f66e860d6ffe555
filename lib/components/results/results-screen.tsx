import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useShownReport } from "@/lib/hooks/use-shown-report";
import { isPart } from "@/lib/study/shares";
import { IconAction } from "../basics/button";
import { DataTable } from "../basics/data-table";
import { layout } from "../basics/layout";
import { Page } from "../basics/page";
import { ReportChart } from "../charts/report-chart";
import type { StudyScreenProps } from "../shell/study-route";
import { Afterwards } from "./afterwards";
import { Conclusion } from "./conclusion";
import { Figures } from "./figures";
import { ReportBar } from "./report-bar";
import { reportWidth } from "./report-width";

const TWO_COLUMN_WIDTH = 1000;
const COLUMN_GAP = 16;

export function ResultsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { study } = record;
  const report = useShownReport(record);

  const whole = reportWidth(windowWidth);
  const twoColumns = windowWidth / fontScale >= TWO_COLUMN_WIDTH && report.charts.length > 0;
  const column = twoColumns ? (whole - COLUMN_GAP) / 2 : whole;
  // A count leads across the whole width. Without one the chart is the news, and moves up beside the verdict.
  const chartBesideVerdict = twoColumns && !report.lead;
  const conclusion = (
    <Conclusion
      subjects={[study.name, t(`method.${study.method}.name`)]}
      report={report}
      width={chartBesideVerdict ? column : whole}
    />
  );
  const charts = report.charts.map((chart, index) => (
    <ReportChart key={index} chart={chart} subject={study.name} width={column} />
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
