import { expect, test } from 'vitest';
import { sum } from '../../common/math/sum';
import { addHoldings } from './simulation';

test.each([0, 1, 5, 7, 10])('each of %i funds adds its own growth, once, to the days after the start', (count) => {
  const funds = Array.from({ length: count }, (_, fund) => fund);
  const growths = funds.map((fund) => ({ values: [...Array(fund).fill(NaN), 1, fund + 2], firstRow: fund }));
  const amounts = funds.map((fund) => 10 ** fund);
  const totals = new Float64Array(4);
  addHoldings(totals, { start: 1, end: 2, growths }, amounts);
  expect([...totals]).toEqual([0, 0, sum(funds, (fund) => amounts[fund] * (fund + 2)), 0]);
});
