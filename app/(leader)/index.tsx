export { StudyListScreen as default } from "@/lib/components/list/study-list-screen";
