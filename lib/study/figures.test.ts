import { integer } from "fast-check";
import { forAll } from "@/test/support/properties";
import { decimal, percent, percentBeside, pStatement, signed } from "./figures";

test.each([
  [0.018758, "p = 0.019"],
  [0.0004, "p < 0.001"],
  [1, "p = 1"],
  [0.0496, "p = 0.050"],
  [0.050271, "p = 0.0503"],
  [0.01004, "p = 0.01004"],
])("%d reads as %s, on the same side of each level as it is", (p, text) =>
  expect(pStatement(p)).toBe(text),
);

test("a half rounds up, even where floating point leaves it a hair short", () => {
  expect([decimal(1.005), decimal(-8.345), percent(0.285), pStatement(0.6875 - 1e-15)]).toEqual([
    "1.01",
    "−8.35",
    "29%",
    "p = 0.688",
  ]);
  forAll(integer({ min: 0, max: 10_000_000 }), (cents) => {
    expect(Number(decimal((cents + 0.5) / 100))).toBe((cents + 1) / 100);
    expect(Number(decimal((cents + 0.4999) / 100))).toBe(cents / 100);
  });
});

test("a value that rounds to zero has no sign", () => {
  expect([decimal(-0.001), signed(0.001, 2), signed(-1.5, 1), signed(2)]).toEqual([
    "0.00",
    "0.00",
    "−1.5",
    "+2",
  ]);
});

test.each([
  [0.3972, 0, "40%"],
  [0.2996, 0.3, "29.96%"],
  [0.304, 0.3, "30.4%"],
  [0.003, 0, "0.3%"],
  [0, 0, "0%"],
])("%d beside a threshold of %d reads as %s", (share, threshold, text) =>
  expect(percentBeside(share, threshold)).toBe(text),
);
