import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import type { Rebalance } from '@/core/portfolios/rebalance';
import { readDoc } from '../common/documents';
import { notifyFollowers } from './followers';
import { openMarket } from '../common/storedMarket';
import { refreshRecord } from './records';
import { refreshSummary } from './saveRecord';

/** Updates the record and then notifies followers, so that their notice opens an up-to-date record. */
export async function handleLogEntry(db: Firestore, ownerId: string, entry: Rebalance<Timestamp>): Promise<void> {
  const portfolio = await readDoc<Portfolio<unknown>>(db, portfolioPath({ ownerId, id: entry.portfolioId }));
  if (!portfolio) return;
  await refreshRecord(db, portfolio, await openMarket(db));
  await notifyFollowers(db, portfolio, entry);
  if (portfolio.isPublic) await refreshSummary(db, ownerId);
}
