import type { LocalNotification, Notifier } from '.';

const MAX_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const tapWatchers = new Set<(href: string, id: string) => void>();

// Safari on a phone has none, unless the page is on the home screen.
const hasNotifications = (): boolean => 'Notification' in globalThis;

function show({ id, title, body, href }: LocalNotification): void {
  try {
    const shown = new Notification(title, { body, tag: id });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      tapWatchers.forEach((open) => open(href, id));
    });
  } catch {
    // Chrome on Android lets only a service worker notify. The notice is still in the app's inbox.
  }
}

/** A browser notifies only while the page is open. */
export const notifier: Notifier = {
  isAllowed: () => Promise.resolve(hasNotifications() && Notification.permission === 'granted'),
  requestPermission: async () => hasNotifications() && (await Notification.requestPermission()) === 'granted',

  schedule(notification, atMs) {
    const waitMs = atMs === null ? 0 : atMs - Date.now();
    clearTimeout(timers.get(notification.id));
    if (waitMs <= MAX_TIMER_MS) timers.set(notification.id, setTimeout(show, waitMs, notification));
    return Promise.resolve();
  },

  cancel(id) {
    clearTimeout(timers.get(id));
    return Promise.resolve();
  },

  watchTaps(open) {
    tapWatchers.add(open);
    return Promise.resolve(() => void tapWatchers.delete(open));
  },
};
