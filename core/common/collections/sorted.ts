/** How many of the ascending numbers are below the target, or with `orEqual` not above it. */
function countUpTo(ascending: ArrayLike<number>, target: number, orEqual: boolean): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (orEqual ? ascending[middle] <= target : ascending[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** In ascending numbers, the index of the last one at or before the target, or -1. */
export function indexAtOrBefore(ascending: ArrayLike<number>, target: number): number {
  return countUpTo(ascending, target, true) - 1;
}

/** In ascending numbers, the index of the first one at or after the target, or the length. */
export function indexAtOrAfter(ascending: ArrayLike<number>, target: number): number {
  return countUpTo(ascending, target, false);
}

export function nearest(ascending: readonly number[], target: number): number {
  const index = Math.max(0, indexAtOrBefore(ascending, target));
  const [before, after = before] = ascending.slice(index, index + 2);
  return target - before <= after - target ? before : after;
}
