import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { peopleById, renameFault, type Roster } from "@/lib/records/roster";
import { eraseName, readStudiesOf, renamePerson, setRetired } from "@/lib/state/roster-thunks";
import type { StudyAttended } from "@/lib/storage/repositories";
import type { Person } from "@/lib/study/shapes";
import { Divided } from "../basics/layout";
import { goBack, Page } from "../basics/page";
import { Prompt } from "../basics/prompt";
import { ActionRow } from "../basics/rows";
import { EntryPrompt } from "../form/entry-prompt";
import { JoinFlow } from "./join-flow";
import { PersonStudies } from "./person-studies";
import { SplitPrompt } from "./split-prompt";

/** Read again when the page comes into view, and whenever a dialog may have changed them. */
function useStudiesOf(id: string) {
  const dispatch = useAppDispatch();
  const [studies, setStudies] = useState<StudyAttended[] | null>(null);
  const refresh = useCallback(
    () => void dispatch(readStudiesOf(id)).then(setStudies),
    [dispatch, id],
  );
  useFocusEffect(refresh);
  return { studies, refresh };
}

function PersonPage({ person, roster }: { person: Person; roster: Roster }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name, standing } = person;
  const { studies, refresh } = useStudiesOf(id);
  const [dialog, setDialog] = useState<"rename" | "join" | "erase" | StudyAttended | null>(null);
  const isRetired = standing === "retired";

  function close() {
    setDialog(null);
    refresh();
  }

  return (
    <Page title={name}>
      {studies && (
        <PersonStudies person={person} roster={roster} studies={studies} onSplit={setDialog} />
      )}
      {studies && standing !== "erased" && (
        <Divided>
          <ActionRow label={t("people.rename")} onPress={() => setDialog("rename")} />
          <ActionRow
            label={t(isRetired ? "people.resume" : "people.retire")}
            detail={t(isRetired ? "people.retired" : "people.retireDetail")}
            onPress={() => dispatch(setRetired(id, !isRetired))}
          />
          <ActionRow label={t("people.join")} onPress={() => setDialog("join")} />
          <ActionRow danger label={t("people.erase")} onPress={() => setDialog("erase")} />
        </Divided>
      )}

      {dialog === "rename" && (
        <EntryPrompt
          title={t("people.rename")}
          body={t("people.renameBody")}
          label={t("people.name")}
          initial={name}
          actionLabel={t("common.save")}
          faultOf={(text) => renameFault(roster, id, text)}
          onAccept={(text) => dispatch(renamePerson(id, text))}
          onClose={close}
        />
      )}
      {dialog === "join" && studies && (
        <JoinFlow person={person} studies={studies} onClose={close} />
      )}
      {dialog === "erase" && (
        <Prompt
          title={t("people.eraseTitle", { name })}
          body={t("people.eraseBody")}
          onClose={close}
          action={{
            label: t("people.confirmErase"),
            danger: true,
            onPress: async () => (await dispatch(eraseName(id))) && goBack(),
          }}
        />
      )}
      {typeof dialog === "object" && dialog && (
        <SplitPrompt person={person} study={dialog} onClose={close} />
      )}
    </Page>
  );
}

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const roster = useAppSelector((state) => state.roster);
  const person = peopleById(roster).get(id);
  // A name that was only typed goes with its last answers, also while its page is open.
  return person ? <PersonPage person={person} roster={roster} /> : <Gone />;
}

function Gone() {
  useFocusEffect(useCallback(() => router.dismissTo("/roster"), []));
  return null;
}
