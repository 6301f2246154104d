import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendar, marketOf } from '@/test/support/market';
import { runsOf } from '@/test/support/runs';
import { epochDay, isoDate } from '../../common/dates';
import { marketsByCode } from '../../market/dealing';
import { mixOf } from '../../portfolios/portfolio';
import { replay } from '../accounting/replay';
import { dailyResultsOf } from '../reports/dailyResults';
import { dealingDayAt } from '../reports/saleQuote';
import { marketValueFen } from '../reports/valuation';
import { againstRecord } from './againstRecord';
import { driftsOf } from './drift';
import { projectAccount } from './projection';
import { pendingTradesOf, suggestTrades } from './suggestion';
import { accountTargetOf, withTarget } from './target';

// A Thursday evening, so orders are dealt on Friday the 8th.
const NOW_MS = Date.parse('2024-03-07T21:00+08:00');
const DEALING_DAY = dealingDayAt(calendar, NOW_MS);
const FEES = { buyFeePct: 1.5, sellFeePct: '0:1.5;7:0.5;30:0' };
const SIXTY_FORTY = { 1: 6000, 2: 4000 };

const datesUpTo = (last) => calendar.map(isoDate).filter((date) => date >= '2024-01-02' && date <= last);
const marketsOf = (funds, last = '2024-03-07') =>
  marketsByCode(
    funds.map(({ nav = 1, until = last, ...terms }, place) =>
      marketOf(
        datesUpTo(until).map((date) => [date, nav]),
        { code: String(place + 1), ...terms },
      ),
    ),
  );
const buy = (code, yuan, date = '2024-01-02', fee = 0) => ({
  ...{ id: `${code}-${date}-${yuan}`, createdAt: 0, accountId: 'default', schema: 2, fundCode: String(code) },
  ...{ type: 'buy', date, afterCutoff: false, amount: yuan * 100, units: null, nav: null, fee },
});
const HELD = [buy(1, 7000), buy(2, 3000)];

function suggest(trades, funds, { target = SIXTY_FORTY, cash = 0, maySell = true } = {}) {
  const inputs = { trades, accounts: [], markets: marketsOf(funds) };
  const projection = projectAccount(inputs, mixOf(target), DEALING_DAY, '2024-03-07');
  const suggestion = suggestTrades(projection, { newCashFen: cash * 100, maySell });
  const recorded = pendingTradesOf(suggestion.trades, DEALING_DAY, {
    id: 'new',
    accountId: 'default',
    createdAt: NOW_MS,
  });
  const orders = suggestion.trades.map(({ type, market, cashFen }) => `${type} ${market.fund.code} ${cashFen / 100}`);
  return { ...projection, ...suggestion, recorded, orders };
}

test.each([
  [{}, ['sell 1 1000', 'buy 2 1000']],
  [{ cash: 2000 }, ['buy 1 200', 'buy 2 1800']],
  [{ cash: 1000 }, ['sell 1 400', 'buy 2 1400']],
  [{ cash: 1000, maySell: false }, ['buy 2 1000']],
  [{ maySell: false }, []],
])('holding 7,000 and 3,000 against 60/40, with %o: %s', (options, orders) => {
  const found = suggest(HELD, [{}, {}], options);
  expect(found.orders).toEqual(orders);
  expect(driftsOf(found.holdings).map(({ drift }) => drift)).toEqual([expect.closeTo(0.1), expect.closeTo(-0.1)]);
});

test.each([
  [604_000, ['sell 1 4000', 'buy 2 4000']],
  [600_100, ['sell 1 100', 'buy 2 100']],
  [600_040, []],
])('with %i of a million in a fund of 60%%, only the rounding of weights is left alone: %s', (yuan, orders) => {
  expect(suggest([buy(1, yuan), buy(2, 1_000_000 - yuan)], [FEES, FEES]).orders).toEqual(orders);
});

test('a fund is silent by the market date, even if it is the only one at hand', () => {
  const found = suggest([], [{ until: '2024-01-31' }], { target: { 1: 10_000 }, cash: 500 });
  expect(found).toMatchObject({ orders: [], obstacles: [{ kind: 'noNav', fundCode: '1' }] });
});

test('a sell pays the fee of my own lots, and says what waiting would save', () => {
  const [sell, bought] = suggest([buy(1, 7000, '2024-03-05'), buy(2, 3000)], [FEES, FEES]).trades;
  expect(sell).toMatchObject({ feeFen: 1500, waiting: { day: epochDay('2024-03-12'), savedFen: 1000 } });
  expect(bought).toMatchObject({ cashFen: 98_500, feeFen: 148 });
});

test('a fund outside the target is sold whole, unless it is in another currency or has no prices', () => {
  const found = suggest(
    [...HELD, buy(3, 500), buy(4, 500), buy(5, 500)],
    [{}, {}, { nav: 1.2345 }, { currency: 'USD' }],
  );
  expect(found.recorded.filter((trade) => trade.isSellAll)).toMatchObject([{ fundCode: '3', afterCutoff: true }]);
  expect(found.leftOutCodes).toEqual(['4', '5']);
});

test('locked units are named, and only the others are sold', () => {
  const found = suggest([buy(1, 300), buy(1, 6700, '2024-03-04'), buy(2, 3000)], [{ lockDays: 30 }, {}]);
  expect(found.orders).toEqual(['sell 1 300', 'buy 2 300']);
  expect(found.obstacles).toMatchObject([{ kind: 'locked', fundCode: '1', unitsE2: 670_000 }]);
});

test.each([
  ['closed', { buyStatus: 'closed' }],
  ['noNav', { until: '2024-01-31' }],
])('nothing is sold to buy a fund that is %s, and its share of new cash is left over', (kind, fund) => {
  expect(suggest(HELD, [{}, fund])).toMatchObject({ orders: [], obstacles: [{ kind, fundCode: '2' }] });
  expect(suggest(HELD, [{}, fund], { cash: 2000 })).toMatchObject({ orders: ['buy 1 200'], leftOverFen: 180_000 });
});

const someFund = fc
  .tuple(
    fc.integer({ min: 5000, max: 40_000 }),
    fc.constantFrom({}, FEES, FEES, { lockDays: 30 }, { buyStatus: 'closed' }, { type: 'money', nav: 1 }),
  )
  .map(([navE4, terms]) => ({ nav: navE4 / 1e4, ...terms }));
const someCase = fc.record({
  funds: fc.array(someFund, { minLength: 4, maxLength: 4 }),
  buys: fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 4 }),
      fc.integer({ min: 2000, max: 90_000 }),
      fc.constantFrom(...datesUpTo('2024-03-08')),
    ),
    { minLength: 1 },
  ),
  target: fc.integer({ min: 1, max: 7999 }).map((weight) => ({ 1: weight, 2: 8000 - weight, 3: 2000 })),
  cash: fc.constantFrom(0, 0, 777, 50_000),
  maySell: fc.boolean(),
});

test('the suggested trades, once recorded and dealt, leave the drift that was promised, and are not suggested again', () => {
  const keepsItsPromise = ({ funds, buys, ...options }) => {
    const held = buys.map((each) => buy(...each));
    const { recorded, driftsAfter } = suggest(held, funds, options);
    const trades = [...held, ...recorded];
    const positions = replay({ trades, accounts: [], markets: marketsOf(funds, '2024-03-08') });
    expect(positions.filter(({ counts }) => counts.pending + counts.oversold > 0)).toEqual([]);
    const values = new Map(positions.map((position) => [position.market.fund.code, marketValueFen(position)]));
    const totalFen = [...values.values()].reduce((a, b) => a + b);
    for (const { fundCode, target, drift } of driftsAfter)
      expect((values.get(fundCode) ?? 0) / totalFen - target).toBeCloseTo(drift, 4);
    expect(suggest(trades, funds, { ...options, cash: 0 }).orders).toEqual([]);
  };
  fc.assert(fc.property(someCase, keepsItsPromise), { seed: 19, numRuns: runsOf(80) });
});

test('my return starts with the fees of my first trades, and its gap to the record is fees plus the rest', () => {
  const rows = datesUpTo('2024-03-07').map((date) => [date, date < '2024-02-01' ? 0.5 : date < '2024-03-01' ? 1 : 1.1]);
  const trades = [buy(1, 2500, '2024-01-02'), buy(1, 5000, '2024-02-01', 10_000)];
  const results = dailyResultsOf(
    replay({ trades, accounts: [], markets: marketsByCode([marketOf(rows, { code: '1' })]) }),
  );
  const curve = { days: ['2024-01-10', '2024-02-01', '2024-03-06'].map(epochDay), values: [1, 2, 2.3] };
  const since = (time) => againstRecord(results, { curve, curveAfterFees: curve }, Date.parse(time));
  expect(since('2024-01-31T20:00+08:00')).toMatchObject({
    ...{ from: epochDay('2024-02-01'), to: epochDay('2024-03-06') },
    ...{ mine: expect.closeTo(0.089, 9), portfolio: expect.closeTo(0.15, 9) },
    ...{ fees: expect.closeTo(-0.011, 9), rest: expect.closeTo(-0.05, 9) },
  });
  expect(since('2024-03-06T20:00+08:00')).toBeNull();
});

test('an account holds one target at a time', () => {
  const targets = [{ mix: mixOf(SIXTY_FORTY) }, { portfolioKey: 'zhou~mix' }, null];
  let account = { id: 'default', name: '', createdAt: 0 };
  for (const target of targets) expect(accountTargetOf((account = withTarget(account, target, 1)))).toEqual(target);
});
