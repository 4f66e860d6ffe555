import { useTranslation } from "react-i18next";
import type { Obstacle } from "@/lib/state/launch";
import { Button } from "../basics/button";
import { Explanation } from "../basics/explanation";
import { Page } from "../basics/page";

export function ObstaclePage({ obstacle, onRetry }: { obstacle: Obstacle; onRetry: () => void }) {
  const { t } = useTranslation();
  const mayPass = ["privateBrowsing", "database", "lock"].includes(obstacle);
  return (
    <Page title={t("app.name")} onBack={null}>
      <Explanation
        icon="alert-circle-outline"
        title={t(`obstacle.${obstacle}.title`)}
        body={t(`obstacle.${obstacle}.body`)}
      >
        {mayPass && <Button label={t("common.retry")} onPress={onRetry} />}
      </Explanation>
    </Page>
  );
}
