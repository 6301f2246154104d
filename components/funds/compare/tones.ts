import type { Tone } from '@/constants/palettes';

/** Each of the compared keeps its colour in the list, the chart and the tables. */
export const COMPARED_TONES: readonly Tone[] = ['accent', 'warning', 'information', 'paid'];

/** The letter that heads its column, where a name would not fit. */
export function letterAt(place: number): string {
  return 'ABCD'[place];
}
