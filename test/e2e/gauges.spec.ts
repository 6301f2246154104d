import { packCurve, unpackCurve } from '@/core/market/packedCurve';
import { paths } from '@/core/common/documents/paths';
import { TEST_LOGINS } from '@/dev/user/logins';
import { expect, FUNDS, test } from './support/phone';
import { db } from './support/server';

test('check 8: a seeded reading of 80 shows "extreme greed"', async ({ phone }) => {
  const doc = db.doc(paths.fearGreed);
  const { days, values } = unpackCurve((await doc.get()).get('fearGreed'));
  await doc.update({ fearGreed: packCurve({ days, values: values.with(-1, 80) }, 0) });

  await phone.page.goto('/');
  await phone.tap(/80 · Extreme greed/);
  await expect(phone.page.getByRole('img', { name: 'reading 80 of 100: Extreme greed' })).toHaveText(/extreme greed/i);
  await expect(phone.page.getByRole('img', { name: /At the end: Reading 80, 样本300 \d/ })).toBeVisible();
  await phone.seesFacts(/^Momentum: \d/, /^Safe haven: \d/);
});

test('check 9: 1,000 a month for 12 months in a flat fund invests 12,000 and returns 0%', async ({ phone }) => {
  const year = new Date().getFullYear();
  await phone.page.goto('/tools');
  await phone.tap(/^DCA calculator/);
  await phone.tap('Fund: Choose a fund');
  await phone.pickFund(FUNDS.flat);
  await phone.choose('Monthly');
  await phone.fill({
    'Amount each time (¥)': '1,000',
    'Start date': `${year - 2}-01-01`,
    'End date': `${year - 1}-01-01`,
  });
  await phone.tap('Calculate');
  await phone.seesFacts(
    'Buys: 12',
    'Invested: ¥12,000.00',
    'Final value: ¥12,000.00',
    'Return: 0.00%',
    'IRR, a year: 0.00%',
  );
});

test("a bad amount, or a start before the fund's history, names the fix", async ({ phone }) => {
  await phone.page.goto(`/fund/${FUNDS.equity.code}`);
  await phone.tap('DCA');
  await phone.fill({ 'Amount each time (¥)': '0', 'Start date': '2001-01-01' });
  await phone.tap('Calculate');
  await phone.sees('This must be above zero.');
  await phone.fill({ 'Amount each time (¥)': '500' });
  await phone.sees(/NAVs begin on \d{4}-12-\d\d\. Start on that date or later/);
  await phone.tap('Start on that date');
  await phone.tap('Calculate');
  await phone.seesFacts(/^Lump-sum value: ¥/);
});

test('check 12: in airplane mode after a restart, the ledger and index valuation show cached data with its time', async ({
  phone,
}) => {
  await phone.signIn(TEST_LOGINS.investor);
  await phone.page.goto('/');
  const total = await phone.fact(/^Market value: ¥\d/).getAttribute('aria-label');
  await phone.tab('Tools');
  await phone.tap(/^Index valuation/);
  const benchmark = await phone.button(/900300/).textContent();

  await phone.cutServer(true);
  await phone.restart();
  await phone.context.setOffline(true);
  await phone.tab('Tools');
  await phone.tap(/^Ledger/);
  await phone.seesFacts(total);
  await phone.sees(/^Offline · As of \d{4}/);
  await phone.tap('Back');
  await phone.tap(/^Index valuation/);
  await expect(phone.button(/900300/)).toHaveText(benchmark);
  await phone.sees(/^Offline · As of \d{4}/);
});

test('the valuation table sorts both ways and leads to a history, and Stock-Bond says what it means', async ({
  phone,
}) => {
  const shownPes = () =>
    phone
      .button(/^样本/)
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => parseFloat(row.querySelector('[aria-label^=PE]').innerText)),
      );
  await phone.page.setViewportSize({ width: 390, height: 1600 });
  await phone.page.goto('/valuation');
  await expect(phone.button(/^样本/)).toHaveCount(10);
  const ascending = (await shownPes()).sort((a, b) => a - b);
  await phone.choose('By value');
  await expect.poll(shownPes).toEqual(ascending);
  await phone.tap(/^Sorted by PE/);
  await expect.poll(shownPes).toEqual(ascending.toReversed());
  await phone.tap(/900300/);
  await phone.choose('PB');
  await expect(phone.page.getByRole('img', { name: /^PB chart/ })).toBeVisible();

  await phone.page.goto('/stock-bond');
  await phone.sees(/^Stocks are .* against bonds\. The spread is wider than on \d+%/);
});

test('Home leads to all the news, opens an item, and hides amounts across a restart', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 390, height: 7000 });
  await phone.signIn(TEST_LOGINS.investor);
  await phone.page.goto('/');
  await expect(phone.button(/^收评/)).toHaveCount(10);
  await phone.tap('All news');
  await expect(phone.button(/^收评/)).toHaveCount(40);
  await phone.button(/^收评/).last().click();
  await phone.sees(/^债券方面.*本文依据示例数据生成/);
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Hide amounts');
  await phone.page.reload();
  await phone.seesFacts('Market value: ¥••••••');
  await expect(phone.page.getByText(/¥\d/)).toHaveCount(0);
});

test('with no room on the device, market screens still show what the server has', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await phone.page.goto('/');
  await phone.tap(/^Fear-Greed/);
  await phone.seesFacts(/^Momentum: \d/);
  await phone.tap('Back');
  await phone.tab('Funds');
  await phone.tap('Top rated');
  await expect(phone.button('Remove Score ≥ 75')).toBeVisible();
});
