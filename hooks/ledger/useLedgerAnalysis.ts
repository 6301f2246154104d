import { useMemo } from 'react';
import { groupBy } from '@/core/common/collections/groupBy';
import type { IsoDate } from '@/core/common/dates';
import { YUAN } from '@/core/common/money';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import type { Position } from '@/core/ledger/accounting/position';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { dailyResultsOf, type DailyResults } from '@/core/ledger/reports/dailyResults';
import { lookThroughOf, type LookThrough } from '@/core/ledger/reports/lookThrough';
import {
  fundProfitsOn,
  profitCalendarOf,
  type FundProfit,
  type ProfitCalendar,
} from '@/core/ledger/reports/profitCalendar';
import { profitCurveOf } from '@/core/ledger/reports/profitCurve';
import { realReturnOf, type RealReturn } from '@/core/ledger/reports/realReturn';
import type { Curve } from '@/core/market/growth';
import { memoize } from '@/lib/common/memoize';
import { benchmarkResource, fundResource } from '@/lib/market/resources';
import { useAccountScope } from './useAccountScope';
import { useLedger, type LedgerView } from './useLedger';
import { allOf, useResource, useResources, type LoadState } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

/** Findings on the ledger, or on the account that the screen is narrowed to. Null when there is nothing to study. */
export type Analysis<Findings> = ScreenData<{ ledger: LedgerView; findings: Findings | null }>;

function useScopedLedger(): ScreenData<LedgerView> {
  return useLedger({ accountId: useAccountScope().accountId });
}

/** Dated by the NAVs alone, since no estimate enters these figures. */
function useAnalysis<Findings>(
  ledger: LedgerView | undefined,
  findings: Findings | null,
  state: LoadState,
): Analysis<Findings> {
  const { isLoading, hasFailed } = state;
  return useScreenData(
    { isLoading, hasFailed, data: ledger && !isLoading ? { ledger, findings } : undefined },
    { funds: ledger?.holdings.filter(({ unitsE2 }) => unitsE2 > 0).map(({ fund }) => fund) },
  );
}

// Kept with the trades, which outlive a ledger: each new estimate makes a new one, with the same positions.
const sharedDailyResults = memoize((_trades: LedgerTrade[], positions: Position[]) => dailyResultsOf(positions));
const sharedRealReturn = memoize(realReturnOf);
const sharedProfitCalendar = memoize(profitCalendarOf);
const sharedProfitCurve = memoize(profitCurveOf);

function useDailyResults(ledger: LedgerView | undefined): DailyResults | null {
  return ledger ? sharedDailyResults(ledger.trades, ledger.yuanPositions) : null;
}

/** Null until a yuan fund has been valued. */
export function useProfitCurve(ledger: LedgerView | undefined, period: Period): Curve | null {
  const results = useDailyResults(ledger);
  return results && sharedProfitCurve(results, PERIOD_MONTHS[period]);
}

export function useFundProfits({ yuanPositions }: LedgerView, date: IsoDate): FundProfit[] {
  const funds = useMemo(() => {
    const byFund = groupBy(yuanPositions, ({ market }) => market.fund);
    return [...byFund].map(([fund, positions]) => ({ fund, results: dailyResultsOf(positions) }));
  }, [yuanPositions]);
  return fundProfitsOn(funds, date);
}

export function useRealReturn(): Analysis<RealReturn> {
  const source = useScopedLedger();
  const benchmark = useResource(benchmarkResource);
  const results = useDailyResults(source.data);
  const findings = results && !benchmark.isLoading ? sharedRealReturn(results, benchmark.data ?? null) : null;
  return useAnalysis(source.data, findings, allOf(source, benchmark));
}

export function useProfitCalendar(): Analysis<ProfitCalendar> {
  const source = useScopedLedger();
  const results = useDailyResults(source.data);
  const calendar = results && sharedProfitCalendar(results);
  return useAnalysis(source.data, calendar?.day.size ? calendar : null, source);
}

export interface LookThroughView extends LookThrough {
  /** Funds whose reports could not be loaded, which is not the same as having none. */
  unreadCodes: string[];
}

export function useLookThrough(): Analysis<LookThroughView> {
  const source = useScopedLedger();
  const holdings = source.data?.holdings;
  const held = useMemo(
    () => holdings?.filter(({ marketValueFen, currency }) => marketValueFen && currency === YUAN) ?? [],
    [holdings],
  );
  const reports = useResources(held.map(({ fund }) => fundResource(fund.code)));
  const findings = useMemo(() => {
    const found = lookThroughOf(
      held.map(({ fund: { code, name, type }, marketValueFen }, place) => ({
        code,
        name,
        type,
        valueFen: marketValueFen ?? 0,
        stocks: reports.data[place]?.topHoldings ?? [],
      })),
    );
    return (
      found && { ...found, unreadCodes: held.flatMap(({ fund }, place) => (reports.data[place] ? [] : fund.code)) }
    );
  }, [held, reports.data]);
  return useAnalysis(source.data, findings, allOf(source, reports));
}
