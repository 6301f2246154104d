import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import type { ModerationOutcome } from '@/core/community/notices';
import { communityPaths } from '@/core/community/paths';
import type { Post, Reply } from '@/core/community/post';
import { noticePath } from '@/core/user/notices/notice';
import { readDoc } from '../common/documents';
import { deliver } from '../user/notices/deliver';

const EXCERPT_LENGTH = 80;

/** Tells users of a moderation decision. A trigger may run twice, so it must pass a fixed `id`. */
export function notifyOfOutcome(
  db: Firestore,
  uids: string[],
  details: { outcome: ModerationOutcome; reason?: string; postId?: string | null },
  id: string = randomUUID(),
): Promise<void> {
  return deliver(db, uids, { id, fromId: null, news: { kind: 'moderation', reason: '', postId: null, ...details } });
}

export function replyNoticeId(postId: string, replyId: string): string {
  return `reply~${postId}~${replyId}`;
}

/** Notifies a post's author of a reply, and deletes that notice once the reply is hidden or deleted. */
export async function notifyOfReply(db: Firestore, postId: string, replyId: string): Promise<void> {
  const post = await readDoc<Post<unknown>>(db, communityPaths.post(postId));
  if (!post) return;
  const visibleReply = async (): Promise<Reply<unknown> | undefined> => {
    const reply = await readDoc<Reply<unknown>>(db, communityPaths.reply(postId, replyId));
    return reply?.status === 'visible' ? reply : undefined;
  };
  const id = replyNoticeId(postId, replyId);
  const reply = await visibleReply();
  const blocks = await readDoc<{ userIds: string[] }>(db, communityPaths.blocks(post.authorId));
  if (reply && reply.authorId !== post.authorId && !blocks?.userIds.includes(reply.authorId)) {
    const excerpt = [...reply.text].slice(0, EXCERPT_LENGTH).join('');
    await deliver(db, [post.authorId], {
      id,
      fromId: reply.authorId,
      news: { kind: 'reply', postId, replyId, excerpt },
    });
  }
  // Read again, because the reply may have been removed while the notice was being written.
  if (!(await visibleReply())) await db.doc(noticePath(post.authorId, id)).delete();
}
