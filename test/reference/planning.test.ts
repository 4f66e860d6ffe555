import {
  panelPower,
  recommendedPanel,
  recommendedRounds,
} from "@/lib/methods/discrimination/planning";
import { LIKE_REFERENCE, ODD, PREFERRED, STRONGER } from "@/lib/methods/discrimination/tasks";
import { eachCase, expectClose } from "./cases";
import { FOR_DIFFERENCE, forSimilarity } from "./discrimination-cases";

const TASKS = {
  triangle: ODD,
  duotrio: LIKE_REFERENCE,
  oneSidedPaired: STRONGER,
  twoSided: PREFERRED,
};

eachCase("planning", ({ test: name, rounds, alpha, pd, people, ...expected }) => {
  const task = TASKS[name.replace("Similarity", "")];
  const config = name.endsWith("Similarity")
    ? forSimilarity(pd)
    : { ...FOR_DIFFERENCE, plannedEffect: 100 * pd };
  const plan = { config, alpha, rounds };
  expect(task.orders(config)).toHaveLength(expected.block);
  expectClose(panelPower(task, plan, people), expected.power);
  expect(recommendedPanel(task, plan)).toBe(expected.recommendedPeople);
  expect(recommendedRounds(task, plan, people)).toBe(expected.recommendedRounds);
});
