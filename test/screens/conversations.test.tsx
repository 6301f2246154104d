import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { FirebaseError } from 'firebase/app';
import { cardOf } from '@/core/community/evidence/card';
import { withNewerFields } from '@/core/portfolios/record/record';
import { callServer } from '@/lib/common/firebase/calls';
import { fetchPage } from '@/lib/common/firebase/pages';
import { writeListed } from '@/lib/common/firebase/writes';
import { writeWithinQuota } from '@/lib/community/quota';
import { signOutUser } from '@/lib/user/auth';
import { CIRCLE, postDocs, replyOf } from '../support/community';
import { storedInFirestore } from '../support/fixtures';
import { commentOf, SESSION_FIELDS } from '../support/learning';
import { findLabel, findText, launch } from './launch';

jest.mock('@/lib/common/firebase/writes', () => ({
  serverNow: Date.now,
  listChange: jest.fn(),
  writeListed: jest.fn(),
}));

const AT = Date.UTC(2024, 2, 5);
const LIN = storedInFirestore('v1')['users/lin'];
const docs = {
  'users/bo': { id: 'bo', displayName: 'Bo', role: 'planner', bannedUntil: null, createdAt: AT },
  [`circles/${CIRCLE.id}`]: CIRCLE,
  ...postDocs('p', 'bo', AT),
  'posts/p/replies/r': replyOf('p', 'r', 'bo', AT),
};

const press = (label) => findLabel(label).then((button) => act(async () => fireEvent.press(button)));
const written = () => writeWithinQuota.mock.calls.flatMap(([, write]) => Object.values(write.docs));
const inboxWith = (news) => ({ 'users/lin/inbox/n': { id: 'n', at: AT, news, isRead: false, fromId: null } });

test('what is typed while a reply is on its way stays in the box, without the text that was sent', async () => {
  await launch('/post/p', { docs });
  let answer;
  writeWithinQuota.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  fireEvent.changeText(await findLabel('Write a reply'), 'First question');
  await press('Send reply');
  await waitFor(() => expect(answer).toBeDefined());
  fireEvent.changeText(await findLabel('Write a reply'), 'First question Second');
  await act(async () => answer(true));
  await screen.findByDisplayValue('Second');
  await press('Send reply');
  await waitFor(() => expect(written()).toMatchObject([{ text: 'First question' }, { text: 'Second' }]));
  expect(written()[0].id).not.toBe(written()[1].id);
});

test('a reply to a post that was just hidden says so', async () => {
  const server = await launch('/post/p', { docs });
  fireEvent.changeText(await findLabel('Write a reply'), 'Too late');
  server['posts/p'] = { ...docs['posts/p'], status: 'hidden' };
  writeWithinQuota.mockRejectedValue(new FirebaseError('permission-denied', 'Denied.'));
  await press('Send reply');
  expect(await findText('This post has been hidden or deleted.')).toBeOnTheScreen();
});

test("a banned user's buttons are disabled, and the ban is named", async () => {
  await launch('/post/p', { docs: { ...docs, 'users/lin': { ...LIN, bannedUntil: Date.UTC(2200, 0) } } });
  await findText(/Banned permanently/);
  for (const label of [/^Like,/, 'Save post', 'Answer']) expect(await findLabel(label)).toBeDisabled();
});

test('a moderator can open the thread of someone they blocked', async () => {
  await launch('/post/p', { role: 'moderator', docs: { ...docs, 'users/lin/lists/blocks': { userIds: ['bo'] } } });
  for (const words of ['Post p', 'Reply r', 'Author']) expect(await findText(words)).toBeOnTheScreen();
});

test('Following has what was posted meanwhile when the reader returns to it', async () => {
  const server = await launch('/circles', { docs: { ...docs, 'users/lin/lists/following': { followedIds: ['bo'] } } });
  fireEvent.press(await findText('Following'));
  fireEvent.press(await findText('Post p'));
  await findText('Reply r');
  Object.assign(server, postDocs('newer', 'bo', AT + 1));
  await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));
  await press('Back');
  expect(await findText('Post newer')).toBeOnTheScreen();
});

test('a live comment in the queue shows its session and its time', async () => {
  const targetPath = 'liveSessions/s1/comments/c1';
  const queued = {
    'liveSessions/s1': SESSION_FIELDS,
    [targetPath]: commentOf('bo', AT),
    'reviews/comment': { targetPath, state: 'open', openCount: 1, complaints: [] },
  };
  await launch('/moderation/queue', { role: 'moderator', docs: { ...docs, ...queued } });
  for (const words of [new RegExp(SESSION_FIELDS.title), /2024-03-0[45]/])
    expect(await findText(words)).toBeOnTheScreen();
});

test('saving a biography writes neither the name nor the photo, which another device may have changed', async () => {
  await launch('/account/profile');
  writeWithinQuota.mockResolvedValue(true);
  fireEvent.changeText(await findLabel('Biography'), 'Patient.');
  await press('Save');
  await waitFor(() => expect(written()).toEqual([{ bio: 'Patient.' }]));
});

test('the notice of a lifted ban opens a Me that no longer says banned', async () => {
  const lifted = inboxWith({ kind: 'moderation', outcome: 'unbanned', reason: '', postId: null });
  const server = await launch('/me', { docs: { ...lifted, 'users/lin': { ...LIN, bannedUntil: Date.UTC(2200, 0) } } });
  await findText(/Banned permanently/);
  server['users/lin'] = LIN;
  await act(async () => router.push('/inbox'));
  fireEvent.press(await findText('Your ban was lifted'));
  await findLabel('Edit profile');
  await waitFor(() => expect(screen.queryByText(/Banned permanently/)).toBeNull());
});

test('a post, a reply and its notice that 0.2.1 stored still show', async () => {
  const notice = inboxWith({ kind: 'reply', postId: 'share-classes', replyId: 'r0', excerpt: 'An excerpt' });
  const stored = Object.entries(storedInFirestore('v2')).filter(([path]) => path.startsWith('posts/'));
  await launch('/inbox', { docs: { ...Object.fromEntries(stored), ...notice } });
  fireEvent.press(await findText(/An excerpt/));
  for (const words of [/^Why do so many funds/, /^Same portfolio/]) expect(await findText(words)).toBeOnTheScreen();
});

test('a reply that 0.2.1 stored is counted, shown and answered before the server has upgraded it', async () => {
  const stored = Object.entries(storedInFirestore('v2')).filter(([path]) => path.startsWith('posts/'));
  const server = await launch('/inbox', { docs: Object.fromEntries(stored) });
  // Firestore leaves out a document that lacks a field of the query's order.
  const fetchAny = fetchPage.getMockImplementation();
  fetchPage.mockImplementation(async (query, after) =>
    query.shape.order?.threadAt ? { docs: [], next: null } : fetchAny(query, after),
  );
  await findLabel('Back');
  await act(async () => router.push('/post/share-classes'));
  for (const words of [/^Same portfolio/, '1 reply']) await findText(words);
  await press('Answer');
  fireEvent.changeText(await findLabel('Write a reply'), 'Thanks');
  await press('Send reply');
  const threadAt = new Date(server['posts/share-classes/replies/r0'].createdAt);
  await waitFor(() => expect(written()).toMatchObject([{ parentId: 'r0', threadAt }]));
});

test('following someone again before the server has upgraded the follow puts them on the list', async () => {
  await launch('/user/bo', { docs: { ...docs, 'users/lin/lists/following': null } });
  writeWithinQuota.mockResolvedValue(false);
  const follow = await screen.findByRole('button', { name: 'Follow', disabled: false }, { timeout: 10_000 });
  await act(async () => fireEvent.press(follow));
  await waitFor(() => expect(writeListed).toHaveBeenCalledWith('users/lin/lists/following', 'followedIds', 'bo', true));
});

test("a portfolio's card says what has happened since, also after that portfolio's own screen was open", async () => {
  const stored = Object.entries(storedInFirestore('v2')).filter(([path]) => path.includes('rotation'));
  const evidence = { kind: 'portfolio', ownerId: 'zhou', portfolioId: 'rotation' };
  const record = withNewerFields(storedInFirestore('v2')['portfolioRecords/zhou~rotation']);
  const post = postDocs('p', 'bo', AT, { evidence, card: cardOf(evidence, { markets: [], record }) });
  await launch('/portfolio/zhou~rotation', { docs: { ...Object.fromEntries(stored), ...post } });
  await findText(record.name);
  await act(async () => router.push('/post/p'));
  expect(await findText(/from the first NAV after the post$/)).toBeOnTheScreen();
});

test('a deletion whose answer is lost counts as done only if the account is gone', async () => {
  const server = await launch('/account/delete');
  fireEvent.changeText(await findLabel('Password'), 'password');
  callServer.mockRejectedValue(new FirebaseError('functions/internal', 'Lost.'));
  await press('Delete my account');
  await findText(/did not work|cannot be reached/);
  expect(signOutUser).not.toHaveBeenCalled();
  server['users/lin'] = { ...LIN, deleted: true };
  await press('Delete my account');
  await waitFor(() => expect(signOutUser).toHaveBeenCalled());
  expect(screen.queryByText(/did not work|cannot be reached/)).toBeNull();
});
