import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { panelNeeded, panelPower, WANTED_POWER } from "@/lib/methods/discrimination/analysis";
import type { DiscriminationStudy } from "@/lib/methods/discrimination/config";
import type { Task } from "@/lib/methods/discrimination/tasks";
import { percent, percentBeside } from "@/lib/study/figures";
import { isWholeWithin, PANELISTS } from "@/lib/study/limits";
import { Callout } from "../../basics/callout";

/** pd 30% in a two-way choice is a 65:35 split. */
export const splitOf = (pd: number) => `${50 + pd / 2}:${50 - pd / 2}`;

/** Never rounded up to the goal, or to a certainty. */
const powerText = (power: number) =>
  power >= 0.995 ? percent(Math.min(0.999, power), 1) : percentBeside(power, WANTED_POWER);

export function Planner({
  task,
  study: { config, alpha, targetPanelists: n, orderMode },
}: {
  task: Task;
  study: DiscriminationStudy;
}) {
  const { t } = useTranslation();
  const tail = task.tail(config);
  const needed = panelNeeded(task, config, alpha);
  const power = isWholeWithin(n, PANELISTS) ? panelPower(task, config, alpha, n) : null;
  const block = task.orders(config).length;
  const lines = [
    t(`planner.${tail}`, {
      pd: config.plannedEffect,
      split: splitOf(config.plannedEffect),
      limit: config.similarityLimit,
    }),
    power === null ? "" : t("planner.power", { n, power: powerText(power) }),
    t(needed > PANELISTS.max ? "planner.neededTooMany" : "planner.needed", {
      needed,
      max: PANELISTS.max,
    }),
    power !== null && orderMode === "balanced" && n % block !== 0
      ? t("planner.block", { block })
      : "",
  ];
  return (
    <View aria-live="polite">
      <Callout tone="accent" text={lines.filter(Boolean).join("\n")} />
    </View>
  );
}
