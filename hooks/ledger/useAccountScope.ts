import { router, useLocalSearchParams } from 'expo-router';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { useTrades } from './useTrades';

export interface AccountScope {
  accounts: LedgerAccount[];
  /** Undefined for the combined view. */
  accountId: string | undefined;
  choose: (accountId: string | undefined) => void;
}

/** The account that a ledger screen is narrowed to. It lives in the route, so that it follows links between them. */
export function useAccountScope(): AccountScope {
  const { account } = useLocalSearchParams<{ account?: string }>();
  const accounts = useTrades().data?.accounts ?? [];
  return {
    accounts,
    accountId: accounts.find(({ id }) => id === account)?.id,
    choose: (accountId) => router.setParams({ account: accountId }),
  };
}
