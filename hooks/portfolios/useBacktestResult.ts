import { useMemo } from 'react';
import type { Benchmark } from '@/core/market/benchmark';
import { entryOfLink, type BacktestLink } from '@/core/portfolios/backtest/backtestEntry';
import { benchmarkResource } from '@/lib/market/resources';
import { useBacktest, type BacktestRun } from './useBacktest';
import { useResource } from '../common/useResources';
import type { ScreenData } from '../common/useScreenData';

export interface BacktestResult extends BacktestRun {
  benchmark: Benchmark | null;
}

export function useBacktestResult({ mix, from, to, rebalance }: BacktestLink): ScreenData<BacktestResult> {
  const entry = useMemo(() => entryOfLink({ mix, from, to, rebalance }), [mix, from, to, rebalance]);
  const { data: run, ...screen } = useBacktest(entry);
  const benchmark = useResource(benchmarkResource).data ?? null;
  const isWaiting = run.missingCodes.length > 0 && (screen.isLoading || screen.hasFailed);
  return { ...screen, data: isWaiting ? undefined : { ...run, benchmark } };
}
