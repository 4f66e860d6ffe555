import { decimal, percentBeside, pStatement, signed } from "./figures";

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
