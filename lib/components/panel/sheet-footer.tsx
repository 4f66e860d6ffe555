import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSheet } from "@/lib/hooks/use-sheet";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { pageTurned } from "@/lib/state/panel-slice";
import { isSendable, submitSheet } from "@/lib/state/panel-thunks";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import { pageGaps } from "@/lib/study/sheet";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { layout } from "../basics/layout";

export function SheetFooter({ onSeek }: { onSeek: (item: number) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet((whole) => whole);
  const { blind, page, marks } = sheet;
  const { missing, repeated, finished } = pageGaps(blind, marks[page]);
  // On the way back to an answered last page, Submit must not come up under the finger.
  const [isReturning, setReturning] = useState(false);
  const isLast = page === marks.length - 1;
  const stacked = isLast && isReturning;
  const hasMany = marks[page].length > 1;
  const unanswered = hasMany ? t("sheet.missing", { n: missing }) : t("sheet.chooseOne");
  // The comment's own error may be below the fold, and it alone would keep Submit disabled.
  const tooLong = lengthFault(sheet.comment, REMARK_LENGTH);
  const error = repeated
    ? t("sheet.repeated")
    : tooLong && t("panel.commentTooLong", { max: REMARK_LENGTH });

  return (
    <>
      <View style={[layout.row, styles.status, hasMany && styles.roomToSeek]}>
        <AppText
          centred
          aria-live="polite"
          colour={error ? "danger" : "softInk"}
          style={layout.shrink}
        >
          {error ?? (missing > 0 ? unanswered : "\u00a0")}
        </AppText>
        {hasMany && missing > 0 && !error && (
          <Button
            look="plain"
            label={t("sheet.seek")}
            onPress={() => onSeek(marks[page].indexOf(null))}
          />
        )}
      </View>
      <View style={stacked ? styles.stacked : layout.row}>
        {page > 0 && (
          <Button
            large
            look="outlined"
            label={t("sheet.previous")}
            onPress={() => dispatch(pageTurned(page - 1))}
          />
        )}
        {!isLast ? (
          <Button
            large
            label={t("sheet.next")}
            disabled={!finished}
            onPress={() => {
              setReturning(isSendable(sheet));
              dispatch(pageTurned(page + 1));
            }}
            style={layout.fill}
          />
        ) : (
          <Button
            large
            label={t("sheet.submit")}
            disabled={!isSendable(sheet)}
            onPress={() => dispatch(submitSheet())}
            style={!stacked && layout.fill}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: "center" },
  stacked: { flexDirection: "column-reverse", gap: 12 },
  // As tall as its button, so that the footer does not move when the last answer is given.
  roomToSeek: { minHeight: 52, marginVertical: -8 },
});
