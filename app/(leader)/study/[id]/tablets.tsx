import { StudyRoute } from "@/lib/components/shell/study-route";
import { TabletsScreen } from "@/lib/components/tablets/tablets-screen";

export default function Route() {
  return <StudyRoute screen={TabletsScreen} />;
}
