import { useMemo } from 'react';
import { DEFAULT_ACCOUNT_ID, type LedgerAccount } from '@/core/ledger/model/account';
import { totalsOf, type Valuation } from '@/core/ledger/reports/valuation';
import type { ScreenData } from '../common/useScreenData';
import { useLedger, type LedgerView } from './useLedger';

export interface AccountSubtotal {
  account: LedgerAccount;
  /** One for each currency. */
  totals: Valuation[];
  tradeCount: number;
  canDelete: boolean;
}

function subtotalsOf({ accounts, trades, plans, holdings }: LedgerView): AccountSubtotal[] {
  return accounts.map((account) => {
    const isOwn = ({ accountId }: { accountId: string }): boolean => accountId === account.id;
    const tradeCount = trades.filter((trade) => isOwn(trade) && !trade.dividendChoice).length;
    const canDelete = account.id !== DEFAULT_ACCOUNT_ID && tradeCount === 0 && !plans.some(isOwn);
    const totals = totalsOf(holdings.flatMap(({ positions }) => positions.filter(isOwn)));
    return { account, totals, tradeCount, canDelete };
  });
}

export function useAccounts(): ScreenData<{ combined: LedgerView; subtotals: AccountSubtotal[] }> {
  const { data: combined, ...source } = useLedger();
  return { ...source, data: useMemo(() => combined && { combined, subtotals: subtotalsOf(combined) }, [combined]) };
}
