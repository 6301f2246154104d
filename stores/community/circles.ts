import { MAX_JOINED_CIRCLES, type Circle } from '@/core/community/circle';
import { communityPaths } from '@/core/community/paths';
import { circleResource, popularCirclesResource } from '@/lib/community/circles';
import { Fetched, type Resource } from '@/lib/market/resource';
import { queryClient } from '@/lib/common/queries';
import { setListed, type OwnList } from '../common/ownLists';
import type { Account } from '../user/session';
import { withDenialCause } from './denials';
import { NotSentError } from './sendContent';

export const MEMBERSHIPS: OwnList = {
  pathOf: communityPaths.memberships,
  field: 'circleIds',
  quota: 'memberships',
  limit: { maxIds: MAX_JOINED_CIRCLES, textOf: (t) => t('circle.tooManyJoined') },
};

function show<Value>({ queryKey }: Resource<Value>, change: (value: Value) => Value): void {
  queryClient.setQueryData<Fetched<Value>>(
    queryKey,
    (cached) => cached && new Fetched([change(cached.value)], change(cached.value)),
  );
}

/** The server counts a moment later, so the user's own part is added to what is on screen. */
export function showCircleCount(id: string, field: 'memberCount' | 'postCount', change: 1 | -1): void {
  const counted = (circle: Circle): Circle =>
    circle.id === id ? { ...circle, [field]: Math.max(0, circle[field] + change) } : circle;
  show(circleResource(id), (circle) => circle && counted(circle));
  show(popularCirclesResource, (circles) => circles.map(counted));
}

/** Reads the circle again, because it may have been renamed or closed since its screen opened. */
export async function fetchOpenCircle(id: string): Promise<Circle> {
  const circle = (await queryClient.fetchQuery({ ...circleResource(id), staleTime: 0 })).value;
  if (!circle || circle.isClosed) throw new NotSentError('circleClosed');
  return circle;
}

export async function setJoined(account: Account, circleId: string, isJoined: boolean): Promise<void> {
  const hasChanged = await withDenialCause(setListed(MEMBERSHIPS, account, circleId, isJoined), () =>
    fetchOpenCircle(circleId),
  );
  if (hasChanged) showCircleCount(circleId, 'memberCount', isJoined ? 1 : -1);
}
