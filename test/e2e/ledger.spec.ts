import { groupBy } from '@/core/common/collections/groupBy';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { chunkOf, packChunk } from '@/core/ledger/sync/stored';
import { MAX_TRADES } from '@/core/ledger/model/trade';
import { buy } from '../support/trades';
import { checkScreen } from './support/checkScreen';
import { daysAgo, expect, FUNDS, test } from './support/phone';

const hundredUnits = { Date: daysAgo(60), 'Amount (¥)': '100', 'Fee (¥)': '0' };

test.beforeEach(({ phone }) => phone.signUp());

test('check 1: a buy of 10,000 with a fee of 15 at 1.5 shows 6,656.67 units and a cost of 10,000', async ({
  phone,
}) => {
  await phone.page.goto('/tools');
  await phone.tap(/^Ledger/);
  await phone.tap('Add first trade');
  await phone.tap('Fund: Choose a fund');
  await phone.pickFund(FUNDS.equity);
  await phone.fill({ 'Amount (¥)': '10,000', 'Fee (¥)': '15', NAV: '1.5' });
  await phone.tap('Save trade');
  await phone.seesFacts('Units held: 6,656.67', 'Cost: ¥10,000.00');

  await phone.tap('Back');
  await expect(phone.button(new RegExp(FUNDS.equity.code))).toContainText(/6,656\.67\sunits.*Cost ¥10,000\.00/);
});

test('check 2: a sell of 150 units from 100 is refused, and nothing is saved', async ({ phone }) => {
  await phone.buy(FUNDS.flat, hundredUnits);
  await phone.tap('Add sell');
  await phone.fill({ Units: '150' });
  await phone.tap('Save trade');
  await phone.sees(/You cannot sell 150\.00\sunits on .*: only 100\.00 units were held/);

  await phone.page.goto(`/ledger/${FUNDS.flat.code}`);
  await phone.seesFacts('Units held: 100.00');
  await expect(phone.button(/^Sell/)).toHaveCount(0);
});

test('an investor sells all, cannot pull the buy from under that sell, then edits and deletes it', async ({
  phone,
}) => {
  await phone.buy(FUNDS.flat, hundredUnits);
  await phone.tap('Add sell');
  await phone.fill({ Date: daysAgo(30), NAV: '1.2' });
  await phone.choose('Sell all');
  await phone.tap('Save trade');
  await phone.seesFacts('Units held: 0.00', 'Realised P/L: +¥20.00');

  await phone.tap(/^Buy/);
  await phone.tap('Delete trade');
  await phone.tap('Delete');
  await phone.sees(`your sell of all units on ${daysAgo(30)}`);
  await phone.tap('Cancel');
  await phone.tap('Back');

  await phone.tap(/^Sell/);
  await phone.choose('By units');
  await phone.fill({ Units: '40' });
  await phone.tap('Save trade');
  await phone.seesFacts('Units held: 60.00', 'Realised P/L: +¥8.00');

  await phone.tap(/^Sell/);
  await phone.tap('Delete trade');
  await phone.tap('Delete');
  await phone.seesFacts('Units held: 100.00');
});

test('an order placed after 15:00 today is saved once as pending, however often it is tapped', async ({ phone }) => {
  await phone.page.goto(`/trade/new?fund=${FUNDS.equity.code}`);
  await phone.page.getByRole('checkbox', { name: 'Ordered after 15:00' }).click();
  await phone.fill({ 'Amount (¥)': '500' });
  await phone.seesFacts('Units added: Pending');
  await phone.button('Save trade').evaluate((button) => [button.click(), button.click()]);
  await phone.sees('1 pending trade will count once its NAV is out.');
  await phone.seesFacts('Cost: ¥0.00');
});

test('dividends count by themselves, as cash or reinvested, until the real figure is recorded', async ({ phone }) => {
  await phone.buy(FUNDS.paying, { Date: daysAgo(800), 'Amount (¥)': '10000' });
  await phone.seesFacts(/^Cash dividends: \+¥/, 'Fees paid: ¥7.99');
  await phone.tap('Dividends, Cash');
  await phone.choose('Reinvested');
  await phone.tap('Save choice');
  await phone.seesFacts('Cash dividends: ¥0.00', 'Cost: ¥10,000.00');

  await phone
    .button(/^Reinvested dividend.*Calculated/)
    .first()
    .click();
  await phone.choose('Cash');
  await phone.fill({ 'Amount (¥)': '1.23' });
  await phone.tap('Save trade');
  await phone.seesFacts('Cash dividends: +¥1.23');
  await phone.tap('Use the calculated one');
  await phone.seesFacts(/^Cash dividends: \+¥\d\d/);
});

test('a switch shows its fee by lot beforehand, is not new money, and is deleted as one', async ({ phone }) => {
  await phone.buy(FUNDS.equity, { Date: daysAgo(60), 'Amount (¥)': '1000', NAV: '1', 'Fee (¥)': '0' });
  await phone.tap(/^If I sell today/);
  await phone.choose('By amount');
  await phone.fill({ 'Value to sell (¥)': '400' });
  await phone.seesFacts('Estimated fee: ¥2.00', /^You would receive: ¥39[78]\./);
  await checkScreen(phone.page, 'sale');
  await phone.tap('Close');

  await phone.tap('Record a switch');
  await phone.fill({ Date: daysAgo(15) });
  await phone.field('NAV').first().fill('1');
  await phone.choose('Sell all');
  await phone.tap('Fund: Choose a fund');
  await phone.pickFund(FUNDS.flat);
  await phone.seesFacts('Switched: ¥995.00');
  await checkScreen(phone.page, 'switch');
  await phone.tap('Save trade');
  await phone.seesFacts('Units held: 0.00');
  await phone.page.goto('/ledger');
  await phone.seesFacts('Cost: ¥995.00', 'Most ever invested: ¥1,000.00');

  await phone.tap(new RegExp(FUNDS.flat.code));
  await phone.tap(/^Switch in/);
  await phone.tap('Delete trade');
  await phone.tap('Delete');
  await phone.seesFacts('Units held: 1,000.00');
});

test('splits and money-fund income apply by themselves', async ({ phone }) => {
  await phone.buy(FUNDS.splitting, { Date: daysAgo(1200), 'Amount (¥)': '1000' });
  await phone.sees('Unit split');
  await phone.buy(FUNDS.money, { Date: daysAgo(100), 'Amount (¥)': '10000' });
  await phone.seesFacts(/^Units from income: [1-9]/, /^Market value: ¥10,[01]/);
});

test("a half-typed trade outlasts the browser's back button, and is not discarded without a question", async ({
  phone,
}) => {
  await phone.page.goto('/');
  await phone.tap('Add first trade');
  await phone.fill({ 'Amount (¥)': '12.345' });
  await phone.sees('Use at most 2 decimals.');
  await phone.page.goBack();
  await phone.tap('Add first trade');
  await phone.tap('Back');
  await phone.tap('Cancel');
  await expect(phone.field('Amount (¥)')).toHaveValue('12.345');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Add first trade');
  await expect(phone.field('Amount (¥)')).toHaveValue('');
});

test('a save that the device has no room for says so and keeps the form', async ({ phone }) => {
  await phone.page.goto(`/trade/new?fund=${FUNDS.flat.code}`);
  await phone.fill(hundredUnits);
  await phone.seesFacts('Units added: 100.00');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await phone.tap('Save trade');
  await phone.sees('could not be saved on the device');
  await expect(phone.field('Amount (¥)')).toHaveValue('100');
});

test('a ledger takes its 10,000th trade, and refuses the next by name', async ({ phone }) => {
  const stored = Array.from({ length: MAX_TRADES - 1 }, (_, place) => {
    const trade = buy(daysAgo(30 + (place % 3000)), { amount: 1, nav: 1, fundCode: FUNDS.flat.code });
    return { item: trade, deleted: false, editId: trade.id, madeHere: false, unsent: null, lost: null };
  });
  const chunks = [...groupBy(stored, ({ item }) => chunkOf(item.id))].map(([chunk, own]) => [
    chunk,
    packChunk(COLLECTIONS.trades, own),
  ]);
  await phone.page.goto('/ledger');
  await phone.page.waitForFunction(() => Object.keys(localStorage).some((key) => /v1\/[^/]+\/pulledRev$/.test(key)));
  await phone.page.evaluate((rows) => {
    const revKey = Object.keys(localStorage).find((key) => /v1\/[^/]+\/pulledRev$/.test(key));
    for (const [chunk, text] of rows) localStorage.setItem(revKey.replace('pulledRev', chunk), text);
  }, chunks);

  await phone.buy(FUNDS.flat, hundredUnits);
  await phone.seesFacts('Cost: ¥10,099.00');
  await phone.tap('Add buy');
  await phone.fill(hundredUnits);
  await phone.tap('Save trade');
  await phone.sees('A ledger holds at most 10,000 trades.');
});

test('a double tap on Confirm confirms one instalment, and another is edited before it is confirmed', async ({
  phone,
}) => {
  await phone.page.goto('/ledger/plan');
  await phone.tap('Fund: Choose a fund');
  await phone.pickFund(FUNDS.flat);
  await phone.fill({ 'Amount each time (¥)': '500', 'First instalment': daysAgo(140) });
  await phone.tap('Save plan');
  await phone.sees('5 to confirm');
  await phone.button('Confirm').first().dblclick({ delay: 60 });
  await phone.sees('4 to confirm');

  await phone.button('Edit').first().click();
  await phone.fill({ 'Amount (¥)': '300' });
  await phone.tap('Save trade');
  await phone.sees('3 to confirm');
  await phone.page.goto('/ledger');
  await phone.seesFacts('Cost: ¥800.00');
});
