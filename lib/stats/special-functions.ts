const PRECISION = 1e-15;
const MAX_TERMS = 2000;
const LOG_SQRT_TWO_PI = 0.5 * Math.log(2 * Math.PI);

/** Stirling's series, after stepping x up to where five terms reach double precision. */
function logGamma(x: number): number {
  let stepped = 1;
  for (; x < 15; x++) stepped *= x;
  const r = 1 / (x * x);
  const series = (1 / 12 - r * (1 / 360 - r * (1 / 1260 - r * (1 / 1680 - r / 1188)))) / x;
  return (x - 0.5) * Math.log(x) - x + LOG_SQRT_TWO_PI + series - Math.log(stepped);
}

/** The regularized upper incomplete gamma function Q(a, x). */
export function gammaUpper(a: number, x: number): number {
  if (x <= 0) return 1;
  const scale = Math.exp(a * Math.log(x) - x - logGamma(a));

  if (x < a + 3) {
    let term = 1 / a;
    let series = term;
    for (let i = 1; term > series * PRECISION; i++) {
      term *= x / (a + i);
      series += term;
    }
    return 1 - scale * series;
  }

  // Legendre's continued fraction, evaluated forwards by Lentz's method.
  let fraction = x + 1 - a;
  let upper = fraction;
  let lower = 0;
  for (let i = 1; i < MAX_TERMS; i++) {
    const numerator = i * (a - i);
    const denominator = x + 2 * i + 1 - a;
    lower = 1 / (denominator + numerator * lower);
    upper = denominator + numerator / upper;
    fraction *= upper * lower;
    if (Math.abs(upper * lower - 1) < PRECISION) break;
  }
  return scale / fraction;
}

/** The regularized incomplete beta function I_x(a, b). */
export function betaLower(x: number, a: number, b: number): number {
  if (x <= 0) return 0;
  if (x >= 1) return 1;
  // The continued fraction converges quickly only on the near side of the mean.
  return x * (a + b + 2) < a + 1 ? betaNearTail(x, a, b) : 1 - betaNearTail(1 - x, b, a);
}

function betaNearTail(x: number, a: number, b: number): number {
  const logBeta = logGamma(a) + logGamma(b) - logGamma(a + b);
  const scale = Math.exp(a * Math.log(x) + b * Math.log1p(-x) - logBeta) / a;
  let fraction = 1;
  let upper = 1;
  let lower = 0;
  for (let i = 1; i < MAX_TERMS; i++) {
    const m = i >> 1;
    const numerator =
      (x * (i & 1 ? -(a + m) * (a + b + m) : m * (b - m))) / ((a + i - 1) * (a + i));
    lower = 1 / (1 + numerator * lower);
    upper = 1 + numerator / upper;
    fraction *= upper * lower;
    if (Math.abs(upper * lower - 1) < PRECISION) break;
  }
  return scale / fraction;
}
