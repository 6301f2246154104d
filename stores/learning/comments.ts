import { commentPath, sessionPath, type LiveComment } from '@/core/learning/session';
import { serverNow } from '@/lib/common/firebase/writes';
import { sendDraft } from '../community/posts';
import { useSession, type Account } from '../user/session';
import type { PostDraft } from '../community/postDrafts';

export async function sendComment(account: Account, sessionId: string, draft: PostDraft): Promise<void> {
  const comment: LiveComment<object> = {
    id: draft.id,
    sessionId,
    userId: account.uid,
    authorName: account.displayName ?? '',
    text: draft.text.trim(),
    at: serverNow(),
    status: 'visible',
    hiddenReason: null,
  };
  await sendDraft(account, sessionPath(sessionId), 'comments', { [commentPath(comment)]: comment }).catch(
    (error: unknown) => {
      // The rules check the name, which may have changed on another device. `actAs` has just read it again.
      const renamed = useSession.getState().account;
      if (renamed?.uid !== account.uid || renamed.displayName === account.displayName) throw error;
      return sendComment(renamed, sessionId, draft);
    },
  );
}
