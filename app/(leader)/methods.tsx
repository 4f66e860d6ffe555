export { MethodPickerScreen as default } from "@/lib/components/setup/method-picker-screen";
