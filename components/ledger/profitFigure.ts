import { formatPercentChange } from '@/core/common/format';
import type { Fen } from '@/core/common/money';
import { moneyChange, type Figure } from '../ui/figures/figures';

/** A gain or a loss, with its percentage where it has one. */
export function profitFigure(profitFen: Fen | null, fraction: number | null, currency: string): Figure {
  const { text, tone } = moneyChange(profitFen, currency);
  return { text: fraction === null ? text : `${text} (${formatPercentChange(fraction)})`, tone };
}
