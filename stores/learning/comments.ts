import { singleLine } from '@/core/community/text';
import { commentPath, sessionPath, type LiveComment, type LiveSession } from '@/core/learning/session';
import { WriteError } from '@/lib/common/errors';
import { fetchIfVisible } from '@/lib/common/firebase/visibleDocs';
import { serverNow } from '@/lib/common/firebase/writes';
import { withDenialCause } from '../community/denials';
import type { PostDraft } from '../community/postDrafts';
import { sendDraft } from '../community/sendContent';
import { useSession, type Account } from '../user/session';

async function requireOpenSession(path: string): Promise<void> {
  const session = await fetchIfVisible<LiveSession<number>>(path);
  if (!session?.isPublished || session.state === 'ended') throw new WriteError((t) => t('live.commentsClosed'));
}

export async function sendComment(account: Account, sessionId: string, draft: PostDraft): Promise<void> {
  const comment: LiveComment<object> = {
    id: draft.id,
    sessionId,
    userId: account.uid,
    authorName: account.displayName ?? '',
    authorRole: account.role ?? 'investor',
    text: singleLine(draft.text),
    at: serverNow(),
    status: 'visible',
    hiddenReason: null,
  };
  const parentPath = sessionPath(sessionId);
  try {
    const docs = { [commentPath(comment)]: comment };
    await withDenialCause(sendDraft(account, { draft, parentPath, kind: 'comments', docs }), () =>
      requireOpenSession(parentPath),
    );
  } catch (error) {
    // The rules check the name and the role, which may have changed elsewhere. The failed write has read them again.
    const latest = useSession.getState().account;
    if (latest?.uid !== account.uid || (latest.displayName === account.displayName && latest.role === account.role))
      throw error;
    await sendComment(latest, sessionId, draft);
  }
}
