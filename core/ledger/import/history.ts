import { groupBy } from '../../common/collections/groupBy';
import type { LedgerAccount } from '../model/account';
import type { RegularPlan } from '../plans/plan';
import type { LedgerTrade } from '../model/trade';
import { isSameVersion, savedVersion, deletedVersion, type Version } from '../sync/merge';

/** What the import of `atMs` did to a trade that the ledger had: it confirmed it, or removed it as cancelled. */
export interface ImportUpdate {
  atMs: number;
  before: LedgerTrade;
  after: Version<LedgerTrade>;
}

/** What is left in the ledger of one import. */
export interface PastImport {
  atMs: number;
  trades: LedgerTrade[];
  /** Those that it made and nothing else uses. */
  accounts: LedgerAccount[];
  /** The trades that it updated, as they were before. One that has been changed again since is left out. */
  replacedTrades: LedgerTrade[];
}

export interface ImportedLedger {
  trades: readonly LedgerTrade[];
  accounts: readonly LedgerAccount[];
  plans: readonly RegularPlan[];
}

export function importUpdatesOf(
  changes: readonly Version<LedgerTrade>[],
  storedTrades: readonly LedgerTrade[],
  atMs: number,
): ImportUpdate[] {
  const changesById = new Map(changes.map((change) => [change.item.id, change]));
  return storedTrades.flatMap((before) => {
    const after = changesById.get(before.id);
    return after ? { atMs, before, after } : [];
  });
}

function updatesInEffect(updates: readonly ImportUpdate[], { trades, accounts }: ImportedLedger): ImportUpdate[] {
  const tradesById = new Map(trades.map((trade) => [trade.id, trade]));
  return updates.filter(({ before, after }) => {
    const stored = tradesById.get(before.id);
    if (stored) return isSameVersion(savedVersion(stored), after);
    return after.deleted && accounts.some(({ id }) => id === before.accountId);
  });
}

/** Latest first. The trades that an import added remember it themselves, so any device can remove them. */
export function pastImports(ledger: ImportedLedger, updates: readonly ImportUpdate[] = []): PastImport[] {
  const isOnlyOf = (atMs: number, { id, createdAt }: LedgerAccount): boolean =>
    createdAt === atMs &&
    !ledger.plans.some((plan) => plan.accountId === id) &&
    !ledger.trades.some((trade) => trade.accountId === id && trade.importedAt !== atMs);
  const added = groupBy(ledger.trades, (trade) => trade.importedAt);
  const updated = groupBy(updatesInEffect(updates, ledger), (update) => update.atMs);
  return [...new Set([...added.keys(), ...updated.keys()])]
    .filter((atMs) => atMs !== undefined)
    .sort((a, b) => b - a)
    .map((atMs) => ({
      atMs,
      trades: added.get(atMs) ?? [],
      accounts: ledger.accounts.filter((account) => isOnlyOf(atMs, account)),
      replacedTrades: updated.get(atMs)?.map(({ before }) => before) ?? [],
    }));
}

/** The changes that undo an import. */
export function undoChangesOf({ trades, accounts, replacedTrades }: PastImport): {
  trades: Version<LedgerTrade>[];
  accounts: Version<LedgerAccount>[];
} {
  return {
    trades: [...trades.map(deletedVersion), ...replacedTrades.map(savedVersion)],
    accounts: accounts.map(deletedVersion),
  };
}
