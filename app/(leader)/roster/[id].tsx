export { PersonScreen as default } from "@/lib/components/roster/person-screen";
