import type { Firestore } from 'firebase-admin/firestore';
import { serverPaths } from '../../common/documents';

/** The longest that the platform lets a scheduled function run. */
export const JOB_TIMEOUT_SECONDS = 1800;

/** A lease outlasts its run's time limit by this much, so that two runs never overlap. */
const MARGIN_SECONDS = 20;

/**
 * Does the work unless another run of the job holds the lease, in which case it returns null. The lease of a run that
 * is killed lapses by itself, and the next run is told so.
 */
export async function withLease<Result>(
  db: Firestore,
  job: string,
  nowMs: number,
  work: (wasLastRunCutOff: boolean) => Promise<Result>,
  timeoutSeconds = JOB_TIMEOUT_SECONDS,
): Promise<Result | null> {
  const lease = db.doc(serverPaths.lease(job));
  const found = await db.runTransaction(async (transaction) => {
    const heldUntilMs = (await transaction.get(lease)).get('untilMs') as number | undefined;
    if (heldUntilMs !== undefined && heldUntilMs > nowMs) return 'held';
    transaction.set(lease, { untilMs: nowMs + (timeoutSeconds + MARGIN_SECONDS) * 1000 });
    return heldUntilMs === undefined ? 'free' : 'lapsed';
  });
  if (found === 'held') return null;
  try {
    return await work(found === 'lapsed');
  } finally {
    await lease.delete();
  }
}
