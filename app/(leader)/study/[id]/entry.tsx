import { EntryScreen } from "@/lib/components/paper/entry-screen";
import { StudyRoute } from "@/lib/components/shell/study-route";

export default function Route() {
  return <StudyRoute screen={EntryScreen} />;
}
