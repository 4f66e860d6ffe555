export { RosterScreen as default } from "@/lib/components/roster/roster-screen";
