import { useEffect, useMemo } from 'react';
import { bindQuery } from '@/core/common/documents/queryShape';
import type { PortfolioEvent } from '@/core/community/portfolioEvent';
import { communityQueries } from '@/core/community/queries';
import { fetchPage } from '@/lib/common/firebase/pages';
import { circleResource, popularCirclesResource, topicsResource } from '@/lib/community/circles';
import { fetchActivityOf, isPost } from '@/lib/community/posts';
import { fetchOwnList, ownListResource } from '@/stores/common/ownLists';
import { postsQueryKey } from '@/stores/community/cachedLists';
import { MEMBERSHIPS } from '@/stores/community/circles';
import { BLOCKS, FOLLOWING } from '@/stores/community/people';
import { SAVED_POSTS } from '@/stores/community/posts';
import { restoreHotPosts, storeHotPosts } from '@/stores/community/storedHotPosts';
import { useSession } from '@/stores/user/session';
import { prefetchFirstPage } from '../common/usePaged';
import { useRefetchOnReturn } from '../common/useRefetchOnReturn';
import { useUndatedData } from '../common/useScreenData';
import { useUnblocked } from './useBlocks';
import { usePeople } from './usePerson';
import { fetchWithLikes, usePostPages, type FeedItem, type PostFeed } from './usePosts';

export const HOME_FEEDS = ['hot', 'featured', 'following'] as const;

export type HomeFeed = (typeof HOME_FEEDS)[number];

/** Each joined circle is a read. */
export const MAX_JOINED_IN_STRIP = 6;

/** About a screenful. */
const STORED_POST_COUNT = 3;

const ACROSS_CIRCLES = {
  hot: bindQuery(communityQueries.hotEverywhere, { status: 'visible' }),
  featured: bindQuery(communityQueries.featured, { status: 'visible', isFeatured: true }),
};

/** Reads the Circles tab's first screenful from the device. */
export async function restoreCirclesHome(): Promise<void> {
  const { account } = useSession.getState();
  const ownLists = account ? [MEMBERSHIPS, BLOCKS, SAVED_POSTS].map((list) => ownListResource(list, account)) : [];
  const [joined] = await Promise.all(ownLists.map((list) => list.restore()));
  const circles = joined?.value.slice(0, MAX_JOINED_IN_STRIP).map(circleResource) ?? [];
  await Promise.all([popularCirclesResource, topicsResource, ...circles].map((resource) => resource.restore()));
  await restoreHotPosts(account?.uid);
}

function useStoreHotPosts(uid: string | undefined, items: readonly FeedItem[] | undefined): void {
  const posts = useMemo(() => items?.filter(isPost).slice(0, STORED_POST_COUNT), [items]);
  const authors = usePeople(posts?.map(({ authorId }) => authorId) ?? []);
  useEffect(() => {
    if (posts) void storeHotPosts(uid, { posts, authors });
  }, [uid, posts, authors]);
}

/** A feed of the Circles tab. */
export function useHomeFeed(kind: HomeFeed): PostFeed<FeedItem> {
  const account = useSession((session) => session.account);
  useRefetchOnReturn(postsQueryKey(account?.uid, 'following'));
  const feed = usePostPages<PortfolioEvent<number>>([kind], async (after) =>
    kind === 'following'
      ? fetchActivityOf(await fetchOwnList(FOLLOWING, account, { isFresh: !after }), after)
      : fetchPage(ACROSS_CIRCLES[kind], after),
  );
  useStoreHotPosts(account?.uid, kind === 'hot' ? feed.data?.docs : undefined);
  return useUndatedData(useUnblocked(feed));
}

/** With no posts on the device, this asks for them as the tab is touched, so that they travel while it is drawn. */
export function prefetchHomeFeed(): void {
  const { account } = useSession.getState();
  prefetchFirstPage(postsQueryKey(account?.uid, 'hot'), (after) =>
    fetchWithLikes<never>(account, () => fetchPage(ACROSS_CIRCLES.hot, after)),
  );
}
