import type { Tone } from '@/constants/palettes';
import { formatPercentChange, formatYuanChange, shownBp } from '@/core/common/format';
import type { Fen } from '@/core/common/money';

/** A number as it is shown. */
export interface Figure {
  text: string;
  tone?: Tone;
}

export interface Fact extends Figure {
  label: string;
  /** Small print under the label, where there is room for it. */
  note?: string;
}

function toneOf(change: number | null): Tone {
  if (!change) return 'supporting';
  return change > 0 ? 'gain' : 'loss';
}

export function yuanChange(fen: Fen | null): Figure {
  return { text: formatYuanChange(fen), tone: toneOf(fen) };
}

export function percentChange(fraction: number | null): Figure {
  return { text: formatPercentChange(fraction), tone: toneOf(fraction && shownBp(fraction)) };
}
