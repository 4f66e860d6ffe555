import { useMemo, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase } from "@/lib/i18n";
import type { Part } from "@/lib/overview";
import { sum } from "@/lib/stats/arrays";
import type { ReportBody } from "@/lib/study/report";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { DataTable } from "../basics/data-table";
import { layout } from "../basics/layout";
import { ReportChart } from "../charts/report-chart";
import { HintButton } from "../hints/hint-button";
import { Conclusion } from "../results/conclusion";
import { Figures } from "../results/figures";
import { reportWidth } from "../results/report-width";

/** A part with more rows than `most` begins with `first` of them, and leaves the next part in reach. */
const ROWS = { most: 60, first: 20 };
/** A verdict is sized for this width, since here it is one part among three. */
const VERDICT_WIDTH = 520;

const beginningOf = ({ tables: [table] }: ReportBody) => ({
  tables: [{ ...table, rows: table.rows.slice(0, ROWS.first) }],
  charts: [],
});

/** One part of the page. Its children are its controls. */
export function PartView({
  part,
  subject,
  children,
}: PropsWithChildren<{ part: Part; subject: string }>) {
  const { t } = useTranslation();
  const width = reportWidth(useWindowDimensions().width);
  const [unfolded, setUnfolded] = useState(false);
  const { report, hint } = part;
  const title = phrase(part.title);
  const isLong = sum(report.tables.map(({ rows }) => rows.length)) > ROWS.most;
  const isCut = isLong && !unfolded;
  const { tables, charts } = useMemo(() => (isCut ? beginningOf(report) : report), [isCut, report]);
  return (
    <View style={[layout.stack, styles.part]}>
      <View style={layout.row}>
        <AppText bold size="title" level={2} style={layout.shrink}>
          {title}
        </AppText>
        {hint && <HintButton id={hint} topic={title} />}
      </View>
      {"verdict" in report ? (
        <Conclusion report={report} width={Math.min(width, VERDICT_WIDTH)} />
      ) : (
        <>
          <AppText>{report.conclusion.map(phrase).join("\n")}</AppText>
          {report.cautions.map((caution, index) => (
            <Callout key={index} text={phrase(caution)} />
          ))}
        </>
      )}
      {children}
      {!("verdict" in report) &&
        report.notes?.map((note, index) => <AppText key={index}>{phrase(note)}</AppText>)}
      {tables.map((table, index) => (
        <DataTable key={index} table={table} />
      ))}
      {isCut && (
        <Button
          look="outlined"
          icon="chevron-down"
          label={t("overview.showAll")}
          onPress={() => setUnfolded(true)}
        />
      )}
      {charts.map((chart, index) => (
        <ReportChart key={index} chart={chart} subject={subject} width={width} />
      ))}
      {report.figures.length > 0 && <Figures figures={report.figures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { paddingBottom: 16 },
});
