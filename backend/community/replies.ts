import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { communityPaths } from '@/core/community/paths';
import { communityQueries } from '@/core/community/queries';
import { deleteEach, queryOf } from '../common/queries';

/** Marks a planner's reply to someone else's post, so that the post can show that it was answered. */
export function markPlannerReply(db: Firestore, postId: string, replyId: string): Promise<void> {
  const refs = [communityPaths.post(postId), communityPaths.reply(postId, replyId)].map((path) => db.doc(path));
  return db.runTransaction(async (transaction) => {
    const [post, reply] = await transaction.getAll(...refs);
    const authorId = reply.get('authorId') as string | undefined;
    if (!authorId || authorId === post.get('authorId')) return;
    const author = await transaction.get(db.doc(paths.user(authorId)));
    if (author.get('role') === 'planner') transaction.update(reply.ref, { isByPlanner: true });
  });
}

export function dropReplyLikes(db: Firestore, postId: string, replyId: string): Promise<void> {
  return deleteEach(queryOf(db, bindQuery(communityQueries.likesOfReply, { postId, replyId })));
}
