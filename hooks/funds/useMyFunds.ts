import { useMemo } from 'react';
import { groupBy } from '@/core/common/collections/groupBy';
import { YUAN } from '@/core/common/money';
import { diversificationOf, type Diversification } from '@/core/funds/analysis/diversification';
import { fundCodesOf } from '@/core/ledger/model/trade';
import { valuationOf, type Valuation } from '@/core/ledger/reports/valuation';
import { growthCurve } from '@/core/market/growth';
import type { FundSeries } from '@/core/market/navSeries';
import { topHoldingsResource } from '@/lib/funds/research';
import { useResources } from '../common/useResources';
import { usePositions } from '../ledger/usePositions';
import { useTrades } from '../ledger/useTrades';
import type { FundDetail } from './useFundDetail';

interface MyFund extends Valuation {
  fund: FundSeries;
}

/** The funds in the ledger that still have units: just this one, or all but this one. */
function useMyFunds(code: string, which: 'only' | 'except'): { funds: MyFund[]; hasFailed: boolean } {
  const trades = useTrades().data?.trades;
  const codes = useMemo(
    () => fundCodesOf(trades ?? []).filter((each) => (which === 'only' ? each === code : each !== code)),
    [trades, code, which],
  );
  const { data } = usePositions(trades, codes);
  const funds = useMemo(() => {
    const byFund = groupBy(data?.positions ?? [], ({ market }) => market.fund);
    return [...byFund]
      .filter(([fund]) => codes.includes(fund.code))
      .map(([fund, positions]) => ({ fund, ...valuationOf(positions) }))
      .filter(({ marketValueFen }) => marketValueFen);
  }, [data, codes]);
  return { funds, hasFailed: !!data && codes.some((each) => !data.markets.has(each)) };
}

export function useMyHolding(code: string): Valuation | undefined {
  return useMyFunds(code, 'only').funds.at(0);
}

export interface MyDiversification extends Diversification {
  /** Some held funds' data could not be loaded. */
  isIncomplete: boolean;
}

/** How a fund compares with the ledger's other yuan funds. Null while they load, and if there are none. */
export function useDiversification({ fund, growth, calendar, profile }: FundDetail): MyDiversification | null {
  const mine = useMyFunds(fund.code, 'except');
  const held = useMemo(() => mine.funds.filter(({ currency }) => currency === YUAN), [mine.funds]);
  const reports = useResources(held.map((each) => topHoldingsResource(each.fund.code)));
  const stocks = profile?.topHoldings;
  return useMemo(() => {
    if (held.length === 0 || reports.isLoading || !stocks) return null;
    const owned = held.map(({ fund: { name, type, series }, marketValueFen }, place) => ({
      name,
      valueFen: marketValueFen ?? 0,
      growth: growthCurve(type, series),
      stocks: reports.data[place] ?? [],
    }));
    const isIncomplete = mine.hasFailed || reports.data.includes(undefined);
    return { ...diversificationOf({ growth, stocks }, owned, calendar), isIncomplete };
  }, [held, mine.hasFailed, reports.isLoading, reports.data, growth, stocks, calendar]);
}
