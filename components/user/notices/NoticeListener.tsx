import { useEffect, useEffectEvent, useState } from 'react';
import { useOpenNotice } from '@/hooks/user/useOpenNotice';
import { watchNotificationTaps } from '@/lib/user/notifications';
import { setBackgroundCheck } from '@/lib/user/notifications/background';
import { watchInbox } from '@/stores/user/inbox';
import { useSession } from '@/stores/user/session';

/** A listener needs the full Firestore client, which must not compete with the first screen. */
const LISTEN_AFTER_MS = 3000;

/** Keeps the bell current, raises notifications, and opens the one that is tapped. */
export function NoticeListener(): null {
  const uid = useSession((session) => session.account?.uid);
  const [hasStarted, setHasStarted] = useState(false);
  const openNotice = useOpenNotice();
  // A session's reminder has a path for its id, and is not in the inbox.
  const openNotification = useEffectEvent((href: string, id: string) => openNotice(href, id.includes('/') ? null : id));

  useEffect(() => {
    let watching: Promise<() => void> | undefined;
    const timers = [
      setTimeout(() => void (watching = watchNotificationTaps((href, id) => openNotification(href, id)))),
      setTimeout(() => setHasStarted(true), LISTEN_AFTER_MS),
    ];
    return () => {
      timers.forEach(clearTimeout);
      void watching?.then((stop) => stop());
    };
  }, []);

  useEffect(() => {
    if (!hasStarted) return undefined;
    // Where the system refuses background work, notices wait until the app is opened.
    setBackgroundCheck(uid !== undefined).catch(() => undefined);
    return uid === undefined ? undefined : watchInbox(uid);
  }, [hasStarted, uid]);

  return null;
}
