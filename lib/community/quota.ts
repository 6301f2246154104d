import {
  doc,
  getDoc,
  increment,
  runTransaction,
  serverTimestamp,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import {
  nextSlotOf,
  QUOTA_LIMITS,
  quotaPath,
  UNUSED_QUOTA,
  withWrite,
  type Quota,
  type QuotaKind,
} from '@/core/community/quota';
import { errorKindOf } from '../common/errors';
import { overNetwork } from '../common/network';

export interface QuotaWrite {
  uid: string;
  kind: QuotaKind;
  /** The documents, by path. The first counts against the quota, and the rest go in the same commit. */
  docs: Record<string, object>;
  /** The first document may exist already, and these fields are then merged into it. */
  isUpdate?: boolean;
}

/** Longer than usual, since a post with nine photos is 4 MB. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** The slot of each quota that this run of the app used last, by the quota's path. */
const lastSlots = new Map<string, number>();

/** Takes the slot after the last one used, and so reads nothing. The rules deny it if that slot is not free. */
function writeWithoutReading(db: Firestore, { uid, kind, docs }: QuotaWrite): Promise<void> {
  const quotaRef = doc(db, quotaPath(uid, kind));
  const slot = ((lastSlots.get(quotaRef.path) ?? -1) + 1) % QUOTA_LIMITS[kind].maxWrites;
  lastSlots.set(quotaRef.path, slot);
  const step = { count: increment(1), lastPath: Object.keys(docs)[0], times: { [slot]: serverTimestamp() } };
  const batch = writeBatch(db).set(quotaRef, step, { merge: true });
  for (const [path, data] of Object.entries(docs)) batch.set(doc(db, path), data, { merge: true });
  return overNetwork(() => batch.commit());
}

async function readAndWrite(db: Firestore, write: QuotaWrite): Promise<boolean> {
  const [path] = Object.keys(write.docs);
  const quotaRef = doc(db, quotaPath(write.uid, write.kind));
  let countSeen: number | undefined;
  const commit = (): Promise<boolean> =>
    runTransaction(db, async (transaction) => {
      const refs = write.isUpdate ? [quotaRef] : [quotaRef, doc(db, path)];
      const [stored, existing] = await Promise.all(refs.map((ref) => transaction.get(ref)));
      if (existing?.exists()) return false;
      const quota = (stored.data() as Quota<unknown> | undefined) ?? UNUSED_QUOTA;
      countSeen = quota.count;
      lastSlots.set(quotaRef.path, nextSlotOf(quota, write.kind));
      transaction.set(quotaRef, withWrite(quota, write.kind, path, serverTimestamp()));
      for (const [docPath, data] of Object.entries(write.docs))
        transaction.set(doc(db, docPath), data, { merge: true });
      return true;
    });

  try {
    return await overNetwork(commit, UPLOAD_TIMEOUT_MS);
  } catch (error) {
    if (countSeen === undefined || errorKindOf(error) === 'unreachable') throw error;
    // The rules deny a write that lost a race with another device just as they deny one over the quota. If the count
    // has changed it was a race, so try again.
    const countNow = ((await overNetwork(() => getDoc(quotaRef))).get('count') as number | undefined) ?? 0;
    if (countNow === countSeen) throw error;
    return readAndWrite(db, write);
  }
}

/**
 * Writes documents, and counts one write against the user's quota. If a new document exists already it returns false
 * and changes nothing, so a retry is safe. The rules deny the write when the quota is used up.
 */
export async function writeWithinQuota(db: Firestore, write: QuotaWrite): Promise<boolean> {
  if (!write.isUpdate) return readAndWrite(db, write);
  try {
    await writeWithoutReading(db, write);
    return true;
  } catch (error) {
    if (errorKindOf(error) === 'unreachable') throw error;
    // Another device, or an earlier run of the app, may have just used that slot.
    return readAndWrite(db, write);
  }
}
