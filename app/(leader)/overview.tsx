export { OverviewScreen as default } from "@/lib/components/overview/overview-screen";
