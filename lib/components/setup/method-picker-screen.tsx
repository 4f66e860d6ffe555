import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { METHOD_IDS, methodOf } from "@/lib/methods/table";
import { Button } from "../basics/button";
import { Divided, Section } from "../basics/layout";
import { Page } from "../basics/page";
import { ActionRow } from "../basics/rows";
import { HintButton } from "../hints/hint-button";
import { componentsOf } from "../methods/table";

const FAMILIES = ["twoSamples", "severalSamples", "profiles"] as const;

export function MethodPickerScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("picker.title")}>
      <Button
        look="outlined"
        icon="compass-outline"
        label={t("wizard.link")}
        onPress={() => router.navigate("/wizard")}
      />
      {FAMILIES.map((family) => (
        <Section key={family} title={t(`picker.${family}`)}>
          <Divided>
            {METHOD_IDS.filter((method) => componentsOf(method).family === family).map((method) => (
              <ActionRow
                key={method}
                icon={componentsOf(method).icon}
                label={t(`method.${method}.name`)}
                detail={t(`method.${method}.summary`)}
                onPress={() => router.navigate({ pathname: "/new", params: { method } })}
                beside={
                  <HintButton id={methodOf(method).hint} topic={t(`method.${method}.name`)} />
                }
              />
            ))}
          </Divided>
        </Section>
      ))}
    </Page>
  );
}
