import { describe, expect, test } from 'vitest';
import { runJob } from '@/backend/market/jobs/job';
import { holdingsTable } from '@/backend/market/feed/tables';
import { storedSources } from '@/backend/market/sources/sources';
import { DAY_MS, epochDay, MINUTE_MS } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { unpackCalendar } from '@/core/market/calendar';
import { unpackEstimates } from '@/core/market/estimate';
import { csv, smallFeed } from '../support/feeds';
import { feedOf, memoryMarket } from '../support/memoryMarket';

const HOLDINGS = 'fundCode,reportDate,stockCode,stockName,weightPct';
const NAVS = smallFeed['nav/000001.csv'];
const fix = { 'nav/fix.csv': csv('fundCode,date,nav', '000001,2024-01-02,1.4') };
const without = (path) => Object.fromEntries(Object.entries(smallFeed).filter(([each]) => each !== path));

async function afterRuns(...deliveries) {
  const market = memoryMarket();
  for (const files of deliveries) await market.run(files);
  return market;
}

describe('a column that a file lacks', () => {
  const again = { 'nav/again.csv': csv('fundCode,date,nav', '000001,2024-02-01,1.5') };
  const dividendsIn = async (market) =>
    (await market.seriesOf('000001')).series.events.map((event) => event.dividendE8);

  test("leaves an ex-date's dividend, even once the file that gave it has gone", async () => {
    const market = await afterRuns({}, again);
    expect(await dividendsIn(market)).toEqual([1e7, 0]);
    await market.runOn(feedOf({ ...without('nav/000001.csv'), ...again }));
    expect(await dividendsIn(market)).toEqual([1e7, 0]);
  });

  test("leaves a fund's company, while a blank cell clears its size and a dividend", async () => {
    const market = await afterRuns({
      'funds/later.csv': csv('code,name,type,sizeBn', '000001,新名,equity,'),
      'nav/later.csv': csv('fundCode,date,nav,dividend', '000001,2024-02-01,1.5,'),
    });
    expect(await market.fundOf('000001')).toMatchObject({ name: '新名', company: '松岳基金', sizeBn: null });
    expect(await dividendsIn(market)).toEqual([0]);
  });

  test('implies no dividend from an accNav that a corrected NAV has left behind', async () => {
    const market = await afterRuns({
      'nav/000001.csv': csv('fundCode,date,nav,accNav', '000001,2023-12-29,1.5,1.5', '000001,2024-01-02,1.5,1.5'),
      ...fix,
    });
    expect(await dividendsIn(market)).toEqual([]);
  });
});

describe('a correction', () => {
  const correctedIn = async (market) => (await market.navsOf('000001'))[1];

  test('stands when the earlier file gains a row', async () => {
    const market = await afterRuns(fix, { ...fix, 'nav/000001.csv': `${NAVS}000001,2024-03-05,1.1,2.3,,\n` });
    expect(await market.navsOf('000001')).toEqual([12_000, 14_000, 15_000, 9000, 10_000, 11_000]);
  });

  test.each([
    ['leaves the manifest', smallFeed],
    ['no longer has the fund', { ...smallFeed, 'nav/fix.csv': csv('fundCode,date,nav') }],
    ['moves before the file that it corrected', { ...fix, ...smallFeed }],
  ])('is undone when its file %s', async (_, files) => {
    const market = await afterRuns(fix);
    await market.runOn(feedOf(files));
    expect(await correctedIn(market)).toBe(15_000);
  });

  test('stands while its next version cannot be read', async () => {
    expect(await correctedIn(await afterRuns(fix, { 'nav/fix.csv': 'Service unavailable' }))).toBe(14_000);
  });
});

test('a first import that is cut off resumes to the same documents', async () => {
  const expected = (await afterRuns({})).publicDocs();
  for (let commits = 0, wasCutOff = true; wasCutOff; commits += 3) {
    const market = memoryMarket();
    wasCutOff = await market.runCutOff(commits);
    await market.run();
    expect(market.publicDocs()).toEqual(expected);
  }
});

test('a bad NAV is gone when its file is restored, wherever the run that loaded it was cut off', async () => {
  const market = await afterRuns({});
  const good = market.publicDocs();
  let commits = 0;
  while (await market.runCutOff(commits++, { 'nav/000001.csv': NAVS.replace('04,1,', '04,1.3,') })) {
    await market.run();
    expect(market.publicDocs()).toEqual(good);
  }
  expect([commits > 10, (await market.navsOf('000001')).at(-1)]).toEqual([true, 13_000]);
});

test('a row that came a day early loads on its day, though its file has not changed', async () => {
  const early = { 'nav/early.csv': csv('fundCode,date,nav', '000001,2024-03-06,1.1') };
  const market = await afterRuns(early);
  expect(await market.navStatus()).toMatchObject({ latestDate: '2024-03-04' });
  market.nowMs += DAY_MS;
  await market.run(early);
  expect(await market.navStatus()).toMatchObject({ latestDate: '2024-03-06' });
});

describe('a code that is used again', () => {
  const filesWith = (inception) => ({
    'funds/more.csv': csv('code,name,type,inception', `000003,新基金,equity,${inception}`),
    'nav/000003.csv': csv(
      'fundCode,date,nav',
      '000003,2020-01-02,0.8',
      '000003,2023-02-28,0.9',
      '000003,2024-03-01,1',
      '000003,2024-03-04,1',
    ),
    'holdings/more.csv': csv(HOLDINGS, '000003,2022-12-31,600001,旧股,9'),
    'tenures/more.csv': csv('managerId,fundCode,from', 'm2,000003,2020-01-02'),
  });

  test("gives the new fund none of the former one's NAVs, holdings or managers, and is reported", async () => {
    const market = await afterRuns(filesWith('2020-01-02'));
    const { errors } = await market.run(filesWith('2024-03-01'));
    expect(errors).toMatchObject([
      { file: 'funds/more.csv', line: 2, reason: expect.stringContaining('up to 2023-02-28') },
    ]);
    expect(await market.fundOf('000003')).toMatchObject({ return3y: null, topHoldings: [], managers: [] });
  });

  test('is the same fund when no more than a year parts its NAVs from its inception', async () => {
    expect(await (await afterRuns(filesWith('2021-01-02'))).navsOf('000003')).toHaveLength(4);
  });
});

test('a fund before launch has no inception, and is listed', async () => {
  const market = await afterRuns({ 'funds/more.csv': csv('code,name,type,inception', '000003,新基金,bond,') });
  expect(await market.fundOf('000003')).toMatchObject({ inception: null, navDate: null });
});

describe('a withdrawn row', () => {
  const withdrawing = (table, key, ...rows) => ({
    [`${table}/withdrawn.csv`]: csv(`${key},withdrawn`, ...rows.map((row) => `${row},1`)),
  });

  test('takes back a trading day, and the market date with it', async () => {
    const market = await afterRuns({}, withdrawing('calendar', 'date', '2024-03-04'));
    expect(unpackCalendar(await market.read(paths.calendar))).not.toContain(epochDay('2024-03-04'));
    expect(await market.navStatus()).toMatchObject({ latestDate: '2024-03-01' });
  });

  test('takes back a NAV and a tenure', async () => {
    const market = await afterRuns(
      {},
      {
        ...withdrawing('nav', 'fundCode,date', '000001,2024-03-04'),
        ...withdrawing('tenures', 'managerId,fundCode,from', 'm1,000001,2024-01-02'),
      },
    );
    expect(await market.fundOf('000001')).toMatchObject({ navDate: '2024-03-01', managers: [] });
    expect(await market.managerOf('m1')).toMatchObject({ funds: [], curve: { days: [] } });
  });

  test('removes a fund or an index with all that was derived from it, until it is listed again', async () => {
    const market = await afterRuns({});
    const before = market.publicDocs();
    await market.run({ ...withdrawing('funds', 'code', '000001'), ...withdrawing('indices', 'code', '000905') });
    expect(JSON.stringify(market.publicDocs())).not.toMatch(/\b000001\b|松岳成长|000905/);
    await market.run();
    expect(market.publicDocs()).toEqual(before);
  });

  test("brings back a fund's fifth report, of which four are kept", async () => {
    const more = {
      'holdings/more.csv': csv(
        HOLDINGS,
        ...['2023-03-31', '2023-06-30', '2024-02-29'].map((date) => `000001,${date},600009,某股,1`),
      ),
    };
    const market = await afterRuns(more);
    const dates = async () => [
      ...new Set((await storedSources(market.db).rows(holdingsTable)).map((row) => row.reportDate)),
    ];
    expect(await dates()).toEqual(['2023-06-30', '2023-09-30', '2023-12-31', '2024-02-29']);
    await market.run({
      ...more,
      ...withdrawing('holdings', 'fundCode,reportDate,stockCode', '000001,2024-02-29,600009'),
    });
    expect(await dates()).toEqual(['2023-03-31', '2023-06-30', '2023-09-30', '2023-12-31']);
    expect((await market.fundOf('000001')).topHoldings[0].reportDate).toBe('2023-12-31');
  });

  test.each([
    ['news', withdrawing('news', 'id', 'n/1'), paths.newsItem('n/1')],
    ['intraday', withdrawing('estimates', 'fundCode', '000001'), paths.estimateShard('01')],
  ])('is removed by the %s job too', async (job, files, path) => {
    const market = memoryMarket();
    await market.run({}, job);
    expect(await market.read(path)).toBeDefined();
    await market.run(files, job);
    expect(await market.read(path)).toBeUndefined();
  });
});

describe('an estimate or a quote', () => {
  const estimateIn = async (market) => unpackEstimates(await market.read(paths.estimateShard('01')))['000001'];

  test.each(['.csv', '/late.csv'])('never replaces a later one, from the file %s', async (name) => {
    const market = memoryMarket();
    await market.run({}, 'intraday');
    const older = (table) => [
      table + name,
      smallFeed[`${table}.csv`].replaceAll('10:30', '10:25').replace(/1\.01|4221/, '2'),
    ];
    await market.run(Object.fromEntries(['estimates', 'quotes'].map(older)), 'intraday');
    expect([await estimateIn(market), await market.rowsOf(paths.quotes)]).toMatchObject([
      { navE4: 10_100 },
      [{ price: 4221 }],
    ]);
  });

  test("does not keep an earlier one's changePct", async () => {
    const market = memoryMarket();
    await market.run(
      { 'estimates.csv': csv('fundCode,date,nav,at,changePct', '000001,2024-03-04,1,2024-03-04T15:00:00+08:00,3') },
      'intraday',
    );
    await market.run({}, 'intraday');
    expect(await estimateIn(market)).toMatchObject({ date: '2024-03-05', changePct: null });
  });
});

test('an intraday run that crashes is reported by the next, five minutes later, which does its work', async () => {
  const { db, nowMs, read } = memoryMarket();
  const runAt = (minutes, feed) => runJob('intraday', { db, feed, clock: () => nowMs + minutes * MINUTE_MS });
  await new Promise((started) => runAt(0, { read: () => new Promise(() => started()) }));
  expect(await runAt(1, feedOf(smallFeed))).toBeNull();
  expect(await runAt(5, feedOf(smallFeed))).toMatchObject({ filesRead: 2, errors: [] });
  expect(await read('importReports/1')).toMatchObject({
    job: 'intraday',
    problems: [{ reason: expect.stringContaining('crashed') }],
  });
});
