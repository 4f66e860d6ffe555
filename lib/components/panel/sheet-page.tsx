import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { commentTyped, itemMarked, pageTurned, type OpenSheet } from "@/lib/state/panel-slice";
import { admitLeader, isSendable, submitSheet } from "@/lib/state/panel-thunks";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import { pageGaps } from "@/lib/study/sheet";
import { AppText } from "../basics/app-text";
import { Button, IconAction } from "../basics/button";
import { Hairline, layout } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Page } from "../basics/page";
import { TextField } from "../form/entry";
import { SampleCode } from "../methods/shared/instruction";
import { SoughtItemContext } from "../methods/shared/sought-item";
import { componentsOf } from "../methods/table";
import { PinCheck } from "../pin/pin-check";
import { PinLayout } from "../pin/pin-layout";
import { NoteLayout } from "./note-layout";

function SheetFooter({ sheet, onSeek }: { sheet: OpenSheet; onSeek: (item: number) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { blind, page, marks } = sheet;
  const { missing, repeated, finished } = pageGaps(blind, marks[page]);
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
      <View style={layout.row}>
        {page > 0 && (
          <Button
            large
            look="outlined"
            label={t("sheet.previous")}
            onPress={() => dispatch(pageTurned(page - 1))}
          />
        )}
        {page < marks.length - 1 ? (
          <Button
            large
            label={t("sheet.next")}
            disabled={!finished}
            onPress={() => dispatch(pageTurned(page + 1))}
            style={layout.fill}
          />
        ) : (
          <Button
            large
            label={t("sheet.submit")}
            disabled={!isSendable(sheet)}
            onPress={() => dispatch(submitSheet())}
            style={layout.fill}
          />
        )}
      </View>
    </>
  );
}

function AbandonPage({ onResume }: { onResume: () => void }) {
  const { t } = useTranslation();
  return (
    <Page
      title={t("sheet.abandonTitle")}
      onBack={null}
      footer={<Button label={t("sheet.resume")} onPress={onResume} />}
    >
      <PinLayout
        intro={
          <AppText centred colour="softInk">
            {t("sheet.abandonBody")}
          </AppText>
        }
      >
        <PinCheck title={t("pin.leaderEnter")} judge={admitLeader} />
      </PinLayout>
    </Page>
  );
}

export function SheetPage({ sheet }: { sheet: OpenSheet }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [abandoning, setAbandoning] = useState(false);
  const [sought, setSought] = useState<{ page: number; item: number } | null>(null);
  const onMark = useCallback(
    (item: number, mark: number) => dispatch(itemMarked({ item, mark })),
    [dispatch],
  );
  if (sought && sought.page !== sheet.page) setSought(null);
  if (abandoning) return <AbandonPage onResume={() => setAbandoning(false)} />;

  const { blind, page, marks, note, comment } = sheet;
  const { Sheet, pinnedCode } = componentsOf(sheet.method);
  const tooLong = lengthFault(comment, REMARK_LENGTH);
  const progress = t("sheet.page", { n: page + 1, pages: marks.length });

  return (
    <Page
      wide
      title={t("panel.tray", { n: sheet.tray })}
      onBack={null}
      contentKey={page}
      actions={
        <>
          {marks.length > 1 && <AppText colour="softInk">{progress}</AppText>}
          <IconAction
            icon="lock-outline"
            size={22}
            label={t("sheet.abandon")}
            onPress={() => setAbandoning(true)}
          />
        </>
      }
      header={
        pinnedCode && (
          <>
            <SampleCode code={pinnedCode(blind.view, page)} />
            <Hairline />
          </>
        )
      }
      footer={<SheetFooter sheet={sheet} onSeek={(item) => setSought({ page, item })} />}
    >
      {marks.length > 1 && <Meter label={progress} done={page + 1} total={marks.length} />}
      <NoteLayout note={page === 0 ? note : ""}>
        <View style={styles.questions}>
          <SoughtItemContext value={sought}>
            <Sheet view={blind.view} page={page} marks={marks[page]} onMark={onMark} />
          </SoughtItemContext>
        </View>
        {blind.takesComment && (
          <TextField
            multiline
            label={t("sheet.comment")}
            initial={comment}
            error={tooLong && phrase(tooLong)}
            onChange={(text) => dispatch(commentTyped(text))}
          />
        )}
      </NoteLayout>
    </Page>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: "center" },
  // As tall as its button, so that the footer does not move when the last answer is given.
  roomToSeek: { minHeight: 52, marginVertical: -8 },
  questions: { flexGrow: 1, justifyContent: "center", gap: 12 },
});
