import { METHOD_IDS, methodOf } from "@/lib/methods/table";
import { PRESETS, stepAfter, WIZARD } from "./wizard";

const walk = (step, choices = []) =>
  "branches" in step
    ? [
        { step, choices },
        ...step.branches.flatMap(([choice, next]) => walk(next, [...choices, choice])),
      ]
    : [{ advice: step, choices }];
const PATHS = walk(WIZARD).filter(({ advice }) => advice);
const SAMPLES = { two: [2, 2], threeToEight: [3, 8], nineOrTen: [9, 10], threeToTen: [3, 10] };

test("every path has three to five questions and a different alternative", () => {
  for (const { advice, choices } of PATHS) {
    expect(choices.length).toBeGreaterThanOrEqual(3);
    expect(choices.length).toBeLessThanOrEqual(5);
    expect(advice.alternative).not.toBe(advice.method);
  }
});

test("every method is recommended somewhere", () => {
  expect(new Set(PATHS.map(({ advice }) => advice.method))).toEqual(new Set(METHOD_IDS));
});

test("no path offers a method that cannot take its samples", () => {
  for (const { advice, choices } of PATHS.filter((path) => path.choices[1] in SAMPLES)) {
    const [fewest, most] = SAMPLES[choices[1]];
    for (const method of [advice.method, advice.alternative]) {
      const { min, max } = methodOf(method).sampleCount;
      expect([choices, method, min <= fewest && most <= max]).toEqual([choices, method, true]);
    }
  }
});

test("every question can change the advice", () => {
  for (const { step } of walk(WIZARD).filter((node) => node.step)) {
    expect(new Set(step.branches.map(([, next]) => JSON.stringify(next))).size).toBeGreaterThan(1);
  }
});

test.each([
  ["difference two noReference untrained", "triangle"],
  ["difference two reference", "duo_trio"],
  ["difference threeToEight reference", "matching"],
  ["difference two noReference trained intensity", "paired_difference"],
  ["unnoticed oneAttribute noReference", "paired_difference"],
  ["unnoticed anyAttribute untrained noReference", "triangle"],
])("%s leads to %s", (choices, method) =>
  expect(stepAfter(choices.split(" ")).method).toBe(method),
);

test("the advice is a similarity test exactly where the goal is to go unnoticed", () => {
  for (const { advice, choices } of PATHS)
    expect(PRESETS[advice.preset]?.purpose === "similarity").toBe(choices[0] === "unnoticed");
});
