import { chunksOf } from '@/core/common/collections/chunks';
import { paths } from '@/core/common/documents/paths';
import { bindQuery, PAGE_SIZE, type BoundQuery } from '@/core/common/documents/queryShape';
import { fundCodeOfCircle } from '@/core/community/circle';
import { communityPaths, ID_PATTERN } from '@/core/community/paths';
import type { PortfolioEvent } from '@/core/community/portfolioEvent';
import { likeCountWith, type Like, type Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { fetchPage, type Cursor, type Page } from '../common/firebase/pages';
import { fetchIfVisible } from '../common/firebase/visibleDocs';

export const FEED_ORDERS = ['newest', 'hot'] as const;

export type FeedOrder = (typeof FEED_ORDERS)[number];

export type PostPage = Page<Post<number>>;

export interface PostWithLike extends Post<number> {
  isLiked: boolean;
}

/** The most values that Firestore compares a field with. */
const AUTHORS_PER_QUERY = 30;

const status = 'visible';

export function isPost<Each extends Post<number>>(item: Each | PortfolioEvent<number>): item is Each {
  return 'circleId' in item;
}

/** Leaves out posts that are deleted, or hidden from this reader. The cursor is the ids that are still to be read. */
export async function fetchPostsById(ids: readonly string[]): Promise<PostPage> {
  const wanted = ids.slice(0, PAGE_SIZE).filter((id) => ID_PATTERN.test(id));
  const posts = await Promise.all(wanted.map((id) => fetchIfVisible<Post<number>>(communityPaths.post(id))));
  return { docs: posts.filter((post) => post !== null), next: ids.length > PAGE_SIZE ? ids.slice(PAGE_SIZE) : null };
}

/** A fund's circle also has the posts of other circles that tag it. Their pins belong to those circles. */
async function fetchFundCirclePosts(circleId: string, order: FeedOrder, after: Cursor): Promise<PostPage> {
  const [pinned, listed] = await Promise.all([
    after
      ? Promise.resolve(null)
      : fetchPage<Post<number>>(bindQuery(communityQueries.pinnedIn, { circleId, status, pinned: true })),
    fetchPage<Post<number>>(bindQuery(communityQueries[`${order}ListedIn`], { listedIn: circleId, status }), after),
  ]);
  const others = listed.docs.filter((post) => !(post.pinned && post.circleId === circleId));
  return { docs: [...(pinned?.docs ?? []), ...others], next: listed.next };
}

export function fetchCirclePosts(circleId: string, order: FeedOrder, after: Cursor): Promise<PostPage> {
  return fundCodeOfCircle(circleId) === null
    ? fetchPage(bindQuery(communityQueries[order], { circleId, status }), after)
    : fetchFundCirclePosts(circleId, order, after);
}

/** One page from several queries that are each newest first. Its cursor holds one cursor for each query. */
async function fetchMerged<Doc extends { createdAt: number }>(
  queries: readonly BoundQuery[],
  after: Cursor,
): Promise<Page<Doc>> {
  const cursors = queries.map((_, place) => (after?.[place] ?? null) as Cursor);
  const pages = await Promise.all(queries.map((query, place) => fetchPage<Doc>(query, cursors[place])));
  const newest = pages
    .flatMap((page, place) => page.docs.map((doc, row) => ({ doc, place, cursor: page.cursors[row] })))
    .sort((a, b) => b.doc.createdAt - a.doc.createdAt)
    .slice(0, PAGE_SIZE);
  for (const { place, cursor } of newest) cursors[place] = cursor;
  return { docs: newest.map(({ doc }) => doc), next: newest.length === PAGE_SIZE ? cursors : null };
}

/** These people's posts, new portfolios and rebalances. */
export function fetchActivityOf(
  authorIds: readonly string[],
  after: Cursor,
): Promise<Page<Post<number> | PortfolioEvent<number>>> {
  const queries = chunksOf(authorIds, AUTHORS_PER_QUERY).flatMap((authorId) => [
    bindQuery(communityQueries.postsOf, { authorId, status }),
    bindQuery(communityQueries.portfolioEventsOf, { authorId }),
  ]);
  return fetchMerged(queries, after);
}

/** Marks the posts that this user has liked. Anything else on the page stays as it is. */
export async function withLikesOf<Other extends PortfolioEvent<number> = never>(
  uid: string | undefined,
  { docs, next }: Page<Post<number> | Other>,
): Promise<Page<PostWithLike | Other>> {
  const postId = docs.filter(isPost).map(({ id }) => id);
  const likes =
    uid && postId.length > 0
      ? (await fetchPage<Like<number>>(bindQuery(communityQueries.likesAmong, { postId }, paths.user(uid)))).docs
      : [];
  const marked = docs.map((doc) => {
    const mine = likes.find((like) => like.postId === doc.id);
    return isPost<Post<number>>(doc) ? { ...doc, isLiked: !!mine, likeCount: likeCountWith(doc, mine) } : doc;
  });
  return { docs: marked, next };
}
