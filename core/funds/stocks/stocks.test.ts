import { expect, test } from 'vitest';
import { institutionOf, shareChangeOf } from './institution';
import { sharedHoldings, stocksOf, topHoldingsOf } from './stocks';

function report(code, family, reportDate, weights, stockName = '名酒') {
  const holdings = Object.entries(weights).map(([stockCode, weightPct]) => ({
    fundCode: code,
    reportDate,
    stockCode,
    stockName,
    weightPct,
  }));
  return { fund: { code, name: code, type: 'equity', family }, holdings };
}

test("every share class is listed as a holder with its own report's date, but a family counts once", () => {
  const [{ stock, holders }] = stocksOf([
    report('A', 'A', '2024-03-31', { x: 5 }),
    report('C', 'A', '2024-06-30', { x: 6 }, '新名'),
    report('B', null, '2023-12-31', { x: 9.1 }),
  ]);
  expect(stock).toMatchObject({ name: '新名', holderCount: 3, fundCount: 2, totalWeightPct: 15.1 });
  expect(holders.map(({ code, reportDate }) => `${code} ${reportDate}`)).toEqual([
    'B 2023-12-31',
    'C 2024-06-30',
    'A 2024-03-31',
  ]);
});

test('a silent fund is no holder, and a stock that only it held is not listed', () => {
  const ended = report('B', null, '2021-12-31', { x: 9, y: 8 });
  ended.fund.scoreBasis = 'silent';
  expect(stocksOf([report('A', null, '2024-03-31', { x: 5 }), ended])).toMatchObject([
    { stock: { code: 'x', holderCount: 1, totalWeightPct: 5 }, holders: [{ code: 'A' }] },
  ]);
});

test('a long report is cut to its ten heaviest', () => {
  const { holdings } = report(
    'A',
    null,
    '2024-06-30',
    Object.fromEntries(Array.from({ length: 40 }, (_, place) => [`s${place}`, place])),
  );
  expect(topHoldingsOf(holdings).map((each) => each.weightPct)).toEqual([39, 38, 37, 36, 35, 34, 33, 32, 31, 30]);
});

test('shared holdings are those of two funds or more, with a gap where one lacks it', () => {
  const lists = [{ x: 5, y: 1 }, { z: 2 }, { x: 3 }].map(
    (weights) => report('A', null, '2024-06-30', weights).holdings,
  );
  expect(sharedHoldings(lists)).toMatchObject([{ stockCode: 'x', weightsPct: [5, null, 3] }]);
});

const filing = (reportDate, shares) =>
  Object.entries(shares).map(([stockCode, count]) => ({ reportDate, stockCode, stockName: stockCode, shares: count }));
const changesOf = ({ holdings }) =>
  Object.fromEntries(holdings.map((each) => [each.stockCode, [shareChangeOf(each), each.changeShares]]));

test("an institution's changes are against its prior report, and a stock that it sold out of shows", () => {
  const institution = institutionOf({}, [
    ...filing('2023-12-31', { z: 1 }),
    ...filing('2024-03-31', { a: 10, b: 10, c: 10, d: 10 }),
    ...filing('2024-06-30', { a: 15, b: 4, c: 10, e: 7 }),
  ]);
  expect(changesOf(institution)).toEqual({
    a: ['raised', 5],
    b: ['cut', -6],
    c: [null, 0],
    d: ['soldOut', -10],
    e: ['new', 7],
  });
  expect(institution).toMatchObject({ stockCount: 4, priorDate: '2024-03-31' });
});

test('a first report calls nothing new', () => {
  expect(changesOf(institutionOf({}, filing('2024-06-30', { a: 15 })))).toEqual({ a: [null, null] });
});
