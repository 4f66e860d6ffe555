import { router } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { isActive } from "@/lib/records/roster";
import { readAttendance } from "@/lib/state/roster-thunks";
import type { Attendance } from "@/lib/storage/repositories";
import type { Person } from "@/lib/study/shapes";
import { Button } from "../basics/button";
import { Explanation } from "../basics/explanation";
import { Page } from "../basics/page";
import { PeopleList } from "../people/people-list";
import { WhenShown } from "../shell/when-shown";
import { AddNamesPrompt } from "./add-names-prompt";
import { PersonRow } from "./person-row";

const showPerson = ({ id }: Person) =>
  router.navigate({ pathname: "/roster/[id]", params: { id } });

export function RosterScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roster = useAppSelector((state) => state.roster);
  const [attendance, setAttendance] = useState(new Map<string, Attendance>());
  const [adding, setAdding] = useState(false);
  const refresh = useCallback(() => {
    void dispatch(readAttendance()).then((rows) =>
      setAttendance(new Map(rows.map((row) => [row.personId, row]))),
    );
  }, [dispatch]);

  // Of an erased name nothing is left to show once its answers are gone.
  const inactive = roster.filter(
    (person) => person.standing === "retired" || (!isActive(person) && attendance.has(person.id)),
  );
  const people = [...roster.filter(isActive), ...inactive];
  const add = <Button icon="plus" label={t("people.add")} onPress={() => setAdding(true)} />;

  return (
    <Page title={t("people.title")} unscrolled={people.length > 0}>
      <WhenShown run={refresh} />
      {people.length > 0 ? (
        <PeopleList people={people} tools={() => add}>
          {(person) => (
            <PersonRow
              person={person}
              attendance={attendance.get(person.id)}
              onPress={showPerson}
            />
          )}
        </PeopleList>
      ) : (
        <Explanation
          icon="account-group-outline"
          title={t("people.emptyTitle")}
          body={t("people.emptyBody")}
        >
          {add}
        </Explanation>
      )}
      {adding && <AddNamesPrompt onClose={() => setAdding(false)} />}
    </Page>
  );
}
