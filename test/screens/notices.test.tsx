import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { noticePath } from '@/core/user/notices/notice';
import { countUnread, markRead } from '@/lib/user/inbox';
import { watchList } from '@/lib/common/live';
import {
  askForNotifications,
  notificationPermission,
  showNotification,
  watchNotificationTaps,
} from '@/lib/user/notifications';
import { setBackgroundCheck } from '@/lib/user/notifications/background';
import { fetchPage } from '@/lib/common/firebase/pages';
import { checkInboxInBackground } from '@/stores/user/notifications';
import { findLabel, findText, launch } from './launch';

const rebalance = (name) => ({ kind: 'rebalance', portfolioKey: 'zhou~live', name, isClosing: false, note: null });
const REPLY = { kind: 'reply', postId: 'post', replyId: 'reply', excerpt: 'Well said' };
const notice = (id, at, news, isRead = false) => ({ id, at, news, isRead, fromId: 'zhou' });
const WAITING = [
  notice('a', 3000, rebalance('Steady')),
  notice('b', 2000, REPLY),
  notice('c', 1000, { kind: 'moderation', outcome: 'hidden', reason: 'Advertising', postId: 'post' }, true),
];
const docs = Object.fromEntries(WAITING.map((each) => [noticePath('lin', each.id), each]));

beforeEach(() => {
  jest.clearAllMocks();
  countUnread.mockResolvedValue(2);
  notificationPermission.mockResolvedValue('allowed');
});

test('the bell opens an inbox of every kind of notice, and a tap reads and opens one', async () => {
  await launch('/', { docs });
  fireEvent.press(await findLabel('Inbox, 2 unread'));
  for (const text of [/Well said/, /Advertising/]) expect(await findText(text)).toBeOnTheScreen();
  fireEvent.press(await findLabel('Mark all as read'));
  await waitFor(() => expect(markRead).toHaveBeenCalledWith('lin', ['a', 'b']));
  fireEvent.press(await findText('Steady was rebalanced'));
  await waitFor(() => expect(markRead).toHaveBeenLastCalledWith('lin', ['a']));
  expect(screen).toHavePathname('/portfolio/zhou~live');
});

test('a guest’s inbox asks them to sign in', async () => {
  await launch('/inbox', { isGuest: true });
  expect(await findText(/^Sign in to hear of rebalances/)).toBeOnTheScreen();
});

test('a new notice is announced once, if its switch is on, and its notification opens it', async () => {
  await launch('/me', { docs });
  fireEvent.press(await findLabel('Notifications'));
  fireEvent.press(await findLabel('Replies'));
  expect(await findLabel('Replies')).not.toBeChecked();
  await waitFor(() => expect(setBackgroundCheck).toHaveBeenCalledWith(true), { timeout: 10_000 });
  await act(checkInboxInBackground);
  expect(showNotification).not.toHaveBeenCalled();

  const arrived = [notice('e', 5000, REPLY), notice('d', 4000, rebalance('Bold'))];
  fetchPage.mockResolvedValue({ docs: [...arrived, ...WAITING.slice(0, 2)], next: null });
  const [, , watcher] = watchList.mock.calls.findLast(([{ path }]) => path.endsWith('/inbox'));
  await act(async () => watcher.onValue(arrived.slice(0, 1)));
  await waitFor(() => expect(showNotification).toHaveBeenCalledTimes(1));

  fetchPage.mockResolvedValue({ docs: [notice('f', 6000, rebalance('Late')), ...arrived], next: null });
  await act(checkInboxInBackground);
  await act(checkInboxInBackground);
  expect(showNotification.mock.calls).toMatchObject([
    [{ title: 'Bold was rebalanced' }],
    [{ title: 'Late was rebalanced' }],
  ]);
  expect(askForNotifications).not.toHaveBeenCalled();

  const [{ href, id }] = showNotification.mock.lastCall;
  await act(async () => watchNotificationTaps.mock.lastCall[0](href, id));
  expect(screen).toHavePathname('/portfolio/zhou~live');
  await waitFor(() => expect(markRead).toHaveBeenCalledWith('lin', ['f']));
});

test('after a refusal, the switches lead to the phone’s settings', async () => {
  notificationPermission.mockResolvedValue('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch('/notifications');
  fireEvent.press(await findLabel('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});
