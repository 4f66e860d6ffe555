import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DiscriminationConfig } from "@/lib/methods/discrimination/config";
import {
  largestPanel,
  panelPower,
  recommendedPanel,
  SMALLEST_PANEL,
  WANTED_POWER,
} from "@/lib/methods/discrimination/planning";
import type { Task } from "@/lib/methods/discrimination/tasks";
import { percent, percentBeside } from "@/lib/study/figures";
import { isWholeWithin, ROUNDS } from "@/lib/study/limits";
import { Button } from "../../basics/button";
import { Callout } from "../../basics/callout";
import type { PlannerProps } from "../parts";

/** pd 30% in a two-way choice is a 65:35 split. */
export const splitOf = (pd: number) => `${50 + pd / 2}:${50 - pd / 2}`;

/** Never rounded up to the goal, or to a certainty. */
const powerText = (power: number) =>
  power >= 0.995 ? percent(Math.min(0.999, power), 1) : percentBeside(power, WANTED_POWER);

export function Planner({
  task,
  study,
  onTarget,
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
  const isTooSmall = n === 1 || (power !== null && power < WANTED_POWER);
  const size = t(rounds > 1 ? "planner.sizeInRounds" : "planner.size", { n, rounds });
  const lines = [
    t(`planner.${tail}`, {
      pd: config.plannedEffect,
      split: splitOf(config.plannedEffect),
      limit: config.similarityLimit,
      alpha: percent(alpha),
    }),
    n === 1 && t("planner.onePerson"),
    power !== null &&
      t(isTooSmall ? "planner.tooLow" : "planner.enough", { size, power: powerText(power) }),
    tail === "both" && rounds > 1 && n !== 1 && t("planner.oneVote"),
    best === null
      ? t("planner.noneFits", { max })
      : t(best === n ? "planner.isRecommended" : "planner.recommended", {
          n: best,
          power: powerText(panelPower(task, plan, best)),
        }),
  ];
  return (
    <View aria-live="polite">
      <Callout tone={isTooSmall ? "caution" : "accent"} text={lines.filter(Boolean).join("\n")}>
        {best !== null && best !== n && (
          <Button
            look="outlined"
            label={t("planner.take", { n: best })}
            onPress={() => onTarget(best)}
            style={styles.take}
          />
        )}
      </Callout>
    </View>
  );
}

const styles = StyleSheet.create({
  take: { alignSelf: "flex-start" },
});
