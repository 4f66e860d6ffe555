import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { takeOver } from "@/lib/state/tablet-thunks";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Section, Surface } from "../basics/layout";
import { Prompt } from "../basics/prompt";

export function TakeOver({ studyId }: { studyId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <Section title={t("takeOver.title")}>
      <Surface>
        <AppText>{t("takeOver.body")}</AppText>
        <Button look="outlined" label={t("takeOver.action")} onPress={() => setAsking(true)} />
      </Surface>
      {asking && (
        <Prompt
          title={t("takeOver.confirmTitle")}
          body={t("takeOver.confirmBody")}
          onClose={() => setAsking(false)}
          action={{ label: t("takeOver.confirm"), onPress: () => dispatch(takeOver(studyId)) }}
        />
      )}
    </Section>
  );
}
