import { ExportScreen } from "@/lib/components/export/export-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={ExportScreen} />;
}
