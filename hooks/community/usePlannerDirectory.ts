import { bindQuery } from '@/core/common/documents/queryShape';
import { communityQueries } from '@/core/community/queries';
import { isBanned, type User } from '@/core/user/user';
import { fetchPage } from '@/lib/common/firebase/pages';
import { rememberPeople } from '@/stores/community/people';
import { useNow } from '../common/useNow';
import { usePaged, type Paged } from '../common/usePaged';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { useBlockedIds } from './useBlocks';

const PLANNERS = bindQuery(communityQueries.planners, { deleted: false, role: 'planner' });
const PLANNERS_PER_PAGE = 15;

/** Most followed first. Banned planners, and those whom the reader has blocked, are left out. */
export function usePlannerDirectory(): ScreenData<Paged<User<number>>> {
  const [blockedIds, nowMs] = [useBlockedIds(), useNow()];
  const { data, ...state } = usePaged(['planners'], async (after) => {
    const { docs, next } = await fetchPage<User<number>>(PLANNERS, after, PLANNERS_PER_PAGE);
    return { docs: rememberPeople(docs), next };
  });
  const isShown = ({ id, bannedUntil }: User<number>): boolean =>
    !blockedIds.includes(id) && !isBanned(bannedUntil, nowMs);
  return useUndatedData({ ...state, data: data && { ...data, docs: data.docs.filter(isShown) } });
}
