import type { EpochDay } from '@/core/common/dates';
import type { Comparator } from '@/core/market/benchmark';
import { returnsOver } from '@/core/funds/charts';
import type { Curve } from '@/core/market/growth';
import type { ChartLine } from './plot';

export type LabelledCurve = Pick<ChartLine, 'label' | 'curve'>;

/**
 * A curve's return over two or more of its days, with the benchmark's over as many of them as it has. `second` is another
 * measure of the same thing, such as its value before fees.
 */
export function returnLines(
  label: string,
  curve: Curve,
  days: readonly EpochDay[],
  benchmark: Comparator | null,
  second?: LabelledCurve,
): ChartLine[] {
  const own = returnsOver(curve, days);
  if (!own) return [];
  const lines: ChartLine[] = [{ label, curve: own, tone: 'accent' }];
  const secondReturns = second && returnsOver(second.curve, days);
  if (secondReturns) lines.push({ label: second.label, curve: secondReturns, tone: 'information' });
  const other = benchmark && returnsOver(benchmark.growth, days);
  if (other) {
    const { name, dividends } = benchmark;
    lines.push({ label: name, dividends, curve: other, tone: 'warning', startsLate: other.days[0] > own.days[0] });
  }
  return lines;
}
