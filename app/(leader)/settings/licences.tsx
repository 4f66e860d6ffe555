export { LicencesScreen as default } from "@/lib/components/settings/licences-screen";
