import type { Firestore } from 'firebase-admin/firestore';
import { noticeQueries } from '@/core/user/notices/queries';
import { paths } from '@/core/common/documents/paths';
import { portfolioQueries } from '@/core/portfolios/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { deleteEach, queryOf } from '../common/queries';
import { deleteAndClearQuotas } from '../community/quotas';
import { followsOf } from './followers';

/** Runs before everything under the user's own document is deleted, and may be run again. */
export async function erasePortfolios(db: Firestore, uid: string): Promise<void> {
  await deleteEach(queryOf(db, bindQuery(portfolioQueries.recordsOf, { ownerId: uid })));
  for (const { id } of await db.collection(paths.portfolios(uid)).listDocuments())
    await deleteAndClearQuotas(followsOf(db, { ownerId: uid, id }), 'follows');
  await deleteEach(queryOf(db, bindQuery(noticeQueries.sentBy, { fromId: uid })));
}
