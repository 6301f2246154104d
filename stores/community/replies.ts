import { communityPaths } from '@/core/community/paths';
import { newReply, type Reply } from '@/core/community/reply';
import { removeDoc, serverNow } from '@/lib/common/firebase/writes';
import { queryClient } from '@/lib/common/queries';
import type { PostWithLike } from '@/lib/community/posts';
import { actAs, userQueryKey, type Account } from '../user/session';
import { updateCached } from './cachedLists';
import { requireVisible, withDenialCause } from './denials';
import { changePostDraft, postDraftKey, type PostDraft } from './postDrafts';
import { sendDraft } from './sendContent';

function showReplyCount(uid: string, postId: string, change: 1 | -1): void {
  updateCached<PostWithLike>(uid, 'posts', postId, (post) => ({
    ...post,
    replyCount: Math.max(0, post.replyCount + change),
  }));
}

/** Makes the user's draft under that post an answer to this reply. */
export function startAnswer({ uid }: Account, { id, postId, authorId, threadAt }: Reply<number>): void {
  changePostDraft(postDraftKey(uid, communityPaths.post(postId)), () => ({ answering: { id, authorId, threadAt } }));
}

export async function sendReply(account: Account, postId: string, draft: PostDraft): Promise<void> {
  const { id, text, answering } = draft;
  const parent = answering && { id: answering.id, threadAt: new Date(answering.threadAt) };
  const reply = newReply({ id, postId, authorId: account.uid, text: text.trim() }, serverNow(), parent);
  const parentPath = communityPaths.post(postId);
  await withDenialCause(
    sendDraft(account, { draft, parentPath, kind: 'replies', docs: { [communityPaths.reply(postId, id)]: reply } }),
    () => requireVisible(answering ? communityPaths.reply(postId, answering.id) : parentPath),
  );
  showReplyCount(account.uid, postId, 1);
}

export async function deleteReply(account: Account, { postId, id }: Reply<number>): Promise<void> {
  await actAs(account, () => removeDoc(communityPaths.reply(postId, id)));
  showReplyCount(account.uid, postId, -1);
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, 'replies') });
}
