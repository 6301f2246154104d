import { useQuery } from '@tanstack/react-query';
import { communityQueries } from '@/core/community/queries';
import type { Follow } from '@/core/follow';
import { ask } from '@/core/queryShape';
import { fetchFollowedIds } from '@/stores/people';
import { userQueryKey, useSession } from '@/stores/session';
import { usePrivateList, type Paged } from './usePaged';
import { loadedOf, type Loaded } from './useResources';

export function useFollowedIds(): Loaded<string[] | undefined> {
  const account = useSession((session) => session.account);
  return loadedOf(
    useQuery({
      queryKey: userQueryKey(account?.uid, 'followedPeople'),
      queryFn: () => (account ? fetchFollowedIds(account) : []),
    }),
  );
}

export function useFollowerIds(): Loaded<Paged<string> | undefined> {
  const { data, ...state } = usePrivateList<Follow<number>>('followers', (uid) =>
    ask(communityQueries.followers, { targetType: 'user', targetId: uid }),
  );
  return { ...state, data: data && { ...data, docs: data.docs.map(({ userId }) => userId) } };
}
