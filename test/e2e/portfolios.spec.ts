import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY_MS } from '@/core/common/dates';
import { TEST_LOGINS } from '@/dev/user/logins';
import { en } from '@/locales/en';
import { zh } from '@/locales/zh';
import { draftBy, published } from '../support/portfolios';
import { daysAgo, expect, FUNDS, test } from './support/phone';
import { db } from './support/server';
import { checkScreen } from './support/checkScreen';

const RESULT = `/backtest/result?mix=${FUNDS.equity.code}:60,${FUNDS.paying.code}:40`;
const weightOf = (fund) => `Weight of ${fund.name}`;

/** A headless browser has no prompt or banner, so this keeps what the page asks of them. */
function recordNotifications() {
  window.Notification = class extends EventTarget {
    static permission = 'default';
    static asked = 0;
    static titles = [];
    static async requestPermission() {
      this.asked += 1;
      return (this.permission = 'granted');
    }
    constructor(title) {
      super();
      Notification.titles.push(title);
    }
  };
}

async function saveDraft(phone, name, words = en) {
  await phone.page.goto(RESULT);
  await phone.tap(words.backtest.saveDraft);
  await phone.fill({ [words.drafts.name]: name });
  await phone.tap(words.drafts.save);
  await expect(phone.button(words.publish.title)).toBeVisible();
}

test('check 4: a draft goes live and is rebalanced for good, and a follower is told', async ({ phone, tablet }) => {
  test.slow();
  const name = `Mix ${randomUUID().slice(0, 8)}`;
  await tablet.context.addInitScript(recordNotifications);
  for (const { page } of [phone, tablet]) await page.setViewportSize({ width: 390, height: 2000 });
  await Promise.all([phone.signUp('Planner'), tablet.signUp('Follower')]);
  await saveDraft(phone, 'First try');
  await phone.tap('Edit');
  await phone.fill({ Name: name });
  await phone.tap('Save draft');
  await phone.tap('Publish as live');
  await phone.sees('The record is permanent');
  await phone.tap('Publish publicly');
  await phone.seesFacts('Return after fees: —', `${FUNDS.equity.name}: Before 0.00%, After 60.00%`);
  await phone.sees(/^Since \d/);

  await tablet.page.goto('/tools');
  await tablet.tap(/^Live portfolios/);
  await tablet.choose('Discover');
  await tablet.fill({ 'Search portfolios': name });
  await tablet.tap(new RegExp(`^${name}`));
  await expect(tablet.button('Follow')).toBeEnabled();
  expect(await tablet.page.evaluate(() => Notification.asked)).toBe(0);
  await tablet.tap('Follow');
  await tablet.seesFacts(/^Since I followed: —/);
  await tablet.sees('1 follower');
  await tablet.tap('Back');
  await tablet.tap('Back');
  await tablet.tab('Home');

  await phone.tap('Rebalance');
  await phone.fill({ [weightOf(FUNDS.equity)]: '30', 'Note (optional)': '<b>Less</b> risk' });
  await phone.tap('Review rebalance');
  await phone.sees('weights must total 100%');
  await phone.tap('Add fund');
  await phone.pickFund(FUNDS.money);
  await phone.tap('Review rebalance');
  await phone.context.setOffline(true);
  await expect(phone.button('Record rebalance')).toBeDisabled();
  await phone.sees('You are offline');
  await phone.context.setOffline(false);
  await phone.tap('Record rebalance');
  await phone.sees('2 entries, permanent');
  const changes = [
    `${FUNDS.equity.name}: Before 60.00%, After 30.00%`,
    `${FUNDS.money.name}: Before 0.00%, After 30.00%`,
  ];
  await phone.seesFacts(...changes);
  await phone.sees('Pending the next NAV');
  await expect(phone.button(/edit|delete|remove/i)).toHaveCount(0);
  await checkScreen(phone.page, 'pending');

  await tablet.tap('Inbox, 1 unread');
  await expect
    .poll(() => tablet.page.evaluate(() => [Notification.asked, Notification.titles]))
    .toEqual([1, [`${name} was rebalanced`]]);
  await tablet.tap(new RegExp(`^${name} was rebalanced`));
  await tablet.seesFacts(...changes);
  await tablet.sees('<b>Less</b> risk');
  await tablet.tap('Back');
  await tablet.tap('Back');
  await expect(tablet.button('Inbox')).toBeVisible();

  await phone.tap('Close portfolio');
  await phone.tap('Close for good');
  await phone.sees('Closing is pending');
  await expect(phone.button('Rebalance')).toHaveCount(0);
});

test('an account follows a portfolio, gets a rebalance, and records the trades', async ({ phone, tablet }) => {
  test.slow();
  const [owner] = await Promise.all([tablet.signUp('Planner'), phone.signUp('Follower')]);
  const target = { [FUNDS.flat.code]: 10_000 };
  const at = new Date(Date.now() - 90 * DAY_MS);
  const { docs } = published(draftBy(owner.uid, at, { target }), [[at, target]]);
  await Object.entries(docs)
    .reduce((batch, [path, doc]) => batch.set(db.doc(path), doc), db.batch())
    .commit();

  await phone.buy(FUNDS.flat, { Date: daysAgo(60), 'Amount (¥)': '10000' });
  await phone.page.goto(`/portfolio/${owner.uid}~mix`);
  await phone.tap('Work out my trades');
  await phone.tap('Use as my target');
  await phone.sees('You are on target');

  await tablet.page.goto(`/portfolio/${owner.uid}~mix/rebalance`);
  await tablet.tap('Add fund');
  await tablet.pickFund(FUNDS.equity);
  await tablet.tap('Review rebalance');
  await tablet.seesFacts(/^Cost to a follower: 0\.\d\d%/, 'Share sold: 50.00%');
  await tablet.tap('Record rebalance');

  await phone.page.goto('/');
  await phone.tap('Inbox, 1 unread');
  await phone.tap(/^Steady was rebalanced/);
  await expect(phone.fact(`${FUNDS.equity.name}: Before 0.00%, After 50.00%`).first()).toBeInViewport();
  await phone.tap('Work out my trades');
  await phone.seesFacts('Largest drift: 50.00 points', /^Sell [\d,.]+ units/, /^Buy ¥4,9\d\d/);
  await checkScreen(phone.page, 'target');
  await phone.tap('Record 2 pending trades');
  await phone.sees('counting 2 pending trades');
  await phone.sees('You are on target');
});

for (const [words, language] of [
  [en, 'English'],
  [zh, '简体中文'],
]) {
  test(`first screenful: a live portfolio, in ${language}`, { tag: words === zh ? '@full' : [] }, async ({ phone }) => {
    const { page } = phone;
    await page.setViewportSize({ width: 390, height: 844 });
    await page.goto('/me');
    await phone.choose(language);
    await page.goto('/portfolios?list=discover');
    await phone.tap(/^Four Seasons/);
    const labels = [
      words.fees.returnAfter,
      words.figure.maxDrawdown,
      words.portfolio.age,
      words.portfolio.latestTarget,
    ];
    for (const label of labels) await expect(phone.fact(new RegExp(`^${label}: [^—]`))).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('img', { name: words.fees.before })).toBeInViewport({ ratio: 1 });
  });
}

for (const [width, words, language, theme, login] of [
  [320, en, 'English', 'Dark', TEST_LOGINS.secondPlanner],
  [430, zh, '简体中文', 'Light', TEST_LOGINS.planner],
]) {
  test(
    `portfolio screens, sheets and images are complete at ${width} points, in ${language}, ${theme}`,
    { tag: '@full' },
    async ({ phone, tablet }) => {
      test.slow();
      const { page } = phone;
      const sheet = async (name, inside = async () => {}) => {
        const close = page.getByRole('dialog').getByRole('button', { name: words.common.close, exact: true });
        await close.click({ trial: true });
        await checkScreen(page, name);
        await inside();
        await close.click();
      };
      const image = async (name) => {
        await phone.tap(words.shareImage.title);
        await sheet(`share-${name}`, async () => {
          const chart = page.getByRole('dialog').getByRole('img', { name: words.fees.after });
          const untouched = await chart.textContent();
          await chart.click({ force: true });
          const [download] = await Promise.all([page.waitForEvent('download'), phone.tap(words.shareImage.download)]);
          expect(download.suggestedFilename()).toMatch(new RegExp(`^ringwood-${name}-[\\d-]{10}\\.png$`));
          expect(await chart.textContent()).toBe(untouched);
          const file = test.info().outputPath(`image-${name}.png`);
          await download.saveAs(file);
          expect((await sharp(file).stats()).entropy).toBeGreaterThan(1);
        });
      };
      await page.setViewportSize({ width, height: width * 2 });
      await phone.signIn(login);
      await page.goto('/me');
      await phone.choose(theme);
      await phone.choose(language);
      await phone.tap(words.noticeSettings.title);
      await checkScreen(page, 'switches');
      await phone.settleAt('/inbox');
      await checkScreen(page, 'inbox');

      await page.goto(`/dca/result?fund=${FUNDS.longName.code}`);
      await image('dca');
      await saveDraft(phone, '长期持有的六四组合 Long-term sixty-forty', words);
      await phone.sees(FUNDS.paying.name);
      await checkScreen(page, 'mine');
      await phone.tap(words.drafts.open);
      await image('backtest');
      await phone.tap(words.common.back);
      await phone.tap(words.drafts.edit);
      await checkScreen(page, 'edit');
      await phone.tap(words.common.back);
      await phone.tap(words.publish.title);
      await phone.choose(words.publish.private.title);
      await checkScreen(page, 'publish');
      await phone.tap(words.publish.private.action);
      await phone.tap(words.closePortfolio.action);
      await sheet('close');
      const privateUrl = page.url();
      await phone.tap(words.rebalance.title);
      await checkScreen(page, 'rebalance');
      await phone.tap(words.rebalance.review);
      await sheet('review');

      await phone.settleAt('/portfolios?list=followed');
      await checkScreen(page, 'followed');
      await phone.choose(words.portfolios.list.discover);
      await checkScreen(page, 'discover');
      await phone.tap(/^Four Seasons/);
      await page.setViewportSize({ width, height: 2000 });
      await phone.sees(words.portfolio.marks_other.replace('{{count}}', '11'));
      await checkScreen(page, 'detail');
      await page.setViewportSize({ width, height: width * 2 });
      await image('portfolio');
      await phone.tap(words.copyMix.title);
      await sheet('shares');

      await tablet.page.goto(privateUrl);
      await tablet.sees('This portfolio is not available');
    },
  );
}
