import { useMemo, useState } from 'react';
import { epochDay, type IsoDate } from '@/core/common/dates';
import { holdingCheckOf, type CheckedHolding, type HoldingCheck } from '@/core/ledger/moveIn/platformCheck';
import { lastDealingBy, type FundMarket } from '@/core/market/dealing';
import { usePlans } from '../usePlans';

/** Each priced fund's units in one account on a date, ready to be compared with the platform's. */
export function useHoldingChecks(
  markets: ReadonlyMap<string, FundMarket>,
  accountId: string,
  date: IsoDate,
): (CheckedHolding & HoldingCheck)[] {
  const { trades, accounts, drafts } = usePlans(accountId).data ?? {};
  const [nowMs] = useState(Date.now);
  return useMemo(() => {
    if (!trades || !accounts || !drafts) return [];
    return [...markets].flatMap(([code, market]) => {
      const dealing = lastDealingBy(market, epochDay(date));
      if (!dealing) return [];
      const due = drafts.map(({ trade }) => trade).filter(({ fundCode }) => fundCode === code);
      const holding = { market, accountId, dealing, due };
      return { ...holding, ...holdingCheckOf(holding, { trades, accounts, markets }, nowMs) };
    });
  }, [trades, accounts, drafts, markets, accountId, date, nowMs]);
}
