import { expect, test } from 'vitest';
import { calendar, weekdays } from '@/test/support/market';
import { isoDate } from '../common/dates';
import { commonDays, pairCorrelations } from './comparison';

function curveOver(from, to, swing = 0) {
  let value = 1;
  const days = weekdays(from, to);
  return { days, values: days.map((day) => (value *= 1 + swing * Math.sin(day))) };
}

test('curves are compared over the days that they all cover, or not at all', () => {
  const endsOf = (months, ...curves) =>
    commonDays(curves, calendar, months)
      .map(isoDate)
      .filter((_, place, all) => place % (all.length - 1) === 0);
  const [old, young] = [curveOver('2020-01-02', '2024-02-29'), curveOver('2023-06-01', '2024-03-29')];
  expect(endsOf(36, old, young)).toEqual(['2023-06-01', '2024-02-29']);
  expect(endsOf(1, old, young)).toEqual(['2024-01-29', '2024-02-29']);
  expect([endsOf(1, old, curveOver('2024-03-01', '2024-03-29')), endsOf(1, old, { days: [] })]).toEqual([[], []]);
});

test('correlation is of daily returns: 1 in step, -1 against, and none with a flat fund', () => {
  const curves = [0.01, 0.03, -0.01, 0].map((swing) => curveOver('2024-02-01', '2024-03-29', swing));
  const withFirst = pairCorrelations(curves, curves[0].days).filter(({ pair }) => pair[0] === 0);
  expect(withFirst.map(({ value }) => value && value.toFixed(6))).toEqual(['1.000000', '-1.000000', null]);
});
