import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import { SAMPLE_VIDEO_URL } from '@/dev/learning/sampleVideo';
import { TEST_LOGINS } from '@/dev/user/logins';
import { LOOPBACK } from '@/dev/emulators/ports';
import { SESSION_FIELDS } from '../support/learning';
import { expect, ports, test } from './support/phone';
import { db } from './support/server';
import { checkScreen } from './support/checkScreen';

const PAID_LESSON = '/courses/building-a-mix/2-overlap';
const PAID_WORDS = 'Owning more funds spreads your risk';
const STORE_PAGE = `http://${LOOPBACK}:${ports.functions}/${process.env.GCLOUD_PROJECT}/${FUNCTIONS_REGION}/sandboxStore/`;

async function newSession(fields) {
  const id = randomUUID();
  const ref = db.doc(`liveSessions/${id}`);
  const startAt = Timestamp.fromMillis(SESSION_FIELDS.startAt);
  await ref.set({ ...SESSION_FIELDS, id, startAt, streamUrl: SAMPLE_VIDEO_URL, state: 'live', revision: 1, ...fields });
  return { ref, route: `/live/${id}` };
}

async function checkOut(phone, answer) {
  await phone.tap('Buy for ¥68.00');
  await phone.page
    .getByRole('dialog', { name: 'Sandbox store' })
    .getByRole('button', { name: answer, exact: true })
    .click({ timeout: 60_000 });
}

async function inStore({ context }, { email }, action) {
  const store = await context.newPage();
  await store.goto(STORE_PAGE);
  await store.getByRole('row', { name: email }).getByRole('button', { name: action }).click();
  await expect(store.getByRole('row', { name: email }).getByRole('button', { name: action })).toHaveCount(0);
  await store.close();
}

async function comment(phone, text) {
  await phone.fill({ 'Write a comment': text });
  await phone.tap('Send comment');
  await expect(phone.field('Write a comment')).toHaveValue('');
}

test('check 11: a paid lesson is locked, bought, restored after a reinstall, and locked again by a refund', async ({
  phone,
  newPhone,
}) => {
  test.slow();
  const login = await phone.signUp();
  await phone.page.goto('/');
  for (const name of ['Courses', /Build a mix you can hold/, /Five funds, one bet/]) await phone.tap(name);
  await phone.sees('This lesson is locked');
  await phone.tap('Unlock for ¥68.00');
  await checkOut(phone, 'Cancel');
  await phone.sees('You have not been charged');
  await expect(phone.text('Your app store takes the payment')).toBeInViewport({ ratio: 1 });
  await checkScreen(phone.page, 'purchase sheet');
  await checkOut(phone, 'Pay');
  await phone.sees(PAID_WORDS);
  await phone.tap('Mark as done');
  await expect(phone.button('Done')).toBeEnabled();

  const reinstalled = await newPhone();
  await reinstalled.page.goto(PAID_LESSON);
  await reinstalled.sees('This lesson is locked');
  await reinstalled.signIn(login);
  await reinstalled.page.goto('/me');
  await reinstalled.tap('Restore Purchases');
  await reinstalled.sees('You own 1 course');
  await reinstalled.tap('Purchases');
  await reinstalled.sees('Purchased');
  await checkScreen(reinstalled.page, 'purchases');
  await reinstalled.tap(/Build a mix you can hold/);
  await reinstalled.sees('1 of 3 done');
  await reinstalled.tap(/Five funds, one bet/);
  await reinstalled.sees(PAID_WORDS);
  expect(await reinstalled.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Owning more|rings\.|receipts/,
  );

  await inStore(phone, login, 'Refund');
  for (const each of [phone, reinstalled]) {
    await each.sees('Your purchase was refunded');
    await expect(each.page.getByText(PAID_WORDS).or(each.page.locator('video'))).toHaveCount(0);
  }
});

test('a payment that the server never heard of is sent at the next launch, or restored on a new install', async ({
  phone,
  newPhone,
}) => {
  const login = await phone.signUp();
  const buyUnheard = async (route) => {
    await phone.page.route(/verifyReceipt/, (request) => request.abort());
    await phone.page.goto(route);
    await phone.tap('Unlock for ¥68.00');
    await checkOut(phone, 'Pay');
    await phone.sees('Your receipt is kept');
  };
  await buyUnheard(PAID_LESSON);
  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.sees(PAID_WORDS);

  await buyUnheard('/courses/regular-investing/3-plan');
  const reinstalled = await newPhone();
  await reinstalled.signIn(login);
  await reinstalled.page.goto('/courses/regular-investing/3-plan');
  await reinstalled.tap('Restore Purchases');
  await reinstalled.sees('留足备用金');
});

test('a pending payment can be made again if the store declines it, and opens the lesson once approved', async ({
  phone,
}) => {
  const login = await phone.signUp();
  await phone.page.goto(PAID_LESSON);
  for (const [answer, words] of Object.entries({ Decline: 'refunded or cancelled', Approve: PAID_WORDS })) {
    await phone.tap('Unlock for ¥68.00');
    await checkOut(phone, 'Pay later');
    await phone.sees('Your payment is pending');
    await inStore(phone, login, answer);
    await phone.sees(words);
  }
});

test("two viewers see each other's comments, and one who loses the connection catches up", async ({
  phone,
  tablet,
}) => {
  const { route, ref } = await newSession();
  await Promise.all([phone.signUp('Ann'), tablet.signUp('Bo')]);
  await Promise.all([phone.page.goto(route), tablet.page.goto(route)]);
  await comment(phone, 'What is duration?');
  await tablet.sees('What is duration?');
  await comment(tablet, '<b>同问</b>');
  await phone.sees('<b>同问</b>');

  await tablet.fill({ 'Write a comment': 'Still here' });
  await tablet.context.setOffline(true);
  await tablet.sees('Reconnecting');
  await expect(tablet.button('Send comment')).toBeDisabled();
  await comment(phone, 'You missed this');
  await checkScreen(tablet.page, 'reconnecting');
  await expect(tablet.text('You missed this')).toHaveCount(0);
  await tablet.context.setOffline(false);
  await tablet.sees('You missed this');
  await expect(tablet.text('Reconnecting')).toHaveCount(0);
  await expect(tablet.field('Write a comment')).toHaveValue('Still here');

  await tablet.button('Comment options').first().click();
  await tablet.tap('Report');
  await tablet.page.getByRole('dialog').getByRole('radio').first().click();
  await tablet.tap('Send report');
  await expect(tablet.page.getByRole('dialog')).toHaveCount(0);
  await phone.button('Comment options').first().click();
  await phone.tap('Delete');
  await expect(phone.button('Cancel')).toBeVisible();
  await phone.tap('Delete');
  await expect(tablet.text('You missed this')).toHaveCount(0);

  await ref.update({ state: 'ended' });
  await tablet.sees('This session has ended');
});

test('a replay that failed to load is tried again, and remembers its place', async ({ phone }) => {
  const { page } = phone;
  const seconds = () => page.locator('video').evaluate((video) => (video.readyState > 2 ? video.currentTime : null));
  await page.route(/rings\.webm/, (request) => request.abort());
  await page.goto('/circles');
  await phone.tap('Live');
  await phone.choose('Replays');
  await phone.tap(/A yearly check-up/);
  await phone.sees('The video could not be played');
  await checkScreen(page, 'player failed');
  await page.unrouteAll();
  await phone.tap('Try again');
  await expect.poll(seconds).toBe(0);

  await page.locator('video').evaluate((video) => (video.currentTime = 23));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('atSeconds'));
  await phone.tap('Back');
  await page.reload();
  await phone.choose('Replays');
  await phone.tap(/Resumes at 0:23/);
  await expect.poll(seconds).toBe(23);
});

test("following a session asks for permission, and reminds on the viewer's clock even after it is moved", async ({
  phone,
}) => {
  const { page } = phone;
  const { route, ref } = await newSession({ state: 'scheduled' });
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class extends EventTarget {
      static permission = localStorage.permission;
      static requestPermission = async () => (Notification.permission = localStorage.permission = 'granted');
      constructor(title, { body }) {
        super();
        window.raised.push([title, body]);
      }
    };
  });
  await page.clock.install({ time: SESSION_FIELDS.startAt - 3_600_000 });
  await page.goto(route);
  await phone.sees('Today 04:00 GMT−8');
  expect(await page.evaluate(() => localStorage.permission)).toBeUndefined();
  await phone.tap('Follow and remind me');
  await phone.sees('Reminder set');

  await phone.tap('Back');
  await ref.update({ startAt: Timestamp.fromMillis(SESSION_FIELDS.startAt + 3_600_000) });
  await page.goto('/me');
  await page.waitForFunction(
    (startAt) => JSON.stringify(localStorage).includes(startAt),
    SESSION_FIELDS.startAt + 3_600_000,
  );
  await page.clock.fastForward('01:45:00');
  expect(await page.evaluate(() => window.raised)).toEqual([]);
  await page.clock.fastForward('06:00');
  expect(await page.evaluate(() => window.raised)).toEqual([[SESSION_FIELDS.title, 'Live at 05:00. Tap to join.']]);
});

test('staff publish a session and a course, and lose no typing on the way', async ({
  phone: staff,
  tablet: viewer,
}) => {
  test.slow();
  const publish = async () => {
    await staff.page.getByRole('checkbox', { name: /^Published/ }).click();
    await staff.tap('Save and publish');
    await expect(staff.button('Save and publish')).toHaveCount(0, { timeout: 60_000 });
  };
  await staff.signIn(TEST_LOGINS.moderator);
  await staff.page.goto('/moderation');
  for (const name of [/^Sessions and interviews/, 'New session', 'Save as a draft']) await staff.tap(name);
  await staff.sees('Fill this in.');
  await staff.fill({ Title: 'Gold, briefly', Guest: 'Tang Li', Time: '9：30', 'Stream address': SAMPLE_VIDEO_URL });
  await staff.page.reload();
  await staff.sees('your unsaved changes');
  await staff.choose('Preview');
  await staff.sees(/^Tomorrow 09:30 GMT−[78]$/);
  await checkScreen(staff.page, 'session preview');
  await staff.choose('Edit');
  await publish();

  await viewer.page.goto('/live');
  await viewer.tap(/Gold, briefly.*0[01]:30 GMT\+8/s);
  for (const name of ['Go live: Gold, briefly', 'Go live']) await staff.tap(name);
  await expect(viewer.page.locator('video')).toBeVisible();
  for (const name of ['End session: Gold, briefly', 'End session']) await staff.tap(name);
  await viewer.sees('This session has ended');

  await staff.page.goto('/moderation/courses');
  await staff.tap('New course');
  await staff.fill({ Title: 'Money funds', Teacher: 'Tang Li', Summary: 'Where cash waits.' });
  await publish();
  const text =
    '## Yield\n\n[safe](https://example.com/a) [unsafe](javascript:alert(1))\n\n<img src=x onerror=alert(1)>';
  for (const Title of ['Second', 'First']) {
    await staff.tap('New lesson');
    await staff.fill({ Title, Text: text });
    for (const name of ['Back', 'Cancel']) await staff.tap(name);
    await publish();
  }
  await staff.tap('Move up: First');
  await staff.sees('1. First');

  await viewer.page.goto('/courses');
  for (const name of [/Money funds/, 'Start the course']) await viewer.tap(name);
  await expect(viewer.page.getByRole('heading', { name: 'First' })).toBeVisible();
  await viewer.sees('<img src=x onerror=alert(1)>');
  await expect(viewer.page.getByRole('link')).toHaveText(['safe']);

  for (const name of ['Edit course', 'Delete', 'Delete course']) await staff.tap(name);
  await expect(staff.button('New course')).toBeVisible();
  await expect(staff.text('Money funds')).toHaveCount(0);
});
