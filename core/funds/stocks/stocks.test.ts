import { expect, test } from 'vitest';
import { institutionOf, shareChangeOf } from './institution';
import { sharedHoldings, stocksOf } from './stocks';
import { industriesOf, topHoldingsOf } from './topHoldings';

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

test('a stock has as many holders as its count of funds: a family once, by the class with the latest report', () => {
  const [{ stock, holders }] = stocksOf([
    report('A', 'A', '2024-03-31', { x: 5 }),
    report('C', 'A', '2024-06-30', { x: 6 }, '新名'),
    report('B', null, '2023-12-31', { x: 9.1 }),
  ]);
  expect(stock).toMatchObject({ name: '新名', fundCount: 2, totalWeightPct: 15.1 });
  expect(holders).toMatchObject([
    { code: 'B', reportDate: '2023-12-31' },
    { code: 'C', reportDate: '2024-06-30', otherClasses: [{ code: 'A' }] },
  ]);
});

test("a silent fund is marked among a stock's holders, and is in neither of its totals", () => {
  const ended = report('B', null, '2021-12-31', { x: 9 });
  ended.fund.isSilent = true;
  expect(stocksOf([report('A', null, '2024-03-31', { x: 5 }), ended])).toMatchObject([
    { stock: { holderCount: 2, fundCount: 1, totalWeightPct: 5 }, holders: [{ isSilent: true }, { isSilent: false }] },
  ]);
});

test('the top ten tell what changed since the report before, and add up by industry', () => {
  const [prior, latest] = [
    report('A', null, '2024-03-31', { x: 5, y: 4 }),
    report('A', null, '2024-06-30', { x: 6, z: 1 }),
  ];
  expect(topHoldingsOf([...prior.holdings, ...latest.holdings])).toMatchObject({
    topHoldings: [{ priorWeightPct: 5 }, { priorWeightPct: null }],
    priorReportDate: '2024-03-31',
    formerTopHoldings: [{ stockCode: 'y' }],
  });
  const stocks = [{ weightPct: 0.2 }, { weightPct: 0.1, industry: '银行' }, { weightPct: 0.2, industry: '银行' }];
  expect(industriesOf(stocks)).toEqual([
    { industry: '银行', weightPct: 0.3 },
    { industry: null, weightPct: 0.2 },
  ]);
});

test('a long report is cut to its ten heaviest', () => {
  const { holdings } = report(
    'A',
    null,
    '2024-06-30',
    Object.fromEntries(Array.from({ length: 40 }, (_, place) => [`s${place}`, place])),
  );
  expect(topHoldingsOf(holdings).topHoldings.map((each) => each.weightPct)).toEqual([
    39, 38, 37, 36, 35, 34, 33, 32, 31, 30,
  ]);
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
