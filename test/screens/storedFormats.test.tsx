import { useSettings } from '@/stores/user/settings';
import { storedInFirestore, storedOnDevice } from '../support/fixtures';
import { findLabel, findText, launch } from './launch';

test('a version 1 device opens whole with no network: session, settings, trades, outbox, notice and prices', async () => {
  await launch('/ledger', { isOnline: false });
  // 2,000 units split in two, less 1,000 sold, at 1.00; and 20,000 in the money fund, which has earned 1.00.
  for (const fact of [
    'Market value: ¥23,001.00',
    'Cost: ¥22,261.25',
    'Realised P/L: +¥241.25',
    'Cash dividends: +¥200.00',
  ]) {
    expect(await findLabel(fact)).toBeOnTheScreen();
  }
  for (const words of [
    'Offline · As of 2024-03-05 10:30',
    '+¥30.00',
    '1 pending',
    /^Sell 000001 .* ¥500\.00/,
    'Restore mine',
  ]) {
    expect(await findText(words)).toBeOnTheScreen();
  }
  expect(useSettings.getState()).toMatchObject({ theme: 'light', language: 'en', gainColour: 'red' });
});

test.each([
  ['/', '4,221.00'],
  ['/', '收评'],
  ['/watchlist', '松岳成长股票'],
  ['/funds', '1 fund'],
  ['/funds', /^Years as a manager ≥ 5/],
  ['/funds', 'Compare (2)'],
  ['/fear-greed', 'Extreme greed'],
  ['/stock-bond', '5.50%'],
  ['/valuation', '12.50'],
  ['/fund/000001', '松岳基金'],
  ['/fund/000001', '样本300 price only'],
])('a version 1 device opens %s with no network, and shows %s', async (route, words) => {
  await launch(route, { isOnline: false });
  expect(await findText(words)).toBeOnTheScreen();
});

test.each([
  ['/post/share-classes', /^Same portfolio, different fees/],
  ['/portfolio/zhou~rotation', '+17.60%'],
  ['/inbox', 'Back to the long-term mix.'],
  ['/courses/building-a-mix/2-overlap', /^Owning more funds spreads your risk/],
  ['/live/bond-funds', /^Where do I find/],
  ['/purchases', 'Build a mix you can hold'],
  ['/moderation/queue', '2 reports'],
  ['/ledger/accounts', '柏川银行'],
  ['/ledger/plans', '¥500.00'],
  ['/compose/first-steps', '14 / 2,000'],
])('what version 2 stored opens at %s', async (route, words) => {
  await launch(route, { role: 'moderator', docs: storedInFirestore('v2'), device: storedOnDevice('v2') });
  expect(await findText(words)).toBeOnTheScreen();
});
