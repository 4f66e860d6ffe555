import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { holderMark, pourTable, traysToPour } from "@/lib/export/pour-table";
import { servingPage } from "@/lib/export/print/serving-page";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { useStudyAndRoster } from "@/lib/hooks/use-study-and-roster";
import { recipientsOf } from "@/lib/paper/handouts";
import { phrase } from "@/lib/i18n";
import { exportServingSheet } from "@/lib/state/export-thunks";
import { print } from "@/lib/state/print-thunks";
import { selectTrayStatuses } from "@/lib/state/selectors";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { DataTable } from "../basics/data-table";
import { layout, Section, Surface } from "../basics/layout";
import { LAZY_ROWS, Page, pageStyles } from "../basics/page";
import type { StudyScreenProps } from "../shell/study-route";
import { TrayCups } from "./tray-cups";
import { TrayStatusTag } from "./tray-status-tag";

export function ServingScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study } = record;
  const trays = traysToPour(study);
  const held = useStudyAndRoster(record);
  const recipients = recipientsOf(held);
  const statuses = selectTrayStatuses(record);

  return (
    <Page
      unscrolled
      title={t("serving.title")}
      footer={
        <View style={layout.row}>
          <Button
            icon="printer-outline"
            label={t("serving.print")}
            onPress={() => dispatch(print(() => servingPage(record, held.roster)))}
            style={layout.fill}
          />
          <Button
            look="outlined"
            icon="export-variant"
            label={t("serving.share")}
            onPress={() => dispatch(exportServingSheet({ ...study, trays }))}
            style={layout.fill}
          />
        </View>
      }
    >
      <FlatList
        data={trays}
        keyExtractor={(tray) => String(tray.number)}
        initialNumToRender={12}
        {...LAZY_ROWS}
        contentContainerStyle={pageStyles.list}
        ListHeaderComponent={
          <>
            <Callout text={t("serving.leaderOnly")} />
            <DataTable table={pourTable(study)} />
            <View style={styles.trays}>
              <Section title={t("serving.traysLeftToRight")} />
            </View>
          </>
        }
        renderItem={({ item: tray }) => {
          const holder = recipients.get(tray.number) ?? holderMark(study, tray.number);
          return (
            <Surface style={styles.tray}>
              <View style={styles.number}>
                <AppText bold level={3}>
                  {t("panel.tray", { n: tray.number })}
                </AppText>
                {holder && (
                  <AppText size="small" colour="softInk">
                    {phrase(holder)}
                  </AppText>
                )}
                <TrayStatusTag status={statuses[tray.number - 1]} />
              </View>
              <View style={styles.cups}>
                <TrayCups tray={tray} samples={study.samples} />
              </View>
            </Surface>
          );
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  trays: { marginTop: 12 },
  tray: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginBottom: 8,
    paddingVertical: 10,
    rowGap: 4,
  },
  number: { minWidth: 120, alignItems: "flex-start" },
  cups: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
