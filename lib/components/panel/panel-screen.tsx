import { useStayAwake } from "@/lib/hooks/use-stay-awake";
import { useAppSelector } from "@/lib/hooks/use-store";
import { HandBack } from "./hand-back";
import { LeaderDesk } from "./leader-desk";
import { SheetPage } from "./sheet-page";

export function PanelScreen() {
  const lock = useAppSelector(({ panel }) => panel.lock);
  // The sheet's parts follow its marks by themselves.
  const phase = useAppSelector(
    ({ panel }) => panel.phase,
    (before, after) => before === after || (before.name === "sheet" && after.name === "sheet"),
  );
  useStayAwake();

  if (!lock) return null;
  if (phase.name === "sheet") return <SheetPage />;
  return phase.name === "leader" ? <LeaderDesk lock={lock} /> : <HandBack thanks={phase.thanks} />;
}
