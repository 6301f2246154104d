import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { writeWithinQuota } from '@/lib/community/quota';
import { CIRCLE, PHOTO, postDocs, replyOf } from '../support/community';
import { findLabel, findText, launch } from './launch';

const AT = Date.UTC(2024, 2, 5);

const docs = {
  'users/bo': {
    id: 'bo',
    displayName: 'Bo',
    role: 'planner',
    bio: 'Fee-only.',
    credential: { text: 'CFP 000001', checkedAt: AT },
    deleted: false,
    bannedUntil: null,
    createdAt: AT,
  },
  [`circles/${CIRCLE.id}`]: CIRCLE,
  'directories/topics': { topics: [CIRCLE] },
  'directories/blockedWords': { words: ['moonshot'] },
  ...postDocs('p', 'bo', AT, { photos: [PHOTO], tags: ['fund/000001/松岳成长股票'] }),
  'posts/p/replies/r': replyOf('p', 'r', 'gone', AT),
  'users/lin/lists/following': { followedIds: ['bo'] },
  'users/lin/lists/saved': { postIds: ['p', 'deleted'] },
  'reviews/posts~p': { targetPath: 'posts/p', state: 'open', openCount: 2, complaints: [{ reason: 'scam', note: '' }] },
  'moderationLog/one': { id: 'one', action: 'ban', moderatorId: 'lin', subjectId: 'bo', detail: 'Spam', at: AT },
};

test.each([
  ['/circles', 'Post p'],
  ['/circle', CIRCLE.name],
  ['/planners', 'CFP 000001'],
  ['/account/saved', 'Post p'],
  [`/circle/${CIRCLE.id}`, 'Post p'],
  ['/circle/fund-000001', '松岳成长股票'],
  ['/circle/fund-999999', 'No such circle'],
  ['/post/p', 'Deleted user'],
  ['/post/missing', 'This post is not available'],
  ['/user/bo', 'Fee-only.'],
  ['/account/profile', 'Biography'],
  ['/account/planner', 'You are a moderator'],
  ['/account/following', 'Bo'],
  ['/account/followers', 'No followers yet'],
  ['/account/blocked', 'Nobody is blocked'],
  ['/account/delete', 'Delete my account'],
  ['/about/terms', 'What is not tolerated'],
  ['/about/privacy', 'What others see'],
  ['/about/contact', 'help@example.com'],
  ['/moderation', 'Report queue'],
  ['/moderation/queue', '2 reports'],
  ['/moderation/bans', 'Nobody is banned'],
  ['/moderation/planners', 'No applications are waiting'],
  ['/moderation/circles', CIRCLE.name],
  ['/moderation/words', 'moonshot'],
  ['/moderation/feed', 'Scores and rankings'],
  ['/moderation/log', 'User banned'],
])('%s shows its content', async (route, words) => {
  await launch(route, { docs, role: 'moderator' });
  expect(await findText(words)).toBeOnTheScreen();
});

test('an image opens in the viewer, and a tag leads to its fund', async () => {
  await launch('/post/p', { docs, isGuest: true });
  fireEvent.press(await findLabel('Photo 1 of 1'));
  fireEvent.press(await findLabel('Close'));
  fireEvent.press(await findLabel('松岳成长股票'));
  expect(await findLabel('Open circle')).toBeOnTheScreen();
});

test('photo permission is asked at the first attach, and without it the post goes as text, once', async () => {
  requestMediaLibraryPermissionsAsync.mockClear().mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockClear();
  await launch(`/compose/${CIRCLE.id}`, { docs });
  fireEvent.changeText(await findLabel('Your post'), 'Words alone');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(await findLabel('Add photos'));
  fireEvent.press(await findLabel('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  const button = await findLabel('Post');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await findLabel('New post');
  expect(await findText('Words alone')).toBeOnTheScreen();
  expect(writeWithinQuota).toHaveBeenCalledTimes(1);
});

test('an avatar is picked with no permission prompt', async () => {
  requestMediaLibraryPermissionsAsync.mockClear();
  await launch('/account/profile', { docs });
  const button = await findLabel('Choose photo');
  await act(async () => fireEvent.press(button));
  expect(launchImageLibraryAsync).toHaveBeenCalled();
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a 151st person is not followed, and the limit is named', async () => {
  const followedIds = Array.from({ length: 150 }, (_, n) => `${n}`);
  await launch('/user/bo', { docs: { 'users/bo': docs['users/bo'], 'users/lin/lists/following': { followedIds } } });
  fireEvent.press(await screen.findByRole('button', { name: 'Follow', disabled: false }, { timeout: 10_000 }));
  expect(await findText(/at most 150 people/)).toBeOnTheScreen();
});

test('the Circles tab opens on the posts that it last showed, until the server has others', async () => {
  await launch('/circles', { docs });
  await findText('Bo');
  await act(() => jest.advanceTimersByTimeAsync(100));
  const device = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  async function reopenCircles(options) {
    screen.unmount();
    await launch('/', { device, ...options });
    await findLabel('Circles');
    await act(() => jest.advanceTimersByTimeAsync(4000));
    fireEvent.press(await findLabel('Circles'));
    return ['Post p', 'Bo'].map((words) => screen.getByText(words));
  }

  expect(await reopenCircles({ isOnline: false })).toHaveLength(2);
  const [post] = await reopenCircles({ docs: {} });
  await findText('Open a circle above, and write its first post.');
  expect(post).not.toBeOnTheScreen();
});
