import type { Notice } from '@/core/user/notices/notice';
import { unreadOf } from '@/core/user/notices/queries';
import { userStorage } from '@/lib/common/device/deviceStorage';
import { newQueue } from '@/lib/common/taskQueue';
import { notificationPermission, showNotification } from '@/lib/user/notifications';
import { fetchPage } from '@/lib/common/firebase/pages';
import { noticeText } from '@/locales/text/notices';
import { createTranslator } from '@/locales/translator';
import { useNoticeSwitches } from './noticeSwitches';
import { confirmAccount, useSession } from './session';
import { languageOf, useSettings } from './settings';

/** After a long absence, the rest wait in the inbox. */
const MAX_AT_ONCE = 5;

const inTurn = newQueue();

export function announcedKeyOf(uid: string): string {
  return `announced/${uid}`;
}

/** Keeps the time of the newest notice that this device has told of. `advance` gives the times of any newer ones. */
function withMark(uid: string, advance: (markMs: number) => Promise<number[]>): Promise<void> {
  const key = announcedKeyOf(uid);
  return inTurn(async () => {
    const markMs = Number((await userStorage.get([key]))[0]);
    await userStorage.set([[key, String(Math.max(markMs, ...(await advance(markMs))))]]);
  });
}

/** What is waiting when the app opens shows on the bell, and needs no notification as well. */
export function markAnnounced(uid: string, notices: readonly Notice<number>[]): Promise<void> {
  return withMark(uid, () => Promise.resolve(notices.map(({ at }) => at)));
}

/** Raises a notification for each unread notice that is new to this device, if its switch is on. */
export function announceNotices(uid: string): Promise<void> {
  return withMark(uid, async (markMs) => {
    if ((await notificationPermission()) !== 'allowed') return [];
    const fresh = (await fetchPage<Notice<number>>(unreadOf(uid))).docs.filter(({ at }) => at > markMs);
    const wanted = fresh.filter(({ news }) => useNoticeSwitches.getState()[news.kind]);
    const { t } = createTranslator(languageOf(useSettings.getState()));
    for (const { id, news } of wanted.slice(0, MAX_AT_ONCE).reverse())
      await showNotification({ id, ...noticeText(t, news) });
    return fresh.map(({ at }) => at);
  });
}

export async function checkInboxInBackground(): Promise<void> {
  for (const { persist } of [useSession, useSettings, useNoticeSwitches])
    if (!persist.hasHydrated()) await persist.rehydrate();
  const { account } = useSession.getState();
  if (account) await confirmAccount(account).then(() => announceNotices(account.uid));
}
