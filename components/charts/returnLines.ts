import type { EpochDay } from '@/core/common/dates';
import type { Benchmark } from '@/core/market/benchmark';
import { returnsOver } from '@/core/funds/charts';
import type { Curve } from '@/core/market/growth';
import type { ChartLine } from './plot';

/** A curve's return over two or more of its days, with the benchmark's if that reaches back as far. */
export function returnLines(
  label: string,
  curve: Curve,
  days: readonly EpochDay[],
  benchmark: Benchmark | null,
): ChartLine[] {
  const own = returnsOver(curve, days);
  const market = benchmark && returnsOver(benchmark.closes, days);
  const lines: (ChartLine | null)[] = [
    own && { label, curve: own, tone: 'accent' },
    market && { label: benchmark.name, curve: market, tone: 'warning' },
  ];
  return lines.filter((line) => line !== null);
}
