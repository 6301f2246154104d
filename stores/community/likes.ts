import { communityPaths } from '@/core/community/paths';
import { removeDoc, serverNow } from '@/lib/common/firebase/writes';
import { newQueue } from '@/lib/common/taskQueue';
import type { PostWithLike } from '@/lib/community/posts';
import type { ReplyWithLike } from '@/lib/community/replies';
import { writeLimited } from '../common/limitedWrites';
import { actAs, type Account } from '../user/session';
import { updateCached } from './cachedLists';
import { requireVisible, withDenialCause } from './denials';

export interface LikeChange {
  postId: string;
  /** Left out for a like of the post itself. */
  replyId?: string;
  isLiked: boolean;
}

// Quick taps must reach the server in the order made.
const enqueue = newQueue();
const pendingLikes = new Map<string, { count: number; isStored: boolean }>();

function showLike(uid: string, { postId, replyId, isLiked }: LikeChange): void {
  updateCached<PostWithLike | ReplyWithLike>(uid, replyId ? 'replies' : 'posts', replyId ?? postId, (doc) =>
    'postId' in doc && doc.postId !== postId
      ? doc
      : { ...doc, isLiked, likeCount: doc.likeCount + Number(isLiked) - Number(doc.isLiked) },
  );
}

function writeLike(uid: string, path: string, { postId, replyId, isLiked }: LikeChange): Promise<unknown> {
  if (!isLiked) return removeDoc(path);
  const docs = { [path]: { postId, ...(replyId && { replyId }), at: serverNow() } };
  return withDenialCause(writeLimited({ uid, kind: 'likes', docs, isUpdate: true }), () =>
    requireVisible(replyId ? communityPaths.reply(postId, replyId) : communityPaths.post(postId)),
  );
}

/** Updates the screen at once, and undoes that if the write fails. */
export async function setLiked(account: Account, change: LikeChange): Promise<void> {
  const [{ uid }, { postId, replyId, isLiked }] = [account, change];
  const path = replyId ? communityPaths.replyLike(uid, postId, replyId) : communityPaths.like(uid, postId);
  const taps = pendingLikes.get(path) ?? { count: 0, isStored: !isLiked };
  pendingLikes.set(path, taps);
  taps.count += 1;
  showLike(uid, change);
  try {
    await enqueue(() => actAs(account, () => writeLike(uid, path, change)));
    taps.isStored = isLiked;
  } finally {
    taps.count -= 1;
    if (taps.count === 0) {
      pendingLikes.delete(path);
      showLike(uid, { ...change, isLiked: taps.isStored });
    }
  }
}
