import type { TFunction } from 'i18next';
import { COMMUNITY_ERROR_REASONS } from '@/core/community/moderation';
import { isBanned, type User } from '@/core/user/user';
import { errorKindOf, serverReasonOf, WriteError } from '@/lib/common/errors';
import { queryClient } from '@/lib/common/queries';
import { banText } from '@/locales/text/times';
import { userQueryKey, useSession } from '../user/session';

/** The security rules never say why they deny a write, but the user's document shows a ban. */
function deniedText(t: TFunction): string {
  const profileKey = userQueryKey(useSession.getState().account?.uid, 'profile');
  const bannedUntilMs = queryClient.getQueryData<User<number>>(profileKey)?.bannedUntil ?? null;
  const nowMs = Date.now();
  return isBanned(bannedUntilMs, nowMs)
    ? t('writing.banned', { ban: banText(t, bannedUntilMs, nowMs) })
    : t('errorKind.denied');
}

/** Tells the user what caused an error. */
export function errorText(t: TFunction, error: unknown): string {
  if (error instanceof WriteError) return error.textOf(t);
  const reason = COMMUNITY_ERROR_REASONS.find((each) => each === serverReasonOf(error));
  if (reason) return t(`writing.serverError.${reason}`);
  const kind = errorKindOf(error);
  return kind === 'denied' ? deniedText(t) : t(`errorKind.${kind}`);
}
