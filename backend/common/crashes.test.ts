import { write } from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { crashReportSchema, MAX_CRASHES_PER_MINUTE, newCrashLogger } from './crashes';

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));

const REPORT = { version: '0.3.0', platform: 'android 35', message: 'Error: oops', frames: ['Card (index.js:1:2)'] };

test('crashes are logged with their version, up to a limit each minute', () => {
  let nowMs = 0;
  const log = newCrashLogger(() => nowMs);
  for (let count = 0; count < 100; count++) log(REPORT);
  nowMs = 60_000;
  log(REPORT);
  expect(write).toHaveBeenCalledTimes(MAX_CRASHES_PER_MINUTE + 1);
  expect(write).toHaveBeenLastCalledWith({
    severity: 'ERROR',
    message: 'Error: oops\n    at Card (index.js:1:2)',
    appCrash: { version: '0.3.0', platform: 'android 35' },
  });
});

test('a report that is too large is rejected, and unknown fields are dropped', () => {
  expect(crashReportSchema.parse({ ...REPORT, email: 'lin@example.com' })).toEqual(REPORT);
  for (const large of [{ message: 'x'.repeat(201) }, { frames: new Array(21).fill('') }])
    expect(crashReportSchema.safeParse({ ...REPORT, ...large }).success).toBe(false);
});
