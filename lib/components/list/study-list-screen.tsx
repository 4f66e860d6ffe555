import { router } from "expo-router";
import { useCallback, useState, type Dispatch, type ReactNode, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { openFiles } from "@/lib/state/open-files";
import { openStudy, readList } from "@/lib/state/study-thunks";
import type { StudySummary } from "@/lib/storage/repositories";
import { Button, IconAction } from "../basics/button";
import { Drawer } from "../basics/drawer";
import { Explanation } from "../basics/explanation";
import { layout } from "../basics/layout";
import { LAZY_ROWS, Page, pageStyles } from "../basics/page";
import { ActionRow } from "../basics/rows";
import { SearchField } from "../basics/search-field";
import { useFileJob } from "../files/use-file-job";
import { InstallNotice } from "../shell/install-notice";
import { OpenFailure } from "../shell/open-failure";
import { WhenShown } from "../shell/when-shown";
import { BackupReminder } from "./backup-reminder";
import { ChoiceBar } from "./choice-bar";
import { DeleteStudyPrompt } from "./delete-study-prompt";
import { StudyRow, type RowAction } from "./study-row";
import { studiesMatching } from "./study-search";

interface Props {
  studies: StudySummary[];
  links: ReactNode;
  /** The ids that are ticked, while the rows are choices. */
  chosen: ReadonlySet<string> | null;
  setChosen: Dispatch<SetStateAction<Props["chosen"]>>;
}

function toggled(ids: Props["chosen"], id: string) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

function Studies({ studies, links, chosen, setChosen }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A search that was left in the field must not hide a study that has just been made.
  const additions = useAppSelector((state) => state.studies.additions);
  const [search, setSearch] = useState({ text: "", additions });
  const query = search.additions === additions ? search.text : "";
  const [open, setOpen] = useState<{ action: RowAction; study: StudySummary } | null>(null);
  const close = () => setOpen(null);

  const act = useCallback(
    async (action: RowAction, study: StudySummary) => {
      if (action === "choose") return setChosen((ids) => toggled(ids, study.id));
      const leaves = action === "open" || action === "duplicate";
      setOpen(leaves ? null : { action, study });
      if (!leaves) return;
      // Read first, so that its screen is drawn once. That screen explains a failure.
      await dispatch(openStudy(study.id));
      router.navigate({
        pathname: action === "open" ? "/study/[id]" : "/study/[id]/copy",
        params: { id: study.id },
      });
    },
    [dispatch, setChosen],
  );

  const found = studiesMatching(studies, query);

  return (
    <>
      <View style={[pageStyles.column, styles.tools]}>
        {!chosen && (
          <>
            <InstallNotice />
            <Button
              icon="plus"
              label={t("list.create")}
              onPress={() => router.navigate("/methods")}
            />
            {links}
          </>
        )}
        <SearchField
          key={additions}
          label={t("list.search")}
          onChange={(text) => setSearch({ text, additions })}
        />
      </View>
      <FlatList
        data={found}
        renderItem={({ item }) => (
          <StudyRow study={item} chosen={chosen?.has(item.id)} onAction={act} />
        )}
        extraData={chosen}
        {...LAZY_ROWS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.list}
        ListEmptyComponent={
          <Explanation icon="magnify" title={t("list.noMatchTitle")} body={t("list.noMatchBody")} />
        }
      />
      {chosen ? (
        <ChoiceBar shown={found} chosen={chosen} onChange={setChosen} />
      ) : (
        <BackupReminder />
      )}
      {open?.action === "menu" && (
        <Drawer title={open.study.name || t("list.untitled")} onClose={close}>
          <ActionRow
            icon="content-copy"
            label={t("common.duplicate")}
            onPress={() => act("duplicate", open.study)}
          />
          <ActionRow
            danger
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={() => act("delete", open.study)}
          />
        </Drawer>
      )}
      {open?.action === "delete" && (
        <DeleteStudyPrompt study={open.study} onClose={close} onDeleted={close} />
      )}
    </>
  );
}

export function StudyListScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const studies = useAppSelector((state) => state.studies.list);
  const [failed, setFailed] = useState(false);
  const refresh = useCallback(
    () => void dispatch(readList()).then((read) => setFailed(!read)),
    [dispatch],
  );

  const [chosen, setChosen] = useState<Props["chosen"]>(null);
  const { run, dialog } = useFileJob();
  const links = (
    <View style={[layout.wrap, styles.links]}>
      <Button
        look="plain"
        icon="account-group-outline"
        label={t("people.title")}
        onPress={() => router.navigate("/roster")}
      />
      {studies && studies.length > 1 && (
        <Button
          look="plain"
          icon="chart-bar"
          label={t("overview.title")}
          onPress={() => setChosen(new Set())}
        />
      )}
      <Button
        look="plain"
        icon="folder-open-outline"
        label={t("list.openFiles")}
        onPress={() => run(openFiles)}
      />
    </View>
  );

  const hasStudies = studies !== null && studies.length > 0;
  return (
    <>
      <WhenShown run={refresh} />
      <Page
        title={t(chosen ? "overview.title" : "app.name")}
        onBack={chosen && (() => setChosen(null))}
        unscrolled={hasStudies}
        actions={
          !chosen && (
            <IconAction
              icon="cog"
              label={t("settings.title")}
              onPress={() => router.navigate("/settings")}
            />
          )
        }
      >
        {hasStudies && (
          <Studies studies={studies} links={links} chosen={chosen} setChosen={setChosen} />
        )}
        {studies?.length === 0 && <InstallNotice />}
        {studies?.length === 0 && (
          <Explanation icon="tea-outline" title={t("list.emptyTitle")} body={t("list.emptyBody")}>
            <Button label={t("list.createFirst")} onPress={() => router.navigate("/methods")} />
            <Button
              look="plain"
              icon="compass-outline"
              label={t("wizard.link")}
              onPress={() => router.navigate("/wizard")}
            />
          </Explanation>
        )}
        {studies?.length === 0 && links}
        {dialog}
        {studies === null && failed && <OpenFailure fault="failed" onRetry={refresh} />}
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 4, paddingBottom: 12 },
  links: { justifyContent: "center", gap: 0 },
});
