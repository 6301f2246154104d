import { totalWeightBp, type Mix } from './mix';

/** Adds a holding's worth on each day after `start`, when `stake` bought it, up to `end`. */
function addHolding(worth: Float64Array, growth: Float64Array, start: number, end: number, stake: number): void {
  const units = stake / growth[start];
  for (let index = end; index > start; index--) worth[index] += units * growth[index];
}

/** Buys the mix with all of `worth[start]`, and fills in its worth up to `end`. `growths` are its funds', on the same days. */
export function holdMix(
  worth: Float64Array,
  mix: Mix,
  growths: readonly Float64Array[],
  start: number,
  end: number,
): void {
  const totalBp = totalWeightBp(mix);
  mix.forEach(({ weight }, fund) => addHolding(worth, growths[fund], start, end, (worth[start] * weight) / totalBp));
}
