export { SettingsScreen as default } from "@/lib/components/settings/settings-screen";
