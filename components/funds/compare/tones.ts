import type { Tone } from '@/constants/palettes';

/** Each of the compared keeps its colour in its column's heading and in the charts. */
export const COMPARED_TONES: readonly Tone[] = ['accent', 'warning', 'information', 'paid'];
