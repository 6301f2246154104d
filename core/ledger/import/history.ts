import { groupBy } from '../../common/collections/groupBy';
import type { LedgerAccount } from '../model/account';
import type { RegularPlan } from '../plans/plan';
import type { LedgerTrade } from '../model/trade';

/** What is left in the ledger of one import, which is what undoing it removes. */
export interface PastImport {
  atMs: number;
  trades: LedgerTrade[];
  /** Those that it made and nothing else uses. */
  accounts: LedgerAccount[];
}

/** Latest first. The trades themselves remember their import, so it can be undone from any device. */
export function pastImports(ledger: {
  trades: readonly LedgerTrade[];
  accounts: readonly LedgerAccount[];
  plans: readonly RegularPlan[];
}): PastImport[] {
  const isOnlyOf = (atMs: number, { id, createdAt }: LedgerAccount): boolean =>
    createdAt === atMs &&
    !ledger.plans.some((plan) => plan.accountId === id) &&
    !ledger.trades.some((trade) => trade.accountId === id && trade.importedAt !== atMs);
  return [...groupBy(ledger.trades, (trade) => trade.importedAt)]
    .flatMap(([atMs, trades]) =>
      atMs === undefined
        ? []
        : { atMs, trades, accounts: ledger.accounts.filter((account) => isOnlyOf(atMs, account)) },
    )
    .sort((a, b) => b.atMs - a.atMs);
}
