import { BallotsScreen } from "@/lib/components/paper/ballots-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={BallotsScreen} />;
}
