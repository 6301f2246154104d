import {
  alertPaths,
  packLevel,
  type AlertSwitch,
  type AlertSubscriptions,
  type IndexLevel,
} from '@/core/user/alerts/subscriptions';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import { valuationsResource } from '@/lib/market/gauges';
import { queryClient } from '@/lib/common/queries';
import { listChange } from '@/lib/common/firebase/writes';
import { writeLimited } from '@/stores/common/limitedWrites';
import { actAs, userQueryKey, useSession, type Account } from '@/stores/user/session';
import { useOfflineDoc } from '../common/useDeviceCopy';
import { usePrivateDoc } from '../common/usePrivateDoc';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface AlertsView {
  subscriptions: AlertSubscriptions;
  valuations: IndexValuation[];
}

export interface SubscriptionChange {
  subscription: AlertSwitch | IndexLevel;
  isOn: boolean;
}

export function useAlertSubscriptions(): ScreenData<AlertsView> {
  const path = useSession(({ account }) => account && alertPaths.subscriptions(account.uid));
  const subscriptions = useOfflineDoc(path, usePrivateDoc<AlertSubscriptions>(alertPaths.subscriptions));
  const valuations = useResource(valuationsResource);
  const isHere = subscriptions.data !== undefined && !valuations.isLoading;
  const data = isHere ? { subscriptions: subscriptions.data ?? {}, valuations: valuations.data ?? [] } : undefined;
  return useScreenData({ ...allOf(subscriptions, valuations), data }, { sets: ['indices', 'gauges'] });
}

export async function changeSubscription(account: Account, { subscription, isOn }: SubscriptionChange): Promise<void> {
  const path = alertPaths.subscriptions(account.uid);
  const fields =
    typeof subscription === 'string'
      ? { [subscription]: isOn }
      : listChange('indexLevels', packLevel(subscription), isOn);
  await actAs(account, () =>
    writeLimited({ uid: account.uid, kind: 'alerts', docs: { [path]: fields }, isUpdate: true }),
  );
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, path) });
}
