import type { InfiniteData } from '@tanstack/react-query';
import type { User } from '@/core/user/user';
import { marketCache } from '@/lib/common/device/deviceStorage';
import type { Page } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import type { PostWithLike } from '@/lib/community/posts';
import { CACHE_RANK } from '@/lib/market/cache';
import { postsQueryKey } from './cachedLists';
import { personQueryKey } from './people';

export interface HotPosts {
  posts: PostWithLike[];
  authors: User<number>[];
}

/** It has the reader's likes, so each user has their own. */
function nameOf(uid: string | undefined): string {
  return `hotPosts/${uid ?? 'guest'}`;
}

export function storeHotPosts(uid: string | undefined, hot: HotPosts): Promise<void> {
  return marketCache.write(nameOf(uid), CACHE_RANK.lists, [hot]);
}

/** Gives the hot feed the posts that it last began with. They count as outdated, so it asks the server when it opens. */
export async function restoreHotPosts(uid: string | undefined): Promise<void> {
  const [hot] = ((await marketCache.read(nameOf(uid))) ?? []) as (HotPosts | undefined)[];
  if (!hot?.posts.length) return;
  for (const author of hot.authors) restoreQuery(personQueryKey(author.id), author);
  const feed: InfiniteData<Page<PostWithLike>> = { pages: [{ docs: hot.posts, next: null }], pageParams: [null] };
  restoreQuery(postsQueryKey(uid, 'hot'), feed);
}

function restoreQuery(queryKey: string[], data: object): void {
  if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
}
