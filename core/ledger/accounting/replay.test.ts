import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, dividend, holdingIn, inputsOf, ledgerIn, sell, sellAll, switched } from '@/test/support/trades';
import { dailyResultsOf } from '../reports/dailyResults';
import { realReturnOf } from '../reports/realReturn';
import { editGroupsOf, nextFlushOf } from '../sync/flush';
import { savedVersion, MAX_PER_FLUSH } from '../sync/merge';
import { linkedFundCodes, replay } from './replay';

const DATES = ['2024-03-01', '2024-03-04', '2024-03-05'];
const fund = (code, navs, terms) =>
  marketOf(
    navs.map((nav, day) => [DATES[day], nav]),
    { code, ...terms },
  );
const markets = [fund('000001', [1, 2, 2]), fund('000002', [4, 4, 5]), fund('000003', [1, 1, 1])];
const bought = buy(DATES[0], { amount: 1000 });
const switchAll = (date, from, into, intoDate = date) =>
  switched(sellAll(date, { fundCode: from }), buy(intoDate, { fundCode: into }));
const unitsOf = (trades, within = markets) =>
  Object.fromEntries(ledgerIn(within, trades).holdings.map(({ fund: { code }, unitsE2 }) => [code, unitsE2 / 100]));

test("a switch buys with its sell's cash, and follows an earlier buy that is added later", () => {
  const trades = [bought, ...switchAll(DATES[1], '000001', '000002')];
  expect(unitsOf(trades)).toEqual({ '000001': 0, '000002': 500 });
  expect(unitsOf([...trades, buy(DATES[0], { amount: 500 })])).toEqual({ '000001': 0, '000002': 750 });
});

test('a switch whose cash has shrunk below its stated fee buys nothing', () => {
  const legs = switched(sellAll(DATES[1]), buy(DATES[1], { fundCode: '000002', fee: 3000 }));
  expect(unitsOf([bought, ...legs])).toEqual({ '000001': 0, '000002': 0 });
});

test('money can be switched out and back, and waits while the NAV of its sell is not out', () => {
  const thereAndBack = [bought, ...switchAll(DATES[1], '000001', '000002'), ...switchAll(DATES[2], '000002', '000001')];
  expect(unitsOf(thereAndBack)).toEqual({ '000001': 1250, '000002': 0 });
  const { holdings } = ledgerIn([fund('000001', [1]), markets[1]], thereAndBack.slice(0, 3));
  expect(holdings.map(({ pendingCount, unitsE2 }) => [pendingCount, unitsE2])).toEqual([
    [1, 100_000],
    [1, 0],
  ]);
});

test.each([DATES[1], DATES[2]])('a switch that buys on %s is not new money', (date) => {
  const { total, yuanPositions } = ledgerIn(markets, [bought, ...switchAll(DATES[1], '000001', '000003', date)]);
  expect(total).toMatchObject({ mostInvestedFen: 100_000, profitFen: 100_000, totalReturn: 1 });
  expect(realReturnOf(dailyResultsOf(yuanPositions), null)).toMatchObject({ paidFen: 100_000, receivedFen: 0 });
});

test('the two legs of a switch sync in one flush, and link their funds', () => {
  const [out, into] = switchAll(DATES[1], '000001', '000002');
  const others = Array.from({ length: 199 }, () => buy(DATES[0], { amount: 1, fundCode: '000003' }));
  expect(nextFlushOf(editGroupsOf([...others, out, into].map(savedVersion)), MAX_PER_FLUSH).flat()).toEqual(
    others.map(savedVersion),
  );
  expect(linkedFundCodes([...others, out, into], ['000002'])).toEqual(['000001', '000002']);
});

test("P/L % is over the highest net cost at a day's end", () => {
  const trades = [bought, sell(DATES[1], { units: 800 }), buy(DATES[1], { amount: 400 })];
  expect(holdingIn(markets[0], trades)).toMatchObject({ mostInvestedFen: 100_000, totalReturn: 1 });
});

test('a fund in another currency has its own total, and is in no yuan figure', () => {
  const ledger = ledgerIn(
    [markets[0], fund('000002', [4, 4, 5], { currency: 'USD' })],
    [bought, buy(DATES[0], { amount: 40_000, fundCode: '000002' })],
  );
  expect(ledger).toMatchObject({
    total: { currency: 'CNY', marketValueFen: 200_000 },
    otherTotals: [{ currency: 'USD', marketValueFen: 5_000_000 }],
    day: { changeFen: 0, leftOutCount: 0 },
    yuanPositions: { length: 1 },
  });
});

test('a trade that took the published NAV follows its correction, and one with confirmed units does not', () => {
  const trades = [bought, buy(DATES[0], { amount: 1000, units: 1000 })];
  expect(holdingIn(fund('000001', [1.25]), trades).unitsE2).toBe(180_000);
});

test.each([
  ['day by day', { 1: 1, 2: 1, 3: 1, 4: 1 }],
  ["in Monday's row", { 1: 1, 4: 3 }],
])(
  '"Sell all" of a money fund on a Friday pays the weekend\'s income and leaves nothing, when paid %s',
  (_, incomes) => {
    const rows = Object.entries(incomes).map(([day, income]) => [`2024-03-0${day}`, 1, { income }]);
    const market = marketOf([['2024-02-29', 1], ...rows], { type: 'money' });
    const holding = holdingIn(market, [buy('2024-02-29', { amount: 10_000 }), sellAll(DATES[0])]);
    expect(holding).toMatchObject({ unitsE2: 0, costFen: 0, profitFen: 300 });
  },
);

test.each([
  ['in cash, when the sell already paid it', {}, { units: 0 }],
  ['as units, when the sell already paid it', {}, {}],
  ['in cash, when the sell states the sum without it', { amount: 10_000 }, { units: 0 }],
])('a money fund\'s income that is recorded after "Sell all" counts once: %s', (_, sold, paid) => {
  const market = marketOf(
    [
      ['2024-02-29', 1],
      [DATES[0], 1, { income: 3 }],
      [DATES[1], 1],
    ],
    { type: 'money' },
  );
  const trades = [
    buy('2024-02-29', { amount: 10_000 }),
    sellAll(DATES[0], sold),
    dividend(DATES[1], { amount: 3, ...paid }),
  ];
  expect(holdingIn(market, trades)).toMatchObject({ unitsE2: 0, profitFen: 300 });
});

test('a change replays only its own fund', () => {
  const cache = new WeakMap();
  const trades = [bought, buy(DATES[0], { amount: 1000, fundCode: '000002' })];
  const before = replay(inputsOf(markets, trades), cache);
  const after = replay(inputsOf(markets, [...trades, buy(DATES[1], { amount: 500 })]), cache);
  expect(after.map((position, place) => position === before[place])).toEqual([false, true]);
  expect(after[0].unitsE2).toBe(125_000);
});

test('a trade that was previewed is not replayed again once stored, wherever it stands among the others', () => {
  const [stored, previews] = [new WeakMap(), new WeakMap()];
  const [second, added] = [buy(DATES[1], { amount: 500 }), buy(DATES[1], { amount: 700 })];
  const [before] = replay(inputsOf(markets, [bought, second]), stored, previews);
  const [previewed] = replay(inputsOf(markets, [bought, second, added]), previews, stored);
  expect(replay(inputsOf(markets, [bought, second]), stored, previews)[0]).toBe(before);
  expect(replay(inputsOf(markets, [bought, added, second]), stored, previews)[0]).toBe(previewed);
  expect(replay(inputsOf(markets, [added, second, bought]), stored, previews)[0]).toBe(previewed);
  expect(replay(inputsOf(markets, [bought, { ...added, amount: 1 }, second]), stored, previews)[0]).not.toBe(previewed);
});

test('a fund that a switch links stays the same position, unless the cash switched into it changes', () => {
  const cache = new WeakMap();
  const trades = [bought, ...switchAll(DATES[1], '000001', '000002')];
  const before = replay(inputsOf(markets, trades), cache);
  const withLaterBuy = [...trades, buy(DATES[2], { amount: 500 })];
  expect(replay(inputsOf(markets, withLaterBuy), cache)[1]).toBe(before[1]);
  const withEarlierBuy = inputsOf(markets, [...trades, buy(DATES[0], { amount: 500 })]);
  expect(replay(withEarlierBuy, cache)[1].costFen).toBe(replay(withEarlierBuy)[1].costFen);
  expect(replay(withEarlierBuy)[1].costFen).toBeGreaterThan(before[1].costFen);
});
