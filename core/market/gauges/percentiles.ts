import { epochDay, isoDate, plusMonths, type EpochDay } from '../../common/dates';
import { curveOf, type Curve } from '../growth';
import { percentileAmong } from '../../common/math/percentile';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';

const WINDOW_MONTHS = 120;

// Every series asks about the same few thousand days, and the calendar arithmetic is most of a percentile's cost.
const windowStarts = new Map<EpochDay, EpochDay>();

/** The ten-year window is the dates after this one. */
function windowStart(day: EpochDay): EpochDay {
  const start = windowStarts.get(day) ?? epochDay(plusMonths(isoDate(day), -WINDOW_MONTHS));
  windowStarts.set(day, start);
  return start;
}

/** Each value's percentile in the ten years up to its own day, so that no point knows of a later one. */
export function rollingPercentiles({ days, values }: Curve, fewestValues = 2): Curve {
  const window: number[] = [];
  let oldest = 0;
  return curveOf(days, (day, row) => {
    window.splice(indexAtOrAfter(window, values[row]), 0, values[row]);
    for (const start = windowStart(day); days[oldest] <= start; oldest++)
      window.splice(indexAtOrAfter(window, values[oldest]), 1);
    return window.length < fewestValues ? null : percentileAmong(window, values[row]);
  });
}

/** The values of the latest window, ascending. */
export function latestWindow({ days, values }: Curve): Float64Array {
  return Float64Array.from(values)
    .slice(indexAtOrBefore(days, windowStart(days[days.length - 1])) + 1)
    .sort();
}

/** The date that a history starts on, when that makes its latest window shorter than ten years. */
export function shortHistorySince({ days }: Curve): string | null {
  return days.length > 0 && days[0] > windowStart(days[days.length - 1]) ? isoDate(days[0]) : null;
}

const VALUE_LEVELS = ['veryCheap', 'cheap', 'fair', 'expensive', 'veryExpensive'] as const;

export type ValueLevel = (typeof VALUE_LEVELS)[number];

/** A percentile in words, by fifths. A high price ratio is expensive, but a high yield is cheap. */
export function valueLevelOf(percentile: number, measure: 'ratio' | 'yield'): ValueLevel {
  const pricePercentile = measure === 'ratio' ? percentile : 100 - percentile;
  return VALUE_LEVELS[Math.min(VALUE_LEVELS.length - 1, Math.floor(pricePercentile / 20))];
}
