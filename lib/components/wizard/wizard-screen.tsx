import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { methodOf, type MethodId } from "@/lib/methods/table";
import { stepAfter, type Choice, type Preset } from "@/lib/records/wizard";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Divided, layout, Section, Surface } from "../basics/layout";
import { goBack, Page } from "../basics/page";
import { ActionRow } from "../basics/rows";
import { HintButton } from "../hints/hint-button";

function Suggestion({
  method,
  preset,
  main,
}: {
  method: MethodId;
  preset?: Preset;
  main?: boolean;
}) {
  const { t } = useTranslation();
  const name = t(`method.${method}.name`);
  return (
    <Section title={t(main ? "wizard.recommended" : "wizard.alternative")}>
      <Surface>
        <View style={layout.row}>
          <AppText bold size="title" level={3} style={layout.shrink}>
            {name}
          </AppText>
          <HintButton id={methodOf(method).hint} topic={name} />
        </View>
        <AppText>{t(`method.${method}.why`)}</AppText>
        {preset && main && <Callout tone="accent" text={t(`wizard.preset.${preset}`)} />}
        <Button
          look={main ? "main" : "outlined"}
          label={t(main ? "wizard.use" : "wizard.useAlternative")}
          onPress={() => router.navigate({ pathname: "/new", params: { method, preset } })}
        />
      </Surface>
    </Section>
  );
}

export function WizardScreen() {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Choice[]>([]);
  const step = stepAfter(choices);
  const back = choices.length === 0 ? goBack : () => setChoices(choices.slice(0, -1));

  return (
    <Page title={t("wizard.title")} onBack={back} contentKey={choices.length}>
      {"branches" in step ? (
        <>
          <View style={styles.question}>
            <AppText bold colour="accentInk">
              {t("wizard.step", { n: choices.length + 1 })}
            </AppText>
            <AppText bold size="title" level={2}>
              {t(`wizard.question.${step.topic}`)}
            </AppText>
          </View>
          <Divided>
            {step.branches.map(([choice]) => (
              <ActionRow
                key={choice}
                icon="chevron-right"
                label={t(`wizard.choice.${choice}`)}
                detail={t(`wizard.example.${choice}`)}
                onPress={() => setChoices([...choices, choice])}
              />
            ))}
          </Divided>
        </>
      ) : (
        <>
          <Suggestion main method={step.method} preset={step.preset} />
          <Suggestion method={step.alternative} preset={step.preset} />
          <Section title={t("wizard.yourAnswers")}>
            <Surface>
              <AppText>
                {choices.map((choice) => `・${t(`wizard.choice.${choice}`)}`).join("\n")}
              </AppText>
            </Surface>
          </Section>
        </>
      )}
      {choices.length > 0 && (
        <Button look="plain" icon="arrow-left" label={t("wizard.previous")} onPress={back} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  question: { gap: 4, paddingHorizontal: 4, paddingVertical: 16 },
});
