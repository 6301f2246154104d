import { expect, test } from 'vitest';
import { marketOf, weekdays } from '@/test/support/market';
import { adjustment, buy, choice, holdingIn, opening, postingsOf, sell } from '@/test/support/trades';
import { epochDay, isoDate } from '../../common/dates';
import { dealingDayAt, feeFreeUnitsE2, saleQuote, saleWarnings, sellableLots } from '../reports/saleQuote';
import { daysHeld } from './lots';

const calendar = weekdays(
  '2025-01-02',
  '2026-12-31',
  ['01', '02', '03', '06', '07', '08'].map((day) => `2025-10-${day}`),
);
const TERMS = { buyFeePct: 1.5, sellFeePct: '0:1.5;7:0.5;30:0' };
const flat = (fund = TERMS, events = {}) => ({
  ...marketOf(
    weekdays('2025-01-02', '2025-03-31')
      .map(isoDate)
      .map((date) => [date, 2, events[date]]),
    fund,
  ),
  calendar,
});
const lastFigures = (market, trades, accounts) => postingsOf(holdingIn(market, trades, accounts)).at(-1).figures;
const lotsOf = (market, trades) =>
  holdingIn(market, trades).positions[0].lots.map(({ day, unitsE2 }) => [isoDate(day), unitsE2 / 100]);
// Held 40 and 3 days by a sell on 03-13.
const twoLots = [buy('2025-01-30', { units: 1000 }), buy('2025-03-10', { units: 1000 })];

test('10,000 at a tenth of 1.5% pays 14.98, and the full rate in an account with no discount', () => {
  const trades = [buy('2025-03-03', { amount: 10_000, fee: null })];
  expect(lastFigures(flat(), trades)).toMatchObject({ feeFen: 1498, unitsE2: 499_251 });
  expect(lastFigures(flat(), trades, [{ id: 'default', buyFeeShareBp: 10_000 }]).feeFen).toBe(14_778);
  expect(lastFigures(flat(), [buy('2025-03-03', { units: 4992.51, fee: null })]).amountFen).toBe(1_000_000);
});

test.each([
  ['a stated fee wins, 0 included', flat(), { amount: 10_000, fee: 0 }],
  ['confirmed units leave nothing to estimate', flat(), { amount: 10_000, units: 5000, fee: null }],
  ['nothing is estimated without a rate in the feed', flat({}), { amount: 10_000, fee: null }],
])('%s', (_, market, figures) => {
  expect(lastFigures(market, [buy('2025-03-03', figures)])).toMatchObject({ feeFen: 0, unitsE2: 500_000 });
});

test.each([{ units: 1500 }, { amount: 2985 }])('a sell of %j takes the oldest lots first, and pays 15.00', (size) => {
  const trades = [...twoLots, sell('2025-03-13', { ...size, fee: null })];
  expect(lastFigures(flat(), trades)).toEqual({ unitsE2: 150_000, feeFen: 1500, amountFen: 298_500, navE4: 20_000 });
  expect(lotsOf(flat(), trades)).toEqual([['2025-03-10', 500]]);
});

test.each([
  ['2025-03-03', '2025-03-10', 'equity', 7],
  ['2025-03-07', '2025-03-13', 'equity', 4],
  ['2025-09-26', '2025-09-30', 'equity', 10],
  ['2025-03-07', '2025-03-13', 'qdii', 6],
])('dealt on %s and %s, a fund of type %s is held %i days', (bought, sold, type, days) => {
  expect(daysHeld(flat({ type }), { day: epochDay(bought) }, epochDay(sold))).toBe(days);
});

test('a reinvested dividend starts a lot, and a split scales the lots with its rounding in the newest', () => {
  const market = flat(TERMS, { '2025-03-11': { dividend: 0.1 }, '2025-03-12': { split: 1.000004 } });
  expect(lotsOf(market, [...twoLots, choice('2025-01-02', 'reinvest')])).toEqual([
    ['2025-01-30', 1000],
    ['2025-03-10', 1000],
    ['2025-03-11', 100.01],
  ]);
});

test('an adjustment adds to the newest lot or takes from the oldest, and leaves the cost', () => {
  const trades = [...twoLots, adjustment('2025-03-11', { units: 0.37 }), adjustment('2025-03-12', { units: -5 })];
  expect(lotsOf(flat(), trades)).toEqual([
    ['2025-01-30', 995],
    ['2025-03-10', 1000.37],
  ]);
  expect(holdingIn(flat(), trades).costFen).toBe(400_000);
  expect(holdingIn(flat(), [...twoLots, adjustment('2025-03-12', { units: -2001 })]).oversoldCount).toBe(1);
});

test('an opening balance counts as long held, unless it has a purchase date', () => {
  const feeOf = (boughtOn) =>
    lastFigures(flat(), [
      opening('2025-03-12', { units: 100, amount: 150, boughtOn }),
      sell('2025-03-13', { units: 100, fee: null }),
    ]).feeFen;
  expect([feeOf(undefined), feeOf('2025-03-03')]).toEqual([0, 100]);
});

function sellingOn(date, market, unitsE2) {
  const lots = sellableLots(holdingIn(market, twoLots).positions[0], epochDay(date));
  const quote = saleQuote(market, lots, unitsE2, epochDay(date));
  return { lots, ...quote, ...saleWarnings(market, quote.soldLots), freeE2: feeFreeUnitsE2(lots) };
}

test('"If I sell today" gives the fee, the cash, what is free, and what waiting saves', () => {
  expect(sellingOn('2025-03-13', flat(), 150_000)).toMatchObject({
    feeFen: 1500,
    cashFen: 298_500,
    freeE2: 100_000,
    shortHeldE2: 50_000,
    waiting: { day: epochDay('2025-03-17'), savedFen: 1000 },
    lots: [
      { rateE8: 0, nextStep: null },
      { daysHeld: 3, rateE8: 1_500_000, nextStep: { rateE8: 500_000 } },
    ],
  });
  expect(['2025-03-14', '2025-03-17'].map((date) => sellingOn(date, flat(), 150_000).feeFen)).toEqual([1500, 500]);
  expect(sellingOn('2025-03-13', flat(), 100_000)).toMatchObject({ feeFen: 0, waiting: null, shortHeldE2: 0 });
});

test('without a schedule, a sell within seven days still warns', () => {
  expect(sellingOn('2025-03-13', flat({}), 150_000)).toMatchObject({ feeFen: 0, freeE2: 0, shortHeldE2: 50_000 });
});

test('locked units are shown with their date, and a sell of them is warned about and counted', () => {
  const market = flat({ sellFeePct: '0:0', lockDays: 30 });
  expect(sellingOn('2025-03-13', market, 150_000)).toMatchObject({
    freeE2: 100_000,
    locked: { unitsE2: 50_000, unlockDay: epochDay('2025-04-09') },
  });
  expect(holdingIn(market, [...twoLots, sell('2025-03-13', { units: 1500 })]).unitsE2).toBe(50_000);
});

test('an order from 15:00 on Friday is dealt on Monday', () => {
  const dealt = (time) => isoDate(dealingDayAt(calendar, Date.parse(`2025-03-07T${time}+08:00`)));
  expect([dealt('14:59:59'), dealt('15:00:00')]).toEqual(['2025-03-07', '2025-03-10']);
});
