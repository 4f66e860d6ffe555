import equal from "fast-deep-equal";
import { memo, useDeferredValue, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type CellRendererProps,
} from "react-native";
import { useStore } from "react-redux";
import { isKeyboardInUse } from "@/lib/device/focus";
import { useAppSelector } from "@/lib/hooks/use-store";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { ballotView } from "@/lib/paper/ballots";
import { takesAnswers } from "@/lib/records/lifecycle";
import type { State } from "@/lib/state/store";
import { numbersOf, ownTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Callout } from "../basics/callout";
import { LAZY_ROWS, Page, pageStyles } from "../basics/page";
import { EntryRow, type RowActions } from "./entry-row";
import { MissingTrays } from "./missing-trays";

const NARROWEST_ONE_LINE_ROW = 600;
const USUAL_ROW_HEIGHT = 68;

/** A list keeps its focused row drawn, but hears of it by an event that react-native-web drops. */
function Cell({ onFocusCapture, style, children }: CellRendererProps<number>) {
  const noteFocus = onFocusCapture as (() => void) | undefined;
  return (
    <View style={style} onFocus={() => isKeyboardInUse() && noteFocus?.()}>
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
function Footer({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const stop = useAppSelector(({ keying: { cursor } }) => (cursor?.stop ? cursor : null));
  const progress = useDeferredValue(<MissingTrays record={record} />);
  if (!stop?.stop) return progress;
  return (
    <View role="alert">
      <Callout
        tone="danger"
        text={t(`entry.stop.${stop.stop}`, { tray: stop.tray, code: stop.typed })}
      />
    </View>
  );
}

/** Past many of the tablet's trays, the row that the keyboard has moved to may not be drawn yet. */
function useFollowedCursor(trays: readonly number[]) {
  const list = useRef<FlatList<number>>(null);
  const store = useStore<State>();
  useEffect(() => {
    let last = -1;
    return store.subscribe(() => {
      const { cursor } = store.getState().keying;
      const index = cursor ? trays.indexOf(cursor.tray) : -1;
      if (cursor && last >= 0 && Math.abs(index - last) > 1 && isKeyboardInUse())
        list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      last = index;
    });
  }, [store, trays]);
  return list;
}

/** Handouts and the history change with a tap, and the rows follow those by themselves. */
const drawnPart = ({ handouts: _, history: __, deletedResponses: ___, ...study }: Study) => study;

const Rows = memo(
  function Rows({ study, actions }: { study: Study; actions: RowActions }) {
    const { width, height } = useWindowDimensions();
    const narrow = width < NARROWEST_ONE_LINE_ROW;
    const trays = numbersOf(ownTrays(study));
    const list = useFollowedCursor(trays);
    const [rowHeight, setRowHeight] = useState(USUAL_ROW_HEIGHT);
    const view = ballotView(study, study.trays[0]);
    const row = {
      studyId: study.id,
      view,
      hasRounds: study.rounds > 1,
      closed: !takesAnswers(study),
      narrow,
      actions,
    };
    return (
      <FlatList
        ref={list}
        tabIndex={0}
        data={trays}
        keyExtractor={String}
        CellRendererComponent={Cell}
        initialNumToRender={Math.ceil(height / USUAL_ROW_HEIGHT / view.questions.length)}
        {...LAZY_ROWS}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        contentContainerStyle={pageStyles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={<Introduction study={study} />}
        renderItem={({ index }) => (
          <EntryRow index={index} onHeight={index === 0 ? setRowHeight : undefined} {...row} />
        )}
      />
    );
  },
  (a, b) => a.actions === b.actions && equal(drawnPart(a.study), drawnPart(b.study)),
);

interface Props {
  record: StudyRecord;
  actions: RowActions;
  /** Under the lock there is no way back. */
  locked: boolean;
  /** For the top bar. */
  lockAction: ReactNode;
}

export function EntryPage({ record, actions, locked, lockAction }: Props) {
  const { t } = useTranslation();
  return (
    <Page
      unscrolled
      title={t("entry.title")}
      {...(locked && { onBack: null })}
      actions={lockAction}
      footer={<Footer record={record} />}
    >
      <Rows study={record.study} actions={actions} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 4 },
  introduction: { gap: 4, paddingHorizontal: 4, paddingBottom: 8 },
});
