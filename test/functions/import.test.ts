import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { serverPaths } from '@/backend/common/documents';
import { createFunctions } from '@/backend/functions';
import { unpackEstimates } from '@/core/market/estimate';
import { unpackCurve } from '@/core/market/packedCurve';
import { paths } from '@/core/common/documents/paths';
import { calendarCsv, csv, SMALL_FEED_NOW_MS } from '../support/feeds';
import { importedMarket, newMarket } from './support/market';

const MINUTE_MS = 60_000;
const tuesday = { 'nav/2024-03-05.csv': csv('fundCode,date,nav', '000001,2024-03-05,1.1') };

test('the jobs write series, figures, the catalogue, the benchmark, estimates and the status', async () => {
  const { listed, read, fundOf, run, deliver, navsOf } = await newMarket();
  deliver({}, { benchmark: '000300', label: 'Sample data' });
  expect([await run('nightly'), await run('intraday')]).toMatchObject([{ errors: [] }, { errors: [] }]);

  expect(await navsOf('000001')).toEqual([12_000, 15_000, 15_000, 9000, 10_000]);
  expect(await fundOf('000001')).toMatchObject({ name: '松岳成长股票', return1m: 0.333333, return1y: null });
  expect(await listed('000002')).toMatchObject({ type: 'money', sizeBn: null, dayReturn: null });
  expect(await fundOf('000002')).toMatchObject({ incomePer10kE4: 5000 });
  expect(unpackCurve((await read(paths.benchmark)).closes).values).toEqual([4000, 4200]);
  expect(unpackEstimates(await read(paths.estimateShard('01')))['000001']).toMatchObject({ navE4: 10_100 });
  expect(await read(paths.status)).toMatchObject({
    label: 'Sample data',
    sets: {
      nav: { latestDate: '2024-03-04', failed: false },
      bondYields: { latestDate: '2024-03-01' },
      holdings: { latestDate: null },
    },
  });
});

test('importing twice reads no file and writes nothing', async () => {
  const { run, everything } = await importedMarket();
  const before = await everything((doc) => doc.updateTime);
  expect(await run()).toMatchObject({ filesRead: 0 });
  expect(await everything((doc) => doc.updateTime)).toEqual(before);
});

test("a new day reads one file, and rewrites neither the fund's history nor any other fund", async () => {
  const { run, deliver, everything, navStatus } = await importedMarket();
  const before = await everything((doc) => doc.updateTime);
  deliver(tuesday);
  expect(await run()).toMatchObject({ filesRead: 1 });

  const changed = Object.entries(await everything((doc) => doc.updateTime)).filter(
    ([key, at]) => !before[key]?.isEqual(at),
  );
  expect(changed.map(([key]) => key).filter((key) => /^(nav|funds|fundFigures)/.test(key))).toEqual([
    'fundFigures/001',
    'navRecent/000001',
  ]);
  expect(await navStatus()).toMatchObject({ latestDate: '2024-03-05' });
});

test('a corrected row recomputes the series, the figures and the catalogue', async () => {
  const { listed, fundOf, run, deliver, navsOf } = await importedMarket();
  deliver({ 'nav/fix.csv': csv('fundCode,date,nav', '000001,2023-08-01,1.25', '000001,2024-02-01,1.6') });
  await run();
  expect(await navsOf('000001')).toEqual([12_500, 15_000, 16_000, 9000, 10_000]);
  expect([await fundOf('000001'), await listed('000001')]).toMatchObject([{ return1m: 0.25 }, { return1m: 0.25 }]);
});

test.each([
  ['fails to download', (file) => rmSync(file), '404'],
  ['has another hash', (file) => writeFileSync(file, 'fundCode,date,nav\n000001,2024-03-05,1.'), 'SHA-256'],
])('a file that %s changes nothing, marks the data delayed, and is read at the next run', async (_, spoil, reason) => {
  const { folder, run, deliver, navsOf, navStatus } = await importedMarket();
  deliver(tuesday);
  spoil(path.join(folder, 'nav/2024-03-05.csv'));
  expect((await run()).errors).toMatchObject([
    { file: 'nav/2024-03-05.csv', outcome: 'failed', reason: expect.stringContaining(reason) },
  ]);
  expect([(await navsOf('000001')).length, await navStatus()]).toMatchObject([
    5,
    { failed: true, latestDate: '2024-03-04' },
  ]);

  deliver(tuesday);
  await run();
  expect([(await navsOf('000001')).length, await navStatus()]).toMatchObject([
    6,
    { failed: false, latestDate: '2024-03-05' },
  ]);
});

test('a feed that is down leaves the last good data and its time', async () => {
  const { server, run, navStatus } = await importedMarket();
  server.close();
  expect((await run('nightly', { clock: Date.now })).errors).toMatchObject([
    { file: 'manifest.json', outcome: 'failed' },
  ]);
  expect(await navStatus()).toEqual({ failed: true, latestDate: '2024-03-04', lastGoodAtMs: SMALL_FEED_NOW_MS });
});

test('a bad row is stored in a report with its file, line and reason', async () => {
  const { db, run, deliver } = await newMarket();
  deliver({ 'funds/more.csv': csv('code,name,type,inception', '000003,黄金,gold,2020-01-02') });
  await run();
  const [report] = (await db.collection(serverPaths.reports).get()).docs;
  expect(report.get('problems')).toMatchObject([
    { file: 'funds/more.csv', line: 2, reason: expect.stringContaining('type "gold"') },
  ]);
});

test('a file that belongs to no table is reported by name', async () => {
  const { run, deliver } = await importedMarket();
  deliver({ 'navs/2024-03-05.csv': csv('fundCode,date,nav', '000001,2024-03-05,1.1') });
  expect((await run()).errors).toMatchObject([{ file: 'navs/2024-03-05.csv', outcome: 'skipped' }]);
});

test('NAVs that come before their fund is described are kept for it', async () => {
  const { read, run, deliver, navsOf } = await newMarket();
  const navs = { 'nav/000003.csv': csv('fundCode,date,nav', '000003,2024-03-04,1') };
  deliver(navs);
  expect([(await run()).errors, await read(paths.fund('000003'))]).toMatchObject([[{ outcome: 'held' }], undefined]);
  deliver({ ...navs, 'funds/more.csv': csv('code,name,type,inception', '000003,新基金,bond,2024-03-04') });
  await run();
  expect(await navsOf('000003')).toEqual([10_000]);
});

test('the market date is a trading day, and moves on when a lapsed calendar is extended', async () => {
  const { run, deliver, navStatus } = await newMarket();
  deliver({ 'calendar.csv': calendarCsv('2023-08-01', '2024-03-01') });
  await run();
  expect(await navStatus()).toMatchObject({ latestDate: '2024-03-01' });
  deliver({});
  await run();
  expect(await navStatus()).toMatchObject({ latestDate: '2024-03-04' });
});

test("changing the manifest's benchmark, and changing it back, works the benchmark out again with no new file", async () => {
  const { read, run, deliver } = await importedMarket();
  for (const benchmark of ['000905', '000300']) {
    deliver({}, { benchmark });
    await run();
    expect(await read(paths.benchmark)).toMatchObject({ code: benchmark });
  }
});

test('a backfill that runs out of time keeps what it has read, and later runs finish it', async () => {
  const { run, navsOf } = await newMarket();
  let nowMs = SMALL_FEED_NOW_MS;
  const slowly = { clock: () => (nowMs += 6 * MINUTE_MS) };
  const first = await run('nightly', slowly);
  expect(first.filesLeft).toBeGreaterThan(0);
  expect(await run()).toMatchObject({ filesRead: first.filesLeft, filesLeft: 0 });
  expect(await navsOf('000002')).toHaveLength(3);
});

test("a run gives way to one that holds the lease, until a killed run's lease has lapsed", async () => {
  const { run } = await newMarket();
  await new Promise((started) => run('nightly', { feed: { read: () => new Promise(() => started()) } }));
  expect(await run()).toBeNull();
  expect(await run('nightly', { clock: () => SMALL_FEED_NOW_MS + 32 * MINUTE_MS })).toMatchObject({ filesRead: 12 });
});

test('the scheduled functions run the jobs, and fail when the feed does', async () => {
  const { app, feed, server, read } = await newMarket();
  const { importNightly, importIntraday, importNews } = createFunctions({ app, feed: () => feed, feedSecrets: [] });
  for (const each of [importNightly, importIntraday, importNews]) await each.run({});
  expect(Object.keys((await read(paths.status)).sets)).toEqual(expect.arrayContaining(['research', 'quotes', 'news']));
  server.close();
  await expect(importNightly.run({})).rejects.toThrow('manifest.json');
});
