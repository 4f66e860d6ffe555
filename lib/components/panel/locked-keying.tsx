import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StudyRecord } from "@/lib/methods/table";
import { endKeying } from "@/lib/state/panel-thunks";
import { IconAction } from "../basics/button";
import { Keying } from "../paper/entry-screen";
import { LeaderGate } from "./leader-gate";

/** Paper entry, handed to an assistant. */
export function LockedKeying({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  if (leaving)
    return <LeaderGate topic="entry" judge={endKeying} onResume={() => setLeaving(false)} />;
  const lockAction = (
    <IconAction
      icon="lock-outline"
      size={22}
      label={t("entry.abandon")}
      onPress={() => setLeaving(true)}
    />
  );
  return <Keying locked record={record} lockAction={lockAction} />;
}
