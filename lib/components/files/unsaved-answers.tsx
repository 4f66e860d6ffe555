import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { countAnswersInNoBackup } from "@/lib/state/backup-thunks";
import { Callout } from "../basics/callout";

/** Before a deletion: the answers, of one study or of all, that no backup could bring back. */
export function UnsavedAnswers({ studyId }: { studyId?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [n, setCount] = useState(0);
  useEffect(
    () => void dispatch(countAnswersInNoBackup(studyId)).then(setCount),
    [dispatch, studyId],
  );
  return n > 0 && <Callout text={t("backup.leftOut", { n })} />;
}
