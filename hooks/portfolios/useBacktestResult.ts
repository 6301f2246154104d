import { useMemo } from 'react';
import type { Benchmark } from '@/core/market/benchmark';
import type { Backtest, BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { entryOfLink, type BacktestLink } from '@/core/portfolios/backtest/backtestEntry';
import { afterFeesOf, type AfterFees } from '@/core/portfolios/simulation/afterFees';
import { benchmarkResource } from '@/lib/market/resources';
import { useBacktest, type BacktestRun } from './useBacktest';
import { useResource } from '../common/useResources';
import type { ScreenData } from '../common/useScreenData';

export interface BacktestFigures {
  request: BacktestRequest;
  backtest: Backtest;
  afterFees: AfterFees;
  benchmark: Benchmark | null;
}

export interface BacktestResult extends BacktestRun {
  /** Null if the backtest cannot run. */
  figures: BacktestFigures | null;
}

export function useBacktestResult({ mix, from, to, rebalance }: BacktestLink): ScreenData<BacktestResult> {
  const entry = useMemo(() => entryOfLink({ mix, from, to, rebalance }), [mix, from, to, rebalance]);
  const { data: run, ...screen } = useBacktest(entry);
  const benchmark = useResource(benchmarkResource).data ?? null;
  const [request, backtest] = [run.request, run.outcome?.backtest];
  const figures = useMemo(
    () => (request && backtest ? { request, backtest, afterFees: afterFeesOf(backtest), benchmark } : null),
    [request, backtest, benchmark],
  );
  const isWaiting = run.missingCodes.length > 0 && (screen.isLoading || screen.hasFailed);
  return { ...screen, data: isWaiting ? undefined : { ...run, figures } };
}
