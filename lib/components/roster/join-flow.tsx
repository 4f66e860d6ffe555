import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { joinPeople, readStudiesOf } from "@/lib/state/roster-thunks";
import type { StudyAttended } from "@/lib/storage/repositories";
import { joinNames } from "@/lib/study/bidi";
import type { Person } from "@/lib/study/shapes";
import { Callout } from "../basics/callout";
import { Prompt } from "../basics/prompt";
import { PeopleList } from "../people/people-list";
import { PickerPage } from "../people/people-picker";
import { PersonRow } from "./person-row";

interface Props {
  person: Person;
  studies: readonly StudyAttended[];
  onClose: () => void;
}

/** Picks the entry that is really this person, and names the studies in which both answered. */
export function JoinFlow({ person, studies, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const others = useAppSelector((state) => state.roster).filter(
    ({ id, standing }) => id !== person.id && standing !== "erased",
  );
  const [picked, setPicked] = useState<{ other: Person; shared: string[] } | null>(null);

  async function pick(other: Person) {
    const theirs = await dispatch(readStudiesOf(other.id));
    const shared = theirs?.filter(({ id }) => studies.some((study) => study.id === id));
    if (shared) setPicked({ other, shared: shared.map(({ name }) => name) });
  }

  if (!picked) {
    return (
      <PickerPage title={t("people.joinPick", { name: person.name })} onClose={onClose}>
        <PeopleList people={others}>
          {(other) => <PersonRow person={other} onPress={pick} />}
        </PeopleList>
      </PickerPage>
    );
  }
  const { other, shared } = picked;
  return (
    <Prompt
      title={t("people.joinTitle")}
      body={t("people.joinBody", { name: person.name, other: other.name })}
      onClose={onClose}
      action={{
        label: t("people.confirmJoin"),
        onPress: () => dispatch(joinPeople(person, other)).then(onClose),
      }}
    >
      {shared.length > 0 && (
        <Callout text={t("people.joinChanges", { names: joinNames(shared) })} />
      )}
    </Prompt>
  );
}
