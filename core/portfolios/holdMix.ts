import { totalWeightBp, type Mix } from './mix';

/** Adds to `values` what `invested`, put into one fund on day `start`, has become on each day up to `end`. */
function addHolding(values: Float64Array, growth: Float64Array, start: number, end: number, invested: number): void {
  const units = invested / growth[start];
  for (let index = end; index > start; index--) values[index] += units * growth[index];
}

/**
 * Buys the mix with all of `values[start]`, and fills in its value on each day up to `end`. `growths` has the growth of
 * each fund of the mix on those same days.
 */
export function holdMix(
  values: Float64Array,
  mix: Mix,
  growths: readonly Float64Array[],
  start: number,
  end: number,
): void {
  const totalBp = totalWeightBp(mix);
  mix.forEach(({ weight }, fund) => addHolding(values, growths[fund], start, end, (values[start] * weight) / totalBp));
}
