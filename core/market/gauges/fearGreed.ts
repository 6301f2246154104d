import { curveOf, freshValueOn, type Curve } from '../growth';
import { roundScaled } from '../../common/money';
import { keysOf, mapValues } from '../../common/collections/records';
import { sum } from '../../common/math/sum';
import { PART_MEASURES, type GaugeInputs } from './fearGreedParts';
import { rollingPercentiles } from './percentiles';

export type FearGreedPart = keyof typeof PART_MEASURES;

export const FEAR_GREED_PARTS = keysOf(PART_MEASURES);

/** `market/fearGreed` holds it with its readings packed. */
export interface FearGreed<Series = Curve> {
  /** Whole numbers from 0 to 100. */
  fearGreed: Series;
  /** The percentiles behind the latest reading. A part that was left out of it is null. */
  parts: Record<FearGreedPart, number | null>;
}

/** The highest reading in each band. */
export const MAX_READING_BY_BAND = { extremeFear: 24, fear: 44, neutral: 55, greed: 75, extremeGreed: 100 };

export type Band = keyof typeof MAX_READING_BY_BAND;

const MIN_PARTS = 3;
const MIN_VALUES_IN_WINDOW = 250;

export function bandOf(reading: number): Band {
  return keysOf(MAX_READING_BY_BAND).find((band) => reading <= MAX_READING_BY_BAND[band]) ?? 'extremeGreed';
}

export function fearGreedOf(inputs: GaugeInputs): FearGreed {
  const percentiles = mapValues(PART_MEASURES, (measure) => rollingPercentiles(measure(inputs), MIN_VALUES_IN_WINDOW));
  const partsOn = (day: number): FearGreed['parts'] => mapValues(percentiles, (curve) => freshValueOn(curve, day));
  const fearGreed = curveOf(inputs.benchmark.close.days, (day) => {
    const present = Object.values(partsOn(day)).filter((part) => part !== null);
    return present.length < MIN_PARTS ? null : roundScaled(sum(present, Number) / present.length, 1);
  });
  return { fearGreed, parts: partsOn(fearGreed.days[fearGreed.days.length - 1]) };
}
