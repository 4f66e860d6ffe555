import { LabelsScreen } from "@/lib/components/paper/labels-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={LabelsScreen} />;
}
