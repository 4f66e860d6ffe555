import { StartScreen } from "@/lib/components/panel/start-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={StartScreen} />;
}
