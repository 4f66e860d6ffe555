import { ResultsScreen } from "@/lib/components/results/results-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={ResultsScreen} />;
}
