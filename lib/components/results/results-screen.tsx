import { router } from "expo-router";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase } from "@/lib/i18n";
import { selectReport } from "@/lib/state/selectors";
import type { Table } from "@/lib/study/report";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { Callout, Tag } from "../basics/callout";
import { DataTable } from "../basics/data-table";
import { Divided, layout, Section, Surface } from "../basics/layout";
import { Page } from "../basics/page";
import { FactRow } from "../basics/rows";
import { ReportChart } from "../charts/report-chart";
import { HintButton } from "../hints/hint-button";
import type { StudyScreenProps } from "../shell/study-route";

const TWO_COLUMN_WIDTH = 1000;
const NO_TABLES: Table[] = [];

export function ResultsScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { study } = record;
  const { verdict, lead, interim, conclusion, cautions, charts, figures, tables } =
    selectReport(record);
  // The details are below the fold, so they are drawn after the conclusion has appeared.
  const laterTables = useDeferredValue(tables, NO_TABLES);
  const [headline, ...explanation] = conclusion.map(phrase);
  // A line chart needs the whole width for its labels.
  const sideBySide =
    width / fontScale >= TWO_COLUMN_WIDTH && charts.every((chart) => chart.kind === "bars");
  const column = sideBySide && layout.fill;

  return (
    <Page
      wide
      title={t("results.title")}
      actions={
        <>
          <IconAction
            icon="format-list-checks"
            label={t("responses.title")}
            onPress={() => router.navigate(`/study/${study.id}/responses`)}
          />
          <IconAction
            icon="export-variant"
            label={t("export.title")}
            onPress={() => router.navigate(`/study/${study.id}/export`)}
          />
        </>
      }
    >
      <Surface style={styles.conclusion}>
        <AppText colour="softInk">{`${study.name}　${t(`method.${study.method}.name`)}`}</AppText>
        <View style={layout.wrap}>
          <Tag large tone={verdict.found ? "accent" : "quiet"} text={phrase(verdict.label)} />
          {interim && <Tag large tone="caution" text={t("results.interim")} />}
        </View>
        {lead && (
          <AppText
            bold
            size="title"
          >{`${phrase(lead.label)} ${lead.count}${phrase(lead.outOf)}`}</AppText>
        )}
        <AppText bold size="title" level={2}>
          {headline}
        </AppText>
        <AppText>{explanation.join("\n")}</AppText>
        {cautions.map((caution) => (
          <Callout key={caution.key} text={phrase(caution)} />
        ))}
      </Surface>
      <View style={[layout.stack, sideBySide && styles.columns]}>
        {charts.map((chart, index) => (
          <View key={index} style={column}>
            <ReportChart chart={chart} />
          </View>
        ))}
        <View style={column}>
          <Section title={t("result.figures")}>
            <Divided>
              {figures.map(({ label, value, hint }, index) => (
                <FactRow
                  key={index}
                  label={phrase(label)}
                  value={phrase(value)}
                  beside={<HintButton id={hint} topic={phrase(label)} />}
                />
              ))}
            </Divided>
          </Section>
        </View>
      </View>
      {laterTables.map((table, index) => (
        <DataTable key={index} table={table} />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  conclusion: { padding: 20 },
  columns: { flexDirection: "row", gap: 16 },
});
