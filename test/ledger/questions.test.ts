import { expect, test } from 'vitest';
import { holdingsOf, readRows } from '../support/statements';

test('an unknown word and an unclear name are each asked about once, and the other rows do not wait', async () => {
  const rows = [
    '日期,基金名称,业务类型,金额',
    '2024-03-18,松岳红利优选混合C,活动发放,21',
    '2024-03-19,松岳红利优选混合C,活动发放,42',
    '2024-03-18,松岳红利优选,买入,210',
    '2024-03-19,松岳红利优选,买入,420',
    '2024-03-19,稳稳盈 90 天,买入,5000',
    '2024-03-20,松岳红利优选混合C,买入,2100',
  ];
  const asked = await readRows(rows);
  expect([asked.questions, holdingsOf(asked)]).toEqual([
    [
      { about: 'typeWord', text: '活动发放', rowCount: 2 },
      { about: 'fundName', text: '松岳红利优选', rowCount: 2 },
      { about: 'fundName', text: '稳稳盈 90 天', rowCount: 1 },
    ],
    { '002036': [1000, 2100, 0] },
  ]);
  const words = [{ type: 'buy' }, { code: '002036' }, { code: null }].map((answer, place) => ({
    ...asked.questions[place],
    ...answer,
  }));
  const answered = await readRows(rows, { answers: { words } });
  expect([answered.questions, answered.statement.usedAnswers, holdingsOf(answered)]).toEqual([
    [],
    words,
    { '002036': [1330, 2793, 0] },
  ]);
});

test('a sell that only reinvested dividends would cover is asked about', async () => {
  const selling = (units, answer) =>
    readRows(['date,code,type,amount,units', '2024-03-01,2036,buy,2000', `2024-03-20,2036,sell,,${units}`], {
      into: { wasReinvested: () => answer },
    });
  expect(await selling(1100.02)).toMatchObject({
    questions: [{ about: 'reinvested', date: '2024-03-20' }],
    statuses: ['new', 'refused'],
  });
  expect(holdingsOf(await selling(1100.02, true))).toEqual({ '002036': [0, 0, 0] });
  expect(await selling(1100.02, false)).toMatchObject({ questions: [], statuses: ['new', 'refused'] });
  expect(await selling(1200)).toMatchObject({ questions: [], statuses: ['new', 'refused'] });
});

test('the cost of one unit does not become the total, even when the user maps it as the amount', async () => {
  const answers = { kind: 'opening', columns: { amount: 2 } };
  expect(holdingsOf(await readRows(['code,units,paid', '002036,3150.4,1.6420'], { answers }))).toEqual({
    '002036': [3150.4, 5172.96, 0],
  });
});

test("a row is marked when it has another fund's name, or is a holding with no cost", async () => {
  const { rows } = await readRows(['基金代码,基金名称,持有份额', '002036,柏川稳健债券A,100', '002035,松岳红利A,100']);
  expect(rows.map(({ warning }) => warning.about)).toEqual(['name', 'noCost']);
});
