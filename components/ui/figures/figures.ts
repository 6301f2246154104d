import type { Tone } from '@/constants/palettes';
import { formatPercentChange, formatMoneyChange, shownBp } from '@/core/common/format';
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

export function moneyChange(fen: Fen | null, currency?: string): Figure {
  return { text: formatMoneyChange(fen, currency), tone: toneOf(fen) };
}

export function percentChange(fraction: number | null): Figure {
  return { text: formatPercentChange(fraction), tone: toneOf(fraction && shownBp(fraction)) };
}
