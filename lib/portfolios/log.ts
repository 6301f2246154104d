import { doc, runTransaction, serverTimestamp, type Firestore } from 'firebase/firestore/lite';
import { isSameTarget, portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import { nextLogEntry, rebalancePath, statusAfter, type Rebalance } from '@/core/portfolios/rebalance';
import { errorKindOf, WriteError } from '../common/errors';
import { overNetwork } from '../common/network';

/** A portfolio as its owner last saw it. */
export type PortfolioSnapshot = Omit<Portfolio<never>, 'createdAt' | 'baseValue' | 'backtest'>;

export type NewLogEntry = Pick<Rebalance<never>, 'after' | 'note'> & Pick<PortfolioSnapshot, 'isPublic'>;

/** Another device has changed the portfolio, or deleted the draft. */
export class OutdatedError extends WriteError {
  constructor(readonly current: PortfolioSnapshot | undefined) {
    super((t) => t('portfolio.outdated'));
  }
}

/** Publishes, rebalances or closes. Doing it again adds nothing, so a retry after a lost answer is safe. */
export function appendLogEntry(
  db: Firestore,
  seen: PortfolioSnapshot,
  { isPublic, ...change }: NewLogEntry,
): Promise<void> {
  const entry = nextLogEntry(seen, change, serverTimestamp());
  const [portfolioRef, entryRef] = [portfolioPath(seen), rebalancePath(seen, entry.seq)].map((path) => doc(db, path));
  const commit = (): Promise<void> =>
    runTransaction(db, async (transaction) => {
      const [stored, taken] = await Promise.all([transaction.get(portfolioRef), transaction.get(entryRef)]);
      const current = stored.data() as PortfolioSnapshot | undefined;
      const logged = taken.data() as Rebalance<unknown> | undefined;
      const isDone = logged && isSameTarget(logged.after, entry.after) && logged.note === entry.note;
      if (isDone && current?.isPublic === isPublic) return;
      if (current?.seq !== seen.seq || current.name !== seen.name || !isSameTarget(current.target, seen.target))
        throw new OutdatedError(current);
      transaction.set(entryRef, entry);
      transaction.update(portfolioRef, { status: statusAfter(entry), isPublic, seq: entry.seq, target: entry.after });
    });
  // The rules deny a write that lost a race just as they deny a banned user's. A second try tells them apart.
  return overNetwork(() =>
    commit().catch((error: unknown) => {
      if (errorKindOf(error) !== 'denied') throw error;
      return commit();
    }),
  );
}
