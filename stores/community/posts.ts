import type { InfiniteData } from '@tanstack/react-query';
import { DELETE_POST } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { newPostDocs, VISIBLE, type Like, type Post, type Reply } from '@/core/community/post';
import type { QuotaKind } from '@/core/community/quota';
import { callServer } from '@/lib/common/firebase/calls';
import { circleResource } from '@/lib/community/circles';
import { photoStore } from '@/lib/community/photoStore';
import type { PostWithLike } from '@/lib/community/posts';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { newId } from '@/lib/common/ids';
import { newQueue } from '@/lib/common/taskQueue';
import type { Page } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import { removeDoc, serverNow } from '@/lib/common/firebase/writes';
import { writeLimited } from '../common/limitedWrites';
import { showCircleCount } from './circles';
import { actAs, userQueryKey, type Account } from '../user/session';
import { changePostDraft, discardPostDraft, postDraftKey, usePostDrafts, type PostDraft } from './postDrafts';
import { NotSentError, sendContent } from './sendContent';

const enqueueLike = newQueue();
const pendingLikes = new Map<string, { count: number; isStored: boolean }>();

/** Shows the user's own change at once, since the server's counts follow a moment later. */
function updateCachedPost(uid: string, id: string, change: (post: PostWithLike) => PostWithLike | []): void {
  queryClient.setQueriesData<InfiniteData<Page<PostWithLike>>>(
    { queryKey: userQueryKey(uid, 'posts') },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          docs: page.docs.flatMap((post) => (post.id === id ? change(post) : post)),
        })),
      },
  );
}

/** Whether the server already has documents with this content, as after an earlier try. */
async function areStored(docs: Record<string, object>): Promise<boolean> {
  const contentOf = (doc: unknown): string => JSON.stringify(doc, ['text', 'tags', 'imageUrls', 'jpeg']);
  for (const [path, doc] of Object.entries(docs)) if (contentOf(await fetchDoc(path)) !== contentOf(doc)) return false;
  return true;
}

/** Discards the draft only once the server has exactly its content. Otherwise the draft stays, with a new id. */
export async function sendDraft(
  account: Account,
  parentPath: string,
  kind: QuotaKind,
  docs: Record<string, object>,
): Promise<void> {
  const key = postDraftKey(account.uid, parentPath);
  const draft = usePostDrafts.getState()[key];
  const [{ text, tags = [] }] = Object.values(docs) as { text: string; tags?: string[] }[];
  const isSent = (await sendContent(account, { kind, docs, texts: [text, ...tags] })) || (await areStored(docs));
  void queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, kind) });

  if (isSent && usePostDrafts.getState()[key] === draft) return discardPostDraft(key);
  changePostDraft(key, () => ({ id: newId() }));
  if (!isSent) throw new NotSentError('sentEarlier');
}

export async function sendPost(
  account: Account,
  circleId: string,
  { id, text, tags, photoIds }: PostDraft,
): Promise<void> {
  const photos = await Promise.all(photoIds.map((photoId) => photoStore.get(photoId)));
  if (!photos.every((photo) => photo !== undefined)) throw new NotSentError('photoLost');
  // Read again, because the circle may have been renamed or closed while the post was being written.
  const circle = (await queryClient.fetchQuery({ ...circleResource(circleId), staleTime: 0 })).value;
  if (!circle || circle.isClosed) throw new NotSentError('circleClosed');
  const content = { id, circleId, circleName: circle.name, authorId: account.uid, text: text.trim(), tags };
  await sendDraft(account, communityPaths.circle(circle.id), 'posts', newPostDocs(content, photos, serverNow()));
  showCircleCount(circle.id, 'postCount', 1);
}

export async function sendReply(account: Account, postId: string, { id, text }: PostDraft): Promise<void> {
  const reply: Reply<object> = {
    id,
    postId,
    authorId: account.uid,
    text: text.trim(),
    ...VISIBLE,
    createdAt: serverNow(),
  };
  await sendDraft(account, communityPaths.post(postId), 'replies', { [communityPaths.reply(postId, id)]: reply });
  updateCachedPost(account.uid, postId, (post) => ({ ...post, replyCount: post.replyCount + 1 }));
}

export async function deletePost(account: Account, { id, circleId, status }: Post<number>): Promise<void> {
  await actAs(account, () => callServer(DELETE_POST, { postId: id }));
  updateCachedPost(account.uid, id, () => []);
  if (status === 'visible') showCircleCount(circleId, 'postCount', -1);
}

export async function deleteReply(account: Account, { postId, id }: Reply<number>): Promise<void> {
  await actAs(account, () => removeDoc(communityPaths.reply(postId, id)));
  updateCachedPost(account.uid, postId, (post) => ({ ...post, replyCount: Math.max(0, post.replyCount - 1) }));
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, 'replies') });
}

/** Updates the screen at once, and undoes that if the write fails. */
export async function setLiked(account: Account, postId: string, isLiked: boolean): Promise<void> {
  const show = (isOn: boolean): void =>
    updateCachedPost(account.uid, postId, (post) => ({
      ...post,
      isLiked: isOn,
      likeCount: post.likeCount + Number(isOn) - Number(post.isLiked),
    }));
  const path = communityPaths.like(account.uid, postId);
  const like: Like<object> = { postId, at: serverNow() };
  const write = (): Promise<unknown> =>
    isLiked
      ? writeLimited({ uid: account.uid, kind: 'likes', docs: { [path]: like }, isUpdate: true })
      : removeDoc(path);
  const taps = pendingLikes.get(path) ?? { count: 0, isStored: !isLiked };
  pendingLikes.set(path, taps);
  taps.count += 1;
  show(isLiked);
  try {
    await enqueueLike(() => actAs(account, write));
    taps.isStored = isLiked;
  } finally {
    taps.count -= 1;
    if (taps.count === 0) {
      pendingLikes.delete(path);
      show(taps.isStored);
    }
  }
}
