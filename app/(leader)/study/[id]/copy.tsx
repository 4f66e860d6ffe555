import { CopyStudyScreen } from "@/lib/components/setup/setup-screens";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute allowsDraft screen={CopyStudyScreen} />;
}
