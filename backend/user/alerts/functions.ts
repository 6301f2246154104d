import { paths } from '@/core/common/documents/paths';
import type { Counter } from '@/core/ledger/sync/flush';
import { collectionPaths } from '@/core/ledger/sync/stored';
import { alertPaths } from '@/core/user/alerts/subscriptions';
import type { Server } from '../../common/server';
import { onShanghaiSchedule, onWrite, type DocumentChange, type FunctionGroup } from '../../common/triggers';
import { markNewConditions, sendAlerts } from './send';

export function alertFunctions(server: Server): FunctionGroup {
  async function mark({ params, after }: DocumentChange<unknown>): Promise<void> {
    if (after) await markNewConditions(server, params.uid);
  }
  return {
    // After the morning's import and two of the evening's, each of which has at most half an hour.
    send: onShanghaiSchedule('40 7,20,22 * * *', () => sendAlerts(server), { memory: '2GiB' }),
    start: onWrite(alertPaths.subscriptions('{uid}'), mark),
    onWatchlist: onWrite(paths.watchlist('{uid}'), mark),
    onTrades: onWrite<Counter>(collectionPaths.counter('{uid}', 'trades'), async (change) => {
      if (change.before?.rev !== change.after?.rev) await mark(change);
    }),
  };
}
