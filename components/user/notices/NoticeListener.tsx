import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { watchNotificationTaps } from '@/lib/user/notifications';
import { setBackgroundCheck } from '@/lib/user/notifications/background';
import { refreshAlertSubject } from '@/stores/user/alerts';
import { watchInbox } from '@/stores/user/inbox';
import { useSession } from '@/stores/user/session';

/** A listener needs the full Firestore client, which must not compete with the first screen. */
const LISTEN_AFTER_MS = 3000;

function openNotification(href: string): void {
  refreshAlertSubject(href);
  router.push(href);
}

/** Keeps the bell current, raises notifications, and opens the one that is tapped. */
export function NoticeListener(): null {
  const uid = useSession((session) => session.account?.uid);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    let watching: Promise<() => void> | undefined;
    const timers = [
      setTimeout(() => void (watching = watchNotificationTaps(openNotification))),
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
