import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, holdingIn } from '@/test/support/trades';
import { readHolding } from './heldEntry';
import { pastedHoldingsOf } from './pastedHoldings';

const market = marketOf([
  ['2024-03-01', 2],
  ['2024-03-04', 1.25],
]);
const read = (value, profit, date = '2024-03-04') => readHolding({ fundCode: '000001', value, profit }, market, date);

test('the ledger shows the value and the P/L that were typed', () => {
  const { terms } = read('12,500.00', '－300.5');
  expect(holdingIn(market, [{ ...buy(terms.date), ...terms }])).toMatchObject({
    unitsE2: 1_000_000,
    marketValueFen: 1_250_000,
    profitFen: -30_050,
  });
});

test("an earlier date takes its own NAV, and a Sunday takes Friday's", () => {
  expect(read('1000', '+100', '2024-03-03').terms).toMatchObject({ date: '2024-03-01', units: 50_000, amount: 90_000 });
});

test.each([
  [['', ''], { value: 'required', profit: 'required' }],
  [['100', '100'], { profit: 'profitOverValue' }],
  [['100', '5%'], { profit: 'percentForYuan' }],
  [['100', '0', '2024-02-29'], { fundCode: 'noNavYet' }],
])('%j is refused', (typed, errors) => {
  expect(read(...typed)).toMatchObject({ terms: null, errors });
});

const [FIRST, SECOND] = ['松岳沪深300ETF联接C', '柏川新收益纳斯达克100'];
const pasted = (text) =>
  pastedHoldingsOf(text, (name) => [FIRST, SECOND].includes(name)).map(({ name, value, profit }) => [
    name,
    value,
    profit,
  ]);

test.each([
  `${FIRST} 12,345.67 +345.67\n${SECOND} 900 -100`,
  `松岳沪深 300 ETF 联接 C，¥12,345.67，345.67\r\n${SECOND}\t900.00元\t− 100.00`,
  `${FIRST}12,345.67+345.67\n${SECOND} 900.00-100.00`,
  `${FIRST} 持有金额：1.234567万 昨日收益 -3.10 持有收益 +345.67\n${SECOND} 持有金额 900.00 持有收益 -100.00 -10.00%`,
  `9:41\n总金额 13,245.67\n名称 金额/昨日收益 持有收益/率\n松岳沪深300ETF 12,345.67 +345.67\n联接C -3.10 +2.88%\n${SECOND} 900.00 -100.00\n+1.20 -10.00%`,
  `松岳沪深300ETF\n联接C\n定投\n12,345.67\n-3.10\n+345.67\n+2.88%\n${SECOND}\n900.00\n+1.20 (03-04)\n-100.00\n-10.00%`,
])('recognised text %# gives each fund its value and its holding P/L', (text) => {
  expect(pasted(text)).toEqual([
    [FIRST, '12345.67', '345.67'],
    [SECOND, '900.00', '-100.00'],
  ]);
});

test('a figure that cannot be told from another is left empty', () => {
  expect(pasted(`${FIRST} 1000 -3.10 +345.67`)).toEqual([[FIRST, '1000.00', '']]);
  expect(pasted(`${FIRST}\n${SECOND}\n1000.00\n900.00`)).toEqual([
    [FIRST, '', ''],
    [SECOND, '', ''],
  ]);
});

test('a code is told from a value of six digits, and a name that no fund has is kept to ask about', () => {
  expect(
    pastedHoldingsOf('柏川稳健(160101) 120000 500\n002036 300 1\n松岳成长… 160101 -20', () => false),
  ).toMatchObject([
    { code: '160101', value: '120000.00' },
    { code: '002036', value: '300.00' },
    { code: null, name: '松岳成长', value: '160101.00' },
  ]);
});
