import type { Timestamp } from 'firebase-admin/firestore';
import type { Follow } from '@/core/user/follow';
import type { Rebalance } from '@/core/portfolios/rebalance';
import type { Server } from '../common/server';
import { onShanghaiSchedule, onWrite, type FunctionGroup } from '../common/triggers';
import { handleLogEntry } from './logEntries';
import { recountFollowers } from './followers';
import { refreshRecords } from './records';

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
    // Twenty minutes after each import of NAVs starts.
    refreshRecords: onShanghaiSchedule('20 0,7,19-23 * * *', () => refreshRecords(server), { memory: '2GiB' }),
  };
}
