import type { ConfigOf, MethodId, ViewOf } from "@/lib/methods/table";
import { conjoint } from "./conjoint";
import { duoTrio, pairedDifference, pairedPreference, triangle } from "./discrimination";
import { matching } from "./matching";
import { pairedComparison } from "./paired-comparison";
import type { MethodComponents } from "./parts";
import { qda } from "./qda";
import { ranking } from "./ranking";
import { scoring } from "./scoring";
import { sd } from "./sd";

const COMPONENTS: { [Id in MethodId]: MethodComponents<ConfigOf<Id>, ViewOf<Id>> } = {
  triangle,
  duo_trio: duoTrio,
  paired_difference: pairedDifference,
  paired_preference: pairedPreference,
  ranking,
  scoring,
  paired_comparison: pairedComparison,
  matching,
  sd,
  qda,
  conjoint,
};

export function componentsOf(id: MethodId): MethodComponents<ConfigOf, ViewOf> {
  return COMPONENTS[id];
}
