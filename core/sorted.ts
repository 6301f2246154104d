/** In ascending numbers, the index of the last one at or before the target, or -1. */
export function indexAtOrBefore(ascending: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ascending[middle] <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** In ascending integers, the index of the first one at or after the target, or the length. */
export function indexAtOrAfter(ascending: ArrayLike<number>, target: number): number {
  return indexAtOrBefore(ascending, target - 1) + 1;
}

export function nearest(ascending: readonly number[], target: number): number {
  const index = Math.max(0, indexAtOrBefore(ascending, target));
  const [before, after = before] = ascending.slice(index, index + 2);
  return target - before <= after - target ? before : after;
}
