import { useTranslation } from "react-i18next";
import type { OpenFault } from "@/lib/state/studies-slice";
import { Button } from "../basics/button";
import { Explanation } from "../basics/explanation";

/** Why a study, or the list of them, could not be opened. */
export function OpenFailure({ fault, onRetry }: { fault: OpenFault; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Explanation
      icon="file-alert-outline"
      title={t(`open.${fault}.title`)}
      body={t(`open.${fault}.body`)}
    >
      {fault === "failed" && <Button label={t("common.retry")} onPress={onRetry} />}
    </Explanation>
  );
}
