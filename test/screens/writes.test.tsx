import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { FirebaseError } from 'firebase/app';
import { userStorage } from '@/lib/common/device/deviceStorage';
import { removeDoc, writeListed } from '@/lib/common/firebase/writes';
import { writeWithinQuota } from '@/lib/community/quota';
import { createTranslator } from '@/locales/translator';
import { errorText } from '@/stores/common/errorText';
import { DOUBLE_TAP_MS, useTapShield } from '@/stores/common/tapShield';
import { useSession } from '@/stores/user/session';
import { CIRCLE, postDocs } from '../support/community';
import { findLabel, findText, launch } from './launch';

jest.mock('@/lib/common/firebase/writes', () => ({
  serverNow: Date.now,
  listChange: (field, item) => ({ [field]: [item] }),
  writeListed: jest.fn(),
  removeDoc: jest.fn(),
}));

const AT = Date.UTC(2024, 2, 5);
const docs = {
  'users/bo': { id: 'bo', displayName: 'Bo', role: 'planner', bannedUntil: null, createdAt: AT },
  [`circles/${CIRCLE.id}`]: CIRCLE,
  'users/lin/lists/watchlist': { codes: [] },
  ...postDocs('p', 'bo', AT),
};

async function press(name, event = undefined) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false }, { timeout: 10_000 });
  await act(async () => fireEvent.press(button, event));
}

async function signIn() {
  await findText('Forgot your password?');
  const account = { uid: 'lin', email: 'lin@example.com', displayName: null, role: null };
  await act(async () => useSession.setState({ account }));
}

const writtenPaths = () => [
  ...writeListed.mock.calls.map(([path]) => path),
  ...writeWithinQuota.mock.calls.map(([, write]) => Object.keys(write.docs)[0]),
];

beforeEach(() => [writeListed, removeDoc].forEach((write) => write.mockReset().mockResolvedValue()));

test.each([
  ['Watch', '/fund/000001', 'users/lin/lists/watchlist'],
  ['Join', `/circle/${CIRCLE.id}`, 'users/lin/lists/memberships'],
  ['Follow', '/user/bo', 'users/lin/follows/user~bo'],
  [/^Like/, '/post/p', 'users/lin/likes/p'],
])("a guest's %s goes ahead once they have signed in", async (button, route, path) => {
  await launch(route, { docs, isGuest: true });
  await press(button);
  expect(writtenPaths()).toEqual([]);
  await signIn();
  await waitFor(() => expect(writtenPaths()).toEqual([path]));
  expect(screen).toHavePathname(route);
});

test("a guest's Report opens its form once they have signed in", async () => {
  await launch('/post/p', { docs, isGuest: true });
  await press('Post options');
  await press('Report');
  await signIn();
  expect(await findLabel('Send report')).toBeOnTheScreen();
});

test('a guest who backs out of signing in has not asked for the write at a later sign-in', async () => {
  await launch('/user/bo', { docs, isGuest: true });
  await press('Follow');
  await findText(/This needs an account/);
  await press('Back');
  await act(async () => router.push('/sign-in'));
  await signIn();
  await screen.findByRole('button', { name: 'Follow', disabled: false }, { timeout: 10_000 });
  expect(writtenPaths()).toEqual([]);
});

test("while a row's write is under way, that row is ignored and another row is not", async () => {
  const answers = [];
  removeDoc.mockImplementation(() => new Promise((answer) => answers.push(answer)));
  const followedIds = ['bo', 'mei'];
  await launch('/account/following', { docs: { ...docs, 'users/lin/lists/following': { followedIds } } });
  await findLabel('Unfollow');
  const [first, second] = screen.getAllByLabelText('Unfollow');
  for (const button of [first, first, second]) await act(async () => fireEvent.press(button));
  expect(removeDoc.mock.calls.flat().sort()).toEqual(followedIds.map((id) => `users/lin/follows/user~${id}`));
  await act(async () => answers.forEach((answer) => answer()));
});

test('a tap that writes shields its point for the length of a double tap, and other taps do not', async () => {
  const point = { pageX: 80, pageY: 300 };
  await launch(`/circle/${CIRCLE.id}`, { docs });
  await press(/^Like/, { nativeEvent: point });
  expect(useTapShield.getState().point).toEqual(point);
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  await press('Post options', { nativeEvent: point });
  expect(useTapShield.getState().point).toBeNull();
});

test('a write that the rules deny to a user who was just banned names the ban', async () => {
  const server = await launch('/user/bo', { docs });
  writeWithinQuota.mockImplementation(async () => {
    server['users/lin'] = { ...server['users/lin'], bannedUntil: Date.UTC(2100, 0) };
    throw new FirebaseError('permission-denied', 'Denied.');
  });
  await press('Follow');
  expect(await findText(/You can read, but not write/)).toBeOnTheScreen();
});

test.each([
  ['QuotaExceededError: The quota has been exceeded.', /Free some space/],
  ['database or disk is full (code 13 SQLITE_FULL)', /Free some space/],
  ['Failed to write value. Error Domain=NSCocoaErrorDomain Code=640', /Free some space/],
  ['database is locked (code 5 SQLITE_BUSY)', /Restart the app/],
])('storage that says "%s" is explained by its cause, and no other error is blamed on it', async (message, text) => {
  const { t } = createTranslator('en');
  await AsyncStorage.clear();
  AsyncStorage.multiSet.mockRejectedValueOnce([new Error(message)]).mockRejectedValueOnce([new Error(message)]);
  expect(await userStorage.set([['key', 'value']]).catch((error) => errorText(t, error))).toMatch(text);
  expect(errorText(t, new TypeError(message))).toBe('That did not work. Try again in a moment.');
});
