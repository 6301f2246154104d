import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { test } from 'vitest';
import { alertPaths, MAX_INDEX_LEVELS } from '@/core/user/alerts/subscriptions';
import { rulesDatabase } from './support/database';

const { writeWithQuota } = rulesDatabase();
const subscribe = (subscriptions) =>
  writeWithQuota('owner', 'alerts', { [alertPaths.subscriptions('owner')]: subscriptions });
const levels = (count) => Array.from({ length: count }, (_, index) => `divYield:${99 - index}:H30269`);

test('an owner asks for any of the alerts, and up to ten index levels', async () => {
  await assertSucceeds(subscribe({ fearGreed: true }));
  await assertSucceeds(subscribe({ indexLevels: [] }));
  await assertSucceeds(subscribe({ managers: true, dividends: false, indexLevels: levels(MAX_INDEX_LEVELS) }));
});

test.each([
  { news: true },
  { managers: 'yes' },
  { dividends: 1 },
  { fearGreed: null },
  { indexLevels: 'pe:20:000300' },
  { indexLevels: levels(MAX_INDEX_LEVELS + 1) },
  ...['', 'pe:0:000300', 'pe:100:000300', 'close:20:000300', 'pe:20:', 'pe:20:1|pe:20:2', 20].map((level) => ({
    indexLevels: [level],
  })),
])('an owner cannot ask for %j', async (subscriptions) => {
  await assertFails(subscribe(subscriptions));
});
