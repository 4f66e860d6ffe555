import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSheet } from "@/lib/hooks/use-sheet";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { leaveBoothSheet } from "@/lib/state/booth-thunks";
import { commentTyped, itemMarked } from "@/lib/state/panel-slice";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import { AppText } from "../basics/app-text";
import { Button, IconAction } from "../basics/button";
import { Hairline } from "../basics/layout";
import { Meter } from "../basics/meter";
import { Page } from "../basics/page";
import { TextField } from "../form/entry";
import { SampleCode } from "../methods/shared/instruction";
import { SoughtItemContext } from "../methods/shared/sought-item";
import { componentsOf } from "../methods/table";
import { LeaderGate } from "./leader-gate";
import { NoteLayout } from "./note-layout";
import { SheetFooter } from "./sheet-footer";

function Questions() {
  const dispatch = useAppDispatch();
  const { method, view, page, marks } = useSheet(({ method, blind, page, marks }) => ({
    method,
    view: blind.view,
    page,
    marks: marks[page],
  }));
  const onMark = useCallback(
    (item: number, mark: number) => dispatch(itemMarked({ item, mark })),
    [dispatch],
  );
  const { Sheet } = componentsOf(method);
  return <Sheet view={view} page={page} marks={marks} onMark={onMark} />;
}

function Comment() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const comment = useSheet((sheet) => sheet.comment);
  const tooLong = lengthFault(comment, REMARK_LENGTH);
  return (
    <TextField
      multiline
      label={t("sheet.comment")}
      initial={comment}
      error={tooLong && phrase(tooLong)}
      onChange={(text) => dispatch(commentTyped(text))}
    />
  );
}

export function SheetPage() {
  const { t } = useTranslation();
  const { method, tray, blind, page, note } = useSheet(({ method, tray, blind, page, note }) => ({
    method,
    tray,
    blind,
    page,
    note,
  }));
  const dispatch = useAppDispatch();
  const name = useSheet((sheet) => sheet.panelistLabel);
  const inBooth = useAppSelector(({ panel }) => panel.lock?.mode === "booth");
  const [abandoning, setAbandoning] = useState(false);
  const [sought, setSought] = useState<{ page: number; item: number } | null>(null);
  if (sought && sought.page !== page) setSought(null);
  if (abandoning) return <LeaderGate topic="sheet" onResume={() => setAbandoning(false)} />;

  const pages = blind.pageSizes.length;
  const { pinnedCode } = componentsOf(method);
  const progress = t("sheet.page", { n: page + 1, pages });

  return (
    <Page
      wide
      title={inBooth ? t("booth.sheet", { n: tray, name }) : t("panel.tray", { n: tray })}
      onBack={null}
      contentKey={page}
      actions={
        <>
          {pages > 1 && <AppText colour="softInk">{progress}</AppText>}
          {inBooth && (
            <Button
              look="plain"
              label={t("booth.notMe")}
              onPress={() => dispatch(leaveBoothSheet())}
            />
          )}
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
      footer={<SheetFooter onSeek={(item) => setSought({ page, item })} />}
    >
      {pages > 1 && <Meter label={progress} done={page + 1} total={pages} />}
      <NoteLayout note={page === 0 ? note : ""}>
        <View style={styles.questions}>
          <SoughtItemContext value={sought}>
            <Questions />
          </SoughtItemContext>
        </View>
        {blind.takesComment && page === pages - 1 && <Comment />}
      </NoteLayout>
    </Page>
  );
}

const styles = StyleSheet.create({
  questions: { flexGrow: 1, justifyContent: "center", gap: 12 },
});
