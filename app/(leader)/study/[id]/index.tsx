import { DetailScreen } from "@/lib/components/detail/detail-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute allowsDraft screen={DetailScreen} />;
}
