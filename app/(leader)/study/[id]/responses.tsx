import { ResponsesScreen } from "@/lib/components/responses/responses-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={ResponsesScreen} />;
}
