import { DAY_MS } from '@/core/common/dates';
import { TEST_LOGINS } from '@/dev/user/logins';
import { daysAgo, expect, FUNDS, test } from './support/phone';
import { db, newLogin, ownCircle } from './support/server';

const buyOf = (yuan) => ({ Date: daysAgo(400), 'Amount (¥)': yuan, 'Fee (¥)': '0' });

test('a sync that is cut off after its trade has arrived stores it once, and raises no notice', async ({ phone }) => {
  const login = await newLogin('Unlucky');
  const stored = async () => (await db.collection(`users/${login.uid}/trades`).get()).size;
  await phone.signIn(login);
  await phone.page.goto(`/trade/new?fund=${FUNDS.flat.code}`);
  await phone.loseAnswerTo('/trades/');
  await phone.fill(buyOf('100'));
  await phone.tap('Save trade');
  await expect.poll(stored).toBe(1);
  await phone.sees('1 change to sync');

  await phone.page.goto('/ledger');
  await phone.cutServer(false);
  await phone.sees('Synced');
  await phone.seesFacts('Market value: ¥100.00');
  await expect(phone.button('Restore mine')).toHaveCount(0);
  expect(await stored()).toBe(1);
});

test('whatever is done to the stored values, Home comes back with the same total', async ({ phone }) => {
  await phone.signIn(TEST_LOGINS.investor);
  await phone.page.goto('/');
  await phone.sees('Synced');
  await phone.settleAt('/');
  const total = await phone
    .fact(/^Market value/)
    .first()
    .getAttribute('aria-label');

  for (const [keys, pattern, replacement] of [
    ['/market/v1/series', '1', '7'],
    ['', '.{9}$', ''],
    ['', '^.*$', 'null'],
    ['', '^.*$', '[{}]'],
  ]) {
    await phone.page.evaluate(
      ([part, from, to]) => {
        for (const key of Object.keys(localStorage).filter((each) => each.includes(part)))
          localStorage[key] = localStorage[key].replace(new RegExp(from, 'gs'), to);
      },
      [keys, pattern, replacement],
    );
    await phone.settleAt('/');
    await phone.seesFacts(total);
  }
});

test('on a full device a post is still written and sent', async ({ phone }) => {
  const circle = await ownCircle();
  await phone.signUp('Cramped');
  await phone.page.goto(`/compose/${circle.id}`);
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes('/market/')) localStorage.removeItem(key);
    for (let size = 2 ** 22, index = 0; size >= 1; index++) {
      try {
        localStorage[index] = 'x'.repeat(size);
      } catch {
        size /= 2;
      }
    }
  });
  await phone.fill({ 'Your post': 'No room at all' });
  await phone.tap('Post');
  await expect(phone.button('No room at all')).toBeVisible();
});

for (const [direction, days] of Object.entries({ fast: 365, slow: -365 })) {
  test(`with a clock that is a year ${direction}, the market shows and a trade syncs once`, async ({ phone }) => {
    const login = await newLogin('Timeless');
    await phone.page.clock.install({ time: Date.now() + days * DAY_MS });
    await phone.signIn(login);
    await phone.page.goto('/');
    await phone.sees(/As of \d{4}/);
    await phone.buy(FUNDS.flat, buyOf('100'));
    const { docs } = await db.collection(`users/${login.uid}/trades`).get();
    expect(docs.map((trade) => Math.round((Date.now() - trade.get('editedAt').toMillis()) / DAY_MS))).toEqual([0]);
  });
}

test('a like and an unlike that both fail leave the post as the server has it', async ({ phone }) => {
  await phone.signIn(TEST_LOGINS.newcomer);
  await phone.settleAt('/post/duration');
  let cutOff;
  const stalled = new Promise((resolve) => (cutOff = resolve));
  await phone.page.route(/:commit/, (route) => stalled.then(() => route.abort()));
  await phone.tap('Like, 2 likes');
  await phone.tap('Remove like, 3 likes');
  cutOff();
  await phone.sees('Ringwood cannot be reached.');
  await expect(phone.button('Like, 2 likes')).toBeVisible();
});
