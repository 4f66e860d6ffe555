import equal from "fast-deep-equal";
import { createContext, memo, useContext, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type CellRendererProps,
} from "react-native";
import { shallowEqual } from "react-redux";
import { isKeyboardInUse } from "@/lib/device/focus";
import { useAppSelector } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { ballotView, turnOf, unnamedLabel } from "@/lib/paper/ballots";
import { takesAnswers } from "@/lib/records/lifecycle";
import { paperRow } from "@/lib/paper/rows";
import type { Study, StudyRecord } from "@/lib/methods/table";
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

/** The record reaches the footer past the page and its list, which a tap need not redraw. */
const RecordContext = createContext<StudyRecord | null>(null);

interface RowProps {
  study: Study;
  tray: number;
  narrow: boolean;
  actions: RowActions;
}

/** Follows its own person's responses in the store, so that a tap leaves the other rows alone. */
function TrayRow({ study, tray, narrow, actions }: RowProps) {
  const { person, round } = turnOf(study, tray);
  const responses = useAppSelector(
    ({ studies: { current } }) =>
      current?.study.id === study.id
        ? current.responses.filter((response) => turnOf(study, response.tray).person === person)
        : [],
    shallowEqual,
  );
  const unnamed = phrase(unnamedLabel(study, tray));
  return (
    <EntryRow
      row={paperRow({ study, responses }, tray, unnamed)}
      unnamed={unnamed}
      startsRun={study.rounds > 1 && tray > 1 && round === 1}
      closed={!takesAnswers(study)}
      narrow={narrow}
      actions={actions}
    />
  );
}

/** A list keeps its focused row drawn, but hears of it by an event that react-native-web drops. */
function Cell({ onFocusCapture, onLayout, style, children }: CellRendererProps<number>) {
  const noteFocus = onFocusCapture as (() => void) | undefined;
  return (
    <View style={style} onLayout={onLayout} onFocus={() => isKeyboardInUse() && noteFocus?.()}>
      {children}
    </View>
  );
}

/** It names the method, not the study: a study's name often says what the samples are. */
function Introduction({ study }: { study: Study }) {
  const { t } = useTranslation();
  const { offersNoPreference } = ballotView(study, study.trays[0]);
  if (!takesAnswers(study)) return <Callout text={t("entry.closed")} />;
  return (
    <View style={styles.introduction}>
      <AppText bold level={2} colour="accentInk">
        {t(`method.${study.method}.name`)}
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

/** Follows a tap by a frame, so that the tap itself shows first. */
function Footer() {
  const record = useContext(RecordContext);
  return useDeferredValue(record && <MissingTrays record={record} />);
}

const Frame = memo(function Frame({ study, actions }: Pick<RowProps, "study" | "actions">) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < NARROWEST_ONE_LINE_ROW;
  return (
    <Page unscrolled title={t("entry.title")} footer={<Footer />}>
      <FlatList
        tabIndex={0}
        data={ownTrays(study).map(({ number }) => number)}
        keyExtractor={String}
        CellRendererComponent={Cell}
        initialNumToRender={15}
        windowSize={3}
        contentContainerStyle={pageStyles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={<Introduction study={study} />}
        renderItem={({ item }) => (
          <TrayRow study={study} tray={item} narrow={narrow} actions={actions} />
        )}
      />
    </Page>
  );
}, equal);

export function EntryPage({ record, actions }: Props) {
  return (
    <RecordContext value={record}>
      <Frame study={record.study} actions={actions} />
    </RecordContext>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 4 },
  introduction: { gap: 4, paddingHorizontal: 4, paddingBottom: 8 },
});
