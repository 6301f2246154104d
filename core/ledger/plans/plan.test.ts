import { expect, test } from 'vitest';
import { deviceOn } from '@/test/support/device';
import { marketOf, weekdays } from '@/test/support/market';
import { memoryRemoteStore } from '@/test/support/memoryRemoteStore';
import { buy, opening, planOf } from '@/test/support/trades';
import { describeInBothZones } from '@/test/support/zones';
import { savedVersion, deletedVersion } from '../sync/merge';
import { draftsOf, missedInPause } from './drafts';
import { nextInstalmentDate, withNewTerms } from './plan';
import { planEntryOf, readPlanEntry } from './planEntry';

const calendar = weekdays(
  '2024-01-02',
  '2024-12-31',
  ['01', '02', '03', '04', '07'].map((day) => `2024-10-${day}`),
);
const datesOf = (plan, today, stored = []) =>
  draftsOf([plan], stored, calendar, today).map(({ trade }) => trade.date.slice(5));
const weekly = planOf({ every: 'weekly', from: '2024-09-24' });

describeInBothZones('a plan drafts around holidays', () => {
  test("monthly from the 31st keeps to the month's end", () => {
    expect(datesOf(planOf(), '2024-06-01')).toEqual(['01-31', '02-29', '04-01', '04-30', '05-31']);
  });

  test('an instalment in Golden Week waits for it to end, and then both buy', () => {
    expect(datesOf(weekly, '2024-10-07')).toEqual(['09-24']);
    expect(nextInstalmentDate(weekly, calendar, '2024-10-02')).toBe('2024-10-08');
    expect(datesOf(weekly, '2024-10-08')).toEqual(['09-24', '10-08', '10-08']);
  });
});

test("nothing is drafted past the calendar's end", () => {
  expect([datesOf(planOf(), '2025-06-01').at(-1), nextInstalmentDate(planOf(), calendar, '2024-12-31')]).toEqual([
    '12-31',
    null,
  ]);
});

test('an instalment that was confirmed, edited, skipped or imported is not drafted again', () => {
  const [first, second] = draftsOf([weekly], [], calendar, '2024-10-15').map(({ trade }) => trade);
  const stored = [
    savedVersion({ ...first, amount: 1 }),
    deletedVersion(second),
    savedVersion(buy('2024-10-15', { amount: 1000 })),
  ];
  expect(datesOf(weekly, '2024-10-22', stored)).toEqual(['10-08', '10-22']);
  expect(datesOf(weekly, '2024-10-08', [savedVersion(buy('2024-10-08', { amount: 1000 }))])).toEqual([
    '09-24',
    '10-08',
  ]);
});

test('a pause keeps the drafts before it, and resuming skips those during it', () => {
  const paused = planOf({ pausedOn: '2024-03-01' });
  expect(datesOf(paused, '2024-05-31')).toEqual(['01-31', '02-29']);
  const skipped = missedInPause(paused, [], calendar, '2024-05-31').map(deletedVersion);
  expect(datesOf(planOf(), '2024-05-31', skipped)).toEqual(['01-31', '02-29', '05-31']);
  expect(missedInPause(planOf(), [], calendar, '2024-05-31')).toEqual([]);
});

test.each([{ amount: 150_000 }, { accountId: 'broker' }])('an edit to %j drafts nothing that was recorded', (edit) => {
  const before = planOf({ accountId: 'bank' });
  const after = withNewTerms(before, { ...before, ...edit }, '2024-05-31');
  const stored = ['2024-01-31', '2024-04-01'].map((date) =>
    savedVersion(buy(date, { amount: 1000, accountId: 'bank' })),
  );
  expect(datesOf(after, '2024-05-31', stored)).toEqual(['02-29', '04-30', '05-31']);
});

test("a statement's buy stands for an instalment under its confirmation's date, but only at its amount", () => {
  const stored = [
    buy('2024-02-01', { amount: 1000, accountId: 'bank' }),
    buy('2024-03-04', { amount: 1000 }),
    buy('2024-04-03', { amount: 50_000 }),
    buy('2024-05-03', { amount: 1000 }),
  ].map((trade) => savedVersion({ ...trade, importedAt: 1 }));
  const extra = savedVersion(buy('2024-05-31', { amount: 5000 }));
  expect(datesOf(planOf(), '2024-05-31', [...stored, extra])).toEqual(['04-01', '04-30', '05-31']);
});

test("a deleted plan's instalments stand for its successor's, and a running plan's for no other's", () => {
  const stored = draftsOf([planOf()], [], calendar, '2024-03-01').map(({ trade }) => savedVersion(trade));
  const again = planOf({ id: 'again' });
  expect(datesOf(again, '2024-04-01', stored)).toEqual(['04-01']);
  expect(draftsOf([planOf(), again], stored, calendar, '2024-03-01')).toHaveLength(2);
});

test('raising a plan leaves the instalments that were already due as they were', () => {
  const raise = (plan, amount, today) => withNewTerms(plan, { accountId: 'bank', amount, fee: null }, today);
  const raised = raise(raise(planOf({ amount: 50_000 }), 200_000, '2024-03-15'), 300_000, '2024-04-01');
  expect(
    draftsOf([raised], [], calendar, '2024-05-01').map(({ trade }) => [trade.amount, trade.fee, trade.accountId]),
  ).toEqual([
    [50_000, 0, 'default'],
    [50_000, 0, 'default'],
    [200_000, null, 'bank'],
    [300_000, null, 'bank'],
  ]);
});

test('a plan that is deleted and added again does not draft what was skipped', () => {
  const skipped = draftsOf([planOf()], [], calendar, '2024-03-01').map(({ trade }) => deletedVersion(trade));
  expect(datesOf(planOf({ id: 'again', amount: 1 }), '2024-04-01', skipped)).toEqual(['04-01']);
});

test('instalments that an opening balance counts are not drafted', () => {
  expect(datesOf(planOf(), '2024-04-01', [savedVersion(opening('2024-03-01', { amount: 1, units: 1 }))])).toEqual([
    '04-01',
  ]);
});

test('two devices that confirm the same instalments offline record each once', async () => {
  const cloud = memoryRemoteStore(Date.now).connect();
  const devices = [deviceOn(cloud), deviceOn(cloud)];
  for (const device of devices)
    await device.save(...draftsOf([weekly], [], calendar, '2024-10-08').map(({ trade }) => trade));
  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) {
    expect([(await device.trades()).length, await device.notices()]).toEqual([3, []]);
    expect(datesOf(weekly, '2024-10-08', await device.stored())).toEqual([]);
  }
});

test.each([
  [{ amount: '1,000', fee: '1.5' }, { amount: 100_000, fee: 150 }, {}],
  [{ fee: '' }, { amount: 100_000, fee: null }, {}],
  [{ fundCode: '' }, null, { fundCode: 'noFund' }],
  [{ amount: '' }, null, { amount: 'required' }],
  [{ fee: '0.15%' }, null, { fee: 'percentForYuan' }],
  [{ fee: '1000' }, null, { fee: 'feeTakesAll' }],
  [{ from: '2024-02-30' }, null, { from: 'notADate' }],
  [{ from: '0224-03-01' }, null, { from: 'notADate' }],
  [{ from: '2023-06-01' }, null, { from: 'beforeHistory' }],
])('the plan form reads %j', (typed, figures, errors) => {
  expect(readPlanEntry({ ...planEntryOf(planOf()), ...typed }, marketOf([['2024-01-02', 1]]))).toEqual({
    figures,
    errors,
  });
});
