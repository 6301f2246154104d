import { chunksOf } from '@/core/common/collections/chunks';
import { communityPaths, ID_PATTERN } from '@/core/community/paths';
import { likeCountWith, type Like, type Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery, PAGE_SIZE } from '@/core/common/documents/queryShape';
import { fetchIfVisible } from '../common/firebase/visibleDocs';
import { fetchPage, type Cursor, type Page } from '../common/firebase/pages';

export type PostPage = Page<Post<number>>;

export interface PostWithLike extends Post<number> {
  isLiked: boolean;
}

/** The most values that Firestore compares a field with. */
const AUTHORS_PER_QUERY = 30;

/** A page of one, or of none if the post is deleted or hidden from this reader. */
export async function fetchOnePost(id: string): Promise<PostPage> {
  const post = ID_PATTERN.test(id) && (await fetchIfVisible<Post<number>>(communityPaths.post(id)));
  return { docs: post ? [post] : [], next: null };
}

/** Merges a query for each thirty authors. All of them resume from the last post shown. */
export async function fetchPostsBy(authorIds: readonly string[], after: Cursor): Promise<PostPage> {
  const pages = await Promise.all(
    chunksOf(authorIds, AUTHORS_PER_QUERY).map((authorId) =>
      fetchPage<Post<number>>(bindQuery(communityQueries.postsOf, { authorId, status: 'visible' }), after),
    ),
  );
  const newest = pages
    .flatMap(({ docs, cursors }) => docs.map((post, index) => ({ post, cursor: cursors[index] })))
    .sort((a, b) => b.post.createdAt - a.post.createdAt || (a.post.id < b.post.id ? 1 : -1))
    .slice(0, PAGE_SIZE);
  return { docs: newest.map(({ post }) => post), next: newest[PAGE_SIZE - 1]?.cursor ?? null };
}

export async function withLikesOf(uid: string | undefined, { docs, next }: PostPage): Promise<Page<PostWithLike>> {
  const postId = docs.map(({ id }) => id);
  const likes =
    uid && postId.length > 0
      ? (await fetchPage<Like<number>>(bindQuery(communityQueries.likesAmong, { postId }, paths.user(uid)))).docs
      : [];
  const seen = docs.map((post) => {
    const mine = likes.find((like) => like.postId === post.id);
    return { ...post, isLiked: !!mine, likeCount: likeCountWith(post, mine) };
  });
  return { docs: seen, next };
}
