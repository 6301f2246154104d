import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { chartPicture } from '@/dev/community/pictures';
import { TEST_LOGINS } from '@/dev/user/logins';
import { expect, FUNDS, test } from './support/phone';
import { db, newLogin, ownCircle } from './support/server';
import { checkScreen } from './support/checkScreen';

const file = (name, buffer) => ({ name, buffer, mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg' });

/** As a camera saves it: large, noisy, on its side, and naming where it was taken. */
function cameraPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'grey', noise } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1', GPSMapDatum: 'Bund, Shanghai' } })
    .jpeg()
    .toBuffer();
}

const transparentPng = () =>
  sharp({ create: { width: 400, height: 300, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();

async function attach(phone, ...files) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Add photos');
  await (await choosing).setFiles(files);
}

test('check 10: a post with two images that three people report is hidden, and queued', async ({ phone, newPhone }) => {
  test.slow();
  const [circle, photo, words] = [await ownCircle(), await cameraPhoto(), 'Buy these two before Friday'];
  expect(photo.includes('Bund, Shanghai')).toBe(true);
  await phone.signUp('Eager Author');
  await phone.page.goto(`/circle/${circle.id}`);
  await phone.tap('New post');
  await phone.fill({ 'Your post': words });
  await attach(phone, file('street.jpg', photo), file('chart.png', await transparentPng()));
  await expect(phone.button('Remove photo 2')).toBeVisible();
  await phone.tap('Tag a fund');
  await phone.pickFund(FUNDS.longName);
  await checkScreen(phone.page, 'composer');
  await phone.button('Post').dblclick();
  await phone.tap('Photo 2 of 2');
  await expect(phone.page.getByRole('img', { name: 'Photo 2 of 2' })).toBeAttached();
  await checkScreen(phone.page, 'viewer');

  const [post, ...twins] = await circle.posts();
  const [stored, chart] = (await db.getAll(...post.imageUrls.map((path) => db.doc(path)))).map((image) =>
    Buffer.from(image.get('jpeg'), 'base64'),
  );
  expect((await sharp(chart).stats()).channels[0].min).toBeGreaterThan(250);
  const { exif, width, height } = await sharp(stored).metadata();
  expect({ twins, exif, isUpright: height > width }).toEqual({ twins: [], exif: undefined, isUpright: true });
  expect(stored.length).toBeLessThanOrEqual(300_000);

  for (const name of ['First', 'Second', 'Third']) {
    const reader = await newPhone();
    await reader.signIn(await newLogin(name));
    await reader.page.goto(`/circle/${circle.id}`);
    await reader.tap('Post options');
    await reader.tap('Report');
    await reader.choose('Scam');
    if (name === 'First') await checkScreen(reader.page, 'report');
    await reader.tap('Send report');
    await reader.sees('Reported.');
    await reader.context.close();
  }

  const staff = await newPhone();
  await expect.poll(circle.posts).toMatchObject([{ status: 'hidden' }]);
  await staff.page.goto(`/circle/${circle.id}`);
  await staff.sees('No posts yet');
  await staff.page.goto(`/post/${post.id}`);
  await staff.sees('This post is not available');
  await staff.signIn(TEST_LOGINS.moderator);
  await staff.page.goto('/me');
  await staff.tap('Moderation');
  await staff.tap(/^Report queue/);
  for (const text of [words, '3 reports']) await staff.sees(text);
  await checkScreen(staff.page, 'queue');
  await staff.tap('Keep hidden');
  await staff.fill({ Reason: 'It touts funds.' });
  await staff.confirm('Hide');
  await expect(staff.text(words)).toBeHidden();

  await phone.page.goto('/me');
  await phone.tap('My profile and posts');
  await phone.sees('This post is hidden from other people. Reason: It touts funds.');
  await checkScreen(phone.page, 'hidden');
});

test('a draft outlasts bad photos, a refusal, a lost connection and a restart, and is posted once', async ({
  phone,
}) => {
  const { page, context } = phone;
  const circle = await ownCircle();
  await phone.signUp('Careful Author');
  await page.goto(`/compose/${circle.id}`);
  const chart = await chartPicture('b').jpeg().toBuffer();
  await attach(
    phone,
    file('huge.jpg', Buffer.concat([chart], 5 * 2 ** 20 + 1)),
    file('notes.jpg', Buffer.from('text')),
    file('chart.jpg', chart),
  );
  await phone.sees(/huge.jpg was left out: it is over 5 MB.\snotes.jpg was left out: it could not be read/);

  await phone.fill({ 'Your post': '年'.repeat(2001) });
  await phone.sees('This is 1 character too long.');
  await expect(phone.button('Post')).toBeDisabled();
  await phone.fill({ 'Your post': 'A Guaranteed Profit' });
  await phone.tap('Post');
  await phone.sees('“guaranteed profit” is not allowed here.');

  await phone.fill({ 'Your post': '<b>No promises</b>' });
  await context.setOffline(true);
  await phone.sees('You are offline.');
  await expect(phone.button('Post')).toBeDisabled();
  await checkScreen(page, 'offline');
  await context.setOffline(false);

  await phone.loseAnswerTo('No promises');
  await phone.tap('Post');
  await expect(phone.text('Ringwood cannot be reached.')).toBeVisible({ timeout: 60_000 });
  await phone.cutServer(false);

  await page.reload();
  await expect(phone.button('Remove photo 1').locator('img')).toBeAttached();
  await phone.tap('Post');
  await expect(phone.button('<b>No promises</b>')).toBeVisible();
  expect(await circle.posts()).toMatchObject([{ imageUrls: [expect.anything()] }]);
  await phone.tap('New post');
  await expect(phone.field('Your post')).toHaveValue('');
});

test('over the limit or banned, the button is disabled and says why, even on a wrong clock', async ({ phone }) => {
  const [circle, login] = [await ownCircle(), await newLogin('Chatty')];
  const times = { ...Array(9).fill(Timestamp.fromMillis(Date.now() - 20.2 * 60_000)) };
  await db.doc(`users/${login.uid}/quotas/posts`).set({ count: 9, lastPath: '', times });
  await phone.page.clock.install({ time: Date.now() - 3 * 3_600_000 });
  await phone.signIn(login);
  await phone.page.goto(`/compose/${circle.id}`);
  await phone.fill({ 'Your post': 'The tenth' });
  await phone.tap('Post');
  await phone.sees(/limit of 10 posts an hour. Try again in (39|40) minutes./);
  await expect(phone.button('New post')).toBeDisabled();

  await phone.tap('The tenth');
  await phone.fill({ 'Write a reply': 'One more thing' });
  const until = Timestamp.fromMillis(Date.now() + 3_600_000);
  await db.doc(`bans/${login.uid}`).set({ userId: login.uid, until, reason: 'Flooding' });
  await db.doc(`users/${login.uid}`).update({ bannedUntil: until });
  await phone.tap('Send reply');
  await phone.sees(/Banned until .*Reason: Flooding/);
  await expect(phone.button('Send reply')).toBeDisabled();
  await expect(phone.field('Write a reply')).toHaveValue('One more thing');
  await checkScreen(phone.page, 'banned');
});

test('check 12: in airplane mode the post button is disabled', async ({ phone }) => {
  await phone.signIn(TEST_LOGINS.newcomer);
  await phone.settleAt('/circles');
  await phone.cutServer(true);
  await phone.restart();
  await phone.context.setOffline(true);
  await phone.tab('Circles');
  await phone.tap(/^First steps .*members?$/);
  await phone.sees('You are offline. This can be sent once you reconnect.');
  await expect(phone.button('New post')).toBeDisabled();
});

test('a photo that is swapped after a lost answer is not lost, though the circle is renamed meanwhile', async ({
  phone,
}) => {
  const circle = await ownCircle();
  const attachChart = async (seed) =>
    attach(phone, file('chart.jpg', await chartPicture(seed).resize(300).jpeg().toBuffer()));
  await phone.signUp('Second Thoughts');
  await phone.page.goto(`/compose/${circle.id}`);
  await attachChart('first');
  await phone.loseAnswerTo('/images/');
  await phone.tap('Post');
  await expect(phone.text('Ringwood cannot be reached.')).toBeVisible({ timeout: 60_000 });
  await phone.cutServer(false);

  await phone.tap('Remove photo 1');
  await attachChart('second');
  await phone.tap('Post');
  await phone.sees('Your earlier try went through after all.');
  await db.doc(`circles/${circle.id}`).update({ name: 'Renamed' });
  await phone.tap('Post');
  await expect.poll(circle.posts).toHaveLength(2);
});
