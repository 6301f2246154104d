import { indexAtOrAfter, indexAtOrBefore } from '../collections/sorted';

/** The share of the other values that lie strictly below this one of them, from 0 to 100. It takes two values. */
export function percentileAmong(ascending: ArrayLike<number>, value: number): number {
  return (100 * indexAtOrAfter(ascending, value)) / (ascending.length - 1);
}

/** The same, except that equal values share the middle of their places. */
export function midPercentileAmong(ascending: ArrayLike<number>, value: number): number {
  const middlePlace = (indexAtOrAfter(ascending, value) + indexAtOrBefore(ascending, value)) / 2;
  return (100 * middlePlace) / (ascending.length - 1);
}

/** The value that stands at a percentile. */
export function valueAtPercentile(ascending: ArrayLike<number>, percentile: number): number {
  return ascending[Math.round((percentile / 100) * (ascending.length - 1))];
}
