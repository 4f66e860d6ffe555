import { ALPHAS } from "./limits";

/** A fixed number of decimals, rounded half up, with a real minus sign and no "−0.00". */
export function decimal(value: number, digits = 2): string {
  // An exact half often arrives a hair short, as 1.005 does and as a computed 0.6875 can.
  const hair = 10 ** -(digits + 7);
  const text = (Math.abs(value) + hair).toFixed(digits);
  return value < 0 && Number(text) !== 0 ? `−${text}` : text;
}

export function signed(value: number, digits = 0): string {
  const text = decimal(value, digits);
  return Number(text) > 0 ? `+${text}` : text;
}

export function percent(proportion: number, digits = 0): string {
  return `${decimal(100 * proportion, digits)}%`;
}

/** A percentage with as many more decimals as it takes not to be mistaken for the threshold that it is judged by. */
export function percentBeside(proportion: number, threshold: number, digits = 0): string {
  const mistakable =
    proportion !== threshold && percent(proportion, digits) === percent(threshold, digits);
  return mistakable && digits < 6
    ? percentBeside(proportion, threshold, digits + 1)
    : percent(proportion, digits);
}

/** Three decimals, and more where three would round a p-value down onto a significance level. */
export function pFigure(p: number): string {
  if (p < 0.001) return "< 0.001";
  let digits = 3;
  const misleads = (alpha: number) => p > alpha && Number(decimal(p, digits)) <= alpha;
  while (digits < 10 && ALPHAS.some(misleads)) digits++;
  return decimal(p, digits);
}

export function pStatement(p: number): string {
  if (p > 1 - 1e-12) return "p = 1";
  return p < 0.001 ? `p ${pFigure(p)}` : `p = ${pFigure(p)}`;
}

/** Local time, in a form that spreadsheets read as a date. */
export function localTime(iso: string): string {
  const time = new Date(iso);
  const shifted = new Date(time.getTime() - time.getTimezoneOffset() * 60_000);
  return shifted.toISOString().slice(0, 19).replace("T", " ");
}
