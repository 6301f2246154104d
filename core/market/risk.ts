export const TRADING_DAYS_PER_YEAR = 252;
export const RISK_FREE_RATE = 0.02;

/** Below this, volatility is rounding noise, and a ratio over it means nothing. */
const FLAT_VOLATILITY = 1e-12;

/** All are fractions but `sharpe`, which is null for a curve that never moves. Drawdown is a positive size. */
export interface Performance {
  cumulativeReturn: number;
  annualisedReturn: number;
  volatility: number;
  maxDrawdown: number;
  sharpe: number | null;
}

/** A sample deviation needs two returns. */
export const MIN_DAILY_VALUES = 3;

function annualise(growthRatio: number, returnCount: number): number {
  return growthRatio ** (TRADING_DAYS_PER_YEAR / returnCount) - 1;
}

function annualVolatility(sum: number, sumOfSquares: number, returnCount: number): number {
  const sampleVariance = (sumOfSquares - (sum * sum) / returnCount) / (returnCount - 1);
  return Math.sqrt(Math.max(0, sampleVariance) * TRADING_DAYS_PER_YEAR);
}

function sharpeRatio(annualisedReturn: number, volatility: number): number | null {
  return volatility < FLAT_VOLATILITY ? null : (annualisedReturn - RISK_FREE_RATE) / volatility;
}

/** The five figures of `MIN_DAILY_VALUES` or more values on successive trading days, in one pass. */
export function performanceOf(daily: Float64Array): Performance {
  const returnCount = daily.length - 1;
  // Measured from the first day's ratio, a steady earner's returns do not cancel into noise.
  const firstRatio = daily[1] / daily[0];
  let previous = daily[0];
  let peak = previous;
  let lowestOverPeak = 1;
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 1; index <= returnCount; index++) {
    const value = daily[index];
    const deviation = value / previous - firstRatio;
    sum += deviation;
    sumOfSquares += deviation * deviation;
    if (value > peak) peak = value;
    else if (value < peak * lowestOverPeak) lowestOverPeak = value / peak;
    previous = value;
  }
  const growthRatio = previous / daily[0];
  const annualisedReturn = annualise(growthRatio, returnCount);
  const volatility = annualVolatility(sum, sumOfSquares, returnCount);
  return {
    cumulativeReturn: growthRatio - 1,
    annualisedReturn,
    volatility,
    maxDrawdown: 1 - lowestOverPeak,
    sharpe: sharpeRatio(annualisedReturn, volatility),
  };
}

/** How far each value stands below the peak before it, as a positive fraction. The start counts as a peak. */
export function drawdownsOf(values: Float64Array): Float64Array {
  let peak = 0;
  return values.map((value) => {
    if (value > peak) peak = value;
    return 1 - value / peak;
  });
}
