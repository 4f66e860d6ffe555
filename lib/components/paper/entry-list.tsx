import equal from "fast-deep-equal";
import { createContext, memo, useContext } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase } from "@/lib/i18n";
import { ballotView, turnOf, unnamedLabel } from "@/lib/methods/ballots";
import { takesAnswers } from "@/lib/methods/lifecycle";
import { paperRows, type PaperRow } from "@/lib/methods/paper-rows";
import type { MethodId, Study, StudyRecord } from "@/lib/methods/table";
import { ownTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Callout } from "../basics/callout";
import { pageStyles } from "../basics/page";
import { EntryRow, type RowActions } from "./entry-row";

const NARROWEST_ONE_LINE_ROW = 600;

interface RowSource {
  study: Study;
  rowOf: (tray: number) => PaperRow;
  actions: RowActions;
  narrow: boolean;
}

/** The record reaches the rows past the list, which is too slow to redraw at every tap. */
const RowContext = createContext<RowSource | null>(null);

function TrayRow({ tray }: { tray: number }) {
  const context = useContext(RowContext);
  if (!context) return null;
  const { study, rowOf, actions, narrow } = context;
  return (
    <EntryRow
      row={rowOf(tray)}
      unnamed={phrase(unnamedLabel(study, tray))}
      startsRun={study.rounds > 1 && tray > 1 && turnOf(study, tray).round === 1}
      closed={!takesAnswers(study)}
      narrow={narrow}
      actions={actions}
    />
  );
}

interface IntroductionProps {
  method: MethodId;
  offersNoPreference: boolean;
  closed: boolean;
}

/** It names the method, not the study: a study's name often says what the samples are. */
function Introduction({ method, offersNoPreference, closed }: IntroductionProps) {
  const { t } = useTranslation();
  if (closed) return <Callout text={t("entry.closed")} />;
  return (
    <View style={styles.introduction}>
      <AppText bold level={2} colour="accentInk">
        {t(`method.${method}.name`)}
      </AppText>
      <AppText>{t("entry.help")}</AppText>
      {Platform.OS === "web" && (
        <AppText size="small" colour="softInk">
          {t("entry.keys") + (offersNoPreference ? t("entry.noPreferenceKey") : "")}
        </AppText>
      )}
    </View>
  );
}

const TrayList = memo(function TrayList({
  trays,
  ...introduction
}: IntroductionProps & { trays: number[] }) {
  return (
    <FlatList
      data={trays}
      keyExtractor={String}
      initialNumToRender={15}
      windowSize={3}
      contentContainerStyle={[pageStyles.list, styles.list]}
      ListHeaderComponent={<Introduction {...introduction} />}
      renderItem={({ item }) => <TrayRow tray={item} />}
    />
  );
}, equal);

export function EntryList({ record, actions }: { record: StudyRecord; actions: RowActions }) {
  const narrow = useWindowDimensions().width < NARROWEST_ONE_LINE_ROW;
  const { study } = record;
  return (
    <RowContext value={{ study, rowOf: paperRows(record), actions, narrow }}>
      <TrayList
        trays={ownTrays(study).map(({ number }) => number)}
        method={study.method}
        offersNoPreference={ballotView(study, study.trays[0]).offersNoPreference}
        closed={!takesAnswers(study)}
      />
    </RowContext>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  introduction: { gap: 4, paddingHorizontal: 4, paddingBottom: 8 },
});
