import { expect, test } from 'vitest';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { ledgerCsv } from '@/core/ledger/import/exportCsv';
import { matchOpenings } from '@/core/ledger/matching/matchTrades';
import { imported } from '../support/importing';
import { marketOf } from '../support/market';
import { buy, dividend, holdingIn, opening, sell } from '../support/trades';

const market = marketOf([
  ['2024-03-01', 2],
  ['2024-03-04', 2.1],
  ['2024-04-01', 2],
]);
const read = (titles, rows, options) => imported([`日期,代码,类型,${titles}`, ...rows].join('\n'), [market], options);
const inAndOut = (titles, bought, sold, answers) =>
  read(titles, [`2024-03-01,1,买入,${bought}`, `2024-04-01,1,卖出,${sold}`], { answers });

test.each(['金额', '份额', '金额/份额'])('a cell under %s counts what it says that it counts', async (title) => {
  const { trades } = await inAndOut(title, '2000.00元', '500.00份');
  expect(holdingIn(market, trades)).toMatchObject({ unitsE2: 50_000, costFen: 100_000 });
});

test.each(['Amount/Units', '金额(元)/份额(份)', '份额/金额', '金额(份)'])(
  'bare numbers under %s are asked about',
  async (title) => {
    expect(await inAndOut(title, 2000, 500)).toMatchObject({ question: { about: 'mixed' }, rows: [] });
    for (const [mixed, unitsE2] of Object.entries({ byType: 50_000, yuan: 75_000, units: 150_000 }))
      expect(holdingIn(market, (await inAndOut(title, 2000, 500, { mixed })).trades).unitsE2).toBe(unitsE2);
  },
);

test('a fee in units, or two different counts of units, is refused, and a title of two figures is asked about', async () => {
  expect((await inAndOut('金额,份额,手续费', '2000,,5份', '500份,400,')).reasons).toEqual([
    expect.stringContaining('Fee “5份” mixes up'),
    expect.stringContaining('Amount “500份” mixes up'),
  ]);
  expect((await inAndOut('金额/手续费', 2000, 500)).question).toMatchObject({ about: 'unknownUnit' });
});

test.each([
  ['成交数量,成交金额,发生金额,手续费', '1000,2000,-2005,5', '1000,2000,1995,5', -1000],
  ['成交数量,成交金额,发生金额,佣金,过户费', '1000,2000,-2006,5,1', '1000,2000,1994,5,1', -1200],
  ['成交数量,成交金额,成交价格,手续费', '1000,2000,2,5', '1000,2000,2,5', -1000],
  ['申请金额,确认金额,确认份额,手续费', '10000,9852.22,4926.11,147.78', ',9852.22,4926.11,0', -14_778],
  ['申请金额,确认金额,确认份额,手续费', '10000,10000,4926.11,147.78', ',9852.22,4926.11,0', -14_778],
  ['金额,份额,申购费,赎回费', '2003,,3,', ',1000,,15', -1800],
])('fees reach P/L from %s: %s', async (titles, bought, sold, profitFen) => {
  expect(holdingIn(market, (await inAndOut(titles, bought, sold)).trades)).toMatchObject({ unitsE2: 0, profitFen });
});

test('a lone amount that leaves out its fee stands, and is marked', async () => {
  const { rows } = await read('金额,份额,净值,手续费', ['2024-03-01,1,买入,2000,1000,2,5']);
  expect(rows).toMatchObject([{ trade: { amount: 200_000 }, warning: { about: 'fee' } }]);
});

const typed = buy('2024-03-01', { amount: 2000, nav: 2 });
const balance = opening('2024-04-01', { amount: 2000, units: 1000 });
const [BUY, OPENING] = ['2024-03-01,1,买入,2000,1000,', '2024-04-01,1,期初,2000,1000,'];

test.each([
  ['similar', [`${BUY}Alipay`], [typed]],
  ['similar', ['2024-03-04,1,买入,2000,,Alipay'], [typed]],
  ['similar', ['2024-03-04,1,买入,2000,1000,'], [{ ...typed, importedAt: 1 }]],
  ['beforeOpening', [BUY], [balance]],
  ['beforeOpening', [`${BUY}Alipay`], [balance]],
  ['beforeOpening', [BUY, OPENING], []],
  ['afterHistory', [OPENING], [typed]],
])('a row that would double a holding is held back as %s until it is asked for: %j', async (about, rows, trades) => {
  const held = await read('金额,份额,账户', rows, { into: { trades } });
  expect([held.rows[0].error.match.relation, holdingIn(market, held.ledger.trades).unitsE2]).toEqual([about, 100_000]);
  const taken = await read('金额,份额,账户', rows, { into: { trades, takesDuplicates: true } });
  expect([taken.duplicateCount, taken.trades.length]).toEqual([1, rows.length]);
});

test("a daily plan's next statement is new", async () => {
  const into = { trades: [{ ...typed, importedAt: 1 }] };
  expect((await read('金额', ['2024-03-04,1,定投,2000'], { into })).statuses).toEqual(['new']);
});

test("an export's rows with no account belong to the default one", async () => {
  for (const rows of [[BUY], [BUY, '2024-04-01,1,买入,3000,,Alipay']]) {
    const { trades, accounts } = (await read('金额,份额,账户', rows)).ledger;
    const { accountId } = await imported(ledgerCsv(trades, accounts), [market], { into: { viewedAccountId: 'bank' } });
    expect(accountId).toBe(DEFAULT_ACCOUNT_ID);
  }
});

const money = marketOf(
  [
    ['2024-03-04', 1],
    ['2024-03-05', 1, { income: 0.5 }],
    ['2024-03-06', 1],
  ],
  { type: 'money' },
);

test.each([
  [[dividend('2024-03-06', { amount: 5, nav: 1 })], { unitsE2: 10_000_500, profitFen: 500 }],
  [[dividend('2024-03-06', { amount: 5.02, nav: 1 })], { unitsE2: 10_000_502, profitFen: 502 }],
  [[dividend('2024-03-06', { amount: 5, units: 0 })], { unitsE2: 10_000_000, profitFen: 500 }],
  [
    [sell('2024-03-05', { units: 100_000, nav: 1 }), dividend('2024-03-06', { amount: 5, units: 0 })],
    { unitsE2: 0, costFen: 0, profitFen: 500 },
  ],
])("a money fund's recorded dividend takes the place of the feed's income: case %#", (trades, right) => {
  expect(holdingIn(money, [buy('2024-03-04', { amount: 100_000, nav: 1 }), ...trades])).toMatchObject(right);
});

test('a dividend recorded on its ex-date is not imported again under the day that it was paid', async () => {
  const into = { trades: [typed, dividend('2024-03-04', { amount: 50, units: 0 })] };
  expect((await read('金额', ['2024-03-11,1,分红,50', '2024-04-01,1,分红,50'], { into })).statuses).toEqual([
    'refused',
    'new',
  ]);
});

test("a money fund's cash dividend is refused by itself when a sell in the ledger needs that income", async () => {
  const into = {
    trades: [buy('2024-03-04', { amount: 100_000, nav: 1 }), sell('2024-03-06', { units: 100_005, nav: 1 })],
  };
  const { reasons } = await imported('date,code,type,amount\n2024-03-05,1,dividend,5', [money], { into });
  expect(reasons).toEqual([expect.stringContaining('only 100,000.00 units')]);
});

test('the form finds what an opening balance overlaps, in its own account and up to its date', () => {
  const overlapOf = (trade, ledger) => matchOpenings([trade], ledger).get(trade)?.trade;
  expect([overlapOf(balance, [balance, typed]), overlapOf(typed, [balance])]).toEqual([typed, balance]);
  expect(
    overlapOf(balance, [
      { ...typed, accountId: 'bank' },
      { ...typed, date: '2024-04-02' },
    ]),
  ).toBeUndefined();
});

test.each(['已拒绝', '已过期', '支付超时', '余额不足', '审核未通过', 'Declined', 'Expired'])(
  'an order whose status is %s is no trade',
  async (status) => {
    expect((await read('金额,状态', [`2024-03-01,1,定投,2000,${status}`])).statuses).toEqual(['refused']);
  },
);

test.each([
  ['定投协议扣款', 'new'],
  ['分红(税后)', 'new'],
  ['定投协议开通', 'passedOver'],
  ['新增定投计划', 'passedOver'],
  ['红利税补缴', 'passedOver'],
  ['申购费退还', 'passedOver'],
])('a row of type %s is %s', async (word, status) => {
  expect((await read('金额', [`2024-03-01,1,${word},20`])).statuses).toEqual([status]);
});

test('a sell that was filled in full does not sell the whole holding', async () => {
  const { trades } = await read('份额', ['2024-03-01,1,买入,1000', '2024-04-01,1,卖出(全部成交),400']);
  expect(holdingIn(market, trades).unitsE2).toBe(60_000);
});

test('the day of the export does not date its trades', async () => {
  expect((await read('金额,数据日期', ['2024-03-01,1,买入,2000,2024-04-01'])).trades[0].date).toBe('2024-03-01');
});

test.each(['股份余额', '资金余额'])('a whole number before its %s is not half of "500,500"', async (title) => {
  expect((await read(`成交数量,${title}`, ['2024-03-01,1,买入,500,500'])).trades).toMatchObject([{ units: 50_000 }]);
});
