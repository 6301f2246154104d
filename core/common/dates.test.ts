import { expect, test } from 'vitest';
import { describeInBothZones } from '@/test/support/zones';
import {
  epochDay,
  fromLocalDate,
  isIsoDate,
  isoDate,
  periodStartsBetween,
  plusMonths,
  shanghaiDate,
  shanghaiDateTime,
  toLocalDate,
} from './dates';

describeInBothZones('dates', () => {
  test.each(['2024-03-01', '2024-03-10', '2024-11-03', '2024-12-31'])('%s survives every conversion', (date) => {
    expect(isoDate(epochDay(date))).toBe(date);
    expect(fromLocalDate(toLocalDate(date))).toBe(date);
  });

  test('today is the date in Shanghai', () => {
    expect(shanghaiDate(Date.parse('2024-02-29T15:59:59Z'))).toBe('2024-02-29');
    expect(shanghaiDate(Date.parse('2024-02-29T16:00:00Z'))).toBe('2024-03-01');
    expect(shanghaiDateTime(Date.parse('2024-02-29T16:05:00Z'))).toBe('2024-03-01 00:05');
  });

  test("adding months stops at the month's end", () => {
    expect(plusMonths('2024-01-31', 1)).toBe('2024-02-29');
    expect(plusMonths('2024-02-29', -12)).toBe('2023-02-28');
  });

  test('a quarter that starts on the first day does not count, and one that starts on the last does', () => {
    const starts = periodStartsBetween(epochDay('2024-01-01'), epochDay('2024-07-01'), 3);
    expect(starts.map(isoDate)).toEqual(['2024-04-01', '2024-07-01']);
  });

  test('only a real day in the ISO form is a date', () => {
    expect(isIsoDate('2024-02-29')).toBe(true);
    expect(['2023-02-29', '2024-13-01', '2024-3-1', '2024/03/01', ''].filter(isIsoDate)).toEqual([]);
  });
});
