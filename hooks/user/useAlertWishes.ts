import { alertPaths, packLevel, type AlertSwitch, type AlertWishes, type IndexLevel } from '@/core/user/alerts/wishes';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import { valuationsResource } from '@/lib/market/gauges';
import { queryClient } from '@/lib/common/queries';
import { writeFields, writeListed } from '@/lib/common/firebase/writes';
import { actAs, userQueryKey, type Account } from '@/stores/user/session';
import { usePrivateDoc } from '../common/usePrivateDoc';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface AlertsView {
  wishes: AlertWishes;
  valuations: IndexValuation[];
}

export interface WishChange {
  wish: AlertSwitch | IndexLevel;
  isOn: boolean;
}

export function useAlertWishes(): ScreenData<AlertsView> {
  const wishes = usePrivateDoc<AlertWishes>(alertPaths.wishes);
  const valuations = useResource(valuationsResource);
  const isHere = wishes.data !== undefined && !valuations.isLoading;
  const data = isHere ? { wishes: wishes.data ?? {}, valuations: valuations.data ?? [] } : undefined;
  return useScreenData({ ...allOf(wishes, valuations), data }, { sets: ['indices', 'gauges'] });
}

export async function changeWish(account: Account, { wish, isOn }: WishChange): Promise<void> {
  const path = alertPaths.wishes(account.uid);
  await actAs(account, () =>
    typeof wish === 'string'
      ? writeFields(path, { [wish]: isOn })
      : writeListed(path, 'indexLevels', packLevel(wish), isOn),
  );
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, path) });
}
