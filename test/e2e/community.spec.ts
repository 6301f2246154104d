import { chartPicture } from '@/dev/community/pictures';
import { TEST_LOGINS } from '@/dev/user/logins';
import { daysAgo, expect, FUNDS, test } from './support/phone';
import { db, newLogin, ownCircle } from './support/server';
import { checkScreen } from './support/checkScreen';

/** A list may reuse its rows in any order, so the first post is the one that is highest on screen. */
const topPost = ({ button }) =>
  button(/^Post \d+$/).evaluateAll(
    (rows) => rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0]?.innerText,
  );

test("a fund's circle is opened from the fund, joined, listed first, found and left", async ({ phone }) => {
  await phone.signUp('Joiner');
  await phone.page.goto(`/fund/${FUNDS.longName.code}`);
  await phone.tap('Open circle');
  await phone.tap('Join');
  await phone.sees(`${FUNDS.longName.code} · 1 member · 0 posts`);
  await expect.poll(async () => (await db.doc(`circles/fund-${FUNDS.longName.code}`).get()).get('memberCount')).toBe(1);
  await checkScreen(phone.page, 'fund-circle');

  await phone.page.goto('/circles');
  await expect(phone.button(`${FUNDS.longName.name} Joined`)).toBeVisible();
  await phone.tap('All circles');
  await expect(phone.button(/ members? · /).first()).toContainText(FUNDS.longName.name);
  await phone.fill({ 'Search circles': FUNDS.longName.code });
  await phone.tap(new RegExp(FUNDS.longName.code));
  await phone.tap('Joined. Leave this circle');
  await phone.sees('0 members');
});

test('a feed is paged, liked, answered, ordered by heat, and deleted from', async ({ phone }) => {
  const { page } = phone;
  const [circle, login] = [await ownCircle(), await newLogin('Regular')];
  for (let age = 1; age <= 22; age++)
    await circle.add(login.uid, { text: `Post ${age}` }, new Date(Date.now() - age * 60_000));
  await phone.signIn(login);
  await page.goto(`/circle/${circle.id}`);
  await phone.tap('Post 2');
  await phone.tap('Like, 0 likes');
  await phone.fill({ 'Write a reply': 'Well said' });
  await phone.tap('Send reply');
  await phone.sees('1 reply');
  await expect(phone.field('Write a reply')).toHaveValue('');
  await phone.tap('Back');
  for (const name of ['Remove like, 1 like', '1 reply']) await expect(phone.button(name)).toBeVisible();

  await expect.poll(circle.posts).toContainEqual(expect.objectContaining({ likeCount: 1, replyCount: 1 }));
  expect(await topPost(phone)).toBe('Post 1');
  await phone.choose('Hot');
  await expect.poll(() => topPost(phone)).toBe('Post 2');
  await phone.tap('Post 2');
  await phone.tap('Post options');
  await phone.tap('Delete');
  await phone.sees('Its photos, replies and likes go with it');
  await phone.confirm('Delete');
  await expect.poll(() => topPost(phone)).toBe('Post 1');

  await page.mouse.move(200, 500);
  await expect.poll(() => page.mouse.wheel(0, 1500).then(() => phone.button('Post 22').isVisible())).toBe(true);
});

test('following fills the Following feed, and blocking empties it until it is undone', async ({ phone }) => {
  await phone.signUp('Reader');
  await phone.page.goto('/circle/bonds-and-cash');
  await phone.tap(/^老周看债/);
  await phone.tap('Follow');
  await phone.seesFacts('Followers: 1');
  await phone.page.goto('/circles');
  await phone.choose('Following');
  await phone.sees('债基不是存款');
  await checkScreen(phone.page, 'following');

  await phone.tap('Post options');
  await expect(phone.button('Block user')).toBeInViewport({ ratio: 1 });
  await checkScreen(phone.page, 'options');
  await phone.tap('Block user');
  await phone.sees('They are not told.');
  await phone.confirm('Block user');
  await phone.sees('Nothing here yet');
  await phone.tab('Me');
  await phone.tap('Blocked users');
  await phone.tap('Unblock');
  await phone.sees('Nobody is blocked');
  await phone.tap('Back');
  await phone.tab('Circles');
  await phone.sees('债基不是存款');
});

test('an investor edits their profile and is approved as a planner, then pinned, banned and unbanned', async ({
  phone,
  tablet,
}) => {
  const login = await newLogin('Old Name');
  await phone.signIn(login);
  await phone.page.goto('/me');
  await phone.tap('Edit profile');
  await phone.fill({ Name: 'Xu Lan', Biography: 'Patient.' });
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose photo');
  await (
    await choosing
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await chartPicture('c').png().toBuffer() });
  await expect(phone.button('Remove photo')).toBeVisible();
  await phone.tap('Save');
  await phone.tap('Apply to be a planner');
  await phone.fill({ 'Your qualifications': 'Certified since 2015, and independent.' });
  await phone.tap('Send application');
  await phone.sees('Your application is waiting');

  await tablet.signIn(TEST_LOGINS.moderator);
  await tablet.page.goto('/moderation/planners');
  await tablet.text('Certified since 2015').locator('..').getByRole('button', { name: 'Approve' }).click();
  await tablet.fill({ 'Credential that you checked': 'CFP, number 2015' });
  await tablet.confirm('Approve');
  await tablet.sees('Planner approved');
  await phone.page.goto(`/user/${login.uid}`);
  for (const text of ['Xu Lan', 'Patient.', /^Planner$/, 'CFP, number 2015', 'Checked by a moderator on'])
    await phone.sees(text);

  const circle = await ownCircle();
  await circle.add(login.uid, { text: 'Post 1' });
  await tablet.page.goto(`/post/${await circle.add(login.uid, { text: 'Post 2' }, new Date(0))}`);
  await tablet.tap('Post options');
  await tablet.tap('Pin');
  await tablet.sees('Post pinned');
  await tablet.tap('Post options');
  await tablet.tap('Ban user');
  await tablet.choose('Permanently');
  await tablet.fill({ Reason: 'A mistake' });
  await checkScreen(tablet.page, 'ban');
  await tablet.confirm('Ban user');
  await tablet.sees('User banned');
  await tablet.page.goto(`/circle/${circle.id}`);
  await expect.poll(() => topPost(tablet)).toBe('Post 2');
  await tablet.page.goto('/moderation/bans');
  await tablet.sees('Xu Lan');
  await checkScreen(tablet.page, 'bans');
  await tablet.text('A mistake').locator('..').getByRole('button', { name: 'Unban' }).click();
  await tablet.sees('Ban lifted');
  await tablet.page.goto('/moderation/log');
  await tablet.sees('Ban lifted');

  await phone.page.goto('/moderation/queue');
  await phone.sees('For moderators only');
});

test('a moderator opens a circle, and blocks a word', async ({ phone }) => {
  await phone.signIn(TEST_LOGINS.moderator);
  await phone.page.goto('/moderation/circles');
  await phone.tap('New circle');
  await phone.fill({ Name: 'Pensions', 'What it is for': 'Saving for later life' });
  await checkScreen(phone.page, 'new-circle');
  await phone.tap('Save');
  await expect(phone.button(/^Pensions/)).toBeVisible();
  await phone.page.goto('/moderation/words');
  await phone.fill({ 'Word or phrase': 'Moonshot' });
  await phone.tap('Add');
  await phone.tap('Remove moonshot');
  await phone.sees('Word allowed');
  await phone.page.goto('/circles');
  await phone.tap('Search');
  await phone.fill({ 'Search the community': 'later LIFE' });
  await phone.tap(/^Pensions/);
  await phone.sees('No posts yet');
});

test("deleting an account takes the password, clears both of the user's devices, and leaves their posts unsigned", async ({
  phone,
  tablet,
}) => {
  const [circle, login] = [await ownCircle(), await newLogin('Leaver')];
  await circle.add(login.uid, { text: 'Farewell' });
  await phone.signIn(login);
  await phone.buy(FUNDS.flat, { Date: daysAgo(60), 'Amount (¥)': '500' });
  await tablet.signIn(login);
  await tablet.page.goto('/');
  await tablet.sees('Synced');

  await phone.page.goto('/me');
  await phone.tap('Delete account');
  await phone.fill({ Password: 'not the password' });
  await phone.tap('Delete my account');
  await phone.sees('the password is wrong');
  await phone.fill({ Password: login.password });
  await phone.tap('Delete my account');
  await phone.sees('Your account is deleted');

  await tablet.page.goto('/me');
  await tablet.sees('You are browsing as a guest');
  for (const { page } of [phone, tablet])
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(login.uid);
  await tablet.page.goto(`/circle/${circle.id}`);
  for (const text of ['Farewell', 'Deleted user']) await tablet.sees(text);
  await phone.page.goto('/account/delete');
  await phone.tap('Sign in');
  await phone.submitLogin(login);
  await phone.sees('The e-mail or the password is wrong.');
});
