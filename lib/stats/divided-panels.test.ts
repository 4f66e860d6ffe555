import { array, integer } from "fast-check";
import { forAll } from "@/test/support/properties";
import { range, sum } from "./arrays";
import { chanceOfAtLeast, isDivided, marginChances } from "./divided-panels";

describe("choices between two", () => {
  const outOfFour = (rights) => rights.map((right) => ({ right, wrong: 4 - right }));

  test("people who can tell, among guessers, are not divided", () =>
    expect(isDivided(outOfFour([4, 4, 4, 4, 3, 3, 2, 2, 2, 1, 1, 0]))).toBe(false));

  test("the p counts every way that people's margins could have fallen", () =>
    forAll(array(integer({ min: 0, max: 4 }), { maxLength: 3 }), (others) => {
      const rights = [0, 0, 0, 0, 4, 4, ...others];
      const margins = rights.map((right) => 2 * right - 4);
      const ways = range(2 ** margins.length).map((signs) =>
        sum(margins.map((margin, person) => ((signs >> person) & 1 ? -margin : margin))),
      );
      const reaching = ways.filter((total) => total >= sum(margins)).length;
      expect(isDivided(outOfFour(rights))).toBe(true);
      expect(chanceOfAtLeast(marginChances(outOfFour(rights)), sum(rights))).toBeCloseTo(
        reaching / ways.length,
        12,
      );
    }));
});
