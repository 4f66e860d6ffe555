export { ChangePinScreen as default } from "@/lib/components/settings/change-pin-screen";
