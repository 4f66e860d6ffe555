import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { goBack } from "@/lib/components/basics/page";
import { backToParent } from "@/lib/components/shell/back-to-parent";
import { CrashGuard } from "@/lib/components/shell/crash-guard";
import { useStackOptions } from "@/lib/components/shell/stack-options";
import { useAppSelector } from "@/lib/hooks/use-store";

export const unstable_settings = { anchor: "index" };

export default function LeaderLayout() {
  const screenOptions = useStackOptions();
  const locked = useAppSelector((state) => state.panel.lock !== null);
  const lastStudyId = useAppSelector((state) => state.panel.lastStudyId);

  useEffect(() => {
    if (lastStudyId !== null) router.navigate(`/study/${lastStudyId}`);
  }, [lastStudyId]);

  // The root stack keeps a removed screen for as long as it takes to fade out.
  if (locked) return null;
  return (
    <Stack
      screenOptions={screenOptions}
      screenListeners={backToParent}
      screenLayout={({ children }) => <CrashGuard onBack={goBack}>{children}</CrashGuard>}
    />
  );
}
