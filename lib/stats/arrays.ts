export type Matrix = readonly (readonly number[])[];

export function range(length: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < length; index++) indexes.push(index);
  return indexes;
}

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return range(Math.ceil(items.length / size)).map((at) => items.slice(at * size, (at + 1) * size));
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

export function columnSums(rows: Matrix): number[] {
  const totals = zeros(rows[0].length);
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    for (let column = 0; column < row.length; column++) totals[column] += row[column];
  }
  return totals;
}

export function columnMeans(rows: Matrix): number[] {
  return columnSums(rows).map((total) => total / rows.length);
}

export function factorial(n: number): number {
  return n <= 1 ? 1 : n * factorial(n - 1);
}

/** The positions of the values, from the largest value down. Equal values keep their order. */
export function descendingOrder(values: readonly number[]): number[] {
  return range(values.length).sort((a, b) => values[b] - values[a] || a - b);
}

/** Every [i, j] with i < j < count. */
export function indexPairs(count: number): [number, number][] {
  const pairs: [number, number][] = [];
  for (let i = 0; i < count; i++) {
    for (let j = i + 1; j < count; j++) pairs.push([i, j]);
  }
  return pairs;
}
