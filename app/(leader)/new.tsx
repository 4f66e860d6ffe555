import { Redirect, useLocalSearchParams } from "expo-router";
import { NewStudyScreen } from "@/lib/components/setup/setup-screens";
import { methodIdShape } from "@/lib/methods/table";

export default function Route() {
  const method = methodIdShape.safeParse(useLocalSearchParams().method).data;
  return method ? <NewStudyScreen method={method} /> : <Redirect href="/methods" />;
}
