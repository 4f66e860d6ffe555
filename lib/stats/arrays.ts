export function range(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function zeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

export function sum(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export function sumOfSquares(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value * value;
  return total;
}

export function columnSums(rows: readonly (readonly number[])[]): number[] {
  const totals = zeros(rows[0].length);
  for (const row of rows) {
    for (let column = 0; column < row.length; column++) totals[column] += row[column];
  }
  return totals;
}

/** Every [i, j] with i < j < count. */
export function indexPairs(count: number): [number, number][] {
  return range(count).flatMap((i) =>
    range(count - i - 1).map((step): [number, number] => [i, i + step + 1]),
  );
}
