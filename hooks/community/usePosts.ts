import { skipToken, useQuery } from '@tanstack/react-query';
import { bindQuery } from '@/core/common/documents/queryShape';
import type { PortfolioEvent } from '@/core/community/portfolioEvent';
import type { Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { fetchPage, type Cursor, type Page } from '@/lib/common/firebase/pages';
import {
  fetchCirclePosts,
  fetchPostsById,
  withLikesOf,
  type FeedOrder,
  type PostPage,
  type PostWithLike,
} from '@/lib/community/posts';
import { fetchOwnList } from '@/stores/common/ownLists';
import { postsQueryKey } from '@/stores/community/cachedLists';
import { SAVED_POSTS } from '@/stores/community/posts';
import { confirmAccount, useSession, type Account } from '@/stores/user/session';
import { useOwnList } from '../common/useOwnList';
import { usePaged, type Paged } from '../common/usePaged';
import { loadedOf, type Loaded } from '../common/useResources';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { useUnblocked } from './useBlocks';

export type FeedItem = PostWithLike | PortfolioEvent<number>;

export type PostFeed<Item = PostWithLike> = ScreenData<Paged<Item>>;

const status = 'visible';
const BEST_POSTS_SHOWN = 3;

function usePostsQueryKey(...name: string[]): string[] {
  const uid = useSession((session) => session.account?.uid);
  return postsQueryKey(uid, ...name);
}

export async function fetchWithLikes<Other extends PortfolioEvent<number>>(
  account: Account | null,
  fetch: () => Promise<Page<Post<number> | Other>>,
): Promise<Page<PostWithLike | Other>> {
  if (account) await confirmAccount(account);
  return withLikesOf<Other>(account?.uid, await fetch());
}

export function usePostPages<Other extends PortfolioEvent<number> = never>(
  name: string[],
  fetch: ((after: Cursor) => Promise<Page<Post<number> | NoInfer<Other>>>) | null,
): Loaded<Paged<PostWithLike | Other> | undefined> {
  const account = useSession((session) => session.account);
  return usePaged(usePostsQueryKey(...name), fetch && ((after) => fetchWithLikes<Other>(account, () => fetch(after))));
}

export function useCircleFeed(circleId: string, order: FeedOrder): PostFeed {
  return useUndatedData(
    useUnblocked(usePostPages<never>([order, circleId], (after) => fetchCirclePosts(circleId, order, after))),
  );
}

/** An author sees their hidden posts too. */
export function usePostsOf(authorId: string): PostFeed {
  const isMine = useSession((session) => session.account?.uid === authorId);
  const query = isMine
    ? bindQuery(communityQueries.allPostsOf, { authorId })
    : bindQuery(communityQueries.postsOf, { authorId: [authorId], status });
  return useUndatedData(useUnblocked(usePostPages<never>(['by', authorId], (after) => fetchPage(query, after))));
}

/** The post that was saved last comes first. */
export function useSavedFeed(): PostFeed {
  const account = useSession((session) => session.account);
  const savedIds = useOwnList(SAVED_POSTS).data;
  async function fetch(after: Cursor): Promise<PostPage> {
    const ids = after ?? (await fetchOwnList(SAVED_POSTS, account, { isFresh: true }));
    return fetchPostsById(ids as string[]);
  }
  const { data, ...state } = useUnblocked(usePostPages<never>(['saved'], fetch));
  return useUndatedData({
    ...state,
    data: data && { ...data, docs: data.docs.filter(({ id }) => savedIds?.includes(id)) },
  });
}

/** The hottest few posts about a fund or a manager. They are shown as previews, so the reader's likes are not read. */
export function useBestPosts(listId: string): PostFeed<Post<number>> {
  const query = bindQuery(communityQueries.hotListedIn, { listedIn: listId, status });
  const best = usePaged(usePostsQueryKey('best', listId), () => fetchPage<Post<number>>(query, null, BEST_POSTS_SHOWN));
  return useUndatedData(useUnblocked(best));
}

/** Null if it is deleted, hidden from this reader, or by someone whom they have blocked. */
export function usePost(id: string): ScreenData<PostWithLike | null> {
  const { data, ...state } = useUnblocked(
    usePostPages<never>(['one', id], () => fetchPostsById([id])),
    { showsAllToStaff: true },
  );
  return useUndatedData({ ...state, data: data && (data.docs.at(0) ?? null) });
}

/** An image never changes, so a refresh does not ask for it again. */
export function useImageDoc<Doc>(path: string | null): ScreenData<Doc | null> {
  const queryFn = path === null ? skipToken : (): Promise<Doc | null> => fetchDoc<Doc>(path);
  const query = useQuery({ queryKey: ['image', path], queryFn, staleTime: ({ state }) => (state.data ? 'static' : 0) });
  return useUndatedData(loadedOf(query));
}
