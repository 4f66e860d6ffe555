import equal from "fast-deep-equal";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { focusOn } from "@/lib/device/focus";
import type { PaperRow } from "@/lib/paper/rows";
import { joinNames } from "@/lib/study/bidi";
import { TOUCH_SIZE } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { layout, Surface } from "../basics/layout";
import { BallotChoices } from "./ballot-choices";
import { keyEffect, type KeyEffect, type KeyPress } from "./row-keys";

export interface RowActions {
  mark(this: void, tray: number, mark: number): void;
  clear(this: void, tray: number): void;
  edit(this: void, tray: number): void;
  move(this: void, tray: number, step: -1 | 1): void;
}

interface Props {
  row: PaperRow;
  /** The person's mark, where there are rounds. */
  unnamed: string;
  /** The first of a person's several rows. */
  startsRun: boolean;
  closed: boolean;
  narrow: boolean;
  actions: RowActions;
}

/** One object, so that a tap with nothing typed does not redraw the row before its write. */
const NOTHING_KEYED: KeyEffect = {};

export const choiceId = (tray: number, place: number) => `tray-${tray}-choice-${place}`;

function Row({ row, unnamed, startsRun, closed, narrow, actions }: Props) {
  const { t } = useTranslation();
  const [{ typed = "", unknown }, setKeyed] = useState(NOTHING_KEYED);
  const { tray, view, mark, name, comment, besides } = row;
  const title = t("panel.tray", { n: tray });
  const locked = closed || besides === "tablet";
  const own = besides === "tablet" ? [] : [unnamed, name, typed, comment];
  const remark = joinNames([besides ? t(`entry.${besides}`) : "", ...own].filter(Boolean), "　");

  function onKey(event: KeyPress, place: number) {
    const effect = keyEffect(view, { place, typed }, event);
    if (!effect) return;
    event.preventDefault();
    if (locked && (!effect.move || effect.mark !== undefined)) return;
    setKeyed(effect);
    if (effect.mark !== undefined) actions.mark(tray, effect.mark);
    if (effect.clear) actions.clear(tray);
    if (effect.move) actions.move(tray, effect.move);
    else if (effect.mark !== undefined) focusOn(choiceId(tray, effect.mark));
  }

  // A row keeps its height whatever it shows, so that nothing shifts under a quick finger.
  return (
    <Surface flush style={[styles.row, narrow && styles.wrapped, startsRun && styles.run]}>
      <View style={narrow ? styles.wordsAbove : styles.wordsBeside}>
        <AppText bold size="large">
          {title}
        </AppText>
        {unknown !== undefined ? (
          <AppText role="alert" size="small" colour="danger" numberOfLines={1}>
            {t("entry.unknownCode", { code: unknown })}
          </AppText>
        ) : (
          remark !== "" && (
            <AppText
              size="small"
              colour={besides === "another" || besides === "excluded" ? "caution" : "softInk"}
              numberOfLines={1}
              style={narrow && layout.fill}
            >
              {remark}
            </AppText>
          )
        )}
      </View>
      <BallotChoices
        label={title}
        view={view}
        mark={mark}
        disabled={locked}
        keyboard={{ idOf: (place) => choiceId(tray, place), onKey }}
        onMark={(chosen) => {
          setKeyed(NOTHING_KEYED);
          actions.mark(tray, chosen);
        }}
        onBlur={() => typed !== "" && setKeyed(NOTHING_KEYED)}
        style={layout.fill}
      />
      <View style={styles.actions}>
        {!locked && (
          <>
            <IconAction
              icon="pencil-outline"
              size={24}
              label={t("entry.details", { n: tray })}
              onPress={() => actions.edit(tray)}
            />
            {mark !== null && (
              <IconAction
                icon="close"
                size={24}
                label={t("entry.clear", { n: tray })}
                onPress={() => actions.clear(tray)}
              />
            )}
          </>
        )}
      </View>
    </Surface>
  );
}

export const EntryRow = memo(Row, equal);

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
  run: { marginTop: 14 },
  wordsBeside: { width: "28%", minHeight: 52, justifyContent: "center" },
  wordsAbove: { width: "100%", flexDirection: "row", alignItems: "center", gap: 12 },
  actions: { flexDirection: "row", width: 2 * TOUCH_SIZE },
});
