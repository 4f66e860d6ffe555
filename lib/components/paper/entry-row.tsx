import equal from "fast-deep-equal";
import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { focusOn } from "@/lib/device/focus";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { phrase, phraseOf } from "@/lib/i18n";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import { placedAt, type Place } from "@/lib/paper/keys";
import { cursorMoved } from "@/lib/state/keying-slice";
import { selectPaperRows } from "@/lib/state/keying-thunks";
import { joinNames } from "@/lib/study/bidi";
import { TOUCH_SIZE, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { layout, Surface } from "../basics/layout";
import { BallotChoices, type KeyPress } from "./ballot-choices";

export interface RowActions {
  mark(this: void, place: Place, mark: number): void;
  press(this: void, event: KeyPress, focused: number): void;
  clear(this: void, tray: number): void;
  edit(this: void, tray: number): void;
}

interface Props {
  studyId: string;
  index: number;
  /** What every ballot of the study shows, apart from its codes. */
  view: DiscriminationView;
  hasRounds: boolean;
  closed: boolean;
  narrow: boolean;
  actions: RowActions;
  onHeight?: (height: number) => void;
}

const choiceId = ({ tray, question }: Place, choice: number) =>
  `tray-${tray}-${question}-choice-${choice}`;

/** Follows its own part of the store, so that a tap leaves the other rows alone. */
function useRow(studyId: string, index: number) {
  return useAppSelector((state) => {
    const rows = selectPaperRows(state, studyId);
    const row = rows.at(index);
    const { cursor, drafts } = state.keying;
    return (
      row && {
        row,
        startsRun: index > 0 && rows[index - 1].personId !== row.personId,
        draft: drafts[row.tray],
        cursor: cursor?.tray === row.tray ? cursor : null,
      }
    );
  }, equal);
}

export const EntryRow = memo(function EntryRow(props: Props) {
  const { studyId, index, view, hasRounds, closed, narrow, actions, onHeight } = props;
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { row, startsRun, draft, cursor } = useRow(studyId, index) ?? {};
  const marks = draft ?? row?.marks;
  const focused = cursor ? choiceId(cursor, marks?.[cursor.question] ?? 0) : null;
  useEffect(() => void (focused !== null && focusOn(focused)), [focused]);
  if (!row) return null;

  const { tray, codes, label, comment, taken, besides } = row;
  const title = phraseOf("panel.tray", { n: tray });
  const locked = closed || taken !== null;
  const status = draft?.includes(null) ? "partial" : (taken ?? besides);
  const remark = joinNames(
    [cursor?.typed ?? "", status ? phraseOf(`entry.${status}`) : "", label, comment].filter(
      Boolean,
    ),
    "　",
  );
  const isMany = view.questions.length > 1;

  // All rows have one height whatever they show, so that nothing shifts under a quick finger.
  return (
    <View onLayout={onHeight && (({ nativeEvent }) => onHeight(nativeEvent.layout.height))}>
      {hasRounds && (
        <View style={[styles.runRule, startsRun && { backgroundColor: palette.outline }]} />
      )}
      <Surface flush style={[styles.row, narrow && styles.wrapped]}>
        <View style={narrow ? styles.wordsAbove : [styles.wordsBeside, isMany && styles.slim]}>
          <AppText bold size="large" colour={cursor?.stop ? "danger" : "ink"}>
            {title}
          </AppText>
          {remark !== "" && (
            <AppText
              size="small"
              colour={status && !taken ? "caution" : "softInk"}
              numberOfLines={isMany && !narrow ? 3 : 1}
              style={narrow && layout.fill}
            >
              {remark}
            </AppText>
          )}
        </View>
        <View style={styles.questions}>
          {view.questions.map(({ name }, question) => (
            <View key={question} style={!narrow && layout.row}>
              {isMany && (
                <AppText size="small" numberOfLines={2} style={!narrow && styles.question}>
                  {phrase(name)}
                </AppText>
              )}
              <BallotChoices
                label={isMany ? `${title} ${phrase(name)}` : title}
                view={{ ...view, codes }}
                mark={marks?.[question] ?? null}
                disabled={locked}
                keyboard={{
                  idOf: (choice) => choiceId({ tray, question }, choice),
                  onKey: actions.press,
                }}
                onFocus={() =>
                  !locked &&
                  cursor?.question !== question &&
                  dispatch(cursorMoved(placedAt({ tray, question })))
                }
                onMark={(mark) => actions.mark({ tray, question }, mark)}
                style={!narrow && layout.fill}
              />
            </View>
          ))}
        </View>
        <View style={isMany ? styles.actionsDown : styles.actions}>
          {!locked && (
            <IconAction
              icon="pencil-outline"
              size={24}
              label={phraseOf("entry.details", { n: tray })}
              onPress={() => actions.edit(tray)}
            />
          )}
          {!locked && marks && (
            <IconAction
              icon="close"
              size={24}
              label={phraseOf("entry.clear", { n: tray })}
              onPress={() => actions.clear(tray)}
            />
          )}
        </View>
      </Surface>
    </View>
  );
}, equal);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 8,
    marginBottom: 4,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 4,
  },
  wrapped: { flexWrap: "wrap", paddingLeft: 8 },
  runRule: { height: 2, marginBottom: 4 },
  wordsBeside: { width: "28%", minHeight: 52, justifyContent: "center" },
  wordsAbove: { width: "100%", flexDirection: "row", alignItems: "center", gap: 12 },
  questions: { flex: 1, minWidth: 0, gap: 6 },
  slim: { width: "20%" },
  question: { width: "24%" },
  actionsDown: { width: TOUCH_SIZE, height: 2 * TOUCH_SIZE },
  actions: { flexDirection: "row", width: 2 * TOUCH_SIZE },
});
