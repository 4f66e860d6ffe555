import { testEffect, variation, withoutDust } from "./anova";
import { sumOfSquares, zeros } from "./arrays";
import { studentizedRangeQuantile } from "./studentized-range";

/** A positive score favours the first sample. */
export interface Judgement {
  first: number;
  second: number;
  score: number;
}

/**
 * Scheffé's paired comparison of judgements[panelist][pair] over k samples: Ura's
 * variant where each panelist judged both orders of every pair, otherwise Nakaya's.
 */
export function scheffeAnalysis(
  judgements: readonly (readonly Judgement[])[],
  k: number,
  bothOrders: boolean,
  alpha: number,
) {
  const n = judgements.length;
  const orders = bothOrders ? 2 : 1;
  const sampleNets = zeros(k);
  const pairNets = zeros(k * k);
  let squares = 0;
  let grandSum = 0;
  let panelistNetSquares = 0;
  let panelistSumSquares = 0;
  const ownPreferences: number[][] = [];
  for (const sheet of judgements) {
    const nets = zeros(k);
    let sheetSum = 0;
    for (const { first, second, score } of sheet) {
      nets[first] += score;
      nets[second] -= score;
      if (first < second) pairNets[first * k + second] += score;
      else pairNets[second * k + first] -= score;
      sheetSum += score;
      squares += score * score;
    }
    nets.forEach((net, sample) => (sampleNets[sample] += net));
    panelistNetSquares += sumOfSquares(nets);
    panelistSumSquares += sheetSum * sheetSum;
    grandSum += sheetSum;
    ownPreferences.push(nets.map((net) => net / (orders * k)));
  }

  // Each sum of squares is worked out times `scale`, which keeps whole scores whole.
  const scale = orders * n * k * (k - 1);
  const main = (k - 1) * sumOfSquares(sampleNets);
  const mainByPanelist = n * (k - 1) * panelistNetSquares - main;
  const combination = k * (k - 1) * sumOfSquares(pairNets) - main;
  const order = bothOrders ? 2 * grandSum * grandSum : 0;
  const orderByPanelist = bothOrders ? 2 * n * panelistSumSquares - order : 0;
  const residual = scale * squares - main - mainByPanelist - combination - order - orderByPanelist;

  const totalDf = scale / 2;
  const combinationDf = ((k - 1) * (k - 2)) / 2;
  const errorDf = totalDf - n * (k - 1) - combinationDf - (bothOrders ? n : 0);
  const ss = (scaled: number) => withoutDust(scaled / scale, squares);
  const error = variation(ss(residual), errorDf);
  const effect = (scaled: number, df: number) => testEffect(ss(scaled), df, error);
  const divisor = orders * k * n;

  return {
    preferences: sampleNets.map((net) => net / divisor),
    /** The scale values that each panelist's judgements alone would give. */
    ownPreferences,
    effects: {
      main: effect(main, k - 1),
      mainByPanelist: effect(mainByPanelist, (k - 1) * (n - 1)),
      combination: effect(combination, combinationDf),
      ...(bothOrders && {
        order: effect(order, 1),
        orderByPanelist: effect(orderByPanelist, n - 1),
      }),
    },
    error,
    total: variation(squares, totalDf),
    yardstick: studentizedRangeQuantile(alpha, k, errorDf) * Math.sqrt(error.ms / divisor),
  };
}
