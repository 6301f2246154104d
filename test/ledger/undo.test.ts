import { expect, test } from 'vitest';
import { importUpdatesOf, pastImports, undoChangesOf } from '@/core/ledger/import/history';
import { withChanges } from '@/core/ledger/sync/merge';
import { readRows } from '../support/statements';

const HEADER = '申请日期,基金代码,业务类型,申请金额,确认份额,状态';

/** The second file confirms one pending order, cancels another and adds a third. */
async function twoImports() {
  const first = await readRows([HEADER, '2024-03-01,002036,申购,1000,,已受理', '2024-03-04,002036,申购,500,,已受理'], {
    nowMs: 1000,
  });
  const second = await readRows(
    [
      HEADER,
      '2024-03-01,002036,申购,1000,499,成功',
      '2024-03-04,002036,申购,500,,已撤单',
      '2024-03-05,002036,申购,24,10,成功',
    ],
    { into: first.ledger, nowMs: 2000 },
  );
  expect(second.statuses).toEqual(['updated', 'updated', 'new']);
  const updates = JSON.parse(JSON.stringify(importUpdatesOf(second.updates, first.ledger.trades, 2000)));
  return { before: first.ledger.trades, ledger: second.ledger, updates };
}

test('an undo puts back the orders that its import confirmed or cancelled', async () => {
  const { before, ledger, updates } = await twoImports();
  const [latest] = pastImports(ledger, updates);
  expect(withChanges(ledger.trades, undoChangesOf(latest).trades)).toEqual(before);
});

test.each([
  ['edited', (trades) => trades.map((trade) => ({ ...trade, fee: 150 }))],
  ['deleted', () => []],
])('an undo leaves a confirmed order that has been %s since', async (_, change) => {
  const { ledger, updates } = await twoImports();
  const [latest] = pastImports({ ...ledger, trades: change(ledger.trades) }, updates);
  expect(latest.replacedTrades).toMatchObject([{ date: '2024-03-04' }]);
});
