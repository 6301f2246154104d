import { useMemo } from 'react';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import {
  commonHistory,
  runBacktest,
  testableFund,
  type BacktestOutcome,
  type BacktestRequest,
  type DateRange,
} from '@/core/portfolios/backtest/backtest';
import { rangeOfEntry, requestOfEntry, type BacktestEntry } from '@/core/portfolios/backtest/backtestEntry';
import { useFundMarkets } from '../market/useFundMarkets';
import { useNow } from '../common/useNow';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface BacktestRun {
  /** A fund's name, or its code until that is known. */
  nameOf: (fundCode: string) => string;
  today: IsoDate;
  /** Funds of the mix whose history is not at hand. */
  missingCodes: string[];
  common: DateRange | null;
  range: DateRange;
  request: BacktestRequest | null;
  /** Null while a date cannot be read or a fund is missing. */
  outcome: BacktestOutcome | null;
}

/** A run costs a few milliseconds, so the form makes one at every keystroke and always knows what is wrong. */
export function useBacktest(entry: BacktestEntry): ScreenData<BacktestRun> & { data: BacktestRun } {
  const today = shanghaiDate(useNow());
  const { data: markets, ...state } = useFundMarkets(entry.weights.map((weight) => weight.fundCode));
  const testable = useMemo(
    () => new Map([...markets].map(([code, { fund, calendar }]) => [code, testableFund(fund, calendar)])),
    [markets],
  );

  const data = useMemo((): BacktestRun => {
    const codes = entry.weights.map((weight) => weight.fundCode);
    const funds = codes.flatMap((code) => testable.get(code) ?? []);
    const missingCodes = codes.filter((code) => !testable.has(code));
    const common = commonHistory(funds);
    const range = rangeOfEntry(entry, common, today);
    const request = requestOfEntry(entry, range);
    return {
      nameOf: (code) => markets.get(code)?.fund.name ?? code,
      today,
      missingCodes,
      common,
      range,
      request,
      outcome: request && missingCodes.length === 0 ? runBacktest(request, funds) : null,
    };
  }, [entry, markets, testable, today]);

  return { ...useScreenData({ ...state, data }, { funds: [...markets.values()].map((market) => market.fund) }), data };
}
