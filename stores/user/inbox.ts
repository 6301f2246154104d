import { AppState } from 'react-native';
import type { Notice } from '@/core/user/notices/notice';
import { unreadOf } from '@/core/user/notices/queries';
import { markRead } from '@/lib/user/inbox';
import { watchList } from '@/lib/common/live';
import { fetchPage, type Cursor, type Page } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import { notifyOfNewNotices, markNotified } from './notifications';
import { refreshPortfolios } from '../portfolios/portfolios';
import { refreshOwnProfile } from '../community/people';
import { confirmAccount, userQueryKey, type Account } from './session';

/** The query key that the inbox and its unread count share. */
export const INBOX = 'inbox';

function refreshInbox(uid: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: userQueryKey(uid, INBOX) });
}

/** Listens to the newest unread notice alone, which costs one read however many there are. Returns how to stop. */
export function watchInbox(uid: string): () => void {
  let newestMs: number | undefined;
  return watchList<Notice<number>>(unreadOf(uid), 1, {
    onValue(notices) {
      const [beforeMs, newest] = [newestMs, notices.at(0)];
      newestMs = newest?.at ?? 0;
      if (newestMs === (beforeMs ?? 0)) return;
      void refreshInbox(uid);
      // Nobody is looking at the bell of an app that the system has started in the background.
      const hasArrived = beforeMs === undefined ? AppState.currentState === 'background' : newestMs > beforeMs;
      if (hasArrived && newest?.news.kind === 'rebalance') void refreshPortfolios(uid);
      if (newest?.news.kind === 'moderation' && hasArrived) void refreshOwnProfile(uid);
      // A notification that fails leaves the notice on the bell.
      void Promise.allSettled([hasArrived ? notifyOfNewNotices(uid) : Promise.resolve(), markNotified(uid, notices)]);
    },
    onLost: () => undefined,
  });
}

/** Call before opening a notice. It tells of a change, which the app's older copy of that screen would contradict. */
export function refreshNoticeSubject(uid: string, href: string): void {
  if (href === '/me') void refreshOwnProfile(uid);
  if (href.startsWith('/post/'))
    for (const queryKey of [[...userQueryKey(uid, 'posts'), 'one'], userQueryKey(uid, 'replies')])
      void queryClient.invalidateQueries({ queryKey });
}

export async function readNotice(account: Account, id: string): Promise<void> {
  // A tapped notification may have started the app, before its sign-in is restored.
  await confirmAccount(account);
  await markRead(account.uid, [id]);
  await refreshInbox(account.uid);
}

export async function readAllNotices(uid: string): Promise<void> {
  let after: Cursor = null;
  do {
    const { docs, next }: Page<Notice<number>> = await fetchPage<Notice<number>>(unreadOf(uid), after);
    const ids = docs.map(({ id }) => id);
    await markRead(uid, ids);
    after = next;
  } while (after);
  await refreshInbox(uid);
}
