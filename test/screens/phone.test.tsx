import { onlineManager } from '@tanstack/react-query';
import { getNetworkStateAsync } from 'expo-network';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { useVideoPlayer } from 'expo-video';
import { Linking, Platform } from 'react-native';
import { REPORT_CRASH } from '@/core/common/crashReport';
import { callServer } from '@/lib/common/firebase/calls';
import { SESSION_FIELDS } from '../support/learning';
import { findLabel, findText, launch } from './launch';

const player = useVideoPlayer.getMockImplementation()();
const replayAt = (replayUrl) => ({ 'liveSessions/past': { ...SESSION_FIELDS, id: 'past', state: 'ended', replayUrl } });

beforeEach(() => {
  callServer.mockReset().mockResolvedValue(null);
  useVideoPlayer.mockClear().mockImplementation(() => player);
});

test('an "offline" that the system never takes back ends by itself, and a true one stays', async () => {
  await launch('/valuation', { isOnline: false });
  await findText(/^Offline/);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(onlineManager.isOnline()).toBe(false);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(await findText('12.50')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a video address with no extension is played as HLS, and failing that as a plain file', async () => {
  const failed = { ...player, status: 'error' };
  useVideoPlayer.mockImplementation(({ contentType }) => (contentType === 'hls' ? failed : player));
  await launch('/live/past', { docs: replayAt('https://video.example.com/watch?name=a.mp4') });
  const formatsTried = () => [...new Set(useVideoPlayer.mock.calls.map(([source]) => source.contentType))];
  await waitFor(() => expect(formatsTried()).toEqual(['hls', 'progressive']), { timeout: 10_000 });
  expect(screen.queryByLabelText('Try again')).toBeNull();
});

test('Android 14 and later are offered the setting that makes reminders exact', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await launch('/notifications');
  await findText('Live sessions');
  for (const button of screen.queryAllByLabelText('Open Alarms & reminders')) fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(sendIntent.mock.calls.flat()).toEqual(
    Platform.OS === 'android' ? ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'] : [],
  );
});

test('a crash shows the error screen and is reported once, without its figures', async () => {
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  useVideoPlayer.mockImplementation(() => {
    throw new RangeError('No NAV for 000001');
  });
  await launch('/live/past', { docs: replayAt('https://video.example.com/a.mp4') });
  await findText('Something went wrong');
  fireEvent.press(await findLabel('Try again'));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  logging.mockRestore();
  expect(callServer.mock.calls).toMatchObject([
    [REPORT_CRASH, { message: 'RangeError: No NAV for …', platform: expect.stringContaining(Platform.OS) }],
  ]);
});

test('a name with a blocked word is rejected beside its field, before any account is made', async () => {
  callServer.mockResolvedValue({ kind: 'blockedWord', word: '稳赚不赔' });
  await launch('/sign-in', { isGuest: true });
  fireEvent.press(await findLabel('New here? Create an account'));
  const typed = { Name: '稳赚不赔老王', 'E-mail': 'wang@example.com', Password: 'long enough' };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(await findLabel(label), text);
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(await findLabel('Create account'));
  expect(await findText(/^“稳赚不赔” is not allowed in a name/)).toBeOnTheScreen();
  fireEvent.changeText(await findLabel('Name'), '老王');
  await waitFor(() => expect(screen.queryByText(/is not allowed/)).toBeNull());
});
