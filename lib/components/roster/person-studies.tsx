import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { phrase } from "@/lib/i18n";
import type { Roster } from "@/lib/records/roster";
import type { StudyAttended } from "@/lib/storage/repositories";
import type { Person } from "@/lib/study/shapes";
import { toTheDay } from "@/lib/study/times";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Divided, Section } from "../basics/layout";
import { ActionRow } from "../basics/rows";
import { HintButton } from "../hints/hint-button";
import { usePersonRecord } from "./use-person-record";

/** A lab's assessor has hundreds. */
const STUDIES_AT_FIRST = 10;

interface Props {
  person: Person;
  roster: Roster;
  studies: StudyAttended[];
  onSplit: (study: StudyAttended) => void;
}

export function PersonStudies({ person, roster, studies, onSplit }: Props) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { record, failed, damaged } = usePersonRecord(person, studies, roster);
  const title = t("people.studies");
  return (
    <Section title={title} beside={record && <HintButton id="overview-people" topic={title} />}>
      {studies.length === 0 && <AppText colour="softInk">{t("responses.emptyTitle")}</AppText>}
      {record && <AppText>{record.summary.map(phrase).join("")}</AppText>}
      {failed && <Callout text={t("failure.read")} />}
      {damaged > 0 && <Callout text={t("overview.person.unread", { n: damaged })} />}
      <Divided>
        {studies.slice(0, showsAll ? undefined : STUDIES_AT_FIRST).map((study) => {
          const score = record?.scores.get(study.id);
          return (
            <ActionRow
              key={study.id}
              label={study.name}
              detail={`${toTheDay(study.lastAt)}　${t(`method.${study.method}.name`)}`}
              value={score && t("overview.person.score", { ...score })}
              onPress={() => router.navigate(`/study/${study.id}`)}
              beside={
                <Button
                  look="plain"
                  label={t("people.split")}
                  spokenLabel={t("people.splitSpoken", { study: study.name })}
                  onPress={() => onSplit(study)}
                />
              }
            />
          );
        })}
      </Divided>
      {!showsAll && studies.length > STUDIES_AT_FIRST && (
        <Button look="plain" label={t("responses.showAll")} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
