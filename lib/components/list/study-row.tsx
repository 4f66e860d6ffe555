import { router } from "expo-router";
import { memo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { StudySummary } from "@/lib/storage/repositories";
import { localTime } from "@/lib/study/figures";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/tappable";
import { StateTag } from "./state-tag";

export type RowAction = "menu" | "duplicate" | "delete";

const SWIPE_ACTIONS = [
  { action: "duplicate", icon: "content-copy", ink: "accentInk", wash: "accentWash" },
  { action: "delete", icon: "trash-can-outline", ink: "danger", wash: "dangerWash" },
] as const;

interface Props {
  study: StudySummary;
  onAction: (action: RowAction, study: StudySummary) => unknown;
}

export const StudyRow = memo(function StudyRow({ study, onAction }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  // In a browser, letting go of a swipe also clicks the row.
  const swiped = useRef(false);
  const [everSwiped, setEverSwiped] = useState(false);
  const name = study.name || t("list.untitled");

  // The menu offers the same actions to keyboards and screen readers.
  const swipeActions = (_: unknown, __: unknown, row: SwipeableMethods) => (
    <View aria-hidden style={styles.actions}>
      {everSwiped &&
        SWIPE_ACTIONS.map(({ action, icon, ink, wash }) => (
          <Tappable
            key={action}
            tabIndex={-1}
            onPress={() => {
              row.close();
              return onAction(action, study);
            }}
            style={[styles.action, { backgroundColor: palette[wash] }]}
          >
            <Icon name={icon} colour={ink} />
            <AppText size="small" colour={ink}>
              {t(`common.${action}`)}
            </AppText>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={swipeActions}
      onSwipeableOpenStartDrag={() => {
        swiped.current = true;
        setEverSwiped(true);
      }}
      onSwipeableClose={() => (swiped.current = false)}
      containerStyle={styles.frame}
    >
      <View style={[styles.row, { backgroundColor: palette.surface }]}>
        <Tappable
          onPress={() => swiped.current || router.navigate(`/study/${study.id}`)}
          style={styles.main}
        >
          <AppText size="large">{name}</AppText>
          <View style={layout.wrap}>
            <StateTag state={study.state} />
            <AppText size="small" colour="softInk">
              {`${t(`method.${study.method}.name`)}　${localTime(study.createdAt).slice(0, 10)}`}
            </AppText>
            <AppText colour="softInk" style={styles.count}>
              {t("list.progress", { n: study.counted, target: study.planned })}
            </AppText>
          </View>
        </Tappable>
        <IconAction
          icon="dots-vertical"
          size={26}
          label={t("list.menu", { name })}
          onPress={() => onAction("menu", study)}
        />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  main: { flex: 1, gap: 4, paddingLeft: 16, paddingRight: 8, paddingVertical: 12 },
  count: { marginLeft: "auto" },
  actions: { flexDirection: "row", width: 176 },
  action: { flex: 1, alignItems: "center", justifyContent: "center" },
});
