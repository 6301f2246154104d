/** Neighbours in a series differ little, so their differences make much shorter JSON. */
export function toDeltas(values: readonly number[]): number[] {
  const deltas = values.slice();
  for (let index = 1, count = deltas.length; index < count; index++) deltas[index] -= values[index - 1];
  return deltas;
}

/** Sums in place, because its input is always freshly parsed and a phone decodes thousands of points a screen. */
export function fromDeltas(deltas: number[]): number[] {
  for (let index = 1, count = deltas.length; index < count; index++) deltas[index] += deltas[index - 1];
  return deltas;
}
