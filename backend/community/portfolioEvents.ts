import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { communityPaths } from '@/core/community/paths';
import type { PortfolioEvent } from '@/core/community/portfolioEvent';
import { portfolioKey, portfolioPath } from '@/core/portfolios/portfolio';
import type { Rebalance } from '@/core/portfolios/rebalance';
import { isOpenAccount } from '@/core/user/user';

/** Copies an entry of a public portfolio's log to where the Following feed reads it. */
export function copyLogEntry(db: Firestore, entryPath: string): Promise<void> {
  const [, ownerId, , portfolioId] = entryPath.split('/');
  const portfolioRef = { ownerId, id: portfolioId };
  const refs = [entryPath, portfolioPath(portfolioRef), paths.user(ownerId)].map((path) => db.doc(path));
  return db.runTransaction(async (transaction) => {
    const [entry, portfolio, owner] = await transaction.getAll(...refs);
    if (!entry.exists || portfolio.get('isPublic') !== true || !isOpenAccount(owner.data())) return;
    const { seq, before, after, at } = entry.data() as Rebalance<Timestamp>;
    const id = `${portfolioKey(portfolioRef)}~${seq}`;
    const event: PortfolioEvent<Timestamp> = { id, authorId: ownerId, portfolioId, seq, before, after, createdAt: at };
    transaction.set(db.doc(communityPaths.portfolioEvent(id)), event);
  });
}
