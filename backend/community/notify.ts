import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import type { ModerationPayload, ReplyPayload } from '@/core/community/notices';
import { communityPaths } from '@/core/community/paths';
import { headingOf, type Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import type { Reply } from '@/core/community/reply';
import { excerptOf } from '@/core/community/text';
import type { User } from '@/core/user/user';
import { readDoc } from '../common/documents';
import { deleteEach, queryOf } from '../common/queries';
import { deliver } from '../user/notices/deliver';

/** Tells users of a moderation decision. A trigger may run twice, so it must pass a fixed `id`. */
export function notifyOfOutcome(
  db: Firestore,
  uids: string[],
  details: Pick<ModerationPayload, 'outcome'> & Partial<ModerationPayload>,
  id: string = randomUUID(),
): Promise<void> {
  return deliver(db, uids, { id, fromId: null, news: { kind: 'moderation', reason: '', postId: null, ...details } });
}

async function readVisibleReply(db: Firestore, postId: string, replyId: string): Promise<Reply<unknown> | undefined> {
  const reply = await readDoc<Reply<unknown>>(db, communityPaths.reply(postId, replyId));
  return reply?.status === 'visible' ? reply : undefined;
}

async function deliverReply(db: Firestore, reply: Reply<unknown>, noticeId: string): Promise<void> {
  const { postId, parentId, authorId } = reply;
  const post = await readDoc<Post<unknown>>(db, communityPaths.post(postId));
  const author = await readDoc<User<unknown>>(db, paths.user(authorId));
  if (!post || !author) return;
  const answeredId = parentId ? (await readVisibleReply(db, postId, parentId))?.authorId : undefined;
  for (const uid of new Set([answeredId, post.authorId])) {
    if (!uid || uid === authorId) continue;
    const news: ReplyPayload = {
      kind: 'reply',
      postId,
      replyId: reply.id,
      excerpt: excerptOf(reply.text),
      from: { name: author.displayName, role: author.role },
      postTitle: headingOf(post),
      isAnswer: uid === answeredId,
    };
    await deliver(db, [uid], { id: noticeId, fromId: authorId, news });
  }
}

/**
 * Notifies the post's author of a reply, and the author of the reply that it answers. Those notices are deleted once
 * the reply is hidden or deleted.
 */
export async function notifyOfReply(db: Firestore, postId: string, replyId: string): Promise<void> {
  const id = `reply~${postId}~${replyId}`;
  const reply = await readVisibleReply(db, postId, replyId);
  if (reply) await deliverReply(db, reply, id);
  // Read again, because the reply may have been removed while the notice was being written.
  if (!(await readVisibleReply(db, postId, replyId)))
    await deleteEach(queryOf(db, bindQuery(communityQueries.noticesWithId, { id })));
}
