import { array, assert, constantFrom, integer, property, record, shuffledSubarray } from 'fast-check';
import { expect, test } from 'vitest';
import { marketOf, weekdays } from '@/test/support/market';
import { buy, dividend, holdingIn, ledgerIn, postingsOf, sell } from '@/test/support/trades';
import { describeInBothZones } from '@/test/support/zones';
import { isoDate } from '../../common/dates';

const navAt = (nav, fund) =>
  marketOf(
    [
      ['2024-01-02', 1],
      ['2024-06-03', nav],
    ],
    fund,
  );
const statesOf = (holding) => postingsOf(holding).map((posting) => (posting.trade ? posting.state : posting.kind));

describeInBothZones('a holding', () => {
  test('10,000 with a fee of 15 at 1.5 is 6,656.67 units that cost 10,000', () => {
    const holding = holdingIn(navAt(1.5), [buy('2024-03-01', { amount: 10_000, fee: 15, nav: 1.5 })]);
    expect(holding).toMatchObject({ unitsE2: 665_667, costFen: 1_000_000, averageCostE4: 15_023 });
  });

  test('selling 800 of 1,000 at twice the cost leaves a cost of 200 and P/L of 1,000', () => {
    const trades = [buy('2024-03-01', { units: 1000, nav: 1 }), sell('2024-04-01', { units: 800, nav: 2 })];
    expect(holdingIn(navAt(2), trades)).toMatchObject({
      costFen: 20_000,
      profitFen: 100_000,
      holdingProfitFen: 20_000,
      realisedFen: 80_000,
      holdingReturn: 1,
    });
  });

  test('selling 100.10 and 200.20 units as 300.30 leaves nothing, and stays in the total', () => {
    const trades = [
      buy('2024-03-01', { units: 100.1, nav: 1 }),
      buy('2024-03-04', { units: 200.2, nav: 1.5 }),
      sell('2024-03-05', { units: 300.3, nav: 1.4 }),
    ];
    const { holdings, total } = ledgerIn([navAt(1.4)], trades);
    expect(holdings[0]).toMatchObject({
      unitsE2: 0,
      costFen: 0,
      profitFen: 2002,
      holdingReturn: null,
      oversoldCount: 0,
    });
    expect(total.profitFen).toBe(2002);
  });

  test("a day's buy counts before its sell, whichever was entered first", () => {
    const trades = [sell('2024-03-01', { units: 400, nav: 1 }), buy('2024-03-01', { units: 1000, nav: 1 })];
    expect(holdingIn(navAt(1), trades)).toMatchObject({ unitsE2: 60_000, costFen: 60_000 });
  });

  test('a cash dividend counts in P/L and leaves the cost alone', () => {
    const trades = [buy('2024-03-01', { units: 2000, nav: 1.5 }), dividend('2024-04-01', { amount: 200, units: 0 })];
    expect(holdingIn(navAt(1.4), trades)).toMatchObject({ costFen: 300_000, cashDividendsFen: 20_000, profitFen: 0 });
  });

  test('a reinvested dividend adds units and moves no cash', () => {
    const trades = [buy('2024-03-01', { units: 2000, nav: 1.4 }), dividend('2024-04-01', { amount: 200, nav: 1.3 })];
    expect(holdingIn(navAt(1.43), trades)).toMatchObject({
      unitsE2: 215_385,
      profitFen: 28_001,
      holdingProfitFen: 28_001,
    });
  });

  const splitOnMonday = marketOf([
    ['2024-03-01', 1.8],
    ['2024-03-08', 2.4],
    ['2024-03-11', 1.2, { split: 2 }],
  ]);

  test('a split applies by itself, and the new units can be sold', () => {
    const bought = buy('2024-03-01', { units: 1000, nav: 1.8 });
    expect(holdingIn(splitOnMonday, [bought])).toMatchObject({ unitsE2: 200_000, navE4: 12_000, profitFen: 60_000 });
    const afterSale = holdingIn(splitOnMonday, [bought, sell('2024-03-11', { units: 1500, nav: 1.2 })]);
    expect(statesOf(afterSale)).toEqual(['settled', 'split', 'settled']);
  });

  test("an order from Friday evening or Saturday is priced after Monday's split, so it is not split again", () => {
    const trades = [buy('2024-03-08', { amount: 1200, afterCutoff: true }), buy('2024-03-09', { amount: 1200 })];
    expect(holdingIn(splitOnMonday, trades)).toMatchObject({ unitsE2: 200_000, profitFen: 0 });
  });

  test('a trade is pending until its NAV is out, and is then priced with no edit', () => {
    const trades = [buy('2024-03-05', { amount: 1015, fee: 15 })];
    const monday = ['2024-03-04', 1];
    expect(holdingIn(marketOf([monday]), trades)).toMatchObject({
      unitsE2: 0,
      costFen: 0,
      profitFen: 0,
      pendingCount: 1,
    });
    expect(holdingIn(marketOf([monday, ['2024-03-05', 1.25]]), trades)).toMatchObject({
      unitsE2: 80_000,
      costFen: 101_500,
      pendingCount: 0,
    });
  });

  test('a NAV published for a Sunday values a holding but never prices a trade', () => {
    const market = marketOf([
      ['2024-03-29', 1],
      ['2024-03-31', 1.1],
    ]);
    const trades = [buy('2024-03-29', { amount: 100 }), buy('2024-03-30', { amount: 100 })];
    expect(holdingIn(market, trades)).toMatchObject({ marketValueFen: 11_000, pendingCount: 1 });
  });

  test('of two merged sells of 80 from 100, the later is left out and needs attention', () => {
    const trades = [
      sell('2024-03-06', { units: 80, nav: 1 }),
      sell('2024-03-05', { units: 80, nav: 1 }),
      buy('2024-03-01', { units: 100, nav: 1 }),
    ];
    const holding = holdingIn(navAt(1), trades);
    expect(holding).toMatchObject({ unitsE2: 2000, oversoldCount: 1 });
    expect(postingsOf(holding).at(-1)).toMatchObject({ state: 'oversold', trade: { date: '2024-03-06' } });
  });

  test("of one day's two sells that are too many, the one entered later is left out, and then the later id", () => {
    const bought = buy('2024-03-01', { units: 100, nav: 1 });
    const sold = (id, createdAt) => sell('2024-03-05', { units: 80, nav: 1, id, createdAt });
    const leftOut = (...sells) =>
      postingsOf(holdingIn(navAt(1), [...sells, bought])).find((posting) => posting.state === 'oversold').trade.id;
    expect([leftOut(sold('a', 2), sold('b', 1)), leftOut(sold('b', 1), sold('a', 1))]).toEqual(['a', 'b']);
  });

  test('a fund with no NAV, or no data at all, is left out of the total and counted', () => {
    const trades = ['000001', '000002', '000003'].map((fundCode) =>
      buy('2024-03-01', { units: 100, nav: 1, fundCode }),
    );
    const ledger = ledgerIn([navAt(2), marketOf([], { code: '000002' })], trades);
    expect(ledger).toMatchObject({
      total: { marketValueFen: 20_000, profitFen: 10_000 },
      unvaluedCount: 2,
      unknownFundCodes: ['000003'],
    });
    expect(ledger.holdings[1]).toMatchObject({ marketValueFen: null, profitFen: null });
    expect(ledgerIn([], trades).total.marketValueFen).toBeNull();
  });
});

describeInBothZones('a money fund', () => {
  const earning = (incomes) =>
    marketOf(
      Object.entries(incomes).map(([day, income]) => [`2024-03-0${day}`, 1, { income }]),
      { type: 'money' },
    );

  test('20,000 units earning 0.5000 then 0.4800 are worth 20,001.96', () => {
    const market = earning({ 4: 0.6, 5: 0.5, 6: 0.48 });
    expect(holdingIn(market, [buy('2024-03-04', { amount: 20_000 })]).marketValueFen).toBe(2_000_196);
  });

  test.each([
    ['day by day', { 1: 1, 2: 1, 3: 1, 4: 1 }],
    ["in Monday's row", { 1: 1, 4: 3 }],
  ])(
    'earns nothing over the weekend after a Friday buy, and all of it after a Friday sell, when paid %s',
    (_, incomes) => {
      expect(holdingIn(earning(incomes), [buy('2024-03-01', { amount: 10_000 })]).incomeE2).toBe(100);
      const sold = [buy('2024-02-29', { amount: 10_000, nav: 1 }), sell('2024-03-01', { units: 10_000 })];
      expect(holdingIn(earning(incomes), sold).incomeE2).toBe(300);
    },
  );
});

test('P/L is value less net cost, whatever the trades and the order they are listed in', () => {
  const dates = weekdays('2024-03-01', '2024-03-29').map(isoDate);
  const market = marketOf(
    dates.map((date, day) => [date, 1 + ((day * 37) % 11) / 17, { split: day === 9 ? 1.0347904 : 0 }]),
  );
  const anyTrade = record({
    make: constantFrom(buy, sell, dividend),
    date: constantFrom(...dates),
    fen: integer({ min: 100, max: 1e9 }),
  }).map(({ make, date, fen }) =>
    make(date, { amount: fen / 100, units: make === dividend && fen % 2 ? 0 : undefined }),
  );
  const orders = array(anyTrade, { minLength: 1, maxLength: 30 }).chain((trades) =>
    shuffledSubarray(trades, { minLength: trades.length }).map((shuffled) => [trades, shuffled]),
  );

  const addsUp = ([trades, shuffled]) => {
    const holding = holdingIn(market, trades);
    const counted = postingsOf(holding)
      .filter((posting) => posting.trade && posting.state === 'settled')
      .map((posting) => posting.trade);
    const paidFen = ({ type, units, amount }) =>
      type === 'buy' ? amount : type === 'sell' || units === 0 ? -amount : 0;
    expect(holding.profitFen).toBe(counted.reduce((left, trade) => left - paidFen(trade), holding.marketValueFen));
    expect(Math.min(holding.unitsE2, holding.costFen)).toBeGreaterThanOrEqual(0);
    expect(postingsOf(holdingIn(market, shuffled))).toEqual(postingsOf(holding));
  };
  assert(property(orders, addsUp), { seed: 3 });
});
