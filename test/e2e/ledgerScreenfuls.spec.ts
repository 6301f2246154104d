import { TEST_LOGINS } from '@/dev/user/logins';
import { createTranslator } from '@/locales/translator';
import { daysAgo, expect, FUNDS, test } from './support/phone';

const areInView = (parts) => Promise.all(parts.map((part) => expect(part).toBeInViewport({ ratio: 0.99 })));

for (const language of ['en', 'zh']) {
  test.describe(language, { tag: language === 'zh' ? '@full' : [] }, () => {
    const { t } = createTranslator(language);
    const periodSwitch = (phone) => phone.page.getByRole('radiogroup', { name: t('chart.period') });
    const market = (phone) => [phone.button(/^样本300/), phone.button(new RegExp(t('tools.fearGreed.title')))];
    test.use({ locale: language });

    test('first screenful: Home has my money, the ledger four holdings, a holding its chart, and the watchlist five funds', async ({
      phone,
    }) => {
      await phone.signIn(TEST_LOGINS.investor);
      await phone.page.goto('/');
      await areInView([
        phone.fact(new RegExp(`^${t('ledger.marketValue')}: ¥`)),
        ...['ledger.onDay', 'home.profitSince'].map((key) => phone.text(new RegExp(t(key, { date: '[\\d-]{10}' })))),
        phone.page.getByRole('img', { name: t('home.curve') }),
        periodSwitch(phone),
        ...market(phone),
        phone.text(t('home.movers')),
      ]);

      await phone.tap(t('watchlist.seeAll', { count: 6 }));
      await areInView([phone.button(new RegExp(`${t('watchlist.column.returnSinceWatched')} [^—]`)).nth(4)]);
      await phone.tap(t('common.back'));

      await phone.tap(t('tools.ledger.title'));
      const holdings = phone.button(new RegExp(`${t('ledger.column.weight')} \\d.*%\\)`));
      await areInView([phone.fact(new RegExp(`^${t('ledger.marketValue')}: ¥`)), holdings.nth(3)]);
      await areInView([holdings.nth(3).locator('svg')]);

      await holdings.first().click();
      await areInView([
        phone.fact(new RegExp(`^${t('holding.marketValue')}: ¥`)),
        phone.text(t('ledger.totalProfit')),
        phone.page.getByRole('img', { name: new RegExp(`${t('holding.chart.cost')} \\d.*${t('holding.chart.buys')}`) }),
        periodSwitch(phone),
      ]);
    });

    test('first screenful: Home without a ledger has the market, a way to start and the first news', async ({
      phone,
    }) => {
      await phone.page.goto('/');
      await areInView([
        ...market(phone),
        phone.button(t('ledger.addFirstTrade')),
        phone.button(/ · \d{4}-.*:\d\d$/).first(),
      ]);
    });
  });
}

test('a large total shrinks to fit a small screen, and no figure is cut', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.signUp();
  await phone.buy(FUNDS.longName, { Date: daysAgo(400), 'Amount (¥)': '1477209452' });
  await phone.page.goto('/ledger');
  await expect(phone.button(new RegExp(FUNDS.longName.code))).toBeVisible();
  const figures = phone.page.getByText(/^\S*¥[\d,.]+$/);
  const isCutOrWrapped = (node) =>
    node.scrollWidth > node.clientWidth || node.clientHeight > 1.5 * parseFloat(getComputedStyle(node).lineHeight);
  expect(await figures.count()).toBeGreaterThan(3);
  for (const figure of await figures.all()) expect(await figure.evaluate(isCutOrWrapped)).toBe(false);
});
