import { importUpdatesOf, undoChangesOf, type PastImport } from '@/core/ledger/import/history';
import type { ImportReview } from '@/core/ledger/import/review/review';
import { savedVersion, liveItems } from '@/core/ledger/sync/merge';
import type { Account } from '../user/session';
import { commitLedger } from './commit';
import { forgetUpdates, rememberUpdates } from './importUpdates';
import { showStoredLedger } from './ledger';

export async function saveImport(account: Account, review: ImportReview, atMs: number): Promise<void> {
  const storedTrades = liveItems((await showStoredLedger(account.uid)).trades.versions);
  await commitLedger(account, {
    accounts: review.accounts.map(savedVersion),
    trades: [...review.updates, ...review.trades.map(savedVersion)],
  });
  rememberUpdates(account.uid, importUpdatesOf(review.updates, storedTrades, atMs));
}

export async function undoImport(account: Account, past: PastImport): Promise<void> {
  await commitLedger(account, undoChangesOf(past));
  forgetUpdates(account.uid, past.atMs);
}
