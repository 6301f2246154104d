import { expect, test } from 'vitest';
import { fundOf, weekdays } from '@/test/support/market';
import { describeInBothZones } from '@/test/support/zones';
import { hasFailed, healthOf, isDayOverdue, isFundDelayed, isQuoteOverdue } from './status';

const springFestival = ['09', '12', '13', '14', '15', '16'].map((day) => `2024-02-${day}`);
const calendar = weekdays('2024-01-02', '2024-03-29', springFestival);
const instant = (time) => Date.parse(`${time}+08:00`);
const delayedAt = (time, latestDate) => isDayOverdue(latestDate, calendar, instant(time));
const isQuoteLateAt = (time, quoted) => isQuoteOverdue(instant(quoted), calendar, instant(time));

describeInBothZones('"Data delayed"', () => {
  test("waits for the morning after before it misses a day's NAVs", () => {
    expect(delayedAt('2024-03-06T07:59', '2024-03-04')).toBe(false);
    expect(delayedAt('2024-03-06T08:00', '2024-03-04')).toBe(true);
    expect(delayedAt('2024-03-06T08:00', '2024-03-05')).toBe(false);
  });

  test('stays quiet all through Spring Festival', () => {
    expect(delayedAt('2024-02-19T14:00', '2024-02-08')).toBe(false);
  });

  test('is the health of a daily set whose import succeeds on old data', () => {
    const sets = [
      { failed: false, latestDate: '2024-03-05' },
      { failed: false, latestDate: '2024-03-04' },
      { failed: true, latestDate: '2024-03-04' },
      { failed: false, latestDate: null },
    ];
    const healths = sets.map((set) => healthOf(set, calendar, instant('2024-03-06T09:00')));
    expect(healths).toEqual(['working', 'delayed', 'failing', 'working']);
  });

  test('shows after a failed job, only where its data is used', () => {
    const status = { sets: { nav: { failed: false }, news: { failed: true } } };
    expect([hasFailed(status, ['nav', 'research']), hasFailed(status, ['nav', 'news'])]).toEqual([false, true]);
  });

  test('gives a quote twenty minutes of trading, and does not count lunch, nights or holidays', () => {
    expect(isQuoteLateAt('2024-03-05T10:20', '2024-03-05T10:00')).toBe(false);
    expect(isQuoteLateAt('2024-03-05T10:21', '2024-03-05T10:00')).toBe(true);
    expect(isQuoteLateAt('2024-03-05T13:15', '2024-03-05T11:30')).toBe(false);
    expect(isQuoteLateAt('2024-02-19T09:45', '2024-02-08T15:00')).toBe(false);
  });

  test("shows past the calendar's end", () => {
    expect(delayedAt('2024-03-29T22:00', '2024-03-29')).toBe(false);
    expect(delayedAt('2024-04-01T10:00', '2024-03-29')).toBe(true);
  });

  test('shows for one fund after ten silent trading days, or while a bad row stops it', () => {
    const fund = fundOf([['2024-03-01', 1]]);
    expect(isFundDelayed(fund, calendar, '2024-03-14')).toBe(false);
    expect(isFundDelayed(fund, calendar, '2024-03-15')).toBe(true);
    expect(isFundDelayed({ ...fund, stoppedBefore: '2024-03-04' }, calendar, '2024-03-04')).toBe(true);
  });
});
