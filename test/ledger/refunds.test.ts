import { expect, test } from 'vitest';
import { holdingsOf, readRows } from '../support/statements';

const HEADER = '交易时间,交易分类,交易对方,商品说明,金额,交易状态';
const line = (time, word, yuan, { category = '投资理财', status = '交易成功' } = {}) =>
  `2024-${time},${category},蚂蚁财富,蚂蚁财富-松岳红利优选混合C-${word},${yuan},${status}`;
const read = (lines, into) => readRows([HEADER, ...lines], { into });

const FRIDAY = line('03-01 10:00', '买入', 1000);
const MONDAY = line('03-04 10:00', '买入', 1000);
const FRIDAY_ALONE = { '002036': [500, 1000, 100] };

test.each([
  ['in its description', line('03-05 09:00', '买入退款', 1000, { status: '退款成功' })],
  ['only in its category', line('03-04 11:00', '买入', 1000, { category: '退款' })],
  ['with a minus', line('03-04 11:00', '申购冲正', -1000)],
])('a refund that is marked %s cancels the latest buy before it, however often it is imported', async (_, refund) => {
  const first = await read([refund, MONDAY, FRIDAY]);
  expect([first.statuses, holdingsOf(first)]).toEqual([['passedOver', 'refused', 'new'], FRIDAY_ALONE]);
  expect(await read([refund, MONDAY, FRIDAY], first.ledger)).toMatchObject({ trades: [], updates: [] });
});

test('the refund of a buy that is marked as closed leaves the other buys of that sum alone', async () => {
  const closed = line('03-01 09:00', '买入', 1000, { status: '交易关闭' });
  expect(holdingsOf(await read([closed, FRIDAY, line('03-04 09:00', '买入退款', 1000)]))).toEqual(FRIDAY_ALONE);
});

test.each([
  [1000, FRIDAY_ALONE],
  [750, { '002036': [600, 1250, 120] }],
])('a refund of %i gives one ledger, whether or not an earlier bill brought its buy', async (yuan, holdings) => {
  const lines = [FRIDAY, MONDAY, line('03-06 09:00', '买入退款', yuan)];
  const later = await read(lines, (await read([FRIDAY, MONDAY])).ledger);
  expect(later.statuses).toEqual(['alreadyImported', 'updated', 'passedOver']);
  for (const result of [await read(lines), later, await read(lines, later.ledger)])
    expect(holdingsOf(result)).toEqual(holdings);
});

test.each(['03-01 09:00', '03-28 09:00'])('a refund at %s, with no buy shortly before it, says so', async (time) => {
  const result = await read([FRIDAY, line(time, '买入退款', 1000)]);
  expect([result.reasons, holdingsOf(result)]).toEqual([[expect.stringContaining('not in this file')], FRIDAY_ALONE]);
});

test('a buy whose status names a partial refund counts with the rest of its money', async () => {
  const paid = line('03-01 10:00', '买入', 1300, { status: '已退款(￥300.00)' });
  expect(holdingsOf(await read([paid, line('03-04 09:00', '退款', 300)]))).toEqual(FRIDAY_ALONE);
});

test("a cancellation in a bank's bill is a refund only if its money came back", async () => {
  const bill = (...rows) =>
    readRows(['记账日期,交易金额,交易摘要', '2024-03-01,-1000.00,基金申购扣款 002036', ...rows]);
  const cameBack = await bill('2024-03-04,1000.00,基金申购撤单 002036', '2024-03-04,-1000.00,基金申购 002036');
  const neverPaid = await bill('2024-03-04,-1000.00,基金申购撤单 002036');
  expect([cameBack, neverPaid].map(holdingsOf)).toEqual([FRIDAY_ALONE, FRIDAY_ALONE]);
});
