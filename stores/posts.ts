import type { InfiniteData } from '@tanstack/react-query';
import type { Circle } from '@/core/community/circle';
import { DELETE_POST } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { newPostDocs, VISIBLE, type Like, type Post, type Reply } from '@/core/community/post';
import type { QuotaKind } from '@/core/community/quota';
import { callServer } from '@/lib/calls';
import { photoShelf } from '@/lib/community/photoShelf';
import type { SeenPost } from '@/lib/community/posts';
import { fetchDoc } from '@/lib/firebase';
import { newId } from '@/lib/ids';
import { newQueue } from '@/lib/inTurn';
import type { Page } from '@/lib/pages';
import { queryClient } from '@/lib/queries';
import { removeDoc, serverNow, writeFields } from '@/lib/writes';
import { showCircleCount } from './circles';
import { actAs, userQueryKey, type Account } from './session';
import { changeUnsent, discardUnsent, unsentKey, useUnsent, type Unsent } from './unsent';
import { NotSent, sendWriting } from './writing';

const likeInTurn = newQueue();

/** The server's counts follow a moment later, so the user's own doing is shown without asking for them. */
function showChange(uid: string, id: string, change: (post: SeenPost) => SeenPost | []): void {
  queryClient.setQueriesData<InfiniteData<Page<SeenPost>>>(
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

function isSameWriting({ text, tags, photoIds }: Unsent, sent: Partial<Post<unknown>> | null): boolean {
  const { tags: sentTags = [], imageUrls = [] } = sent ?? {};
  return sent?.text === text.trim() && sentTags.join() === tags.join() && imageUrls.length === photoIds.length;
}

/** The draft goes only once the server has exactly what it says. Otherwise it stays, as a new one. */
export async function sendDraft(
  account: Account,
  place: string,
  kind: QuotaKind,
  docs: Record<string, object>,
): Promise<void> {
  const key = unsentKey(account.uid, place);
  const [[path, writing]] = Object.entries(docs) as [string, { text: string; tags?: string[] }][];
  const isNew = await sendWriting(account, { kind, docs, texts: [writing.text, ...(writing.tags ?? [])] });
  const sent = isNew ? writing : await fetchDoc<Post<number>>(path);
  void queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, kind) });

  const draft = useUnsent.getState()[key];
  if (!draft || isSameWriting(draft, sent)) return discardUnsent(key);
  changeUnsent(key, () => ({ id: newId() }));
  if (!isNew) throw new NotSent('sentEarlier');
}

export async function sendPost(account: Account, circle: Circle, { id, text, tags, photoIds }: Unsent): Promise<void> {
  const photos = await Promise.all(photoIds.map((photoId) => photoShelf.get(photoId)));
  if (!photos.every((photo) => photo !== undefined)) throw new NotSent('photoLost');
  const words = { id, circleId: circle.id, circleName: circle.name, authorId: account.uid, text: text.trim(), tags };
  await sendDraft(account, communityPaths.circle(circle.id), 'posts', newPostDocs(words, photos, serverNow()));
  showCircleCount(circle.id, 'postCount', 1);
}

export async function sendReply(account: Account, postId: string, { id, text }: Unsent): Promise<void> {
  const reply: Reply<object> = {
    id,
    postId,
    authorId: account.uid,
    text: text.trim(),
    ...VISIBLE,
    createdAt: serverNow(),
  };
  await sendDraft(account, communityPaths.post(postId), 'replies', { [communityPaths.reply(postId, id)]: reply });
  showChange(account.uid, postId, (post) => ({ ...post, replyCount: post.replyCount + 1 }));
}

export async function deletePost(account: Account, { id, circleId, status }: Post<number>): Promise<void> {
  await actAs(account, () => callServer(DELETE_POST, { postId: id }));
  showChange(account.uid, id, () => []);
  if (status === 'visible') showCircleCount(circleId, 'postCount', -1);
}

export async function deleteReply(account: Account, { postId, id }: Reply<number>): Promise<void> {
  await actAs(account, () => removeDoc(communityPaths.reply(postId, id)));
  showChange(account.uid, postId, (post) => ({ ...post, replyCount: Math.max(0, post.replyCount - 1) }));
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, 'replies') });
}

/** Shows at once, and is taken back if the server does not get it. */
export async function setLiked(account: Account, postId: string, isLiked: boolean): Promise<void> {
  const show = (isOn: boolean): void =>
    showChange(account.uid, postId, (post) => ({
      ...post,
      isLiked: isOn,
      likeCount: post.likeCount + Number(isOn) - Number(post.isLiked),
    }));
  const path = communityPaths.like(account.uid, postId);
  const write = (): Promise<void> =>
    isLiked ? writeFields(path, { postId, at: serverNow() } satisfies Like<object>) : removeDoc(path);
  show(isLiked);
  await likeInTurn(() => actAs(account, write)).catch((error: unknown) => {
    show(!isLiked);
    throw error;
  });
}
