import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { readLog } from "@/lib/error-log";
import { exportLog } from "@/lib/state/export-thunks";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Explanation } from "../basics/explanation";
import { Surface } from "../basics/layout";
import { Page } from "../basics/page";

export function LogScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const log = readLog();
  if (log === "") {
    return (
      <Page title={t("log.title")}>
        <Explanation icon="check-circle-outline" title={t("log.empty")} body={t("log.about")} />
      </Page>
    );
  }
  return (
    <Page
      title={t("log.title")}
      footer={
        <Button
          icon="export-variant"
          label={t("log.share")}
          onPress={() => dispatch(exportLog())}
        />
      }
    >
      <AppText colour="softInk">{t("log.about")}</AppText>
      <Surface>
        <AppText selectable size="small">
          {log}
        </AppText>
      </Surface>
    </Page>
  );
}
