import { communityQueries } from '@/core/community/queries';
import type { Follow } from '@/core/user/follow';
import { bindQuery } from '@/core/common/documents/queryShape';
import { FOLLOWING } from '@/stores/community/people';
import { useOwnList } from '../common/useOwnList';
import { usePrivateList, type Paged } from '../common/usePaged';
import type { Loaded } from '../common/useResources';

export function useFollowedIds(): Loaded<string[] | undefined> {
  return useOwnList(FOLLOWING);
}

export function useFollowerIds(): Loaded<Paged<string> | undefined> {
  const { data, ...state } = usePrivateList<Follow<number>>('followers', (uid) =>
    bindQuery(communityQueries.followers, { targetType: 'user', targetId: uid }),
  );
  return { ...state, data: data && { ...data, docs: data.docs.map(({ userId }) => userId) } };
}
