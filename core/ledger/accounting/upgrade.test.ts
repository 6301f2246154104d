import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, dividend, holdingIn, legacy, postingsOf, sell } from '@/test/support/trades';
import { withReinvestmentAnswer, likelyReinvestments, upgradeSummaryOf } from '../reports/upgradeSummary';
import { savedVersion, withChanges } from '../sync/merge';
import { sellsToUpgrade } from './upgrade';

const market = marketOf(
  [
    ['2024-03-01', 2],
    ['2024-03-11', 2.2],
    ['2024-03-12', 2, { dividend: 0.2 }],
    ['2024-06-12', 2, { dividend: 0.2 }],
    ['2024-07-01', 2],
  ],
  { buyFeePct: 1.5, sellFeePct: '0:1.5' },
);
const bought = legacy(buy('2024-03-01', { amount: 2000, nav: 2 }));
const tapped = (figures) =>
  legacy(dividend('2024-03-12', { amount: 200, ...figures, id: 'dividend-000001-2024-03-12' }));
const summaryOf = (trades) => upgradeSummaryOf(holdingIn(market, trades).positions, trades);

test('a tapped dividend that still fits its units counts once, and a stored fee of 0 stays', () => {
  const trades = [bought, tapped({ units: 0 })];
  expect(holdingIn(market, trades)).toMatchObject({ unitsE2: 100_000, cashDividendsFen: 40_000, feesFen: 0 });
  expect(summaryOf(trades)).toEqual({
    beforeFen: 20_000,
    afterFen: 40_000,
    calculatedFen: 20_000,
    counts: { calculated: 1, recalculated: 0, soldAll: 0, redated: 0 },
  });
});

test('one that a later buy outdated counts only as a choice, and keeps its old amount in view', () => {
  const trades = [bought, tapped({ nav: 2 }), legacy(buy('2024-03-01', { amount: 18_000, nav: 2 }))];
  const holding = holdingIn(market, trades);
  expect(holding.unitsE2).toBe(1_210_000);
  expect(postingsOf(holding).find(({ kind }) => kind === 'dividendChoice').trade.amount).toBe(20_000);
  expect(summaryOf(trades).counts).toMatchObject({ calculated: 2, recalculated: 1 });
});

test('one whose buy has moved to another account leaves no units behind', () => {
  const holding = holdingIn(market, [{ ...bought, accountId: 'bank' }, tapped({ nav: 2 })]);
  expect(holding).toMatchObject({ unitsE2: 100_000, cashDividendsFen: 40_000 });
});

test('a sold-out fund stays sold out, also after its buy is edited, and a partial sell stays partial', () => {
  const soldOut = [bought, tapped({ nav: 2 }), legacy(sell('2024-07-01', { units: 1100, nav: 2 }))];
  expect(holdingIn(market, soldOut)).toMatchObject({ unitsE2: 0, profitFen: 42_000 });
  expect(summaryOf(soldOut).counts.soldAll).toBe(1);

  const edited = withChanges(soldOut, [savedVersion(buy('2024-03-01', { amount: 4000, id: bought.id }))]);
  const stored = withChanges(edited, sellsToUpgrade(soldOut, edited, market).map(savedVersion));
  expect(holdingIn(market, stored)).toMatchObject({ unitsE2: 0, profitFen: 84_000 });
  expect(holdingIn(market, [bought, legacy(sell('2024-07-01', { units: 999, nav: 2 }))]).unitsE2).toBe(100);
});

test('editing a buy turns none of the partial sells after it into "Sell all"', () => {
  const sells = ['2024-03-11', '2024-07-01'].map((date) => legacy(sell(date, { units: 500, nav: 2 })));
  const before = [bought, legacy(buy('2024-03-01', { units: 500, nav: 2 })), ...sells];
  const edited = withChanges(before, [savedVersion(buy('2024-03-01', { amount: 4000, id: bought.id }))]);
  expect(holdingIn(market, withChanges(edited, sellsToUpgrade(before, edited, market).map(savedVersion))).unitsE2).toBe(
    150_000,
  );
  expect(sellsToUpgrade(before, [...before, buy('2024-07-01', { amount: 1 })], market)).toEqual([]);
});

test('an imported sell keeps its dealing day when it is stored as "Sell all"', () => {
  const confirmed = legacy(sell('2024-03-12', { units: 1000, nav: 2.2, importedAt: 1 }));
  expect(sellsToUpgrade([bought, confirmed], [{ ...bought, schema: 2 }, confirmed], market)).toMatchObject([
    { date: '2024-03-11', isSellAll: true, schema: 2 },
  ]);
});

test("a money fund's last income that was sold or recorded afterwards is not paid twice", () => {
  const money = marketOf(
    ['02-29', '03-01', '03-03', '03-04'].map((day) => [`2024-${day}`, 1, { income: day === '03-03' ? 2 : 0 }]),
    { type: 'money' },
  );
  const emptied = [buy('2024-02-29', { amount: 10_000, nav: 1 }), sell('2024-03-01', { units: 10_000, nav: 1 })];
  for (const last of [
    [],
    [sell('2024-03-04', { units: 2, nav: 1 })],
    [dividend('2024-03-04', { amount: 2, units: 0 })],
  ])
    expect(holdingIn(money, [...emptied, ...last].map(legacy))).toMatchObject({
      unitsE2: 0,
      profitFen: 200,
      oversoldCount: 0,
    });
});

test('an imported buy that is dated by its confirmation, on an ex-date, earns that dividend', () => {
  const confirmed = legacy(buy('2024-03-12', { amount: 2200, nav: 2.2, importedAt: 1 }));
  expect(holdingIn(market, [confirmed]).cashDividendsFen).toBe(40_000);
  expect(summaryOf([confirmed]).counts.redated).toBe(1);
});

test('a buy that looks like a reinvestment is asked about until it is answered', () => {
  const likely = legacy(buy('2024-03-12', { amount: 199, nav: 2 }));
  const askedOf = (trade) => likelyReinvestments(holdingIn(market, [bought, trade]).positions[0]);
  expect(askedOf(likely)).toEqual([likely]);
  expect(
    [
      { ...likely, amount: 18_000 },
      withReinvestmentAnswer(likely, true),
      withReinvestmentAnswer(likely, false),
    ].flatMap(askedOf),
  ).toEqual([]);
  expect(holdingIn(market, [bought, withReinvestmentAnswer(likely, true)])).toMatchObject({
    costFen: 200_000,
    cashDividendsFen: 0,
  });
});

test('a ledger whose total is the same, or that 0.2.1 never stored, gets no notice', () => {
  expect([
    summaryOf([legacy(buy('2024-07-01', { amount: 1, nav: 2 }))]),
    summaryOf([buy('2024-03-01', { amount: 2000 })]),
  ]).toEqual([null, null]);
});
