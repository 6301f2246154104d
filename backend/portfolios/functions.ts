import type { Timestamp } from 'firebase-admin/firestore';
import type { Follow } from '@/core/user/follow';
import type { Rebalance } from '@/core/portfolios/rebalance';
import type { User } from '@/core/user/user';
import type { Server } from '../common/server';
import { onShanghaiSchedule, onWrite, type FunctionGroup } from '../common/triggers';
import { handleLogEntry } from './logEntries';
import { recountFollowers } from './followers';
import { handleBlocks, handleOwnerChange, handleReview } from './moderation';
import { refreshRecords, upgradeRecords } from './records';

export function portfolioFunctions(server: Server): FunctionGroup {
  const { db } = server;
  return {
    onEntry: onWrite<Rebalance<Timestamp>>(
      'users/{uid}/portfolios/{id}/rebalances/{seq}',
      async ({ params, after }) => after && handleLogEntry(db, params.uid, after),
    ),
    onFollow: onWrite<Follow<Timestamp>>('users/{uid}/follows/{id}', ({ before, after }) =>
      recountFollowers(db, after ?? before),
    ),
    onReview: onWrite<{ targetPath: string }>(
      'reviews/{id}',
      async ({ before, after = before }) => after && handleReview(db, after.targetPath),
    ),
    onOwner: onWrite<User<Timestamp>>('users/{uid}', async ({ params, before, after }) => {
      if (!before || !after) return;
      const isSameBan = before.bannedUntil?.toMillis() === after.bannedUntil?.toMillis();
      if (!isSameBan || before.displayName !== after.displayName) await handleOwnerChange(server, params.uid);
    }),
    onBlocks: onWrite<{ userIds: string[] }>('users/{uid}/lists/blocks', ({ params, before, after }) =>
      handleBlocks(db, params.uid, after?.userIds.filter((id) => !before?.userIds.includes(id)) ?? []),
    ),
    // Twenty minutes after each import of NAVs starts.
    refreshRecords: onShanghaiSchedule('20 0,7,19-23 * * *', () => refreshRecords(server), { memory: '2GiB' }),
    upgrade: onShanghaiSchedule('*/5 * * * *', () => upgradeRecords(db), { memory: '2GiB', concurrency: 1 }),
  };
}
