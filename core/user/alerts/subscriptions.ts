import type { ValuationMeasure } from '../../market/gauges/valuation';
import { readTypedNumber } from '../../common/typedNumber';

export const ALERT_SWITCHES = ['managers', 'dividends', 'fearGreed'] as const;

export type AlertSwitch = (typeof ALERT_SWITCHES)[number];

export const MAX_INDEX_LEVELS = 10;

/** The alerts that a user subscribes to. A missing field means off. */
export interface AlertSubscriptions extends Partial<Record<AlertSwitch, boolean>> {
  /** Each level is packed into a string, so that two devices can add and remove levels without a conflict. */
  indexLevels?: string[];
}

export const alertPaths = {
  subscriptions: (uid: string): string => `users/${uid}/alertWishes/mine`,
  marks: (uid: string): string => `users/${uid}/alertMarks/mine`,
};

export interface IndexLevel {
  indexCode: string;
  measure: ValuationMeasure;
  percentile: number;
}

export function packLevel({ measure, percentile, indexCode }: IndexLevel): string {
  return [measure, percentile, indexCode].join(':');
}

export function unpackLevel(packed: string): IndexLevel {
  const [measure, percentile, ...code] = packed.split(':');
  return { measure: measure as ValuationMeasure, percentile: Number(percentile), indexCode: code.join(':') };
}

/** Null unless it is a whole number from 1 to 99. */
export function readPercentile(typed: string): number | null {
  const { scaled = 0 } = readTypedNumber(typed, 0, 'percent');
  return scaled >= 1 && scaled <= 99 ? scaled : null;
}
