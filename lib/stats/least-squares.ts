import { zeros } from "./arrays";

/** The coefficients that best fit y to the rows of a full-rank design, by the normal equations. */
export function leastSquares(
  design: readonly (readonly number[])[],
  y: readonly number[],
): number[] {
  const size = design[0].length;
  const system = Array.from({ length: size }, () => zeros(size + 1));
  design.forEach((row, observation) => {
    for (let i = 0; i < size; i++) {
      if (row[i] === 0) continue;
      for (let j = 0; j < size; j++) system[i][j] += row[i] * row[j];
      system[i][size] += row[i] * y[observation];
    }
  });

  // X′X is positive definite, so elimination needs no pivoting.
  for (let pivot = 0; pivot < size; pivot++) {
    const pivotRow = system[pivot];
    for (const row of system) {
      if (row === pivotRow) continue;
      const multiple = row[pivot] / pivotRow[pivot];
      for (let j = pivot; j <= size; j++) row[j] -= multiple * pivotRow[j];
    }
  }
  return system.map((row, i) => row[size] / row[i]);
}
