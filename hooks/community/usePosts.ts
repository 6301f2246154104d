import { skipToken, useQuery } from '@tanstack/react-query';
import { communityPaths } from '@/core/community/paths';
import type { Reply } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { fetchOnePost, fetchPostsBy, withLikesOf, type PostPage, type PostWithLike } from '@/lib/community/posts';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { fetchPage, type Cursor } from '@/lib/common/firebase/pages';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import { useUnblocked } from './useBlocks';
import { useFollowedIds } from './useFollowedPeople';
import { usePaged, type Paged } from '../common/usePaged';
import { allOf, loadedOf, type Loaded } from '../common/useResources';
import { useUndatedData, type ScreenData } from '../common/useScreenData';

export const FEED_ORDERS = ['newest', 'hot'] as const;

export type FeedOrder = (typeof FEED_ORDERS)[number];

export type Feed = ScreenData<Paged<PostWithLike>>;

function usePostPages(name: string[], fetch: ((after: Cursor) => Promise<PostPage>) | null): Loaded<Feed['data']> {
  const account = useSession((session) => session.account);
  return usePaged(
    [...userQueryKey(account?.uid, 'posts'), ...name],
    fetch &&
      (async (after) => {
        if (account) await confirmAccount(account);
        return withLikesOf(account?.uid, await fetch(after));
      }),
  );
}

export function useCircleFeed(circleId: string, order: FeedOrder): Feed {
  const boundQuery = bindQuery(communityQueries[order], { circleId, status: 'visible' });
  return useUndatedData(useUnblocked(usePostPages([order, circleId], (after) => fetchPage(boundQuery, after))));
}

export function useFollowingFeed(): Feed {
  const followed = useFollowedIds();
  const ids = followed.data;
  const feed = useUnblocked(
    usePostPages(['following', ...(ids ?? [])], ids ? (after) => fetchPostsBy(ids, after) : null),
  );
  return useUndatedData({ ...feed, ...allOf(followed, feed) });
}

/** An author sees their hidden posts too. */
export function usePostsOf(authorId: string): Feed {
  const isMine = useSession((session) => session.account?.uid === authorId);
  const fetch = (after: Cursor): Promise<PostPage> =>
    isMine ? fetchPage(bindQuery(communityQueries.allPostsOf, { authorId }), after) : fetchPostsBy([authorId], after);
  return useUndatedData(useUnblocked(usePostPages(['by', authorId], fetch)));
}

/** Null if it is deleted, hidden from this reader, or by someone whom they have blocked. */
export function usePost(id: string): ScreenData<PostWithLike | null> {
  const { data, ...state } = useUnblocked(usePostPages(['one', id], () => fetchOnePost(id)));
  return useUndatedData({ ...state, data: data && (data.docs.at(0) ?? null) });
}

export function useReplies(postId: string | undefined): ScreenData<Paged<Reply<number>>> {
  const uid = useSession((session) => session.account?.uid);
  const boundQuery = postId && bindQuery(communityQueries.replies, { status: 'visible' }, communityPaths.post(postId));
  const replies = usePaged<Reply<number>>(
    [...userQueryKey(uid, 'replies'), postId],
    boundQuery ? (after) => fetchPage(boundQuery, after) : null,
  );
  return useUndatedData(useUnblocked(replies));
}

/** An image never changes, so a refresh does not ask for it again. */
export function useImageDoc<Doc>(path: string | null): ScreenData<Doc | null> {
  const queryFn = path === null ? skipToken : (): Promise<Doc | null> => fetchDoc<Doc>(path);
  const query = useQuery({ queryKey: ['image', path], queryFn, staleTime: ({ state }) => (state.data ? 'static' : 0) });
  return useUndatedData(loadedOf(query));
}
