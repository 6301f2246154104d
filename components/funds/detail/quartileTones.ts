import type { Tone } from '@/constants/palettes';
import type { Quartile } from '@/core/funds/scores/peerRankings';

export const QUARTILE_TONES: Record<Quartile, Tone> = { 1: 'accent', 2: 'information', 3: 'supporting', 4: 'warning' };
