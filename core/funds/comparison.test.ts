import { expect, test } from 'vitest';
import { calendar, weekdays } from '@/test/support/market';
import { isoDate } from '../common/dates';
import { comparedReturns, pairCorrelations } from './comparison';
import { periodReturn } from './figures';

function curveOver(from, to, swing = 0) {
  let value = 1;
  const days = weekdays(from, to);
  return { days, values: days.map((day) => (value *= 1 + swing * Math.sin(day))) };
}

const old = curveOver('2020-01-02', '2024-03-29', 0.01);
const young = curveOver('2023-06-01', '2024-03-29', 0.02);
const endsOf = ({ curve: { days } }) => [days[0], days.at(-1)].map(isoDate);

test("a young fund's line starts late and says so, while the others keep their whole period's return", () => {
  const dayLate = curveOver('2020-01-02', '2024-03-28', 0.03);
  const { returns } = comparedReturns([old, young, dayLate], calendar, 36);
  expect(returns.map(({ startsLate }) => startsLate)).toEqual([false, true, false]);
  expect([0, 2].map((place) => returns[place].curve.values.at(-1))).toEqual(
    [old, dayLate].map((each) => periodReturn(each, 36)),
  );
});

test("a silent fund's line ends early without cutting the others short, and is absent from a period after it", () => {
  const ended = curveOver('2020-01-02', '2023-10-31');
  const { returns } = comparedReturns([old, ended], calendar, 12);
  expect(returns.map(endsOf)).toEqual([
    ['2023-03-29', '2024-03-29'],
    ['2023-03-29', '2023-10-31'],
  ]);
  expect(returns[1].endsEarly).toBe(true);
  expect(comparedReturns([old, ended, { days: [] }], calendar, 1).returns.slice(1)).toEqual([null, null]);
});

test('the common period starts every line on the day that the youngest began', () => {
  const { returns } = comparedReturns([old, young], calendar, null);
  expect(returns.map(endsOf)).toEqual([endsOf({ curve: young }), endsOf({ curve: young })]);
});

test('correlation is of daily returns: 1 in step, -1 against, and none with a flat fund', () => {
  const curves = [0.01, 0.03, -0.01, 0].map((swing) => curveOver('2024-02-01', '2024-03-29', swing));
  const withFirst = pairCorrelations(curves, curves[0].days).filter(({ pair }) => pair[0] === 0);
  expect(withFirst.map(({ value }) => value && value.toFixed(6))).toEqual(['1.000000', '-1.000000', null]);
});
