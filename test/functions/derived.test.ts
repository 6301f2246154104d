import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { gaugesDerivation } from '@/backend/market/derive/gauges';
import { unpackCurve } from '@/core/market/packedCurve';
import { unpackRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { csv, smallFeed } from '../support/feeds';
import { feedServing } from '../support/feedServer';
import { publishFeed } from '../support/scratch';
import { importedMarket, newMarket } from './support/market';

const HOLDINGS = 'fundCode,reportDate,stockCode,stockName,weightPct';
const tuesdayClose = { 'index_days/2024-03-05.csv': csv('indexCode,date,close,pe', '000300,2024-03-05,4300,20') };
const spreadsIn = async ({ read }) => unpackCurve((await read(paths.stockBond)).spread).values;

test('a fund embeds its managers and its latest report, and two managers of one name stay two', async () => {
  const { fundOf, rowsOf } = await importedMarket();
  expect(await fundOf('000001')).toMatchObject({
    managerIds: ['m1'],
    managers: [{ name: '王磊', from: '2024-01-02' }],
    topHoldings: [{ stockCode: '600002', reportDate: '2023-12-31' }, { stockCode: 'BRK/B' }],
    score: null,
    scoreBasis: 'tooYoung',
  });
  expect((await rowsOf(paths.managers)).map(({ company }) => company).sort()).toEqual(['松岳基金', '柏川基金']);
  expect(await rowsOf(paths.stockHolders('BRK/B', 0))).toMatchObject([{ code: '000001', weightPct: 2 }]);
});

test('a new report replaces the last, and a stock that nobody holds any more is gone', async () => {
  const { read, rowsOf, run, deliver } = await importedMarket();
  deliver({ 'holdings/new.csv': csv(HOLDINGS, '000001,2024-02-29,600003,新股,5') });
  await run();
  expect([await rowsOf(paths.stocks), await read(paths.stockHolders('600002', 0))]).toMatchObject([
    [{ code: '600003' }],
    undefined,
  ]);
});

test("a stock's holders are packed 500 to a document, heaviest first", async () => {
  const { rowsOf, run, deliver } = await newMarket();
  const codes = Array.from({ length: 501 }, (_, place) => 100_000 + place);
  deliver({
    'funds/more.csv': csv('code,name,type,inception', ...codes.map((code) => `${code},基金,equity,2020-01-02`)),
    'holdings/more.csv': csv(HOLDINGS, ...codes.map((code, place) => `${code},2023-12-31,600519,名酒,${place / 100}`)),
  });
  await run();
  const [first, second] = [
    await rowsOf(paths.stockHolders('600519', 0)),
    await rowsOf(paths.stockHolders('600519', 1)),
  ];
  expect([first.length, first[0].weightPct, second]).toMatchObject([500, 5, [{ weightPct: 0 }]]);
});

test('institutions, index quotes and news are published', async () => {
  const { read, rowsOf, run } = await importedMarket();
  await run('intraday');
  await run('news');
  expect(unpackRows((await read(paths.institution('linhai'))).holdings)).toMatchObject([
    { changeShares: 1000 },
    { changeShares: -500 },
  ]);
  expect(await rowsOf(paths.quotes)).toMatchObject([{ name: '样本300', price: 4221 }]);
  expect(await read(paths.newsItem('n/1'))).toMatchObject({
    body: '第一段\n\n第二段',
    publishedAt: '2024-03-04T08:00:00.000Z',
  });
});

test('a feed with only the three required tables imports cleanly', async () => {
  const { folder, read, rowsOf, run } = await newMarket();
  publishFeed(
    folder,
    Object.fromEntries(Object.entries(smallFeed).filter(([file]) => /^(calendar|funds|nav)/.test(file))),
  );
  for (const job of ['nightly', 'intraday', 'news']) expect((await run(job)).errors).toEqual([]);
  expect([await rowsOf(paths.managers), await read(paths.stockBond)]).toEqual([[], undefined]);
});

test('a corrected bond yield recomputes the spread', async () => {
  const market = await importedMarket();
  expect(await spreadsIn(market)).toEqual([7.3, 5.5]);
  market.deliver({ 'bond_yields/fix.csv': csv('date,bond10y', '2024-03-01,3') });
  await market.run();
  expect(await spreadsIn(market)).toEqual([7.3, 5]);
});

test('a gauge job that fails leaves the last good documents, and is done at the next run with no new file', async () => {
  const market = await importedMarket();
  market.deliver(tuesdayClose);
  vi.spyOn(gaugesDerivation, 'derive').mockRejectedValueOnce(new Error('out of memory'));
  await market.run();
  expect([await spreadsIn(market), (await market.read(paths.status)).sets]).toMatchObject([
    [7.3, 5.5],
    { gauges: { failed: true }, research: { failed: false } },
  ]);

  expect(await market.run()).toMatchObject({ filesRead: 0 });
  expect([await spreadsIn(market), (await market.read(paths.status)).sets]).toMatchObject([
    [7.3, 5.5, 2.5],
    { gauges: { failed: false } },
  ]);
});

test.each([
  ['refuses a file', (response) => response.writeHead(503).end(), '503'],
  ['is too slow', (response, bytes) => response.write(bytes.subarray(0, 40)), 'took over'],
  [
    'is cut off mid-file',
    (response, bytes) => response.write(bytes.subarray(0, -3), () => response.destroy()),
    'its SHA-256 differs from',
  ],
])('a feed server that %s leaves the gauges as they were, and marks only that data', async (_, misbehave, reason) => {
  const market = await importedMarket();
  market.deliver(tuesdayClose);
  const feed = await feedServing((request, response) => {
    const bytes = readFileSync(path.join(market.folder, request.url.replace('/v1/', '')));
    return request.url.includes('2024-03-05') ? misbehave(response, bytes) : response.end(bytes);
  }, 3000);

  expect((await market.run('nightly', { feed })).errors).toMatchObject([
    { outcome: 'failed', reason: expect.stringContaining(reason) },
  ]);
  expect([await spreadsIn(market), (await market.read(paths.status)).sets]).toMatchObject([
    [7.3, 5.5],
    { indices: { failed: true }, nav: { failed: false } },
  ]);
});
