import { BLOCKS } from '@/stores/community/people';
import { useSession } from '@/stores/user/session';
import { useOwnList } from '../common/useOwnList';
import type { Paged } from '../common/usePaged';
import { allOf, type Loaded } from '../common/useResources';

export function useBlockedIds(): string[] {
  return useOwnList(BLOCKS).data ?? [];
}

/**
 * Filters out what blocked users wrote. It waits for the block list, so that their posts never show briefly. Pass
 * `showsAllToStaff` where a moderator may have to review them.
 */
export function useUnblocked<Doc extends { authorId: string }>(
  list: Loaded<Paged<Doc> | undefined>,
  { showsAllToStaff = false } = {},
): Loaded<Paged<Doc> | undefined> {
  const blocks = useOwnList(BLOCKS);
  const isStaff = useSession((session) => session.account?.role === 'moderator');
  if (isStaff && showsAllToStaff) return list;
  const [blockedIds, paged] = [blocks.data, list.data];
  const docs = blockedIds && paged?.docs.filter(({ authorId }) => !blockedIds.includes(authorId));
  return { ...allOf(list, blocks), data: paged && docs && { ...paged, docs } };
}
