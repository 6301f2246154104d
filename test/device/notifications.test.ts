import * as system from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  askForNotifications,
  scheduleReminder,
  showNotification,
  watchNotificationTaps,
} from '@/lib/user/notifications';

const stored = vi.hoisted(() => new Map());
vi.mock('@/lib/common/device/deviceStorage', () => ({
  userStorage: {
    get: async (keys) => keys.map((key) => stored.get(key) ?? null),
    set: async (rows) => rows.forEach((row) => stored.set(...row)),
  },
}));
vi.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
  getPermissionsAsync: vi.fn(async () => ({ granted: false })),
  requestPermissionsAsync: vi.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
}));

const NEWS = {
  id: 'one',
  channel: { id: 'inbox', name: '消息' },
  title: 'Steady was rebalanced',
  body: 'See what changed.',
  href: '/portfolio/zhou~mix',
};

beforeEach(() => {
  stored.clear();
  vi.resetAllMocks();
});

test('someone who refuses is not asked again, and gets no notification', async () => {
  expect([await askForNotifications(), await askForNotifications()]).toEqual([false, false]);
  await showNotification(NEWS);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('news shows at once, a reminder at its time, and one whose time has passed never', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  const atMs = Date.now() + 60_000;
  await showNotification(NEWS);
  await scheduleReminder({ ...NEWS, id: 'soon', atMs });
  await scheduleReminder({ ...NEWS, id: 'past', atMs: 1 });
  expect(system.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    { identifier: 'one', trigger: { channelId: 'inbox' }, content: { title: NEWS.title, data: { href: NEWS.href } } },
    { identifier: 'soon', trigger: { type: 'date', date: atMs, channelId: 'inbox' } },
  ]);
  expect(system.setNotificationChannelAsync).toHaveBeenCalledWith('inbox', { name: '消息', importance: 6 });
});

test('the tap that started the app opens its subject, as later taps do', async () => {
  const tapOn = (href) => ({ notification: { request: { identifier: 'one', content: { data: { href } } } } });
  const opened = [];
  system.getLastNotificationResponse.mockReturnValue(tapOn('/first'));
  await watchNotificationTaps((href, id) => opened.push(`${href} ${id}`));
  system.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('/second'));
  expect(opened).toEqual(['/first one', '/second one']);
});
