import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useVideoPlayer } from 'expo-video';
import { FirebaseError } from 'firebase/app';
import { Linking } from 'react-native';
import { outlineOf } from '@/core/learning/course';
import { callServer } from '@/lib/common/firebase/calls';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { surroundings } from '@/lib/surroundings';
import { askForNotifications, cancelReminder, scheduleReminder } from '@/lib/user/notifications';
import { useNoticeSwitches } from '@/stores/user/noticeSwitches';
import { useViewing } from '@/stores/learning/viewing';
import { commentOf, COURSE_FIELDS, LESSON_FIELDS, SESSION_FIELDS } from '../support/learning';
import { findLabel, findText, launch } from './launch';

const REPLAY_URL = 'https://video.example.com/replay.mp4';
const MARKDOWN = `## Fees
- [safe](https://example.com/a) and [plain](http://example.com) and [script](javascript:alert(1))

**重点：**这是

| Fee | Cost |
| --- | --- |
| 1% | **¥100** |

![tracker](http://example.com/a.png)

<script>alert(1)</script>`;

const LESSONS = [
  { ...LESSON_FIELDS, id: 'taster', title: 'Taster', bodyMd: MARKDOWN, videoUrl: null, free: true, place: 0 },
  { ...LESSON_FIELDS, id: 'paid', place: 1 },
];
const DOCS = {
  'liveSessions/s1': { ...SESSION_FIELDS, id: 's1', state: 'live', revision: 3 },
  'liveSessions/s1/comments/c1': commentOf('ann', 0),
  'liveSessions/soon': { ...SESSION_FIELDS, id: 'soon', state: 'scheduled' },
  'liveSessions/past': { ...SESSION_FIELDS, id: 'past', state: 'ended', replayUrl: REPLAY_URL },
  'courses/c': { ...COURSE_FIELDS, id: 'c', lessons: outlineOf(LESSONS) },
  ...Object.fromEntries(LESSONS.map((lesson) => [`courses/c/lessons/${lesson.id}`, lesson])),
  'users/lin/lists/lessons': { doneIds: ['taster'] },
};
const BOUGHT = {
  'users/lin/entitlements/course.one': { productId: 'course.one', state: 'active' },
  'users/lin/purchases/p': { id: 'p', state: 'active', at: 0, courseId: 'c', courseTitle: 'Reading a fund' },
};

const open = (route, { docs, ...options } = {}) => launch(route, { ...options, docs: { ...DOCS, ...docs } });
const serverError = (reason) =>
  Object.assign(new FirebaseError('functions/failed-precondition', ''), { details: { reason } });
const press = (label) => findLabel(label).then((button) => act(async () => fireEvent.press(button)));

beforeEach(() => {
  jest.clearAllMocks();
  delete surroundings.billing;
  for (const store of [useViewing, useNoticeSwitches]) store.setState(store.getInitialState());
});

test.each([
  ['/live', 'Live now'],
  ['/live/s1', 'A question'],
  ['/live/missing', 'No longer available'],
  ['/courses', 'Purchased'],
  ['/courses/c', '1 of 2 done'],
  ['/courses/c/paid', 'The paid text.'],
  ['/courses/c/missing', 'No longer available'],
  ['/purchases', 'Reading a fund'],
  ['/moderation/sessions', 'End session'],
  ['/moderation/sessions/new', 'Stream address'],
  ['/moderation/courses', 'Reading a fund'],
  ['/moderation/courses/c', '2. Drawdown'],
  ['/moderation/courses/c/details', 'Product id'],
  ['/moderation/courses/c/lessons/paid', 'Edit lesson'],
])('%s shows its content', async (route, words) => {
  await open(route, { role: 'moderator', docs: BOUGHT });
  expect(await findText(words)).toBeOnTheScreen();
});

test('a paid lesson is locked even to a moderator, is never fetched, and says when this build cannot sell it', async () => {
  await open('/courses/c/paid', { role: 'moderator' });
  for (const words of ['This lesson is locked', /^Purchases are unavailable/])
    expect(await findText(words)).toBeOnTheScreen();
  expect(fetchDoc).not.toHaveBeenCalledWith('courses/c/lessons/paid');
});

test('Restore Purchases restores the rest when one course has been deleted, and says how to get a refund', async () => {
  const receipts = ['course.deleted', 'course.one'].map((productId) => ({
    store: 'apple',
    productId,
    proof: productId,
  }));
  surroundings.billing = { owned: async () => receipts, finish: jest.fn(), watch: () => () => {} };
  const server = await open('/purchases');
  callServer.mockImplementation(async (_, { productId }) => {
    if (productId === 'course.deleted') throw serverError('unknownProduct');
    Object.assign(server, BOUGHT);
    return 'active';
  });
  await press('Restore Purchases');
  for (const words of [/^You own 1 course\s+A course that you paid for no longer exists/, 'Reading a fund'])
    expect(await findText(words)).toBeOnTheScreen();
  expect(surroundings.billing.finish.mock.calls).toEqual([[receipts[1]]]);
});

test('Markdown shows HTML as text, opens only https links and loads no other pictures', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open('/courses/c/taster', { isGuest: true });
  for (const words of ['plain', 'script', 'safe']) fireEvent.press(await findText(words));
  expect(openUrl.mock.calls).toEqual([['https://example.com/a']]);
  for (const words of ['¥100', '重点：', 'tracker', '<script>alert(1)</script>'])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test("a comment shows its author's badge, and on one line however many breaks it has", async () => {
  const comment = commentOf('ann', 0, { authorRole: 'planner', text: `Top${'\n'.repeat(200)}bottom` });
  await open('/live/s1', { docs: { 'liveSessions/s1/comments/c1': comment } });
  expect(JSON.stringify((await findText('Top bottom')).children)).not.toContain('\\n');
  expect(await findText('Planner')).toBeOnTheScreen();
});

test('an ended session plays its replay, and takes no comments', async () => {
  await open('/live/past');
  fireEvent.press(await findText('Comments'));
  expect(await findText(/comments are closed/)).toBeOnTheScreen();
  expect(useVideoPlayer.mock.lastCall[0]).toEqual({ uri: REPLAY_URL, contentType: 'auto' });
});

test("a banned viewer cannot send, and nobody sees a blocked user's comments", async () => {
  await open('/live/s1', {
    docs: {
      'users/lin': { id: 'lin', displayName: '林悦', deleted: false, bannedUntil: Date.now() + 3_600_000 },
      'users/lin/lists/blocks': { userIds: ['bo'] },
      'liveSessions/s1/comments/c2': commentOf('bo', 1, { id: 'c2', text: 'Noise' }),
    },
  });
  fireEvent.changeText(await findLabel('Write a comment'), 'Hello');
  for (const words of ['A question', /banned until/i]) await findText(words);
  expect(screen.getByLabelText('Send comment')).toBeDisabled();
  expect(screen.queryByText('Noise')).toBeNull();
});

test('following sets a reminder ten minutes ahead, which the switch in Me cancels', async () => {
  askForNotifications.mockResolvedValue(true);
  await open('/live/soon', { isGuest: true });
  await press('Follow and remind me');
  await findText('Reminder set');
  expect(scheduleReminder.mock.lastCall[0]).toMatchObject({
    href: '/live/soon',
    atMs: SESSION_FIELDS.startAt - 600_000,
  });
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(cancelReminder).not.toHaveBeenCalled();
  await act(async () => useNoticeSwitches.setState({ sessionReminder: false }));
  expect(cancelReminder).toHaveBeenCalledWith('liveSessions/soon');
});

test('following without permission says that no reminder can come', async () => {
  askForNotifications.mockResolvedValue(false);
  await open('/live/soon');
  await press('Follow and remind me');
  expect(await findText(/no reminder can come/)).toBeOnTheScreen();
  await press('Stop following');
  expect(cancelReminder).toHaveBeenCalledWith('liveSessions/soon');
});

test("an editor whose save clashes keeps the text, and replaces the other's version only on a second save", async () => {
  await open('/moderation/sessions/s1', { role: 'moderator' });
  callServer.mockRejectedValueOnce(serverError('changedMeanwhile')).mockResolvedValue(null);
  fireEvent.changeText(await findLabel('Title'), 'Mine');
  await press('Save and publish');
  await findText(/has changed since you opened it/);
  await press('Save and publish');
  await findText('Saved');
  expect(callServer.mock.calls.map(([, edit]) => [edit.fields.title, edit.fields.startAt, edit.seenRevision])).toEqual([
    ['Mine', SESSION_FIELDS.startAt, 3],
    ['Mine', SESSION_FIELDS.startAt, null],
  ]);
});
