import { groupBy } from '../common/collections/groupBy';
import { VISIBLE, type Hideable, type Like, type Liked } from './post';

export const MAX_REPLY_LENGTH = 500;

/** `posts/{postId}/replies/{id}`. A reply to the post starts a thread, and an answer to a reply joins that reply's. */
export interface Reply<Instant> extends Hideable, Liked<Instant> {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  createdAt: Instant;
  /** The reply that it answers, or null if it replies to the post. */
  parentId: string | null;
  /** When its thread began. Ordering by this keeps a thread together. */
  threadAt: Instant;
  /** Set by the server on a planner's reply to someone else's post. */
  isByPlanner?: boolean;
}

/** `users/{uid}/replyLikes/{postId}~{replyId}` */
export interface ReplyLike<Instant> extends Like<Instant> {
  replyId: string;
}

export function newReply<Instant>(
  content: Pick<Reply<never>, 'id' | 'postId' | 'authorId' | 'text'>,
  createdAt: Instant,
  parent?: Pick<Reply<Instant>, 'id' | 'threadAt'>,
): Reply<Instant> {
  return { ...content, ...VISIBLE, createdAt, parentId: parent?.id ?? null, threadAt: parent?.threadAt ?? createdAt };
}

/** Where a reply that 0.2.1 stored belongs: it starts a thread of its own. Null for a reply that says so itself. */
export function missingThreadOf<Instant>({
  createdAt,
  threadAt,
}: Reply<Instant>): Pick<Reply<Instant>, 'parentId' | 'threadAt'> | null {
  return threadAt === undefined ? { parentId: null, threadAt: createdAt } : null;
}

/** Moves each answer under the reply that it answers. One whose reply is missing keeps its place. */
export function inThreadOrder<Each extends Pick<Reply<never>, 'id' | 'parentId'>>(replies: readonly Each[]): Each[] {
  const answersById = groupBy(replies, ({ parentId }) => parentId);
  const ordered = new Set<Each>();
  function add(reply: Each): void {
    if (ordered.has(reply)) return;
    ordered.add(reply);
    answersById.get(reply.id)?.forEach(add);
  }
  replies.forEach(add);
  return [...ordered];
}
