import { DELETE_POST } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { MAX_CORRECTIONS, MAX_SAVED_POSTS, newPostDocs, type Post } from '@/core/community/post';
import { singleLine } from '@/core/community/text';
import { callServer } from '@/lib/common/firebase/calls';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { serverNow, writeFields } from '@/lib/common/firebase/writes';
import { queryClient } from '@/lib/common/queries';
import { photoStore } from '@/lib/community/photoStore';
import { setListed, type OwnList } from '../common/ownLists';
import { actAs, userQueryKey, type Account } from '../user/session';
import { updateCached } from './cachedLists';
import { fetchOpenCircle, showCircleCount } from './circles';
import { requireVisible, withDenialCause } from './denials';
import type { PostDraft } from './postDrafts';
import { NotSentError, requireNoBlockedWord, sendDraft } from './sendContent';

export const SAVED_POSTS: OwnList = {
  pathOf: communityPaths.saved,
  field: 'postIds',
  limit: { maxIds: MAX_SAVED_POSTS, textOf: (t) => t('saved.full') },
};

export async function sendPost(account: Account, circleId: string, draft: PostDraft): Promise<void> {
  const { id, title = '', text, tags, photoIds, evidence = null } = draft;
  const photos = await Promise.all(photoIds.map((photoId) => photoStore.get(photoId)));
  if (!photos.every((photo) => photo !== undefined)) throw new NotSentError('photoLost');
  const circleName = (await fetchOpenCircle(circleId)).name;
  const content = {
    id,
    circleId,
    circleName,
    authorId: account.uid,
    title: singleLine(title),
    text: text.trim(),
    tags,
    evidence,
  };
  const docs = newPostDocs(content, photos, serverNow());
  await sendDraft(account, { draft, parentPath: communityPaths.circle(circleId), kind: 'posts', docs });
  showCircleCount(circleId, 'postCount', 1);
}

export async function addCorrection(account: Account, postId: string, text: string): Promise<void> {
  const path = communityPaths.post(postId);
  await actAs(account, async () => {
    await requireNoBlockedWord([text]);
    const earlier = Object.values((await fetchDoc<Post<number>>(path))?.corrections ?? {});
    // An earlier try went through, though its answer was lost.
    if (earlier.at(-1)?.text === text) return;
    if (earlier.length >= MAX_CORRECTIONS) throw new NotSentError('tooManyCorrections');
    const corrections = { [earlier.length]: { text, at: serverNow() } };
    await withDenialCause(writeFields(path, { corrections }), () => requireVisible(path));
  });
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, 'posts') });
}

export async function deletePost(account: Account, { id, circleId, status }: Post<number>): Promise<void> {
  await actAs(account, () => callServer(DELETE_POST, { postId: id })).catch(async (error: unknown) => {
    // Only the answer may have been lost.
    if ((await fetchDoc(communityPaths.post(id)).catch(() => undefined)) !== null) throw error;
  });
  updateCached(account.uid, 'posts', id, () => []);
  if (status === 'visible') showCircleCount(circleId, 'postCount', -1);
}

export async function setSaved(
  account: Account,
  { postId, isSaved }: { postId: string; isSaved: boolean },
): Promise<void> {
  await setListed(SAVED_POSTS, account, postId, isSaved);
  if (isSaved) void queryClient.invalidateQueries({ queryKey: [...userQueryKey(account.uid, 'posts'), 'saved'] });
}
