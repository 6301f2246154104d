import { alertPaths } from '@/core/user/alerts/subscriptions';
import type { Server } from '../../common/server';
import { openMarket } from '../../common/storedMarket';
import { onShanghaiSchedule, onWrite, type FunctionGroup } from '../../common/triggers';
import { alertUser, sendAlerts } from './send';

export function alertFunctions(server: Server): FunctionGroup {
  return {
    // After the morning's import and two of the evening's, each of which has at most half an hour.
    send: onShanghaiSchedule('40 7,20,22 * * *', () => sendAlerts(server), { memory: '2GiB' }),
    // Records the present state when a user subscribes, so that a change that same evening raises an alert.
    start: onWrite(alertPaths.subscriptions('{uid}'), async ({ params }) =>
      alertUser(server, params.uid, await openMarket(server.db)),
    ),
  };
}
