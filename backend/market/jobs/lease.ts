import type { Firestore } from 'firebase-admin/firestore';
import { serverPaths } from '../../common/documents';

/** The longest that the platform lets a scheduled function run. */
export const JOB_TIMEOUT_SECONDS = 1800;

/** Outlasts any run, so that two never overlap, and frees the job by itself if a run is killed. */
const LEASE_MS = (JOB_TIMEOUT_SECONDS + 60) * 1000;

/** Does the work unless another run of the job holds the lease, in which case it returns null. */
export async function withLease<Result>(
  db: Firestore,
  job: string,
  nowMs: number,
  work: () => Promise<Result>,
): Promise<Result | null> {
  const lease = db.doc(serverPaths.lease(job));
  const isOurs = await db.runTransaction(async (transaction) => {
    const heldUntilMs = ((await transaction.get(lease)).get('untilMs') as number | undefined) ?? 0;
    if (heldUntilMs > nowMs) return false;
    transaction.set(lease, { untilMs: nowMs + LEASE_MS });
    return true;
  });
  if (!isOurs) return null;
  try {
    return await work();
  } finally {
    await lease.delete();
  }
}
