export { LogScreen as default } from "@/lib/components/settings/log-screen";
