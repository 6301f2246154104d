import type { NoticeText } from '@/core/user/notices/notice';
import { userStorage } from '@/lib/common/device/deviceStorage';
import { notifier } from './notifier';

export interface LocalNotification extends NoticeText {
  /** Another of the same id takes its place. */
  id: string;
  /** Android lists channels by name in its settings, where the user can silence each. */
  channel: { id: 'inbox' | 'reminders'; name: string };
}

export interface Reminder extends LocalNotification {
  atMs: number;
}

/** The device's own notifications. There is no push service. */
export interface Notifier {
  isAllowed: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Shows the notification at `atMs`, or at once if that is null. */
  schedule: (notification: LocalNotification, atMs: number | null) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Resolves to how to stop. */
  watchTaps: (open: (href: string, id: string) => void) => Promise<() => void>;
}

export type Permission = 'allowed' | 'denied' | 'unasked';

// Android reports "denied" both before asking and after a no, so the app remembers that it has asked.
const ASKED_KEY = 'askedForNotifications';

export async function notificationPermission(): Promise<Permission> {
  if (await notifier.isAllowed()) return 'allowed';
  const [wasAsked] = await userStorage.get([ASKED_KEY]);
  return wasAsked ? 'denied' : 'unasked';
}

/** Whether notifications are allowed. The user is asked only the first time. */
export async function askForNotifications(): Promise<boolean> {
  const permission = await notificationPermission();
  if (permission !== 'unasked') return permission === 'allowed';
  await userStorage.set([[ASKED_KEY, 'true']]);
  return notifier.requestPermission();
}

export async function showNotification(notification: LocalNotification): Promise<void> {
  if (await notifier.isAllowed()) await notifier.schedule(notification, null);
}

/** Does nothing without permission, or for a time that has passed. */
export async function scheduleReminder({ atMs, ...notification }: Reminder): Promise<void> {
  if (atMs > Date.now() && (await notifier.isAllowed())) await notifier.schedule(notification, atMs);
}

export const { cancel: cancelReminder, watchTaps: watchNotificationTaps } = notifier;
