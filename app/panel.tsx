export { PanelScreen as default } from "@/lib/components/panel/panel-screen";
