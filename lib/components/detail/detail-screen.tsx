import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { phrase } from "@/lib/i18n";
import { takesAnswers } from "@/lib/records/lifecycle";
import { designFacts } from "@/lib/records/results";
import { answersMissing, progressOf } from "@/lib/records/history";
import { sampleLetter } from "@/lib/study/samples";
import { isPart, sharesInForce } from "@/lib/study/shares";
import { expectedAnswers } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button, IconAction } from "../basics/button";
import { Callout } from "../basics/callout";
import { Divided, layout, Section, Surface } from "../basics/layout";
import { Meter } from "../basics/meter";
import { goBack, Page } from "../basics/page";
import { FactRow } from "../basics/rows";
import { DeleteStudyPrompt } from "../list/delete-study-prompt";
import { StateTag } from "../list/state-tag";
import { OutdatedBallots } from "../paper/outdated-ballots";
import type { StudyScreenProps } from "../shell/study-route";
import { MergeButton, PartCallout } from "../tablets/exchange-buttons";
import { CloseButton } from "./close-button";
import { StudyLinks } from "./study-links";

export function DetailScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const { study } = record;
  const { state } = study;
  const target = expectedAnswers(study);
  const { counted } = progressOf(record);

  return (
    <Page
      title={t("detail.title")}
      actions={
        <>
          <IconAction
            icon="content-copy"
            size={26}
            label={t("common.duplicate")}
            onPress={() =>
              router.navigate({ pathname: "/study/[id]/copy", params: { id: study.id } })
            }
          />
          <IconAction
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={() => setDeleting(true)}
          />
        </>
      }
    >
      <Surface>
        <AppText bold size="title" level={2}>
          {study.name || t("list.untitled")}
        </AppText>
        <View style={layout.wrap}>
          <StateTag state={state} />
          <AppText colour="softInk" style={layout.fill}>
            {t(`method.${study.method}.name`)}
          </AppText>
          <AppText bold size="large">
            {t("list.progress", { n: counted, target })}
          </AppText>
        </View>
        <Meter label={t("result.responses")} done={counted} total={target} />
        {state === "draft" && <Callout text={t("detail.draft")} />}
        {study.ballotsOutdated && takesAnswers(study) && <OutdatedBallots studyId={study.id} />}
        {isPart(study) && <PartCallout record={record} />}
        {!isPart(study) && state === "running" && answersMissing(record) === 0 && (
          <Callout tone="accent" text={t("detail.targetReached")} />
        )}
        <Button
          icon="play"
          label={t("detail.start")}
          disabled={!takesAnswers(study)}
          onPress={() =>
            router.navigate({ pathname: "/study/[id]/start", params: { id: study.id } })
          }
        />
        {!isPart(study) && takesAnswers(study) && sharesInForce(study).length > 0 && (
          <MergeButton record={record} />
        )}
        {!isPart(study) && (state === "running" || state === "closed") && (
          <CloseButton record={record} />
        )}
      </Surface>
      <StudyLinks study={study} />
      {state !== "draft" && (
        <Section title={t("detail.design")}>
          <Divided>
            {study.samples.map(({ id, label }, index) => (
              <FactRow
                key={id}
                label={t("setup.sample", { letter: sampleLetter(index) })}
                value={label}
              />
            ))}
            {designFacts(study).map(({ label, value }, index) => (
              <FactRow key={index} label={phrase(label)} value={phrase(value)} />
            ))}
          </Divided>
        </Section>
      )}
      {deleting && (
        <DeleteStudyPrompt study={study} onClose={() => setDeleting(false)} onDeleted={goBack} />
      )}
    </Page>
  );
}
