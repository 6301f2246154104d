import { paths } from '@/core/common/documents/paths';
import { bindQuery, PAGE_SIZE } from '@/core/common/documents/queryShape';
import { communityPaths, ID_PATTERN } from '@/core/community/paths';
import { likeCountWith, type Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { missingThreadOf, type Reply, type ReplyLike } from '@/core/community/reply';
import { fetchPage, type Cursor, type Page } from '../common/firebase/pages';
import { fetchIfVisible } from '../common/firebase/visibleDocs';

export interface ReplyWithLike extends Reply<number> {
  likeCount: number;
  isLiked: boolean;
}

type ReplyPage = Page<Reply<number>>;

const status = 'visible';

/** Begins the cursor of a page that `fetchAwaitingUpgrade` reads. */
const AWAITING_UPGRADE = 'awaitingUpgrade';

function withThread(reply: Reply<number>): Reply<number> {
  return { ...reply, ...missingThreadOf(reply) };
}

/** The replies of 0.2.1 that the server has yet to upgrade. A query by thread leaves them out. */
async function fetchAwaitingUpgrade(postPath: string, after: Cursor): Promise<ReplyPage> {
  const { docs, next } = await fetchPage<Reply<number>>(
    bindQuery(communityQueries.replies, { status }, postPath),
    after,
  );
  return { docs: docs.filter(missingThreadOf).map(withThread), next: next && [AWAITING_UPGRADE, ...next] };
}

/** The newest thread comes first, and each thread reads from its start. */
export async function fetchReplies({ id, replyCount }: Post<number>, after: Cursor): Promise<ReplyPage> {
  const postPath = communityPaths.post(id);
  if (after?.[0] === AWAITING_UPGRADE) return fetchAwaitingUpgrade(postPath, after.slice(1));
  const threads = await fetchPage<Reply<number>>(bindQuery(communityQueries.threads, { status }, postPath), after);
  if (after || threads.next || threads.docs.length >= replyCount) return threads;
  const older = await fetchAwaitingUpgrade(postPath, null);
  return { docs: [...threads.docs, ...older.docs], next: older.next };
}

async function fetchReply(postId: string, id: string | null): Promise<Reply<number> | null> {
  const reply =
    id && ID_PATTERN.test(id) ? await fetchIfVisible<Reply<number>>(communityPaths.reply(postId, id)) : null;
  return reply?.status === status ? withThread(reply) : null;
}

/** One reply, after the reply that it answers and before the rest of its thread. */
export async function fetchConversation(postId: string, replyId: string, after: Cursor): Promise<ReplyPage> {
  const reply = await fetchReply(postId, replyId);
  if (!reply) return { docs: [], next: null };
  const { parentId, createdAt, threadAt } = reply;
  const leading = after ? [] : [await fetchReply(postId, parentId), reply].filter((each) => each !== null);
  const thread = bindQuery(
    communityQueries.thread,
    { status, threadAt: new Date(threadAt) },
    communityPaths.post(postId),
  );
  const rest = await fetchPage<Reply<number>>(thread, after ?? [new Date(createdAt)], PAGE_SIZE - leading.length);
  return { docs: [...leading, ...rest.docs], next: rest.next };
}

export async function withReplyLikesOf(
  uid: string | undefined,
  { docs, next }: ReplyPage,
): Promise<Page<ReplyWithLike>> {
  const values = { postId: docs.at(0)?.postId, replyId: docs.map(({ id }) => id) };
  const likes =
    uid && docs.length > 0
      ? (await fetchPage<ReplyLike<number>>(bindQuery(communityQueries.replyLikesAmong, values, paths.user(uid)))).docs
      : [];
  const marked = docs.map((reply) => {
    const mine = likes.find((like) => like.replyId === reply.id);
    return { ...reply, isLiked: !!mine, likeCount: likeCountWith(reply, mine) };
  });
  return { docs: marked, next };
}
