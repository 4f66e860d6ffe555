import { ServingScreen } from "@/lib/components/serving/serving-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={ServingScreen} />;
}
