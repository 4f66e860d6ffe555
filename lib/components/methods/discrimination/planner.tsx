import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { phrase } from "@/lib/i18n";
import type { DiscriminationConfig } from "@/lib/methods/discrimination/config";
import {
  largestPanel,
  neededCount,
  panelPower,
  panelSize,
  recommendedPanel,
  recommendedRounds,
  SMALLEST_PANEL,
  WANTED_POWER,
} from "@/lib/methods/discrimination/planning";
import type { Task } from "@/lib/methods/discrimination/tasks";
import { percent, percentBeside } from "@/lib/study/figures";
import { isWholeWithin, ROUNDS } from "@/lib/study/limits";
import { Button } from "../../basics/button";
import { Callout } from "../../basics/callout";
import { layout } from "../../basics/layout";
import type { PlannerProps } from "../parts";

/** pd 30% in a two-way choice is a 65:35 split. */
export const splitOf = (pd: number) => `${50 + pd / 2}:${50 - pd / 2}`;

/** Below this, a real difference is more often missed than found. */
const ALARMING_POWER = 0.5;

/** Never rounded up to the goal, or to a certainty. */
const powerText = (power: number) =>
  power >= 0.995 ? percent(Math.min(0.999, power), 1) : percentBeside(power, WANTED_POWER);

export function Planner({
  task,
  study,
  locked,
  onPlan,
}: PlannerProps<DiscriminationConfig> & { task: Task }) {
  const { t } = useTranslation();
  const { config, alpha, targetPanelists: n } = study;
  // While the rounds are being retyped the advice stays, so that the form does not jump.
  const rounds = isWholeWithin(study.rounds, ROUNDS) ? study.rounds : ROUNDS.min;
  const plan = useMemo(() => ({ config, alpha, rounds }), [config, alpha, rounds]);
  const best = useMemo(() => recommendedPanel(task, plan), [task, plan]);

  const tail = task.tail(config);
  const max = largestPanel(rounds);
  const power = isWholeWithin(n, { min: SMALLEST_PANEL, max }) ? panelPower(task, plan, n) : null;
  const isShort = power !== null && power < WANTED_POWER;
  const cannotShowSimilar = tail === "lower" && isShort && neededCount(task, plan, n) === null;
  const fewestRounds = isShort && !locked ? recommendedRounds(task, plan, n) : null;
  const size = phrase(panelSize(n, rounds));
  const lines = [
    t(`planner.${tail}`, {
      pd: config.plannedEffect,
      split: splitOf(config.plannedEffect),
      limit: config.similarityLimit,
      alpha: percent(alpha),
    }),
    n === 1 && t("planner.onePerson"),
    power !== null &&
      t(cannotShowSimilar ? "planner.tooSmall" : isShort ? "planner.tooLow" : "planner.enough", {
        size,
        power: powerText(power),
      }),
    tail === "both" && rounds > 1 && n !== 1 && t("planner.oneVote"),
    best === null
      ? fewestRounds === null && t("planner.noneFits", { max })
      : t(best === n ? "planner.isRecommended" : "planner.recommended", {
          n: best,
          power: powerText(panelPower(task, plan, best)),
        }),
    fewestRounds !== null &&
      t("planner.orRounds", {
        n,
        rounds: fewestRounds,
        power: powerText(panelPower(task, { ...plan, rounds: fewestRounds }, n)),
      }),
  ];
  const offers = [
    ...(best === null || best === n
      ? []
      : [{ label: t("planner.take", { n: best }), change: { targetPanelists: best } }]),
    ...(fewestRounds === null
      ? []
      : [
          {
            label: t("planner.takeRounds", { rounds: fewestRounds }),
            change: { rounds: fewestRounds },
          },
        ]),
  ];
  const isAlarming = n === 1 || cannotShowSimilar || (power !== null && power < ALARMING_POWER);
  return (
    <View aria-live="polite">
      <Callout tone={isAlarming ? "caution" : "accent"} text={lines.filter(Boolean).join("\n")}>
        {offers.length > 0 && (
          <View style={layout.wrap}>
            {offers.map(({ label, change }) => (
              <Button key={label} look="outlined" label={label} onPress={() => onPlan(change)} />
            ))}
          </View>
        )}
      </Callout>
    </View>
  );
}
