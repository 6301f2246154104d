import { useQuery } from '@tanstack/react-query';
import type { Ban } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { freeAtMs, quotaPath, type Quota, type QuotaKind } from '@/core/community/quota';
import { MINUTE_MS } from '@/core/common/dates';
import { isBanned } from '@/core/user/user';
import { fetchClockOffsetMs } from '@/lib/user/auth';
import { banText, limitText } from '@/locales/text/times';
import { userQueryKey, useSession } from '@/stores/user/session';
import { useIsOnline } from '../common/useIsOnline';
import { useMe } from '../user/useMe';
import { useNow } from '../common/useNow';
import { usePrivateDoc } from '../common/usePrivateDoc';
import { useTranslation } from '../common/useTranslation';

export interface WriteRestriction {
  cause: 'guest' | 'offline' | 'banned' | 'overLimit';
  text: string;
}

const RECHECK_MS = 5000;

/** Why the user cannot write just now, or null if they can. */
export function useWriteRestriction(kind?: QuotaKind): WriteRestriction | null {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const isOnline = useIsOnline();
  const bannedUntilMs = useMe().data?.bannedUntil ?? null;
  const ban = usePrivateDoc<Ban<number>>(bannedUntilMs === null ? null : communityPaths.ban).data;
  const quota = usePrivateDoc<Quota<number>>(kind ? (uid) => quotaPath(uid, kind) : null).data;
  const freeMs = quota && kind ? freeAtMs(quota, kind) : null;

  // Both times are the server's, and the device's clock may be wrong.
  const isTimed = bannedUntilMs !== null || freeMs !== null;
  const offset = useQuery({
    queryKey: userQueryKey(account?.uid, 'clock'),
    queryFn: fetchClockOffsetMs,
    enabled: isTimed,
  });
  const nowMs = useNow(isTimed ? RECHECK_MS : MINUTE_MS) + (offset.data ?? 0);

  if (!isOnline) return { cause: 'offline', text: t('writing.offline') };
  if (!account) return { cause: 'guest', text: t('writing.guest') };
  if (isBanned(bannedUntilMs, nowMs)) {
    const reason = ban ? t('writing.reason', { reason: ban.reason }) : '';
    return {
      cause: 'banned',
      text: `${t('writing.banned', { ban: banText(t, bannedUntilMs, nowMs) })} ${reason}`.trim(),
    };
  }
  if (!kind || freeMs === null || freeMs <= nowMs) return null;
  return { cause: 'overLimit', text: limitText(t, kind, freeMs - nowMs) };
}

/** Whether to disable a button that writes. It costs no read, so every row of a list can ask. See `BanNotice`. */
export function useIsBanned(): boolean {
  return isBanned(useMe(false).data?.bannedUntil ?? null, useNow());
}
