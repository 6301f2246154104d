import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { MAX_PINNED_POSTS } from '@/core/community/circle';
import type { CommandOf } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import type { Hideable, Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { noticePath } from '@/core/user/notices/notice';
import { bindQuery } from '@/core/common/documents/queryShape';
import { callError } from '../common/calls';
import { readDoc } from '../common/documents';
import { changeEach, deleteEach, queryOf } from '../common/queries';
import { logAction } from './log';
import { replyNoticeId } from './notify';

/** Deletes the post itself last, so that an interrupted deletion can be repeated and nobody can reuse its id. */
export async function deletePost(db: Firestore, uid: string, postId: string): Promise<void> {
  const ref = db.doc(communityPaths.post(postId));
  const post = await readDoc<Post<unknown>>(db, ref.path);
  if (!post) return;
  if (post.authorId !== uid) throw new HttpsError('permission-denied', 'Only its author can delete a post.');

  await ref.update({ status: 'hidden', hiddenReason: post.hiddenReason ?? '' } satisfies Hideable);
  await deleteEach(queryOf(db, bindQuery(communityQueries.likesOf, { postId })));
  await deleteEach(ref.collection('images').select());
  await changeEach(ref.collection('replies'), (batch, reply) =>
    batch.delete(reply.ref).delete(db.doc(noticePath(uid, replyNoticeId(postId, reply.id)))),
  );
  await ref.delete();
}

export function setPinned(db: Firestore, moderatorId: string, { action, postId }: CommandOf<'postId'>): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const ref = db.doc(communityPaths.post(postId));
    const post = (await transaction.get(ref)).data() as Post<unknown> | undefined;
    if (post?.status !== 'visible') throw callError('gone', 'That post is hidden or deleted.');
    const pinnedFirst = queryOf(db, bindQuery(communityQueries.newest, post)).limit(MAX_PINNED_POSTS);
    const others = (await transaction.get(pinnedFirst)).docs.filter((each) => each.get('pinned') && each.id !== postId);
    if (action === 'pin' && others.length >= MAX_PINNED_POSTS)
      throw callError('tooManyPins', `A circle has at most ${MAX_PINNED_POSTS} pinned posts.`);
    transaction.update(ref, { pinned: action === 'pin' });
    logAction(db, transaction, { action, moderatorId, subjectId: post.authorId, detail: post.circleName });
  });
}
