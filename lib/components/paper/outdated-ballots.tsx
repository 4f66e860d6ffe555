import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { keepOutdatedBallots } from "@/lib/state/paper-thunks";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";

/** Stands until the ballots are printed again, or the leader has put it away. */
export function OutdatedBallots({ studyId }: { studyId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Callout text={t("ballots.outdated")}>
      <Button
        look="outlined"
        label={t("ballots.noted")}
        onPress={() => dispatch(keepOutdatedBallots(studyId))}
      />
    </Callout>
  );
}
