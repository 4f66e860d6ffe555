import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { useStayAwake } from "@/lib/hooks/use-stay-awake";
import { useAppSelector } from "@/lib/hooks/use-store";
import { HandBack } from "./hand-back";
import { LeaderDesk } from "./leader-desk";
import { SheetPage } from "./sheet-page";

export function PanelScreen() {
  const { lock, phase } = useAppSelector((state) => state.panel);
  useStayAwake();

  useEffect(() => {
    if (Platform.OS !== "android") return;
    // Back would otherwise leave the app for the home screen.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, []);

  if (!lock) return null;
  if (phase.name === "sheet") return <SheetPage sheet={phase.sheet} />;
  return phase.name === "leader" ? <LeaderDesk lock={lock} /> : <HandBack thanks={phase.thanks} />;
}
