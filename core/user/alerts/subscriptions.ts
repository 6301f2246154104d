import type { ValuationMeasure } from '../../market/gauges/valuation';
import { readTypedNumber } from '../../common/typedNumber';

export const ALERT_SWITCHES = ['managers', 'dividends', 'fearGreed'] as const;

export type AlertSwitch = (typeof ALERT_SWITCHES)[number];

export const MAX_INDEX_LEVELS = 10;

/** What a user has asked to be told. Whatever is absent is off. */
export interface AlertSubscriptions extends Partial<Record<AlertSwitch, boolean>> {
  /** Each is one text, so that two devices can add and remove them without undoing each other. */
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
