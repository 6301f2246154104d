import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, choice, holdingIn, inputsOf, opening, sell } from '@/test/support/trades';
import { createTranslator } from '@/locales/translator';
import { isReservedName, shownAccounts } from './account';
import { savedVersion, deletedVersion } from '../sync/merge';
import { sellBrokenBy } from '../accounting/oversell';
import { entryOf, readEntry } from './tradeEntry';

const market = marketOf([
  ['2024-03-01', 1],
  ['2024-03-04', 2],
  ['2024-03-05', 2, { dividend: 0.1 }],
]);
const cheap = buy('2024-03-01', { units: 100, nav: 1 });
const expensive = buy('2024-03-04', { units: 300, nav: 2, accountId: 'bank' });

test("a sell takes its own account's cost and units", () => {
  const sold = sell('2024-03-04', { units: 50, nav: 2 });
  expect(holdingIn(market, [cheap, expensive, sold])).toMatchObject({
    unitsE2: 35_000,
    costFen: 65_000,
    realisedFen: 5000,
    move: { changeFen: 3500 },
  });
  expect(
    sellBrokenBy([savedVersion({ ...cheap, accountId: 'bank' })], inputsOf([market], [cheap, expensive, sold])).trade,
  ).toBe(sold);
});

test('each account earns its own dividend, and takes it its own way', () => {
  const { positions } = holdingIn(market, [cheap, expensive, choice('2024-03-01', 'reinvest', { accountId: 'bank' })]);
  expect(positions).toMatchObject([
    { accountId: 'default', cashDividendsFen: 1000, unitsE2: 10_000 },
    { accountId: 'bank', cashDividendsFen: 0, unitsE2: 31_500 },
  ]);
});

test.each(['en', 'zh'])("no account takes the screens' own names in %s", (language) => {
  const { t } = createTranslator(language);
  const names = [t('accounts.default'), t('accounts.all').toUpperCase(), 'Default bank'];
  expect(names.map(isReservedName)).toEqual([true, true, false]);
});

test('an account that one device removed while another traded in it stays', () => {
  const stored = ['bank', 'broker'].map((id) => deletedVersion({ id, name: id.toUpperCase(), createdAt: 1 }));
  expect(shownAccounts(stored, new Set(['bank'])).map(({ name }) => name)).toEqual(['', 'BANK']);
});

test("an opening balance on a Saturday takes part in Monday's split, and in a money fund earns at once", () => {
  const balance = opening('2024-03-02', { units: 10_000, amount: 9000 });
  const monday = (more, fund) =>
    marketOf(
      [
        ['2024-03-01', 1],
        ['2024-03-04', 1, more],
      ],
      fund,
    );
  expect(holdingIn(monday({ split: 2 }), [balance])).toMatchObject({ unitsE2: 2_000_000, costFen: 900_000 });
  expect(holdingIn(monday({ income: 1.5 }, { type: 'money' }), [balance]).unitsE2).toBe(1_000_150);
});

test('an opening balance comes out of its form as it went in, even from before the first NAV', () => {
  const balance = opening('2020-03-02', { units: 100, amount: 90 });
  expect(balance).toMatchObject(readEntry(entryOf(balance, market), market, '2024-03-05').terms);
});
