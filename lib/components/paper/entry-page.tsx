import equal from "fast-deep-equal";
import { createContext, memo, useContext } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase } from "@/lib/i18n";
import { ballotView, turnOf, unnamedLabel } from "@/lib/methods/ballots";
import { takesAnswers } from "@/lib/methods/lifecycle";
import { paperRows, type PaperRow } from "@/lib/methods/paper-rows";
import type { MethodId, StudyRecord } from "@/lib/methods/table";
import { ownTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Callout } from "../basics/callout";
import { Page, pageStyles } from "../basics/page";
import { EntryRow, type RowActions } from "./entry-row";
import { MissingTrays } from "./missing-trays";

const NARROWEST_ONE_LINE_ROW = 600;

interface Props {
  record: StudyRecord;
  actions: RowActions;
}

/** The record reaches the rows and the footer past the page and its list, which a tap need not redraw. */
const LiveContext = createContext<(Props & { rowOf: (tray: number) => PaperRow }) | null>(null);

function TrayRow({ tray, narrow }: { tray: number; narrow: boolean }) {
  const live = useContext(LiveContext);
  if (!live) return null;
  const { record, rowOf, actions } = live;
  const { study } = record;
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

function Footer() {
  const record = useContext(LiveContext)?.record;
  return record && <MissingTrays record={record} />;
}

const Frame = memo(function Frame({
  trays,
  ...introduction
}: IntroductionProps & { trays: number[] }) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < NARROWEST_ONE_LINE_ROW;
  return (
    <Page unscrolled title={t("entry.title")} footer={<Footer />}>
      <FlatList
        tabIndex={0}
        data={trays}
        keyExtractor={String}
        initialNumToRender={15}
        windowSize={3}
        contentContainerStyle={pageStyles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={<Introduction {...introduction} />}
        renderItem={({ item }) => <TrayRow tray={item} narrow={narrow} />}
      />
    </Page>
  );
}, equal);

export function EntryPage({ record, actions }: Props) {
  const { study } = record;
  return (
    <LiveContext value={{ record, actions, rowOf: paperRows(record) }}>
      <Frame
        trays={ownTrays(study).map(({ number }) => number)}
        method={study.method}
        offersNoPreference={ballotView(study, study.trays[0]).offersNoPreference}
        closed={!takesAnswers(study)}
      />
    </LiveContext>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 4 },
  introduction: { gap: 4, paddingHorizontal: 4, paddingBottom: 8 },
});
