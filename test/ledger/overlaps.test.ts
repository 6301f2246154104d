import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { expect, test } from 'vitest';
import { isoDate } from '@/core/common/dates';
import { confirmationDay } from '@/core/funds/fees';
import { dealingFor } from '@/core/market/dealing';
import { weekdays } from '../support/market';
import { holdingsOf, PLATFORM_FUNDS, readRows } from '../support/statements';
import { buy, dividend, legacy } from '../support/trades';
import { runsOf } from '../support/runs';

const ORDERS = '申请日期,基金代码,业务类型,申请金额,申请份额,确认金额,确认份额,手续费,状态';
const PENDING = '2024-03-18,002035,申购,2100,,0.00,0.00,0.00,待确认';
const after = async (first, second) =>
  readRows([ORDERS, second], { into: (await readRows([ORDERS, ...first])).ledger });

test.each([
  ['in full', '2100,,2100,985.22,31.03,成功', { '002035': [985.22, 2100, 0] }],
  ['net of its fee', '2100,,2068.97,985.22,31.03,成功', { '002035': [985.22, 2100, 0] }],
  ['in part', '2100,,1050,492.61,15.52,部分成功', { '002035': [492.61, 1050, 0] }],
  ['not at all', '2100,,0,0,0,确认失败', {}],
])('a pending order that a later file confirms %s takes its figures', async (_, figures, right) => {
  expect(holdingsOf(await readRows([ORDERS, PENDING]))).toEqual({ '002035': [998.5, 2100, 0] });
  const result = await after([PENDING], `2024-03-18,002035,申购,${figures}`);
  expect([result.statuses, holdingsOf(result)]).toEqual([['updated'], right]);
});

test('a confirmation leaves a sold-out fund sold out if it is a fraction short, and is refused if it is more', async () => {
  const first = [PENDING, '2024-03-20,002035,赎回,,998.5,,,,成功'];
  expect(holdingsOf(await after(first, '2024-03-18,002035,申购,2100,,2100,998.49,3.17,成功'))).toEqual({
    '002035': [0, 0, 0],
  });
  expect((await after(first, '2024-03-18,002035,申购,2100,,2100,985.22,31.03,成功')).reasons).toEqual([
    expect.stringContaining('only 985.22 units for your sell'),
  ]);
});

test('a dividend is matched by its ex-date, and a second figure for it is held back', async () => {
  const own = { fundCode: '002036' };
  const trades = [
    buy('2024-03-01', { amount: 2000, ...own }),
    dividend('2024-03-15', { amount: 200, units: 0, ...own }),
  ];
  const paid = (yuan) => readRows(['date,code,type,amount', `2024-03-20,2036,分红,${yuan}`], { into: { trades } });
  expect((await paid(200)).rows).toMatchObject([{ status: 'alreadyImported', match: trades[1] }]);
  expect((await paid(199.87)).rows).toMatchObject([{ status: 'refused', error: { match: { trade: trades[1] } } }]);
});

test("a daily plan's evening orders, which 0.2.1 took as that day's, are not imported again", async () => {
  const dates = ['2024-03-04', '2024-03-05', '2024-03-06'];
  const trades = dates.map((date, day) =>
    legacy(buy(date, { fundCode: '002036', amount: 100, nav: [2.5, 2.4, 2.2][day], importedAt: 1 })),
  );
  const rows = ['date,code,type,amount', ...dates.map((date) => `${date} 21:00,2036,buy,100`)];
  expect((await readRows(rows, { into: { trades } })).statuses).toEqual(dates.map(() => 'alreadyImported'));
});

test.each([
  ['without its charges', '2024-03-01', 2000],
  ['under its confirmation date', '2024-03-04', 2005],
])('a row that 0.2.1 imported %s is held back', async (_, date, amount) => {
  const trades = [
    legacy(buy(date, { fundCode: '002036', amount, fee: 5, nav: date === '2024-03-01' ? 2 : 2.5, importedAt: 1 })),
  ];
  const rows = ['下单日期,基金代码,操作,成交金额,发生份额,总发生金额', '2024-03-01,002036,买入,2000,1000,-2005'];
  expect(await readRows(rows, { into: { trades } })).toMatchObject({ trades: [], duplicateCount: 1 });
});

const DAYS = weekdays('2024-03-01', '2024-03-26');

/** A platform's statement of the days from `first` to `last`, on which the orders not yet confirmed are pending. */
function statementOf(orders, first, last) {
  const rows = orders
    .filter(({ place }) => place >= first && place <= last)
    .flatMap(({ place, hour, kind, market, size }) => {
      const row = (own, word, amount, units) => {
        const { day, navE4 } = dealingFor(own, DAYS[place] + Number(hour >= 15));
        const confirmed = [amount ?? (units * navE4) / 1e4, units ?? (amount * 1e4) / navE4].map((each) =>
          each.toFixed(2),
        );
        const result = confirmationDay(own, day) > (DAYS[last] ?? Infinity) ? ',,,已受理' : `${confirmed},0,成功`;
        return [`${isoDate(DAYS[place])} ${hour}:00`, own.fund.code, word, amount, units, result].join();
      };
      if (kind === 'switch')
        return [row(market, '转换转出', null, size / 10), row(PLATFORM_FUNDS[3], '转换转入', size, null)];
      return kind === 'buy' ? row(market, '定投', size, null) : row(market, '赎回', null, size / 100);
    });
  return [ORDERS, ...rows];
}

test('two overlapping statements, imported in either order, give the ledger of the one that covers both', async () => {
  const funds = PLATFORM_FUNDS.slice(0, 3);
  const order = record({
    place: integer({ min: 0, max: DAYS.length - 1 }),
    hour: constantFrom(10, 21),
    kind: constantFrom('buy', 'buy', 'sell', 'switch'),
    market: constantFrom(...funds),
    size: constantFrom(100, 300),
  });
  const storedOf = ({ ledger }) =>
    ledger.trades
      .map(({ id, createdAt, importedAt, switchId, ...terms }) =>
        JSON.stringify([Object.entries(terms).sort(), !!switchId]),
      )
      .sort();
  const agree = async (drawn, start, length) => {
    // A statement by itself must cover its sells, or they are refused. So both have the buys that the sells draw on.
    const funding = funds.map((market) => ({ place: start, hour: 10, kind: 'buy', market, size: 50_000 }));
    const orders = [...funding, ...drawn.filter(({ kind, place }) => kind === 'buy' || place > start)];
    const [early, late, both] = [
      [0, start + length],
      [start, Infinity],
      [0, Infinity],
    ].map((days) => statementOf(orders, ...days));
    const whole = await readRows(both);
    expect(whole.reasons).toEqual([]);
    for (const [first, second] of [
      [early, late],
      [late, early],
    ])
      expect(storedOf(await readRows(second, { into: (await readRows(first)).ledger }))).toEqual(storedOf(whole));
  };
  await assert(
    asyncProperty(
      array(order, { maxLength: 60, size: 'max' }),
      integer({ min: 1, max: 10 }),
      integer({ min: 2, max: 5 }),
      agree,
    ),
    { seed: 17, numRuns: runsOf(100) },
  );
});
