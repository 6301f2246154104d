import { totalWeightBp, type Mix } from './mix';

/** Adds a holding's value on each day after `start`, when `invested` bought it, up to `end`. */
function addHolding(values: Float64Array, growth: Float64Array, start: number, end: number, invested: number): void {
  const units = invested / growth[start];
  for (let index = end; index > start; index--) values[index] += units * growth[index];
}

/** Buys the mix with all of `values[start]`, and fills in its value up to `end`. `growths` are its funds', on the same days. */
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
