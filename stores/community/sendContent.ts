import { communityPaths } from '@/core/community/paths';
import type { QuotaKind } from '@/core/community/quota';
import { blockedWordIn, type BlockedWords } from '@/core/community/words';
import { WriteError } from '@/lib/common/errors';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { writeLimited } from '../common/limitedWrites';
import { actAs, type Account } from '../user/session';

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
  return actAs(account, async () => {
    await requireNoBlockedWord(texts);
    return writeLimited({ uid: account.uid, kind, docs });
  });
}
