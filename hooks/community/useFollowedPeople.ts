import { useQuery } from '@tanstack/react-query';
import { communityQueries } from '@/core/community/queries';
import type { Follow } from '@/core/user/follow';
import { bindQuery } from '@/core/common/documents/queryShape';
import { fetchFollowedIds } from '@/stores/community/people';
import { userQueryKey, useSession } from '@/stores/user/session';
import { usePrivateList, type Paged } from '../common/usePaged';
import { loadedOf, type Loaded } from '../common/useResources';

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
    bindQuery(communityQueries.followers, { targetType: 'user', targetId: uid }),
  );
  return { ...state, data: data && { ...data, docs: data.docs.map(({ userId }) => userId) } };
}
