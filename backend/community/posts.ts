import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { MAX_PINNED_POSTS } from '@/core/community/circle';
import type { CommandOf } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import type { Hideable, Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { callError } from '../common/calls';
import { readDoc } from '../common/documents';
import { changeEach, deleteEach, queryOf } from '../common/queries';
import { logAction } from './log';

/** Deletes the post itself last, so that an interrupted deletion can be repeated and nobody can reuse its id. */
export async function deletePost(db: Firestore, uid: string, postId: string): Promise<void> {
  const ref = db.doc(communityPaths.post(postId));
  const post = await readDoc<Post<unknown>>(db, ref.path);
  if (!post) return;
  if (post.authorId !== uid)
    throw new HttpsError('permission-denied', 'Only its author can delete a post.', { reason: 'notAuthor' });

  await ref.update({ status: 'hidden', hiddenReason: post.hiddenReason ?? '' } satisfies Hideable);
  await deleteEach(queryOf(db, bindQuery(communityQueries.likesOf, { postId })));
  await deleteEach(queryOf(db, bindQuery(communityQueries.replyLikesUnder, { postId })));
  await changeEach(queryOf(db, bindQuery(communityQueries.savedLists, { postIds: postId })), (batch, list) =>
    batch.update(list.ref, { postIds: FieldValue.arrayRemove(postId) }),
  );
  for (const name of ['images', 'replies']) await deleteEach(ref.collection(name).select());
  await deleteEach(queryOf(db, bindQuery(communityQueries.noticesAboutPost, { 'news.postId': postId })));
  await ref.delete();
}

async function requireRoomToPin(db: Firestore, transaction: Transaction, post: Post<unknown>): Promise<void> {
  const { docs } = await transaction.get(queryOf(db, bindQuery(communityQueries.pinnedIn, { ...post, pinned: true })));
  if (docs.filter(({ id }) => id !== post.id).length >= MAX_PINNED_POSTS)
    throw callError('tooManyPins', `A circle has at most ${MAX_PINNED_POSTS} pinned posts.`);
}

const PROMOTIONS = {
  pin: { pinned: true },
  unpin: { pinned: false },
  feature: { isFeatured: true },
  unfeature: { isFeatured: false },
} satisfies Record<string, Partial<Post<never>>>;

/** Pins a post in its circle or features it on the Circles tab, or undoes either. */
export function promotePost(
  db: Firestore,
  moderatorId: string,
  { action, postId }: CommandOf<'postId'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const ref = db.doc(communityPaths.post(postId));
    const post = (await transaction.get(ref)).data() as Post<unknown> | undefined;
    if (post?.status !== 'visible') throw callError('gone', 'That post is hidden or deleted.');
    if (action === 'pin') await requireRoomToPin(db, transaction, post);
    transaction.update(ref, PROMOTIONS[action]);
    logAction(db, transaction, { action, moderatorId, subjectId: post.authorId, detail: post.circleName });
  });
}
