import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Study } from "@/lib/methods/table";
import type { StudyReport } from "@/lib/records/results";
import { DataTable } from "../basics/data-table";
import { layout } from "../basics/layout";
import { ReportChart } from "../charts/report-chart";
import { Afterwards } from "./afterwards";
import { Conclusion } from "./conclusion";
import { Figures } from "./figures";
import { reportWidth } from "./report-width";

const TWO_COLUMN_WIDTH = 1000;
const COLUMN_GAP = 16;

type Props = Pick<Study, "name" | "method"> & { report: StudyReport };

export const ReportView = memo(function ReportView({ name, method, report }: Props) {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const whole = reportWidth(windowWidth);
  const twoColumns = windowWidth / fontScale >= TWO_COLUMN_WIDTH && report.charts.length > 0;
  const column = twoColumns ? (whole - COLUMN_GAP) / 2 : whole;
  // A count leads across the whole width. Without one the chart is the news, and moves up beside the verdict.
  const chartBesideVerdict = twoColumns && !report.lead;
  const conclusion = (
    <Conclusion
      subjects={[name, t(`method.${method}.name`)]}
      report={report}
      width={chartBesideVerdict ? column : whole}
    />
  );
  const charts = report.charts.map((chart, index) => (
    <ReportChart key={index} chart={chart} subject={name} width={column} />
  ));
  const figures = (
    <Afterwards>
      <Figures figures={report.figures} />
    </Afterwards>
  );
  const half = [layout.stack, twoColumns && layout.fill];

  return (
    <>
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
    </>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: COLUMN_GAP },
});
