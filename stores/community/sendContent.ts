import { communityPaths } from '@/core/community/paths';
import { quotaPath, type QuotaKind } from '@/core/community/quota';
import { blockedWordIn, type BlockedWords } from '@/core/community/words';
import { WriteError } from '@/lib/common/errors';
import { writeWithinQuota } from '@/lib/community/quota';
import { fetchDoc, firebase } from '@/lib/common/firebase/firebase';
import { queryClient } from '@/lib/common/queries';
import { actAs, userQueryKey, type Account } from '../user/session';

/** The app did not send something that the user wrote or asked for. */
export class NotSentError extends WriteError {
  constructor(
    readonly reason: 'blockedWord' | 'sentEarlier' | 'photoLost' | 'circleClosed' | 'tooManyFollowed',
    word = '',
  ) {
    super((t) => t(`writing.${reason}`, { word }));
  }
}

/** The rules deny a blocked word too, but cannot say which word it was. */
export async function requireNoBlockedWord(texts: readonly string[]): Promise<void> {
  const blocked = texts.length > 0 ? await fetchDoc<BlockedWords>(communityPaths.blockedWords) : null;
  const word = blockedWordIn(texts.join('\n'), blocked?.words ?? []);
  if (word !== undefined) throw new NotSentError('blockedWord', word);
}

/** Sends a post, reply, comment or report. False means that an earlier try had already stored it. */
export function sendContent(
  account: Account,
  { kind, docs, texts }: { kind: QuotaKind; docs: Record<string, object>; texts: readonly string[] },
): Promise<boolean> {
  const { uid } = account;
  return actAs(account, async () => {
    await requireNoBlockedWord(texts);
    return writeWithinQuota(firebase().db, { uid, kind, docs });
  }).finally(() => void queryClient.invalidateQueries({ queryKey: userQueryKey(uid, quotaPath(uid, kind)) }));
}
