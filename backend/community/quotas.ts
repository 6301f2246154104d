import type { Query } from 'firebase-admin/firestore';
import { quotaPath, type QuotaKind } from '@/core/community/quota';
import { batchesOf } from '../common/queries';

/**
 * Deletes other users' follows of, or reports on, a deleted user. Their paths contain that user's id, so this also
 * clears them from the quotas that they were written under.
 */
export async function deleteAndClearQuotas(query: Query, kind: QuotaKind): Promise<void> {
  const db = query.firestore;
  for await (const docs of batchesOf(query)) {
    const quotas = await db.getAll(...docs.map(({ ref }) => db.doc(quotaPath(ref.path.split('/')[1], kind))));
    const batch = db.batch();
    docs.forEach(({ ref }, index) => {
      batch.delete(ref);
      if (quotas[index].get('lastPath') === ref.path) batch.update(quotas[index].ref, { lastPath: '' });
    });
    await batch.commit();
  }
}
