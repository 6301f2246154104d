import { expect, test } from 'vitest';
import { marketOf, weekdays } from '@/test/support/market';
import { readRows } from '@/test/support/statements';
import { buy, choice, holdingIn, inputsOf } from '@/test/support/trades';
import { epochDay, isoDate } from '../../common/dates';
import { lastDealingBy } from '../../market/dealing';
import { withChanges } from '../sync/merge';
import { holdingCheckOf, storedCorrection } from './platformCheck';
import { figuresInFile } from './platformFigures';

const PAYOUTS = { '2024-02-15': { dividend: 0.2 }, '2024-05-15': { dividend: 0.2 } };
const marketWith = (payouts) =>
  marketOf(
    weekdays('2024-01-02', '2024-06-28')
      .map(isoDate)
      .map((date) => [date, 2, payouts[date]]),
    { buyFeePct: 1.5 },
  );
const [paying, plain] = [marketWith(PAYOUTS), marketWith({})];

function compare(market, trades, size, { measure = 'units', due = [] } = {}) {
  const holding = { market, accountId: 'default', dealing: lastDealingBy(market, epochDay('2024-06-30')), due };
  return holdingCheckOf(holding, inputsOf([market], trades), 1).compare({ measure, size: Math.round(size * 100) });
}

const bought = buy('2024-01-02', { amount: 2000 });
const monthly = ['01', '02', '04', '05', '06'].map((month) => buy(`2024-${month}-19`, { amount: 200.3, fee: null }));

test.each([
  [{ about: 'dividends', choice: 'reinvest', since: null }, paying, [bought], 1210],
  [{ about: 'dividends', choice: 'cash', since: null }, paying, [bought, choice('2024-01-02', 'reinvest')], 1000],
  [{ about: 'dividends', choice: 'reinvest', since: '2024-05-15' }, paying, [bought], 1100],
  [{ about: 'instalments', count: 1, amountFen: 20_030, date: '2024-03-19' }, plain, monthly, 600],
  [{ about: 'instalments', count: 2, amountFen: 20_030, date: '2024-01-19' }, plain, [bought], 1200, monthly],
  [{ about: 'fee', rateE8: 1_500_000 }, plain, [buy('2024-01-02', { amount: 2030, fee: null })], 1000],
])('a difference is put down to %j, and its correction ends it', (cause, market, trades, units, due = []) => {
  const { explanation } = compare(market, trades, units, { due });
  expect(explanation.cause).toEqual(cause);
  expect(compare(market, withChanges(trades, explanation.changes), 2 * units, { measure: 'value' }).verdict).toBe(
    'agrees',
  );
});

test.each([
  ['differs', [bought], 1017.5, 200_000],
  ['differs', [bought], 999.99, 200_000],
  ['notInLedger', [], 50, 10_000],
])(
  'with no likely cause, a holding that %s is corrected to the platform’s units',
  (verdict, trades, units, costFen) => {
    const { correction, ...found } = compare(paying, trades, units);
    expect(found).toMatchObject({ verdict, explanation: null });
    const corrected = withChanges(trades, [
      storedCorrection(correction, { id: 'correction', accountId: 'default', createdAt: 1 }),
    ]);
    expect(holdingIn(paying, corrected)).toMatchObject({ unitsE2: Math.round(units * 100), costFen });
  },
);

test('an order that the platform has yet to confirm needs no correction', () => {
  expect(compare(plain, [bought, buy('2024-06-28', { amount: 500 })], 1000)).toMatchObject({
    verdict: 'unconfirmed',
    correction: null,
  });
});

test("a file of several platforms' holdings gives each account its own rows", async () => {
  const { statement } = await readRows([
    '基金代码,销售机构,持有份额,份额日期',
    '002036,甲,10,2024-03-04',
    '002036,乙,20,2024-03-04',
    '002036,丙,5,2024-03-04',
  ]);
  const [named, rest] = ['jia', 'default'].map((id) =>
    figuresInFile(statement, id, [{ id: 'jia', name: '甲' }], new Map()),
  );
  expect([named.date, named.byCode.get('002036').size, rest.byCode.get('002036').size]).toEqual([
    '2024-03-04',
    1000,
    2500,
  ]);
});
