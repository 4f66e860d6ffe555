export { ListRoute as default } from "@/lib/components/list/list-route";
