import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import type { ConditionStates } from '@/core/user/alerts/conditions';
import { alertPaths } from '@/core/user/alerts/subscriptions';
import { isOpenAccount } from '@/core/user/user';
import { readDoc } from '../../common/documents';
import type { TradedFunds } from './holdings';

/** What was last seen for a user. It is stored as JSON in `users/{uid}/alertMarks/mine`. */
export interface LastSeen {
  traded: TradedFunds;
  marks: ConditionStates;
}

function lastSeenIn(doc: { packed?: string } | undefined): LastSeen {
  return { traded: { codes: [], rev: 0 }, marks: {}, ...(JSON.parse(doc?.packed ?? '{}') as Partial<LastSeen>) };
}

export async function readLastSeen(db: Firestore, uid: string): Promise<LastSeen> {
  return lastSeenIn(await readDoc(db, alertPaths.marks(uid)));
}

/** A trigger and a scheduled run can overlap, so this saves only what changed between `before` and `after`. */
export async function saveLastSeen(db: Firestore, uid: string, before: LastSeen, after: LastSeen): Promise<void> {
  const changes = Object.keys({ ...before.marks, ...after.marks })
    .filter((subject) => JSON.stringify(before.marks[subject]) !== JSON.stringify(after.marks[subject]))
    .map((subject) => [subject, after.marks[subject]] as const);
  if (changes.length === 0 && after.traded.rev === before.traded.rev) return;

  await db.runTransaction(async (transaction) => {
    const [user, stored] = await transaction.getAll(db.doc(paths.user(uid)), db.doc(alertPaths.marks(uid)));
    // The account may have been deleted meanwhile.
    if (!isOpenAccount(user.data())) return;
    const current = lastSeenIn(stored.data());
    const merged: LastSeen = {
      traded: current.traded.rev > after.traded.rev ? current.traded : after.traded,
      marks: { ...current.marks, ...Object.fromEntries(changes) },
    };
    transaction.set(stored.ref, { packed: JSON.stringify(merged) });
  });
}
