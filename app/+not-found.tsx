import { Redirect } from "expo-router";
import { useAppSelector } from "@/lib/hooks/use-store";

export default function NotFound() {
  return <Redirect href={useAppSelector((state) => (state.panel.lock ? "/panel" : "/"))} />;
}
