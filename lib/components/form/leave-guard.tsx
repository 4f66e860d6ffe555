import { useTranslation } from "react-i18next";
import { useLeaveGuard } from "@/lib/hooks/use-leave-guard";
import { useAppSelector } from "@/lib/hooks/use-store";
import { Prompt } from "../basics/prompt";

export function DiscardPrompt({ onKeep, onDiscard }: Record<"onKeep" | "onDiscard", () => void>) {
  const { t } = useTranslation();
  return (
    <Prompt
      title={t("setup.unsaved.title")}
      body={t("setup.unsaved.body")}
      closeLabel={t("setup.keepEditing")}
      onClose={onKeep}
      action={{ label: t("setup.discard"), danger: true, onPress: onDiscard }}
    />
  );
}

/** Asks before any way of leaving the screen drops what was typed. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  // The lock has no way of leaving.
  const locked = useAppSelector(({ panel }) => panel.lock !== null);
  const guard = useLeaveGuard(unsaved && !locked);
  return guard.asking && <DiscardPrompt onKeep={guard.stay} onDiscard={guard.leave} />;
}
