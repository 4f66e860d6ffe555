/** Draws a whole number from 0 up to, but not including, `bound`. */
export type Draw = (bound: number) => number;

function scramble(value: number): number {
  value = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
  return (value ^ (value >>> 16)) >>> 0;
}

/** Each purpose has its own stream, so changing the codes never disturbs the orders. */
export function seededDraw(seed: number, purpose: string): Draw {
  let state = scramble(seed);
  for (const character of purpose) state = scramble(state + character.charCodeAt(0));
  return (bound) => {
    state = (state + 0x9e3779b9) >>> 0;
    return Math.floor((scramble(state) / 2 ** 32) * bound);
  };
}

export function shuffled<Item>(items: readonly Item[], draw: Draw): Item[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const picked = draw(last + 1);
    [result[last], result[picked]] = [result[picked], result[last]];
  }
  return result;
}
