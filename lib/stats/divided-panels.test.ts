import { array, integer } from "fast-check";
import { forAll } from "@/test/support/properties";
import { panelAnova } from "./anova";
import { range, sum } from "./arrays";
import { dividedChoiceP } from "./divided-panels";

const camps = (one, other) =>
  range(one + other).map((person) =>
    (person < one ? [2, 4, 6, 8] : [8, 6, 4, 2]).map(
      (mark, sample) => mark + Number(sample === person % 4),
    ),
  );

test("two camps get the Greenhouse–Geisser p of R's anova.mlm", () => {
  const { p, pDivided } = panelAnova(camps(9, 3));
  expect(p).toBeCloseTo(0.020591611162, 10);
  expect(pDivided).toBeCloseTo(0.0760479608592, 10);
});

test("people who disagree evenly are not divided", () =>
  expect(panelAnova(camps(12, 0)).pDivided).toBeNull());

test("a person's baseline changes nothing", () =>
  forAll(array(integer({ min: -90, max: 90 }), { minLength: 12, maxLength: 12 }), (baselines) => {
    const shifted = camps(9, 3).map((own, person) => own.map((mark) => mark + baselines[person]));
    expect(panelAnova(shifted).pDivided).toBeCloseTo(0.0760479608592, 10);
  }));

describe("choices between two", () => {
  const outOfFour = (rights) => rights.map((right) => ({ right, wrong: 4 - right }));

  test("people who can tell, among guessers, are not divided", () =>
    expect(dividedChoiceP(outOfFour([4, 4, 4, 4, 3, 3, 2, 2, 2, 1, 1, 0]))).toBeNull());

  test("the p counts every way that people's margins could have fallen", () =>
    forAll(array(integer({ min: 0, max: 4 }), { maxLength: 3 }), (others) => {
      const rights = [0, 0, 0, 0, 4, 4, ...others];
      const margins = rights.map((right) => 2 * right - 4);
      const ways = range(2 ** margins.length).map((signs) =>
        sum(margins.map((margin, person) => ((signs >> person) & 1 ? -margin : margin))),
      );
      const reaching = ways.filter((total) => total >= sum(margins)).length;
      expect(dividedChoiceP(outOfFour(rights))).toBeCloseTo(reaching / ways.length, 12);
    }));
});
