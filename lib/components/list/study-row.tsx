import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { readVerdict } from "@/lib/state/study-thunks";
import { phraseOf } from "@/lib/i18n";
import type { StudySummary } from "@/lib/storage/repositories";
import { toTheDay } from "@/lib/study/times";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/tappable";
import { StateTag } from "./state-tag";
import { Swipeable } from "./swipeable";

export type RowAction = "open" | "menu" | "duplicate" | "delete" | "choose";

const SWIPE_ACTIONS = [
  { action: "duplicate", icon: "content-copy", ink: "accentInk", wash: "accentWash" },
  { action: "delete", icon: "trash-can-outline", ink: "danger", wash: "dangerWash" },
] as const;

interface Props {
  study: StudySummary;
  /** Given while the rows are choices. */
  chosen?: boolean;
  onAction: (action: RowAction, study: StudySummary) => unknown;
}

export const StudyRow = memo(function StudyRow({ study, chosen, onAction }: Props) {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { id, state, verdict } = study;
  const lacksVerdict = state === "closed" && verdict === null;
  useEffect(() => void (lacksVerdict && dispatch(readVerdict(id))), [dispatch, id, lacksVerdict]);
  const name = study.name || phraseOf("list.untitled");

  const facts = (
    <>
      <AppText size="large">{name}</AppText>
      <View style={layout.wrap}>
        <StateTag state={state} />
        {verdict && <AppText bold>{phraseOf(verdict)}</AppText>}
        <AppText size="small" colour="softInk">
          {`${phraseOf(`method.${study.method}.name`)}　${toTheDay(study.createdAt)}`}
        </AppText>
        <AppText colour="softInk" style={styles.count}>
          {phraseOf("list.progress", { n: study.counted, target: study.planned })}
        </AppText>
      </View>
    </>
  );
  if (chosen !== undefined) {
    return (
      <Tappable
        role="checkbox"
        aria-checked={chosen}
        onPress={() => onAction("choose", study)}
        style={[
          styles.row,
          styles.choice,
          { backgroundColor: chosen ? palette.accentWash : palette.surface },
        ]}
      >
        <Icon
          name={chosen ? "checkbox-marked" : "checkbox-blank-outline"}
          size={28}
          colour={chosen ? "accentInk" : "softInk"}
        />
        <View style={styles.main}>{facts}</View>
      </Tappable>
    );
  }

  // The menu offers the same actions to keyboards and screen readers.
  const swipeActions = (close: () => void) => (
    <View aria-hidden style={styles.actions}>
      {SWIPE_ACTIONS.map(({ action, icon, ink, wash }) => (
        <Tappable
          key={action}
          tabIndex={-1}
          onPress={() => {
            close();
            return onAction(action, study);
          }}
          style={[styles.action, { backgroundColor: palette[wash] }]}
        >
          <Icon name={icon} colour={ink} />
          <AppText size="small" colour={ink}>
            {phraseOf(`common.${action}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );

  return (
    <Swipeable reach={176} behind={swipeActions}>
      {(isOut) => (
        <View style={[styles.row, { backgroundColor: palette.surface }]}>
          <Tappable
            // In a browser, letting go of a swipe also clicks the row.
            onPress={() => isOut || onAction("open", study)}
            style={styles.main}
          >
            {facts}
          </Tappable>
          <IconAction
            icon="dots-vertical"
            size={26}
            label={phraseOf("list.menu", { name })}
            onPress={() => onAction("menu", study)}
          />
        </View>
      )}
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  main: { flex: 1, gap: 4, paddingLeft: 16, paddingRight: 8, paddingVertical: 12 },
  choice: { paddingLeft: 16, paddingRight: 8, marginBottom: 8, borderRadius: CORNER },
  count: { marginLeft: "auto" },
  actions: { flex: 1, flexDirection: "row" },
  action: { flex: 1, alignItems: "center", justifyContent: "center" },
});
