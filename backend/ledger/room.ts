import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { NEW_COUNTER, roomOf, type Counter } from '@/core/ledger/sync/flush';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import { collectionPaths, type CollectionName } from '@/core/ledger/sync/stored';
import { queryOf } from '../common/queries';

/** The rules can count what a flush adds but not what it deletes, so only this gives room back. */
export function recountRoom(db: Firestore, uid: string, name: CollectionName): Promise<number> {
  const { maxItems, uncountedId } = COLLECTIONS[name];
  const counterRef = db.doc(collectionPaths.counter(uid, name));
  const live = queryOf(db, bindQuery(ledgerQueries[`${name}Live`], { deleted: false }, paths.user(uid)));
  const uncountedRef = uncountedId && db.collection(collectionPaths.items(uid, name)).doc(uncountedId);

  return db.runTransaction(async (transaction) => {
    const counter = (await transaction.get(counterRef)).data() as Counter | undefined;
    if (!counter || counter.countedRev === counter.rev) return roomOf({ maxItems }, counter ?? NEW_COUNTER);
    const { count } = (await transaction.get(live.count())).data();
    const hasUncounted = !!uncountedRef && (await transaction.get(uncountedRef)).get('deleted') === false;
    const room = Math.max(0, maxItems - count + Number(hasUncounted));
    transaction.update(counterRef, { room, countedRev: counter.rev });
    return room;
  });
}
