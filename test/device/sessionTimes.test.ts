import { afterEach, expect, test, vi } from 'vitest';
import { reminderAtMs } from '@/core/learning/session';
import { sessionFieldsOf } from '@/core/learning/sessionEntry';
import { startText } from '@/locales/text/sessionTimes';
import { createTranslator } from '@/locales/translator';

const { t } = createTranslator('en');
const NOON_MS = Date.UTC(2025, 6, 1, 12);
const typed = (date, time) => sessionFieldsOf({ date, time, streamUrl: '', replayUrl: '' }).startAt;
afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Shanghai', 'Today 20:00 GMT+8'],
  ['Asia/Kolkata', 'Today 17:30 GMT+5:30'],
  ['America/Los_Angeles', 'Tomorrow 05:00 GMT−7'],
])('a viewer in %s sees a session as "%s"', (zone, text) => {
  vi.stubEnv('TZ', zone);
  expect(startText(t, NOON_MS, Date.UTC(2025, 6, 1))).toBe(text);
});

test('staff type a time on their own clock, in any usual way', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  for (const time of ['05:00', '5:00', ' ５：００ ', '5.00', '0500']) expect(typed('2025-07-01', time)).toBe(NOON_MS);
  for (const time of ['', '5', '24:00', '05:60', '5pm']) expect(typed('2025-07-01', time)).toBeNaN();
  expect([typed('', '05:00'), typed('2025-03-09', '02:30')]).toEqual([NaN, NaN]);
});

test('a reminder comes ten minutes ahead, or at the start for a late follower', () => {
  const minutesAhead = [11, 9, -1].map((minutes) => reminderAtMs(NOON_MS, NOON_MS - minutes * 60_000));
  expect(minutesAhead).toEqual([NOON_MS - 600_000, NOON_MS, null]);
});
