import { useMemo } from 'react';
import { groupBy } from '@/core/common/collections/groupBy';
import { YUAN } from '@/core/common/money';
import { diversificationOf, stocksAlreadyHeld, type Diversification } from '@/core/funds/analysis/diversification';
import type { StockHolding } from '@/core/funds/stocks/stocks';
import { fundCodesOf } from '@/core/ledger/model/trade';
import { valuationOf, type Valuation } from '@/core/ledger/reports/valuation';
import { growthCurve } from '@/core/market/growth';
import type { FundSeries } from '@/core/market/navSeries';
import { topHoldingsResource } from '@/lib/funds/research';
import { useResources, type Loaded } from '../common/useResources';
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
  /** The held funds that may report stocks. */
  stockFundCodes: string[];
  /** Some held funds' NAVs could not be loaded. */
  isIncomplete: boolean;
}

/** How a fund moves with the ledger's other yuan funds. Null while they load, and if there are none. */
export function useDiversification({ fund, growth, calendar }: FundDetail): MyDiversification | null {
  const { funds, hasFailed } = useMyFunds(fund.code, 'except');
  return useMemo(() => {
    const held = funds
      .filter(({ currency }) => currency === YUAN)
      .map(({ fund: { code, name, type, series }, marketValueFen }) => ({
        code,
        name,
        type,
        valueFen: marketValueFen ?? 0,
        growth: growthCurve(type, series),
      }));
    if (held.length === 0) return null;
    const stockFundCodes = held.filter(({ type }) => type !== 'money').map(({ code }) => code);
    return { ...diversificationOf(growth, held, calendar), stockFundCodes, isIncomplete: hasFailed };
  }, [funds, hasFailed, growth, calendar]);
}

/** Those of these stocks that the held funds have too. It reads a document for each fund. */
export function useStocksAlreadyHeld(
  stocks: readonly StockHolding[],
  heldCodes: readonly string[],
): Loaded<StockHolding[] | null> {
  const { data: reports, isLoading } = useResources(heldCodes.map(topHoldingsResource));
  const heldStocks = reports.flatMap((report) => report ?? []);
  return { data: stocksAlreadyHeld(stocks, heldStocks), isLoading, hasFailed: reports.includes(undefined) };
}
