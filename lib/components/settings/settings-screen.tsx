import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/device/toast";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { changeSettings, eraseEverything } from "@/lib/state/settings-thunks";
import { percent } from "@/lib/study/figures";
import { ALPHAS, PANELISTS } from "@/lib/study/limits";
import { checkNumber } from "@/lib/study/problems";
import { parseWholeNumber } from "@/lib/study/typed-text";
import { version } from "@/package.json";
import { Divided, Section } from "../basics/layout";
import { Page } from "../basics/page";
import { Prompt } from "../basics/prompt";
import { ActionRow, FactRow } from "../basics/rows";
import { EntryPrompt } from "../form/entry-prompt";
import { namedOptions } from "../form/named-options";
import { UnsavedAnswers } from "../files/unsaved-answers";
import { BackupSection } from "./backup-section";
import { ChoiceRow } from "./choice-row";

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { defaultAlpha, defaultPanelists, theme } = useAppSelector((state) => state.settings);
  const hasPin = useAppSelector((state) => state.pin.exists);
  const [asking, setAsking] = useState<"panelists" | "resetPin" | "eraseAll" | null>(null);
  const close = () => setAsking(null);

  async function erase() {
    if (await dispatch(eraseEverything())) showToast(t("settings.erased"));
    close();
  }

  return (
    <Page title={t("settings.title")}>
      <Section title={t("settings.defaults")}>
        <Divided>
          <ChoiceRow
            label={t("field.alpha")}
            options={ALPHAS.map((value) => ({ value, label: percent(value) }))}
            value={defaultAlpha}
            onChange={(value) => dispatch(changeSettings({ defaultAlpha: value }))}
          />
          <ActionRow
            label={t("field.target")}
            value={t("unit.people", { n: defaultPanelists })}
            onPress={() => setAsking("panelists")}
          />
        </Divided>
      </Section>
      <Section title={t("settings.display")}>
        <Divided>
          <ChoiceRow
            label={t("settings.theme")}
            options={namedOptions("system", "light", "dark")}
            value={theme}
            onChange={(value) => dispatch(changeSettings({ theme: value }))}
          />
        </Divided>
      </Section>
      <Section title={t("settings.pin")}>
        <Divided>
          <ActionRow
            label={t(hasPin ? "settings.changePin" : "settings.setPin")}
            onPress={() => router.navigate("/settings/pin")}
          />
          {hasPin && (
            <ActionRow
              label={t("pin.forgotten")}
              detail={t("settings.resetPin.detail")}
              onPress={() => setAsking("resetPin")}
            />
          )}
        </Divided>
      </Section>
      <BackupSection />
      <Section title={t("settings.about")}>
        <Divided>
          <ActionRow
            label={t("licences.title")}
            onPress={() => router.navigate("/settings/licences")}
          />
          <ActionRow label={t("log.title")} onPress={() => router.navigate("/settings/log")} />
          <FactRow label={t("settings.version")} value={version} />
        </Divided>
      </Section>
      <Divided>
        <ActionRow
          danger
          label={t("settings.eraseAll.label")}
          onPress={() => setAsking("eraseAll")}
        />
      </Divided>

      {asking === "panelists" && (
        <EntryPrompt
          title={t("settings.defaults")}
          label={t("field.target")}
          inputMode="numeric"
          initial={String(defaultPanelists)}
          actionLabel={t("common.save")}
          faultOf={(text) =>
            checkNumber("panelists", parseWholeNumber(text), PANELISTS).at(0)?.message
          }
          onAccept={(text) =>
            dispatch(changeSettings({ defaultPanelists: parseWholeNumber(text) }))
          }
          onClose={close}
        />
      )}
      {(asking === "resetPin" || asking === "eraseAll") && (
        <Prompt
          title={t(`settings.${asking}.title`)}
          body={t(`settings.${asking}.body`)}
          onClose={close}
          action={{ label: t("settings.confirmErase"), danger: true, onPress: erase }}
        >
          <UnsavedAnswers />
        </Prompt>
      )}
    </Page>
  );
}
