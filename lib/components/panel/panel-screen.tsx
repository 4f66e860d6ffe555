import { useOpenStudy } from "@/lib/hooks/use-open-study";
import { useStayAwake } from "@/lib/hooks/use-stay-awake";
import { useAppSelector } from "@/lib/hooks/use-store";
import type { PanelLock } from "@/lib/storage/repositories";
import { Booth } from "../booth/booth";
import { CrashGuard } from "../shell/crash-guard";
import { HandBack } from "./hand-back";
import { LeaderDesk } from "./leader-desk";
import { LockedKeying } from "./locked-keying";
import { SheetPage } from "./sheet-page";

/** The locked screens that need the study. Whatever is wrong with that, the PIN must still lead out. */
function Unattended({ lock, thanks }: { lock: PanelLock; thanks: boolean }) {
  const { record, fault } = useOpenStudy(lock.studyId);
  const handBack = <HandBack thanks={thanks} />;
  if (!record) return fault && handBack;
  return (
    <CrashGuard fallback={handBack}>
      {lock.mode === "booth" ? (
        <Booth record={record} lock={lock} thanks={thanks} />
      ) : (
        <LockedKeying record={record} />
      )}
    </CrashGuard>
  );
}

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
  if (phase.name === "leader") return <LeaderDesk lock={lock} />;
  return lock.mode ? (
    <Unattended lock={lock} thanks={phase.thanks} />
  ) : (
    <HandBack thanks={phase.thanks} />
  );
}
