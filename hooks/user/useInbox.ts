import { skipToken, useQuery } from '@tanstack/react-query';
import type { Notice } from '@/core/user/notices/notice';
import { noticeQueries } from '@/core/user/notices/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { countUnread } from '@/lib/user/inbox';
import { INBOX } from '@/stores/user/inbox';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import { useOfflineList } from '../common/useDeviceCopy';
import { usePrivateList, type Paged } from '../common/usePaged';
import type { Loaded } from '../common/useResources';

export const MAX_BADGE_COUNT = 9;

/** Counts to one past what the badge can show. */
export function useUnreadCount(): number {
  const account = useSession((session) => session.account);
  const { data } = useQuery({
    queryKey: [...userQueryKey(account?.uid, INBOX), 'unread'],
    queryFn: account
      ? () => confirmAccount(account).then(() => countUnread(account.uid, MAX_BADGE_COUNT + 1))
      : skipToken,
  });
  return data ?? 0;
}

export function useInbox(): Loaded<Paged<Notice<number>> | undefined> {
  const copyName = useSession(({ account }) => account && `${INBOX}/${account.uid}`);
  const list = usePrivateList<Notice<number>>(INBOX, (uid) => bindQuery(noticeQueries.all, {}, paths.user(uid)));
  return useOfflineList(copyName, list, 'at');
}
