import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { newAccount } from '@/core/ledger/model/account';
import { ledgerCsv } from '@/core/ledger/import/exportCsv';
import { pastImports } from '@/core/ledger/import/history';
import { deletedVersion } from '@/core/ledger/sync/merge';
import { sellBrokenBy } from '@/core/ledger/accounting/oversell';
import { deviceOn } from '../support/device';
import { imported } from '../support/importing';
import { marketOf } from '../support/market';
import { memoryRemoteStore } from '../support/memoryRemoteStore';
import { buy, holdingIn, inputsOf, sell } from '../support/trades';

const market = marketOf([
  ['2024-01-02', 1.5],
  ['2024-02-01', 1.5, { dividend: 0.1 }],
  ['2024-03-01', 0.9, { split: 2 }],
  ['2024-03-04', 1],
]);
const read = (rows, options) =>
  imported(['date,code,type,amount,units,fee,account', ...rows].join('\n'), [market], options);
const BUY = '2024-01-02,1,buy,1500';

test('the first released export imports whole, and exports with the same rows', async () => {
  const file = readFileSync('test/fixtures/v2/export.csv');
  const { reasons, ledger } = await imported(file, [market]);
  expect(reasons).toEqual([]);
  expect(ledger.accounts.map(({ name }) => name)).toEqual(['', '支付宝', '=Bank, "A"']);
  // 2,000 and 2,133.33 units split in two, less 1,100 sold.
  expect(holdingIn(market, ledger.trades)).toMatchObject({
    unitsE2: 716_666,
    costFen: 473_770,
    cashDividendsFen: 20_000,
    pendingCount: 2,
  });
  const linesOf = (text) => text.split('\r\n').slice(1, -1).sort();
  expect(linesOf(ledgerCsv(ledger.trades, ledger.accounts))).toEqual(
    linesOf(file.toString()).map((line) => `${line},`),
  );
});

test('two identical rows are two trades, the same file again adds nothing, and a third such row adds one', async () => {
  const { ledger, statuses } = await read([BUY, BUY]);
  expect(statuses).toEqual(['new', 'new']);
  expect((await read([BUY, BUY], { into: ledger })).statuses).toEqual(['alreadyImported', 'alreadyImported']);
  const third = await read([BUY, BUY, BUY], { into: ledger });
  expect(new Set(third.ledger.trades.map(({ id }) => id)).size).toBe(3);
});

test('a trade that was typed without its fee, or the evening before, or is pending, is already there', async () => {
  const trades = [buy('2024-01-02', { amount: 1500, nav: 1.5 }), buy('2024-01-31', { amount: 300, afterCutoff: true })];
  const { statuses } = await read([`${BUY},998.5,2.25`, '2024-02-01,1,buy,,200', '2024-01-02,1,buy,900'], {
    into: { trades },
  });
  expect(statuses).toEqual(['alreadyImported', 'alreadyImported', 'new']);
});

test("a confirmation dated after the user's own trade is that trade if its NAV proves it, and is otherwise held back", async () => {
  const into = { trades: [buy('2024-03-01', { amount: 900, nav: 0.9 })] };
  expect((await read(['2024-03-04,1,buy,900,1000'], { into })).statuses).toEqual(['alreadyImported']);
  expect((await read(['2024-03-04,1,buy,900'], { into })).rows).toMatchObject([
    { status: 'refused', error: { match: { relation: 'similar', trade: into.trades[0] } } },
  ]);
  expect((await read(['2024-03-08,1,buy,900'], { into })).rows).toMatchObject([{ status: 'new', warning: null }]);
  const onSaturday = { trades: [buy('2024-03-02', { amount: 900, nav: 1 })] };
  expect((await read(['2024-03-04,1,buy,900'], { into: onSaturday })).statuses).toEqual(['alreadyImported']);
});

test("a file's own figures stand, and are marked when they disagree with each other or with the published NAV", async () => {
  const { rows } = await imported(
    'date,code,type,amount,units,nav\n2024-03-04,1,buy,100,50,1\n2024-03-04,1,buy,100,,0.5',
    [market],
  );
  expect(rows).toMatchObject([
    { trade: { units: 5000 }, warning: { unitsE2: 10_000 } },
    { trade: { nav: 5000 }, warning: { navE4: 10_000 } },
  ]);
});

test('a file still adds nothing after its account has been renamed', async () => {
  const { trades, accounts } = (await read([`${BUY},,,Bank`])).ledger;
  const into = { trades, accounts: accounts.with(1, { ...accounts[1], name: 'Savings' }) };
  expect((await read([`${BUY},,,Bank`], { into })).statuses).toEqual(['alreadyImported']);
});

test('an undone import takes no room on any device once it has synced, and can be made again', async () => {
  let clockMs = 0;
  const nowMs = () => (clockMs += 1000);
  const cloud = memoryRemoteStore(() => clockMs).connect();
  const [phone, tablet] = [deviceOn(cloud, { nowMs }), deviceOn(cloud, { nowMs })];
  const [trade] = (await read([BUY])).trades;
  const counts = [];
  for (const act of [phone.save, phone.remove, phone.save]) {
    await act(trade);
    for (const device of [phone, tablet])
      counts.push(
        await device
          .sync()
          .then(device.stored)
          .then(({ length }) => length),
      );
  }
  expect(counts).toEqual([1, 1, 0, 0, 1, 1]);
});

test('an imported trade that was edited since is neither added again nor overwritten', async () => {
  const [first] = (await read([BUY])).trades;
  const into = { trades: [{ ...first, date: '2024-02-01' }] };
  expect((await read([BUY], { into })).statuses).toEqual(['alreadyImported']);
  const both = await read([BUY, '2024-02-01,1,buy,1500'], { into });
  expect(both.statuses).toEqual(['new', 'alreadyImported']);
  expect(both.trades[0].id).not.toBe(first.id);
});

test('the same trade on another platform is new, and a file with no accounts finds the one that it went to', async () => {
  const { ledger, accounts } = await read([`${BUY},,,Ant Fortune`]);
  expect((await read([`${BUY},,,Bank`, `${BUY},,,ant  fortune`], { into: ledger })).statuses).toEqual([
    'new',
    'alreadyImported',
  ]);
  expect(await read([BUY], { into: ledger })).toMatchObject({
    accountId: accounts[0].id,
    statuses: ['alreadyImported'],
  });
});

test('rows stay in the account in view, and another is pointed out only if it has most of them', async () => {
  const { ledger, accounts } = await read([`${BUY},,,Alipay`, '2024-03-04,1,buy,1,,,WeChat']);
  const [alipay, wechat] = accounts.map(({ id }) => id);
  const five = [BUY, ...[1, 2, 3, 4].map((yuan) => `2024-02-01,1,buy,${yuan}`)];
  const fromWeChat = { into: { ...ledger, viewedAccountId: wechat } };
  expect(await read(five, fromWeChat)).toMatchObject({
    accountWithMostId: undefined,
    trades: five.map(() => ({ accountId: wechat })),
  });
  expect((await read(five, { into: ledger })).accountId).toBe('default');
  expect(await read([BUY], fromWeChat)).toMatchObject({ accountId: wechat, accountWithMostId: alipay });
});

test("a sell cannot use another account's units, or those that a sell in the ledger needs", async () => {
  const trades = [buy('2024-01-02', { units: 100, nav: 1.5 }), sell('2024-03-04', { units: 150, nav: 1 })];
  const { reasons, ledger } = await read(
    ['2024-01-02,1,sell,,20', '2024-02-01,1,sell,,20', '2024-03-04,1,sell,,1,,Bank'],
    { into: { trades } },
  );
  expect(reasons).toEqual([
    expect.stringMatching(/^3: .* only 120.00 units for your sell of 150.00\sunits on 2024-03-04/),
    expect.stringMatching(/^4: .* only 0.00 units were held/),
  ]);
  expect(holdingIn(market, ledger.trades)).toMatchObject({ unitsE2: 1000, oversoldCount: 0 });
  expect(ledger.accounts).toHaveLength(1);
});

test('the rows of a 21st account are refused by name', async () => {
  const { reasons } = await read(Array.from({ length: 20 }, (_, place) => `${BUY},,,Bank ${10 + place}`));
  expect(reasons).toEqual([expect.stringMatching(/^21: .* at most 20/)]);
});

test('two devices that import one file offline end with one copy of it, and no notices', async () => {
  const cloud = memoryRemoteStore(Date.now).connect();
  const devices = [deviceOn(cloud), deviceOn(cloud)];
  for (const [nowMs, device] of devices.entries())
    await device.save(...(await read([BUY, BUY, `${BUY},,,Bank`], { nowMs })).trades);
  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) expect([(await device.trades()).length, await device.notices()]).toEqual([3, []]);
});

test('an undo takes its own trades and unused accounts, and is refused while a later sell needs them', async () => {
  const first = await read([`${BUY},,,Bank`, `${BUY},,,Broker`], { nowMs: 1000 });
  const { ledger } = await read(['2024-03-04,1,sell,,10,,Bank'], { into: first.ledger, nowMs: 2000 });
  const [later, earlier] = pastImports(ledger);
  expect([later, earlier]).toMatchObject([
    { trades: [{ type: 'sell' }], accounts: [] },
    { accounts: [{ name: 'Broker' }] },
  ]);
  expect(sellBrokenBy(earlier.trades.map(deletedVersion), inputsOf([market], ledger.trades)).trade).toBe(
    later.trades[0],
  );
  expect(sellBrokenBy(later.trades.map(deletedVersion), inputsOf([market], ledger.trades))).toBeNull();
});

test('a new account never takes the id of one that was renamed', () => {
  const renamed = { ...newAccount('Bank', [], 0), name: 'Old bank' };
  expect(newAccount('Bank', [renamed], 0).id).not.toBe(renamed.id);
});
