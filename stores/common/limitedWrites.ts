import { freeAtMs, quotaPath, type Quota } from '@/core/community/quota';
import { errorKindOf, WriteError } from '@/lib/common/errors';
import { fetchDoc, firebase } from '@/lib/common/firebase/firebase';
import { queryClient } from '@/lib/common/queries';
import { writeWithinQuota, type QuotaWrite } from '@/lib/community/quota';
import { fetchClockOffsetMs } from '@/lib/user/auth';
import { limitText } from '@/locales/text/times';
import { userQueryKey } from '../user/session';

export async function requireQuotaLeft({ uid, kind }: Pick<QuotaWrite, 'uid' | 'kind'>): Promise<void> {
  const quota = await fetchDoc<Quota<number>>(quotaPath(uid, kind));
  const freeMs = quota && freeAtMs(quota, kind);
  const waitMs = freeMs === null ? 0 : freeMs - (await fetchClockOffsetMs()) - Date.now();
  if (waitMs > 0) throw new WriteError((t) => limitText(t, kind, waitMs));
}

/** `writeWithinQuota`, with an error that names the limit when that is why the rules denied the write. */
export async function writeLimited(write: QuotaWrite): Promise<boolean> {
  const { uid, kind } = write;
  try {
    return await writeWithinQuota(firebase().db, write);
  } catch (error) {
    if (errorKindOf(error) === 'denied') await requireQuotaLeft(write);
    throw error;
  } finally {
    void queryClient.invalidateQueries({ queryKey: userQueryKey(uid, quotaPath(uid, kind)) });
  }
}
