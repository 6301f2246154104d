import type { Notice } from '@/core/user/notices/notice';
import { unreadOf } from '@/core/user/notices/queries';
import { checkNetworkState } from '@/lib/common/device/deviceState';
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
const MAX_NOTIFICATIONS_AT_ONCE = 5;

const enqueue = newQueue();

export function lastNotifiedKeyOf(uid: string): string {
  return `announced/${uid}`;
}

/** Stores the time of the newest notice that this device has notified the user of. */
function updateLastNotified(uid: string, findNewerTimes: (lastNotifiedMs: number) => Promise<number[]>): Promise<void> {
  const key = lastNotifiedKeyOf(uid);
  return enqueue(async () => {
    const lastNotifiedMs = Number((await userStorage.get([key]))[0]);
    await userStorage.set([[key, String(Math.max(lastNotifiedMs, ...(await findNewerTimes(lastNotifiedMs))))]]);
  });
}

/** Notices that are waiting when the app opens show on the bell, so they need no notification. */
export function markNotified(uid: string, notices: readonly Notice<number>[]): Promise<void> {
  return updateLastNotified(uid, () => Promise.resolve(notices.map(({ at }) => at)));
}

/** Raises a notification for each unread notice that is new to this device, if its switch is on. */
export function notifyOfNewNotices(uid: string): Promise<void> {
  return updateLastNotified(uid, async (lastNotifiedMs) => {
    if ((await notificationPermission()) !== 'allowed') return [];
    const newNotices = (await fetchPage<Notice<number>>(unreadOf(uid))).docs.filter(({ at }) => at > lastNotifiedMs);
    const enabled = newNotices.filter(({ news: payload }) => useNoticeSwitches.getState()[payload.kind]);
    const { t } = createTranslator(languageOf(useSettings.getState()));
    for (const { id, news: payload } of enabled.slice(0, MAX_NOTIFICATIONS_AT_ONCE).reverse())
      await showNotification({ id, channel: { id: 'inbox', name: t('inbox.title') }, ...noticeText(t, payload) });
    return newNotices.map(({ at }) => at);
  });
}

export async function checkInboxInBackground(): Promise<void> {
  for (const { persist } of [useSession, useSettings, useNoticeSwitches])
    if (!persist.hasHydrated()) await persist.rehydrate();
  await checkNetworkState();
  const { account } = useSession.getState();
  if (account) await confirmAccount(account).then(() => notifyOfNewNotices(account.uid));
}
