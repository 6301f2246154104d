import { useMemo } from 'react';
import { DEFAULT_ACCOUNT_ID, type LedgerAccount } from '@/core/ledger/model/account';
import { ledgerOf, type Ledger } from '@/core/ledger/accounting/holdings';
import { useLedger, type LedgerView } from './useLedger';
import type { ScreenData } from '../common/useScreenData';

export interface AccountSubtotal {
  account: LedgerAccount;
  ledger: Ledger;
  tradeCount: number;
  canDelete: boolean;
}

function subtotalsOf({ accounts, trades, plans, markets }: LedgerView): AccountSubtotal[] {
  return accounts.map((account) => {
    const isOwn = ({ accountId }: { accountId: string }): boolean => accountId === account.id;
    const own = trades.filter(isOwn);
    const canDelete = account.id !== DEFAULT_ACCOUNT_ID && own.length === 0 && !plans.some(isOwn);
    return { account, ledger: ledgerOf(own, markets), tradeCount: own.length, canDelete };
  });
}

export function useAccounts(): ScreenData<{ combined: LedgerView; subtotals: AccountSubtotal[] }> {
  const { data: combined, ...source } = useLedger();
  return { ...source, data: useMemo(() => combined && { combined, subtotals: subtotalsOf(combined) }, [combined]) };
}
