import { router } from 'expo-router';
import { refreshAlertSubject } from '@/stores/user/alerts';
import { readNotice, refreshNoticeSubject } from '@/stores/user/inbox';
import { useSession } from '@/stores/user/session';
import { useAsyncAction } from '../common/useAsyncAction';

/** Opens a notice's subject on fresh data, and marks the notice read if it is given an `unreadId`. */
export function useOpenNotice(): (href: string, unreadId: string | null) => void {
  const account = useSession((session) => session.account);
  // A notice that could not be marked stays unread, which says enough.
  const marking = useAsyncAction((id: string) => account && readNotice(account, id), {
    showsError: true,
    canOverlap: true,
  });
  return (href, unreadId) => {
    if (unreadId !== null) marking.run(unreadId);
    if (account) refreshNoticeSubject(account.uid, href);
    refreshAlertSubject(href);
    router.push(href);
  };
}
