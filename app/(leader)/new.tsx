import { Redirect, useLocalSearchParams } from "expo-router";
import { NewStudyScreen } from "@/lib/components/setup/setup-screens";
import { methodIdShape } from "@/lib/methods/table";
import { PRESETS } from "@/lib/records/wizard";

export default function Route() {
  const params = useLocalSearchParams();
  const method = methodIdShape.safeParse(params.method).data;
  const preset = Object.entries(PRESETS).find(([name]) => name === params.preset)?.[1];
  return method ? <NewStudyScreen method={method} preset={preset} /> : <Redirect href="/methods" />;
}
